// The base dictionary's headwords, joined to the corpus. docs/frequency.md gives the method.
//
//   headwords            { id, key, pos, gender, genders, isRoot, count, frequency, rank,
//                        dictionaries, members?, feminine?, verb?, homonym?, isPointer? }
//   headwordOfType       for each corpus type, the id that it counts under (0 if none)
//   lemmaHeadwordOfType  the same for its lemma: the verb, for a participle
//   sections             for each headword, its article: [record, ...paragraphs] for each record,
//                        where ~paragraph marks one whose printed label is to be dropped
import { readRoots, settleConjugation } from '../lexicon/conjugation.js';
import {
  readLabelCorrections,
  readLemmaExceptions,
  readReleasedLabels,
  readVerbHomonyms,
} from '../lexicon/corrections.js';
import { sectionsOf, toHeadword, verbOf } from '../lexicon/describe.js';
import { correctFalseLabels } from '../lexicon/falseLabels.js';
import { withFemininesApart } from '../lexicon/feminineLemmas.js';
import { addFeminines } from '../lexicon/feminines.js';
import { setFrequencies } from '../lexicon/frequency.js';
import { settleGenders } from '../lexicon/genders.js';
import { splitVerbs } from '../lexicon/homonyms.js';
import { createJoin } from '../lexicon/join.js';
import { commonestFirst, corpusLemmas, createGenderLookup } from '../lexicon/lemmas.js';
import { createParticipleFinder } from '../lexicon/participles.js';
import { keepReleasedIds } from '../lexicon/released.js';
import { chooseRows } from '../lexicon/rows.js';
import { readStemLists } from '../lexicon/stemLists.js';
import { createWitnesses } from '../lexicon/witnesses.js';
import { learnWording } from '../lexicon/wording.js';
import { readWords, relabel } from '../lexicon/words.js';
import { expectCount } from '../reading.js';

export const sources = ['grammar-tables', 'cologne'];
const VOLUMES = ['apte', 'macdonell', 'fris', 'boehtlingk-roth'];
export const needs = ['monier-williams', 'corpus', ...VOLUMES];
export const files = ['lexicon'];

function joinCorpus(corpus, lemmas, words) {
  const wordOfLemma = createJoin(words, readLemmaExceptions(), readVerbHomonyms());
  const participleOf = createParticipleFinder(words);
  const [ofType, ofLemma] = [[], []];
  for (const word of words) Object.assign(word, { count: 0, lemmas: [] });
  for (const lemma of lemmas) {
    const word = wordOfLemma(lemma);
    word?.lemmas.push(lemma);
    for (const index of lemma.types) {
      const type = corpus.types[index];
      ofLemma[index] = word;
      ofType[index] = participleOf(type) ?? word;
      if (ofType[index]) ofType[index].count += type.count;
    }
  }
  return { ofType, ofLemma };
}

// Where the dictionary gives no label at all, a lemma of the same spelling may.
function labelFromCorpus(word, homonyms) {
  if (word.pos) return;
  const [lemma] = word.lemmas.toSorted((first, second) => second.count - first.count);
  if (!lemma) return;
  const gender = commonestFirst(lemma.genders)[0]?.[0];
  if (lemma.pos !== 'noun') relabel(word, { pos: lemma.pos, genders: [] }, homonyms);
  else if (gender) relabel(word, { pos: 'noun', genders: [gender] }, homonyms);
}

function amendWords(wordsByKey, context) {
  const { records, lemmas } = context;
  const nounOdds = learnWording([...wordsByKey.values()].flat(), records);
  const isFeminine = ({ pos, genders }) => pos === 'noun' && genders.has('f');
  const feminines = new Set(lemmas.filter(isFeminine).map(({ key }) => key));
  addFeminines(wordsByKey, { ...context, isUsed: (key) => feminines.has(key) });
  correctFalseLabels(wordsByKey, { ...context, nounOdds });
  splitVerbs(wordsByKey, readVerbHomonyms(), records);
}

export function run({ source, resultOf }) {
  const witnesses = createWitnesses(VOLUMES.map(resultOf));
  const { records } = resultOf('monier-williams');
  const corpus = resultOf('corpus');
  const stemLists = readStemLists(source('grammar-tables'));
  const filedLemmas = corpusLemmas(corpus);
  const wordsByKey = readWords(records, {
    ...stemLists,
    correction: readLabelCorrections(),
    corpusGender: createGenderLookup(filedLemmas),
  });
  const lemmas = withFemininesApart(filedLemmas, corpus);
  amendWords(wordsByKey, { records, lemmas, witnesses });
  const words = [...wordsByKey.values()].flat();
  const roots = readRoots(source('cologne', 'v02/mw/mw_roots.tsv'));
  for (const word of words.filter(({ pos }) => pos === 'verb')) {
    word.verb = verbOf(word, records);
    word.isRoot =
      (word.isRoot || (!word.homonym && roots.has(word.key))) && word.verb.preverbs.length === 0;
  }

  const { ofType, ofLemma } = joinCorpus(corpus, lemmas, words);
  for (const word of words) labelFromCorpus(word, wordsByKey.get(word.key));
  keepReleasedIds(wordsByKey, readReleasedLabels());
  const rows = [...wordsByKey.values()].flatMap((homonyms) => chooseRows(homonyms, witnesses));
  for (const word of rows) {
    if (word.isRoot) settleConjugation(word, roots.get(word.key) ?? [], corpus.types);
    if (word.pos === 'noun')
      settleGenders(word, wordsByKey.get(word.key), records, { ...stemLists, witnesses });
  }
  const headwords = rows.map((word) => toHeadword(word, records));
  expectCount('distinct ids', new Set(headwords.map(({ id }) => id)).size, headwords.length);

  const ids = new Map(rows.map((word, index) => [word, headwords[index].id]));
  const idsOf = (joined) =>
    Float64Array.from(joined, (word) => (word ? ids.get(word.host ?? word) : 0));
  const headwordOfType = idsOf(ofType);
  setFrequencies(headwords, corpus.types, headwordOfType);
  const sections = rows.map((word) =>
    sectionsOf(word).map((senses) => [
      senses[0].record,
      ...senses.map(({ paragraph, hasFalseLabel }) => (hasFalseLabel ? ~paragraph : paragraph)),
    ]),
  );
  return { headwords, headwordOfType, lemmaHeadwordOfType: idsOf(ofLemma), sections };
}
