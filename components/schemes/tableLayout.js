// Chooses how a table fits its width without breaking a word. Text cannot be measured before it
// is drawn, so widths come from the count of letters, in ems, erring on the wide side.
import { NUMBERS } from '../../sanskrit/features.js';
import { keyToScript } from '../../sanskrit/transliterate.js';

const EMS_PER_LETTER = { iast: 0.66, devanagari: 0.52 };
const GAP_EMS = 0.4;
const NARROWEST_COLUMN_EMS = 3.2;

function columnEms(forms, column, script) {
  const lengths = forms.flatMap((row) =>
    row[column].map((form) => keyToScript(form, script).length),
  );
  return Math.max(NARROWEST_COLUMN_EMS, Math.max(...lengths) * EMS_PER_LETTER[script] + GAP_EMS);
}

/**
 * 'beside': a grid with each case's name in a first column; 'above': the name over its row;
 * 'stacked': the three numbers one below another. `columns` are the grid's relative widths.
 */
export function tableLayout(forms, { script, availableEms, labelEms }) {
  const columns = NUMBERS.map((_, column) => columnEms(forms, column, script));
  const total = columns.reduce((sum, ems) => sum + ems);
  if (total + labelEms <= availableEms) return { kind: 'beside', columns };
  return { kind: total <= availableEms ? 'above' : 'stacked', columns };
}
