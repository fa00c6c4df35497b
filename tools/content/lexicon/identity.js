// A headword's id comes from what the word is, so that a favourite survives any rebuild.
import { hash } from 'node:crypto';

/**
 * Nouns are told apart by the first gender that the dictionary gives, and a verb that is set apart
 * from its commoner namesake by the dictionary's number for it.
 */
export const headwordIdentity = ({ key, pos, genders = [], homonym = '' }) =>
  [key, pos ?? '', pos === 'noun' ? (genders[0] ?? '') : homonym].join('|');

/** 47 bits: a safe integer that SQLite stores in six bytes. */
export const headwordId = (word) =>
  word.id ?? Math.floor(hash('sha256', headwordIdentity(word), 'buffer').readUIntBE(0, 6) / 2);

/** The gender that a row shows, given a noun's or numeral's genders with the usual one first. */
export function shownGender({ pos, genders }) {
  if (genders.length > 0) return genders.length === 3 && pos !== 'noun' ? 'mfn' : genders[0];
  return pos === 'adj' ? 'mfn' : 'none';
}
