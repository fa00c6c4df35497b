// Joins the last sounds of a consonant stem to an ending: 'c' and 'Bis' give 'gBis' (vāgbhiḥ).
import { retroflexesS } from '../internalSandhi.js';

/** In an ending, the nasal that the neuter plural puts inside the stem: jaganti, havīṃṣi. */
const NASAL_INFIX = '~';
const VOICED = { k: 'g', w: 'q', t: 'd', p: 'b' };
const LONG = { a: 'A', i: 'I', u: 'U' };
const NASALS = [
  ['kKgG', 'N'],
  ['cCjJ', 'Y'],
  ['wWqQ', 'R'],
  ['tTdD', 'n'],
  ['pPbB', 'm'],
  ['Szsh', 'M'],
];

const lengthen = (vowel) => LONG[vowel] ?? vowel;
const withS = (before, rest) => before + (retroflexesS(before) ? 'z' : 's') + rest;

/** The stem as it ends a word. An aspiration lost there moves to the front: budh, bhut (8.2.37). */
function closed(final, closesAs) {
  if (final.endsWith('s')) return final;
  if (final.endsWith('r')) return final.replace(/[iu](?=r)/, lengthen);
  if (/[lRm]$/.test(final)) return final.replace('m', 'n');
  const start = final.replace(/[^aAiIuUf]+$/, '');
  return start.replace(/^[gdb]/, (stop) => stop.toUpperCase()) + closesAs;
}

function withNasal(final, ending) {
  if (final.endsWith('s')) return withS(`${lengthen(final[0])}M`, ending);
  const nasal = NASALS.find(([sounds]) => sounds.includes(final.at(-1)))?.[1] ?? '';
  return final.slice(0, -1) + (final.at(-2) === nasal ? '' : nasal) + final.at(-1) + ending;
}

function beforeBh(stem) {
  if (stem.endsWith('s')) return stem.slice(0, -1) + (retroflexesS(stem.slice(0, -1)) ? 'r' : '');
  return stem.slice(0, -1) + (VOICED[stem.at(-1)] ?? stem.at(-1));
}

/** The ways to join them: one, or two in haviḥṣu and haviṣṣu. */
export function joinConsonantStem(final, ending, closesAs) {
  const beforeS = final.endsWith('s') ? final.slice(0, -1) : null;
  if (ending.startsWith(NASAL_INFIX)) return [withNasal(final, ending.slice(1))];
  if (ending === '') return [closed(final, closesAs)];
  if (ending.startsWith('B')) return [beforeBh(closed(final, closesAs)) + ending];
  if (ending !== 'su') return [beforeS ? withS(beforeS, ending) : final + ending];
  if (beforeS) return [withS(`${beforeS}H`, 'u'), withS(beforeS, withS(beforeS, 'u').slice(-2))];
  return [withS(closed(final, closesAs), 'u')];
}
