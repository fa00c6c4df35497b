// A root's classes and voices from the list of roots, with those that the corpus uses most first.
import { expectCount, readTsv } from '../reading.js';
import { addCount, commonestFirst } from './lemmas.js';

const PRESENT = 'Mood=Ind|Number=Sing|Person=3|Tense=Pres';
const VOICES = { P: 'active', Ā: 'middle' };
const LEAST_SHARE = 0.03;

// The shape of each class's stem in the third person singular.
const STEM_OF_CLASS = {
  1: /[^y]a$|[aA]ya$/,
  2: /[^a]$/,
  3: /^[^aAiIuUf][aiu].+[^a]$/,
  4: /[^a]ya$/,
  5: /[nR][ou]$/,
  6: /[^y]a$/,
  7: /[nR][ae][^aAiIuU]$|[NYn][kt]$/,
  8: /[nRr][ou]$/,
  9: /[nR][AI]$/,
  10: /aya$/,
};

/** Map of key to { classes, voices }, from the Cologne list of Monier-Williams roots. */
export function readRoots(file) {
  const rows = readTsv(file, { relax_column_count: true });
  expectCount('roots', rows.length, 2113);
  const roots = new Map();
  for (const [key, homonyms] of Map.groupBy(rows, (row) => row.k1_slp1)) {
    const pairs = [
      ...homonyms
        .map((row) => row.classes)
        .join()
        .matchAll(/(\d+)([PĀ])/g),
    ];
    const classes = pairs.map(([, number]) => Number(number)).filter(Boolean);
    roots.set(key, { classes, voices: pairs.map(([, , voice]) => VOICES[voice]) });
  }
  return roots;
}

/** Present stems with their counts, from a root's lemmas other than its causative. */
function attestedStems({ key, lemmas, verb }, types) {
  const counts = new Map();
  const isDerived = (lemma) =>
    lemma.key !== key && /(?:ay|[sz])$/.test(lemma.key) && !verb.classes.includes(10);
  for (const index of lemmas.filter((lemma) => !isDerived(lemma)).flatMap((lemma) => lemma.types)) {
    const { form, features, count } = types[index];
    if (features === PRESENT && /t[ie]$/.test(form)) addCount(counts, form.slice(0, -2), count);
  }
  const stems = commonestFirst(counts);
  return stems.filter(([, count]) => count > 1 && count >= stems[0][1] * LEAST_SHARE);
}

/** Completes `word.verb` of a root. */
export function settleConjugation(word, listed, types) {
  const { verb } = word;
  const classes = [...new Set([...verb.classes, ...(listed?.classes ?? [])])];
  verb.classes = classes;
  verb.voices = Object.values(VOICES).filter((voice) =>
    [...verb.voices, ...(listed?.voices ?? [])].includes(voice),
  );
  const stems = attestedStems(word, types);
  const usesOf = (number) =>
    stems.reduce((sum, [stem, count]) => sum + (STEM_OF_CLASS[number].test(stem) ? count : 0), 0);
  // The pattern of class 2 fits any athematic stem, so it gives way to a class that fits as well.
  classes.sort(
    (first, second) =>
      usesOf(second) - usesOf(first) || (usesOf(first) > 0 ? (first === 2) - (second === 2) : 0),
  );
  verb.presentStems = [...new Set([...stems.map(([stem]) => stem), ...verb.presentStems])];
}
