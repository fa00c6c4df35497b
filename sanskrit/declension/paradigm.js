// Works a paradigm's endings out into rewrites of a stem's last sounds, its "tail": for vāc, the
// tail 'c' becomes 'k', 'cO', … 'gBiH'.
import { CASES, NUMBERS } from '../features.js';
import { join as joinWords } from '../sandhi/join.js';
import { joinConsonantStem } from './consonantStems.js';

/** In an ending, the weak stem. */
const WEAK = '°';
const PAUSA = { s: 'H', r: 'H', d: 't' };

/** Cells are the 24 of the table, row by row, and then the compound stem. */
export const COMPOUND_CELL = CASES.length * NUMBERS.length;

const inPausa = (text) => text.slice(0, -1) + (PAUSA[text.at(-1)] ?? text.at(-1));

function rewritesOf(tail, { drops, weak, finals, closesAs, compound, particle, endings }) {
  const join = (ending) => {
    if (finals) return joinConsonantStem(tail, ending, closesAs);
    if (ending.startsWith(WEAK)) return [weak[tail] + ending.slice(1)];
    return [tail.slice(0, -drops.length) + ending];
  };
  const cells = [...endings.flat(), compound ?? [drops ?? '']];
  const withParticle = (text) => (particle ? joinWords(text, particle) : text);
  return cells.map((cell) => cell.flatMap(join).map(inPausa).map(withParticle));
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
