// A headword's id comes from what the word is, so that a favourite survives any rebuild.
import { hash } from 'node:crypto';

/** Only a noun's gender tells words apart, and it is the first gender that the dictionary gives. */
export const headwordIdentity = ({ key, pos, genders = [] }) =>
  [key, pos ?? '', pos === 'noun' ? (genders[0] ?? '') : ''].join('|');

/** 47 bits: a safe integer that SQLite stores in six bytes. */
export const headwordId = (word) =>
  Math.floor(hash('sha256', headwordIdentity(word), 'buffer').readUIntBE(0, 6) / 2);

/** The gender that a row shows, given a noun's or numeral's genders with the usual one first. */
export function shownGender({ pos, genders }) {
  if (genders.length > 0) return genders.length === 3 && pos !== 'noun' ? 'mfn' : genders[0];
  return pos === 'adj' ? 'mfn' : 'none';
}
