// How the volumes' spellings of a word relate to the base dictionary's. All text is SLP1.
import { classNasalOf } from '../../../sanskrit/sandhi/pausa.js';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { unique } from '../unique.js';

const VOWEL = 'aAiIuUfFxeEoO';
const LAST_SYLLABLE = new RegExp(`[^${VOWEL}]*[${VOWEL}][^${VOWEL}]*$`);
const GUNA = new RegExp(`ar(?=[^${VOWEL}]*$)`);
const FIRST_CONSONANTS = new RegExp(`^[^${VOWEL}]*`);

export const isKey = (text) => /^[a-zA-Z][a-zA-Z'~]*$/.test(text);

/** The key of a romanised word, whatever accents and marks of division it carries. */
export const keyOfRomanised = (word) =>
  iastToKey(
    word
      .toLowerCase()
      .normalize('NFD')
      .replace(/(?<!s)\u0301|[\u0300\u0306]/g, '')
      .replaceAll('\u0302', '\u0304')
      .normalize('NFC'),
  ).replace(/[^a-zA-Z~]/g, '');

/** aMga → aNga. The prefix saM- keeps its anusvāra, as in the base dictionary. */
export const withClassNasals = (text) =>
  text.replace(
    /(?<!(?<!va)sa)M(?=(.))|M(?=([pPbB]))/g,
    (nasal, a, b) => classNasalOf(a ?? b) ?? nasal,
  );

/** Stems as the base dictionary gives them: Bagavant → Bagavat, pitar → pitf, SreyaMs → Sreyas. */
export const weakStems = (key) =>
  [key.replace(/ant$/, 'at'), key.replace(/ar$/, 'f'), key.replace(/[aA]Ms$/, 'as')].filter(
    (stem) => stem !== key,
  );

/** A root's keys, likeliest first: kar → kf, kalp → kxp, gA → gE, gopAy → gopAya. */
export const rootKeys = (key) =>
  unique(
    [
      key.replace(GUNA, 'f'),
      key.replace(/ar$/, 'F'),
      key.replace(/alp$/, 'xp'),
      key.replace(/^graB$/, 'grah'),
    ]
      .filter((root) => root !== key)
      .concat(
        key.replace(/y$/, 'ya'),
        key,
        ['E', 'e', 'o'].map((vowel) => key.replace(/A$/, vowel)),
      ),
  );

const onsetOf = (ending) => FIRST_CONSONANTS.exec(ending)[0];

/** Whether a dictionary's "--tI" restates the end of `word`, and so is no new member. */
export function restatesEnd(word, ending) {
  const onset = onsetOf(ending);
  return onset !== '' && onsetOf(LAST_SYLLABLE.exec(word)?.[0] ?? '').endsWith(onset);
}

/** Puts an ending in place: deva and vI make devI. Null if the word lacks its first consonants. */
export function withEnding(word, ending) {
  const onset = onsetOf(ending);
  const dental = (text) => text.replaceAll('R', 'n');
  const at = onset ? dental(word).lastIndexOf(dental(onset)) : word.search(/a?$/);
  return at < 0 ? null : word.slice(0, at) + ending;
}
