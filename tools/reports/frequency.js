// Prints the figures of docs/frequency.md.
import { iastToKey } from '../../sanskrit/transliterate.js';
import { BASE_DICTIONARY } from '../../services/dictionaries.js';
import { stageResult } from '../content/buildContent.js';
import { chapterFiles, readChapter } from '../content/corpus/conllu.js';
import { isTuningChapter } from '../content/corpus/heldOut.js';
import {
  commonestFirst,
  continuesCompound,
  corpusLemmas,
  genderOfType,
} from '../content/lexicon/lemmas.js';
import { readStemLists } from '../content/lexicon/stemLists.js';
import { sourceFolder } from '../content/pipeline/sources.js';

const corpus = await stageResult('corpus');
if (!corpus) throw new Error('These figures need the sources; this is the starter content.');
const { headwords, headwordOfType, lemmaHeadwordOfType } = await stageResult('headwords');
const base = headwords.filter(({ dictionaries }) => dictionaries & BASE_DICTIONARY.bit);
const byKey = Map.groupBy(headwords, ({ key }) => key);
const byId = new Map(headwords.map((headword) => [headword.id, headword]));

const total = (list) => list.reduce((sum, { count }) => sum + count, 0);
const print = (name, part, whole) =>
  console.log(`${name}: ${((part / whole) * 100).toFixed(2)}% (${part} of ${whole})`);

function* nounsOutsideCompounds() {
  for (const file of chapterFiles(sourceFolder('corpus'))) {
    const { id, sentences } = readChapter(file);
    if (!isTuningChapter(id)) continue;
    for (const { words } of sentences) {
      const keyed = words.map((word) => ({ ...word, lemma: iastToKey(word.lemma) }));
      const isFree = ({ startsToken }, index) =>
        index === 0 || !continuesCompound(keyed[index - 1], startsToken);
      yield* keyed.filter(
        (word, index) => word.upos === 'NOUN' && genderOfType(word) && isFree(word, index),
      );
    }
  }
}

// Noise is a word whose gender the corpus itself gives its lemma in under a tenth of its uses.
function genderFigures() {
  const lemmas = new Map(corpusLemmas(corpus).map((lemma) => [lemma.id, lemma]));
  const typeOf = new Map(
    corpus.types.map((type, at) => [`${type.lemmaId} ${genderOfType(type)}`, at]),
  );
  const figures = { all: 0, right: 0, noise: 0, unjoined: 0, adjective: 0 };
  for (const word of nounsOutsideCompounds()) {
    const gender = genderOfType(word);
    const lemma = lemmas.get(word.lemmaId);
    // A lemma's feminines may count under a stem of their own: kadalī for kadala.
    const type = typeOf.get(`${word.lemmaId} ${gender}`) ?? lemma?.types[0];
    const key = byId.get(lemmaHeadwordOfType[type])?.key ?? word.lemma;
    const words = byKey.get(key) ?? [];
    const uses = commonestFirst(lemma?.genders ?? []).reduce((sum, [, count]) => sum + count, 0);
    figures.all++;
    if (words.some(({ genders }) => genders.includes(gender))) figures.right++;
    else if (words.length === 0) figures.unjoined++;
    else if ((lemma?.genders.get(gender) ?? 0) < uses / 10) figures.noise++;
    else if (words.some(({ pos }) => pos === 'adj')) figures.adjective++;
  }
  return figures;
}

const { stems } = readStemLists(sourceFolder('grammar-tables'));
const baseKeys = new Set(base.map(({ key }) => key));
const commonest = headwords.filter(({ rank }) => rank && rank <= 5000);
const isLabelled = ({ pos, gender }) => pos && (pos !== 'noun' || gender !== 'none');
const words = corpus.words.length;
const counted = total(corpus.types.filter((_, index) => headwordOfType[index]));

console.log(`Headwords: ${headwords.length}, of which ${base.length} are in Monier-Williams`);
print('Attested headwords', headwords.filter(({ count }) => count > 0).length, headwords.length);
print(
  'Listed stems that are headwords',
  stems.filter((stem) => baseKeys.has(stem)).length,
  stems.length,
);
print('Words counted under a headword', counted, words);
print('  under one of Monier-Williams', total(base), words);
print('  under the 3,000 commonest', total(commonest.filter(({ rank }) => rank <= 3000)), words);
print(
  'The 5,000 commonest that are labelled',
  commonest.filter(isLabelled).length,
  commonest.length,
);
print(
  'Headwords with no part of speech',
  headwords.filter(({ pos }) => !pos).length,
  headwords.length,
);
print('  in Monier-Williams', base.filter(({ pos }) => !pos).length, base.length);
const { all, right, noise, unjoined, adjective } = genderFigures();
print("Tuning chapters' nouns whose lemma has a headword of their gender", right, all);
print('  leaving out lemmas that no dictionary has', right, all - unjoined);
print("  of the rest, the corpus's own noise", noise, all - right);
print('  no headword', unjoined, all - right);
print('  an adjective used as a noun', adjective, all - right);
