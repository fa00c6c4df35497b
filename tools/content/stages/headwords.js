// Every headword, in the shape that the lexicon stage gives. Only the volumes' own words carry a
// gloss, so that a corrected translation does not rebuild the stages that need this one.
import { joinLeftovers } from '../lexicon/leftovers.js';
import { setFrequencies } from '../lexicon/frequency.js';
import { readVocabulary } from '../vocabulary/readVocabulary.js';

export const needs = ['corpus', 'lexicon', 'volumes'];
export const starterFiles = ['vocabulary'];

export function run({ resultOf }) {
  const corpus = resultOf('corpus');
  const { headwords: base, headwordOfType, lemmaHeadwordOfType } = resultOf('lexicon');
  const { extraHeadwords, masks } = resultOf('volumes');
  for (const headword of base) headword.dictionaries |= masks.get(headword.id);
  for (const [index, id] of joinLeftovers(corpus, lemmaHeadwordOfType, extraHeadwords)) {
    lemmaHeadwordOfType[index] = id;
    headwordOfType[index] ||= id;
  }
  const headwords = [...base, ...extraHeadwords];
  setFrequencies(headwords, corpus.types, headwordOfType);
  return { headwords, headwordOfType, lemmaHeadwordOfType };
}

/** The core vocabulary states frequency scores and is in order of rank, but has no counts. */
export function runStarter() {
  const headwords = readVocabulary().map(({ headword }, index) => ({
    ...headword,
    count: 0,
    rank: index + 1,
  }));
  return { headwords, headwordOfType: null, lemmaHeadwordOfType: null };
}
