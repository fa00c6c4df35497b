// Friš's glossary as records (see volumes/entryWriter.js), and its abbreviations.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_DIR } from '../../paths.js';
import { writeAbbreviations } from '../articles/abbreviations.js';
import { expectCount, readTsv } from '../reading.js';
import { cologneRecords } from '../volumes/cologne.js';
import { createFrisParser, frisArticles } from '../volumes/fris.js';
import { MISPRINTS_FILE, readMisprints } from '../volumes/misprints.js';

export const sources = ['cologne'];
export const files = ['volumes/fris-abbreviations.tsv', MISPRINTS_FILE];

export function run({ source, tables }) {
  const rows = readTsv(path.join(CONTENT_DIR, files[0]));
  const abbreviation = new Map(rows.map(({ name, expansion }) => [name, expansion]));
  writeAbbreviations(tables, 'fris', { abbreviation });

  const records = cologneRecords(readFileSync(source('cologne', 'v02/fri/fri.txt'), 'utf8'));
  expectCount('Friš records', records.length, 8155);
  const parse = createFrisParser(abbreviation.keys());
  const meantFor = readMisprints('fris');
  const checked = records.map((record, at) => ({ ...record, meant: meantFor(record.key, at + 1) }));
  return { sourceRecords: records.length, records: frisArticles(checked).map(parse) };
}
