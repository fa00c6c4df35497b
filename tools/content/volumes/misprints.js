// A mistyped headword would hide its article from the real word: yAgin for yogin.
import path from 'node:path';
import { CONTENT_DIR } from '../../paths.js';
import { readTsv } from '../reading.js';

export const MISPRINTS_FILE = 'volumes/misprints.tsv';

/** Makes a function from a record's key and number to the key that was meant, if it is mistyped. */
export function readMisprints(volume) {
  const rows = readTsv(path.join(CONTENT_DIR, MISPRINTS_FILE));
  const byRecord = new Map(
    rows.filter((row) => row.volume === volume).map((row) => [Number(row.record), row]),
  );
  return (key, number) => {
    const row = byRecord.get(number);
    if (row && row.typed !== key) {
      throw new Error(`Record ${number} of ${volume} is ${key}, and not ${row.typed}.`);
    }
    return row?.meant;
  };
}
