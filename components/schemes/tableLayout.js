// Chooses how a table fits its width without breaking a word.
import { NUMBERS } from '../../sanskrit/features.js';
import { keyToScript } from '../../sanskrit/transliterate.js';
import { widestEms } from './textWidth.js';

const GAP_EMS = 0.5;
const NARROWEST_COLUMN_EMS = 3.2;
/** Whole syllables, with the first consonant of another after them. */
const SYLLABLES = /^.*[aAiIuUfeEoO](?=[^aAiIuUfeEoOMH])/;

/** The part of the stem that all its forms share. */
export function fixedPartOf({ stem, forms }) {
  const all = forms.flat(2);
  let length = stem.length;
  while (!all.every((form) => form.startsWith(stem.slice(0, length)))) length--;
  return stem.slice(0, length);
}

function gridOf(forms, start, { script, availableEms, labelEms }) {
  const shown = (form) => (start ? '-' : '') + keyToScript(form.slice(start.length), script);
  const columns = NUMBERS.map((_, column) => {
    const ems = widestEms(forms.flatMap((row) => row[column].map(shown)));
    return Math.max(NARROWEST_COLUMN_EMS, ems + GAP_EMS);
  });
  const total = columns.reduce((sum, ems) => sum + ems);
  if (total > availableEms) return null;
  return {
    kind: total + labelEms <= availableEms ? 'beside' : 'above',
    columns: columns.map((ems) => Math.floor((1000 * ems) / total) / 10),
    start,
  };
}

/**
 * `kind` is 'beside' for a grid with each case's name in a first column, 'above' for the name over
 * its row, and 'stacked' for the three numbers one below another. `columns` are the grid's widths
 * in per cent. A long word keeps its grid by giving its `start` once, and in the cells only the rest.
 */
export function tableLayout(table, room) {
  const start = SYLLABLES.exec(fixedPartOf(table))?.[0] ?? '';
  return (
    gridOf(table.forms, '', room) ??
    gridOf(table.forms, start, room) ?? { kind: 'stacked', start: '' }
  );
}
