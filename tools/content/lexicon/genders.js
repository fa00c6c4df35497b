// The dictionary says which genders a noun has, and the corpus which of them is the usual one.
import { addCount, commonestFirst } from './lemmas.js';

const LEAST_USES = 3;
const LEAST_SHARE = 0.1;

/** Adds genders that the article gives only in its prose, and sets `usualGender`. */
export function settleGenders(word, records, { listedGenders }) {
  const counts = new Map();
  for (const lemma of word.lemmas.filter(({ pos }) => pos === 'noun')) {
    for (const [gender, count] of lemma.genders) addCount(counts, gender, count);
  }
  const total = counts.values().reduce((sum, count) => sum + count, 0);
  const isMentioned = (gender) => {
    const label = new RegExp(`(?<!ifc\\. (?:also )?)\\b${gender}\\.`);
    return word.senses.some(({ record, paragraph }) =>
      label.test(records[record].paragraphs[paragraph]),
    );
  };
  for (const [gender, count] of commonestFirst(counts)) {
    if (word.genders.includes(gender)) continue;
    const isUsed = count >= LEAST_USES && count >= total * LEAST_SHARE;
    const isOnlyListed = count > total / 2 && listedGenders(word.key).includes(gender);
    if (isUsed && (isMentioned(gender) || isOnlyListed)) word.genders.push(gender);
  }
  word.usualGender = commonestFirst(counts).find(([gender]) => word.genders.includes(gender))?.[0];
}
