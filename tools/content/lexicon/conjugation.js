// A root's classes, voices and present stems, with those that the corpus uses most first.
import { expectCount, readTsv } from '../reading.js';
import { addCount, commonestFirst } from './lemmas.js';

const PRESENT = 'Mood=Ind|Number=Sing|Person=3|Tense=Pres';
const THIRD_SINGULAR = /[twDQ][ie]$/;
const VOICES = { i: 'active', e: 'middle' };
const LEAST_SHARE = 0.05;

// The shape of each class's stem in the third person singular, the most telling first.
const STEM_SHAPES = [
  [5, /[nR][ou]$/],
  [8, /[nRr][ou]$/],
  [9, /[nR][AI]$/],
  [7, /.[nR][ae][^aAiIuU]$|[NYnM][kdz]$/],
  [3, /^[^aAiIuUf][aiu].+(?:[^aou]|ho)$/],
  [2, /[^a]$/],
  [4, /[^a]ya$/],
  [10, /aya$/],
  [1, /a$/],
  [6, /a$/],
];

/** Map of key to its classes, from the Cologne list of Monier-Williams roots. */
export function readRoots(file) {
  const rows = readTsv(file, { relax_column_count: true });
  expectCount('roots', rows.length, 2113);
  const classesIn = ({ classes = '' }) => (classes.match(/[1-9]\d?/g) ?? []).map(Number);
  const roots = Map.groupBy(rows, (row) => row.k1_slp1);
  return new Map(Array.from(roots, ([key, homonyms]) => [key, homonyms.flatMap(classesIn)]));
}

/** A root's usual forms of the third person singular present, other than its causative's. */
function usualForms({ key, lemmas, verb }, types) {
  const counts = new Map();
  const isOwn = (lemma) =>
    lemma.key === key || !/(?:ay|[sz])$/.test(lemma.key) || verb.classes.includes(10);
  for (const index of lemmas.filter(isOwn).flatMap((lemma) => lemma.types)) {
    const { form, features, count } = types[index];
    if (features === PRESENT && THIRD_SINGULAR.test(form)) addCount(counts, form, count);
  }
  const forms = commonestFirst(counts);
  return forms
    .filter(([, count]) => count > 2 && count >= forms[0][1] * LEAST_SHARE)
    .map(([form]) => form);
}

function classOf(stem, stated, listed) {
  const fitting = STEM_SHAPES.filter(([, shape]) => shape.test(stem)).map(([number]) => number);
  if (stated.length === 0) return fitting.find((number) => listed.includes(number)) ?? fitting[0];
  if (stem.endsWith('a'))
    return [...stated, ...listed].find(
      (number) =>
        fitting.includes(number) && (number !== 1 || !fitting.includes(4) || !listed.includes(4)),
    );
  return fitting.find((number) => stated.includes(number) || listed.includes(number));
}

/** Completes `word.verb` of a root. `listed` are the classes of all roots of its spelling. */
export function settleConjugation(word, listed, types) {
  const { verb } = word;
  const forms = usualForms(word, types);
  const stems = forms.map((form) => form.slice(0, -2));
  const used = stems.map((stem) => classOf(stem, verb.classes, listed)).filter(Boolean);
  const voices = [...verb.voices, ...forms.map((form) => VOICES[form.at(-1)])];
  verb.classes = [...new Set([...used, ...verb.classes])];
  verb.voices = Object.values(VOICES).filter((voice) => voices.includes(voice));
  verb.presentStems = [...new Set([...stems, ...verb.presentStems])];
}
