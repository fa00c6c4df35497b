// The one normaliser of typed and pasted text, for search, the analyzer and the reader.
import { cyrillicToIast, unmixAlphabets } from './cyrillic.js';
import { devanagariToKey, iastToKey, keyToIast } from './transliterate.js';

const INVISIBLE = '\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff';
const APOSTROPHES = "'`´ʹʻʼʽʾ‘’‛′＇ꞌ";
const HYPHENS = '\\-‐‑';
const COLONS = ':：꞉∶';
const LETTER = '\\p{L}\\p{M}';
const DEVANAGARI = '\\u0900-\\u0963';
const anyOf = (characters) => new RegExp(`[${characters}]`, 'gu');

// Applied in order to decomposed text, in which every diacritic is a character of its own.
const DEVANAGARI_RULES = [
  // The nukta and Vedic accents.
  [/[\u093c\u0951-\u0954\u1cd0-\u1ce8\ua8e0-\ua8f1]/g, ''],
  [/[\u0900\u1ce9-\u1cf1\ua8f2-\ua8f7]/g, 'ं'],
  [/[\u1cf2\u1cf3\u1cf5\u1cf6]/g, 'ः'],
  // Letters built from pieces that look the same on screen.
  [/\u094d\u093e/g, ''],
  [/\u0945\u0902/g, 'ँ'],
  [/\u093e\u0947|\u0947\u093e|[\u0949\u094a]/g, 'ो'],
  [/\u093e\u0948|\u0948\u093e/g, 'ौ'],
  [/[\u0945\u0946]/g, 'े'],
  [/([\u0901\u0902])([\u093e-\u094c])/g, '$2$1'],
  [/([\u0901-\u0903\u093e-\u094d])\1+/g, '$1'],
  [/अ\u093e/g, 'आ'],
  [/अ\u094b|आ\u0947|[ऑऒ]/g, 'ओ'],
  [/अ\u094c|आ\u0948/g, 'औ'],
  [/ए\u0947/g, 'ऐ'],
  [new RegExp(`([${DEVANAGARI}]):`, 'g'), '$1ः'],
  [new RegExp(`([${DEVANAGARI}])[Ss](?=[${DEVANAGARI}])`, 'g'), '$1ऽ'],
];

// For each letter, the marks that it may carry as people write them, and the IAST letter they mean.
const MARKED_LETTERS = [
  [/^a.*[\u0304\u0302]/, 'ā'],
  [/^i.*[\u0304\u0302]/, 'ī'],
  [/^u.*[\u0304\u0302]/, 'ū'],
  [/^i\u0308/, 'ï'],
  [/^u\u0308/, 'ü'],
  [/^r[\u0323\u0325].*\u0304/, 'ṝ'],
  [/^r[\u0323\u0325]/, 'ṛ'],
  [/^l[\u0323\u0325].*\u0304/, 'ḹ'],
  [/^l[\u0323\u0325]/, 'ḷ'],
  [/^l[\u0331\u0324]/, 'ḻ'],
  [/^[mn].*\u0310/, 'm̐'],
  [/^m.*[\u0323\u0307\u0303]/, 'ṃ'],
  [/^h[\u0323\u0331\u032e]/, 'ḥ'],
  [/^n\u0307/, 'ṅ'],
  [/^n\u0303/, 'ñ'],
  [/^n\u0323/, 'ṇ'],
  [/^t\u0323/, 'ṭ'],
  [/^d\u0323/, 'ḍ'],
  [/^s\u0323/, 'ṣ'],
  [/^s[\u0301\u030c]|^c\u0327/, 'ś'],
  [/^и\u0306/, 'й'],
  [/^е\u0308/, 'ё'],
];

/** Any other mark, such as an accent, is dropped. */
function composeLetter(marked) {
  const lowerCase = marked.toLowerCase();
  const letter = MARKED_LETTERS.find(([marks]) => marks.test(lowerCase))?.[1];
  if (!letter) return marked[0];
  return lowerCase === marked ? letter : letter.toUpperCase();
}

