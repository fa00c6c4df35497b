// The dictionary labels numerals as nouns or adjectives; the app classes them as what they are.

const UNITS = 'ek[aAo]|dv[Ai]|tray[aoH]s?|tri|catu[rHSz]|paYc[aA]|za[wqR]|sapt[aA]|azw[aA]|nav[aA]';
const TEENS = '(?:ekA|dvA|trayo|catur|paYca|sapta|azwA|nava)daSan|zoqaSan';
const TENS = 'viMSati|triMSat|catvAriMSat|paYcASat|zazwi|saptati|aSIti|[nR]avati';
const EIGHTIES = '(?:ekA|dvya|trya|paYcA|zaqa|saptA|azwA|navA)SIti';
const CARDINAL = new RegExp(
  `^(?:dvi|tri|catur|paYcan|zaz|saptan|azwan|navan|daSan|${TEENS}|${EIGHTIES}|(?:${UNITS})?(?:${TENS})|Sata|sahasra)$`,
);

/** The label of a record that opens with a cardinal number, else the label unchanged. */
export function withNumeralClass(key, label) {
  if (!CARDINAL.test(key) || label.pos === 'verb' || label.pos === 'indecl') return label;
  if (/(?:ti|wi|Sat)$/.test(key)) return { pos: 'numeral', genders: ['f'] };
  if (key.endsWith('a')) return { pos: 'numeral', genders: ['n'] };
  return { pos: 'numeral', genders: /(?:i|r)$/.test(key) ? ['m', 'f', 'n'] : [] };
}
