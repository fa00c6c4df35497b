// Apte's dictionary as records (see volumes/entryWriter.js), and its abbreviations and cited works.
import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expansionsOf, readCologneTable, writeAbbreviations } from '../articles/abbreviations.js';
import { expectCount } from '../reading.js';
import { createApteParser } from '../volumes/apte.js';
import { cologneRecords } from '../volumes/cologne.js';

export const sources = ['apte', 'abbreviations'];

export function run({ source, tables }) {
  const abbreviation = expansionsOf(readCologneTable(source, 'ap90', 'ap90ab/ap90ab_input.txt'));
  abbreviation.set('cl.', 'Class of conjugation.');
  const citation = new Map(readCologneTable(source, 'ap90', 'ap90auth/tooltip.txt'));
  writeAbbreviations(tables, 'apte', { abbreviation, citation });

  const zip = readFileSync(source('apte', 'haskell/apteDir.nosync/ap90/ap90txt.zip'));
  const records = cologneRecords(strFromU8(unzipSync(zip)['txt/ap90.txt']));
  expectCount('Apte records', records.length, 31720);
  return { sourceRecords: records.length, records: records.map(createApteParser(citation.keys())) };
}
