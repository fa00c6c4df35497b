// The dictionary says which genders a noun has, and the corpus which of them is the usual one.
import { addCount, commonestFirst } from './lemmas.js';
import { textOf } from './words.js';

const LEAST_USES = 3;
const LEAST_SHARE = 0.1;
const RARELY = /\} \( ?rarely ([mfn])\./;

/** A stem in short -a is never feminine, and one in -ā or -ī is never neuter. */
export const canHave = (key, gender) => !{ f: /a$/, n: /[AI]$/ }[gender]?.test(key);

/** Adds used genders that only the article's prose or another dictionary gives; sets `usualGender`. */
export function settleGenders(word, homonyms, records, { listedGenders, witnesses }) {
  const counts = new Map();
  for (const lemma of word.lemmas.filter(({ pos }) => pos === 'noun')) {
    for (const [gender, count] of lemma.genders) addCount(counts, gender, count);
  }
  const total = counts.values().reduce((sum, count) => sum + count, 0);
  const isMentioned = (gender) => {
    const label = new RegExp(`(?<!ifc\\. (?:also )?)\\b${gender}\\.`);
    return word.senses.some((sense) => label.test(textOf(sense, records)));
  };
  // Another dictionary's gender may be that of a homonym, or of a feminine with a stem of its own.
  const isFree = (gender) =>
    canHave(word.key, gender) &&
    !homonyms.some(({ genders, host }) => !host && genders.includes(gender));
  for (const [gender, count] of commonestFirst(counts)) {
    if (word.genders.includes(gender)) continue;
    const isUsed = count >= LEAST_USES && count >= total * LEAST_SHARE;
    const isOnlyListed = count > total / 2 && listedGenders(word.key).includes(gender);
    const isWitnessed =
      count >= total * LEAST_SHARE && witnesses(word.key).includes(gender) && isFree(gender);
    if (isWitnessed || (isUsed && (isMentioned(gender) || isOnlyListed))) word.genders.push(gender);
  }
  // Many forms are alike in two genders, so the corpus cannot outvote the dictionary's "rarely".
  const rare = textOf(word.senses[0], records).match(RARELY)?.[1];
  word.usualGender = commonestFirst(counts).find(
    ([gender]) => word.genders.includes(gender) && gender !== rare && canHave(word.key, gender),
  )?.[0];
}