const CHARACTER_RULES = [
  [anyOf(INVISIBLE), ''],
  [/[\ufe00-\ufe0f\u20d0-\u20ff]/g, ''],
  [anyOf(APOSTROPHES), "'"],
  [anyOf(COLONS), ':'],
  [anyOf(HYPHENS), '-'],
  // Signs that decompose into letters, such as ™ and №, are no part of a word.
  [/[\u2100-\u214f]/g, ' '],
  [/ı/g, 'i'],
  [/ŋ/g, 'ṅ'],
];

const WORD_RULES = [
  [/^[\u0300-\u036f]+/, ''],
  [/[^\u0300-\u036f][\u0300-\u036f]+/g, composeLetter],
  [/([aāiīuūṛeo]):/gi, '$1ḥ'],
  [/-[ \t]*\r?\n\s*/g, '-'],
  [new RegExp(`[^${LETTER}'·-]+`, 'gu'), ' '],
  // An apostrophe is an avagraha only before a letter, and not as one of a pair of quotes.
  [/(^| )'+([^ ']+)'+(?= |$)/g, '$1$2'],
  [/(^| )[-·]+/g, '$1'],
  [/['·-]+(?= |$)/g, ''],
  [/ {2,}/g, ' '],
];

const applyRules = (rules, text) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

const hasDevanagari = (text) => /[\u0900-\u097f]/.test(text);
const hasCyrillic = (text) => /[\u0400-\u04ff]/.test(text);

/** cleanText without the last step, for schemes in which capitals are letters of their own. */
export function cleanKeepingCase(text) {
  if (/^[a-zA-Z]*$/.test(text)) return text;
  let clean = applyRules(CHARACTER_RULES, text).normalize('NFKD');
  if (hasDevanagari(clean)) clean = applyRules(DEVANAGARI_RULES, clean);
  if (hasCyrillic(clean)) clean = clean.replace(/\S+/g, unmixAlphabets);
  return applyRules(WORD_RULES, clean).trim();
}

/**
 * Lower-case words in their own script, one space apart, with standard letters and no accents.
 * Digits, punctuation and symbols part words and are dropped; avagraha and inner hyphens stay.
 */
export const cleanText = (text) => cleanKeepingCase(text).toLowerCase();

/** 'devanagari' and 'iast' name every sound exactly; 'cyrillic' and 'plain' Latin do not. */
export function scriptOf(clean) {
  if (hasDevanagari(clean)) return 'devanagari';
  if (hasCyrillic(clean)) return 'cyrillic';
  return /[āīūṛṝḷḹḻṃḥṅñṇṭḍśṣïü\u0310]/.test(clean) ? 'iast' : 'plain';
}

// IAST has no use for these letters, and left alone they would be read as letters of the key.
const FOREIGN_LETTERS = { f: 'ph', q: 'k', w: 'v', x: 'kṣ', z: 'ś' };

/** Any script to the key, for text that is already clean. */
export function cleanTextToKey(clean) {
  const latin = hasCyrillic(clean) ? cyrillicToIast(clean) : clean;
  const key = iastToKey(latin.replace(/[fqwxz]/g, (letter) => FOREIGN_LETTERS[letter]));
  const parts = hasDevanagari(key) ? key.replace(/[\u0900-\u097f]+/g, devanagariToKey) : key;
  return parts.replace(/-/g, '');
}

export const textToKey = (text) => cleanTextToKey(cleanText(text));

const PLAIN_SOUNDS = new Map(
  Array.from('AIUfFxXEOMH~KGNCJYwWqQRTDPBSzL', (sound) => [
    sound,
    keyToIast(sound)
      .normalize('NFD')
      .replace(/[^a-z]/g, ''),
  ]),
);

/** A key as IAST without diacritics: 'kfzRa' is 'krsna'. */
export function keyToPlain(key) {
  let plain = '';
  for (let index = 0; index < key.length; index++) {
    plain += PLAIN_SOUNDS.get(key[index]) ?? key[index];
  }
  return plain;
}

const WORDS = new RegExp(`[${LETTER}${INVISIBLE}${APOSTROPHES}${HYPHENS}${COLONS}·]+`, 'gu');

/** The words of a text as typed, with their offsets. Verse numbers and punctuation are passed over. */
export const wordsOf = (text) =>
  Array.from(text.matchAll(WORDS), ({ 0: surface, index: start }) => ({
    surface,
    start,
    end: start + surface.length,
  })).filter(({ surface }) => cleanKeepingCase(surface) !== '');
