// Every headword, in the shape that the lexicon stage gives. It holds no glosses, so that a
// corrected translation does not rebuild the stages that need it.
import { readVocabulary } from '../vocabulary/readVocabulary.js';

export const needs = ['lexicon'];
export const starterFiles = ['vocabulary'];

export function run({ resultOf }) {
  const { headwords, headwordOfType, lemmaHeadwordOfType } = resultOf('lexicon');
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
