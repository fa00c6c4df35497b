// What importers share: reading tables, and checking that a source is all there.
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** A CSV file with a header, as objects. */
export const readCsv = (file, options) =>
  parse(readFileSync(file), { columns: true, bom: true, skip_empty_lines: true, ...options });

/** A tab-separated file with a header and no quoting; lines that start with # are comments. */
export const readTsv = (file, options) =>
  readCsv(file, {
    delimiter: '\t',
    quote: false,
    comment: '#',
    comment_no_infix: true,
    ...options,
  });

export function expectCount(what, actual, expected) {
  if (actual !== expected) throw new Error(`Expected ${expected} ${what}, but found ${actual}.`);
}
