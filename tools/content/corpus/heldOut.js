// The text that the build must learn nothing from: every fiftieth chapter, and the SIGHUM test set.
import path from 'node:path';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { expectCount, readTsv } from '../reading.js';

export const isHeldOutChapter = (id) => id % 50 === 0;
export const isTuningChapter = (id) => id % 100 === 0;

/** The test sentences, as { input, output } in SLP1. */
export function readSighum(sighumFolder) {
  const rows = readTsv(path.join(sighumFolder, 'cushr_train', 'sighum_test_4200.tsv'));
  expectCount('SIGHUM sentences', rows.length, 4200);
  return rows;
}

const lettersOf = (key) => key.replace(/[^a-zA-Z]/g, '');

/** Returns a test of whether a corpus sentence, in IAST, is one of the test set's. */
export function sighumMatcher(sighumFolder) {
  const inputs = new Set(readSighum(sighumFolder).map(({ input }) => lettersOf(input)));
  return (text) => inputs.has(lettersOf(iastToKey(text)));
}
