// Macdonell's dictionary as records (see volumes/entryWriter.js), and its abbreviations.
import { readFileSync } from 'node:fs';
import { expansionsOf, readCologneTable, writeAbbreviations } from '../articles/abbreviations.js';
import { expectCount } from '../reading.js';
import { createMacdonellParser, macdonellRecords } from '../volumes/macdonell.js';

export const sources = ['macdonell', 'abbreviations'];

export function run({ source, tables }) {
  const abbreviation = expansionsOf(readCologneTable(source, 'md', 'mdab/mdab_input.txt'));
  writeAbbreviations(tables, 'macdonell', { abbreviation });

  const text = readFileSync(source('macdonell', 'output/md.babylon'), 'utf8');
  const records = macdonellRecords(text);
  expectCount('Macdonell records', records.length, 20749);
  const parse = createMacdonellParser(abbreviation.keys(), text);
  return { sourceRecords: records.length, records: records.map(parse) };
}
