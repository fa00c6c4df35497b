// How often to expect a form that the corpus happens to lack, from its lemma's count and its tag.
import { unpackTag } from './tags.js';

// Rough shares of each value among a lemma's forms.
const SHARES = {
  case: { nom: 0.36, acc: 0.22, ins: 0.09, dat: 0.02, abl: 0.03, gen: 0.07, loc: 0.07, voc: 0.005 },
  number: { sg: 0.78, du: 0.02, pl: 0.2 },
  gender: { m: 0.5, n: 0.3, f: 0.2 },
  compound: { true: 0.15 },
  person: { 3: 0.8, 2: 0.1, 1: 0.1 },
  tense: {
    present: 0.25,
    past: 0.85,
    perfect: 0.08,
    optative: 0.08,
    imperative: 0.05,
    imperfect: 0.05,
    future: 0.02,
    aorist: 0.01,
  },
  verbForm: { participle: 0.3, gerundive: 0.02, absolutive: 0.1, infinitive: 0.02 },
  derivation: { causative: 0.1 },
};
const SHARE_OF_OTHERS = 0.002;

// What a word that the corpus never has is taken to count.
const UNSEEN_LEMMA_COUNT = 0.1;
// However common its lemma, a form that was never seen is rarer than one that was.
const MOST_FOR_UNSEEN_FORM = 0.4;

const shares = new Map();

function shareOf(tag) {
  if (!shares.has(tag)) {
    const { pos, features } = unpackTag(tag);
    const factors = Object.entries(features)
      .filter(([name]) => name in SHARES && !(name === 'gender' && pos === 'noun'))
      .map(([name, value]) => SHARES[name][value] ?? SHARE_OF_OTHERS);
    shares.set(
      tag,
      factors.reduce((product, factor) => product * factor, 1),
    );
  }
  return shares.get(tag);
}

/** With no corpus (the starter content), no form's absence from it counts against that form. */
export function expectedCount(lemmaCount, tag, hasCorpus) {
  const expected = (lemmaCount + UNSEEN_LEMMA_COUNT) * shareOf(tag);
  return hasCorpus ? (MOST_FOR_UNSEEN_FORM * expected) / (1 + expected) : expected;
}
