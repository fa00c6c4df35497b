// Works a paradigm's endings out into rewrites of a stem's last sounds, its "tail": for vāc, the
// tail 'c' becomes 'k', 'cO', … 'gBiH'. Declining applies a rewrite, and identifying undoes one.
import { CASES, NUMBERS } from '../features.js';
import { joinConsonantStem } from './consonantStems.js';

/** In an ending, the weak stem. */
const WEAK = '°';
const PAUSA = { s: 'H', r: 'H', d: 't' };

const cellFeatures = (gender) => [
  ...CASES.flatMap((name) =>
    NUMBERS.map((number) =>
      Object.freeze({ case: name, number, ...(gender !== 'none' && { gender }) }),
    ),
  ),
  Object.freeze({ compound: true }),
];

export const COMPOUND_CELL = CASES.length * NUMBERS.length;

/** The features of each cell, by gender: the 24 of the table, row by row, then the compound stem. */
export const CELL_FEATURES = Object.fromEntries(
  ['m', 'f', 'n', 'none'].map((gender) => [gender, cellFeatures(gender)]),
);

const inPausa = (text) => ({
  text: text.slice(0, -1) + (PAUSA[text.at(-1)] ?? text.at(-1)),
  endsInR: text.endsWith('r'),
});

function rewritesOf(tail, { drops, weak, finals, closesAs, compound, endings }) {
  const join = (ending) => {
    if (finals) return joinConsonantStem(tail, ending, closesAs);
    if (ending.startsWith(WEAK)) return [weak[tail] + ending.slice(1)];
    return [tail.slice(0, -drops.length) + ending];
  };
  const cells = [...endings.flat(), compound ?? [drops ?? '']];
  return cells.map((cell) => cell.flatMap(join).map(inPausa));
}

/** `tails` lists the longest first, so that a stem's own is the first that it ends in. */
export function compileParadigm(data, id) {
  const { name, schemeId, gender, drops, weak, finals } = data;
  const tails = [...(finals ?? (weak ? Object.keys(weak) : [drops]))]
    .sort((first, second) => second.length - first.length)
    .map((tail) => ({ tail, weak: weak?.[tail], cells: rewritesOf(tail, data) }));
  return { id, name, schemeId, gender, tails };
}

export const tailOf = (stem, paradigm) => paradigm.tails.find(({ tail }) => stem.endsWith(tail));
