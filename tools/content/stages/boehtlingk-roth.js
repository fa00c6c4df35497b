// Böhtlingk-Roth as records (see volumes/entryWriter.js), and its abbreviations and cited works.
import { readdirSync, readFileSync } from 'node:fs';
import { expansionsOf, readCologneTable, writeAbbreviations } from '../articles/abbreviations.js';
import { expectCount } from '../reading.js';
import { amend, isAddendaPage } from '../volumes/addenda.js';
import { createBoehtlingkRothParser } from '../volumes/boehtlingkRoth.js';
import { createCitationReader, plainText, worksOf } from '../volumes/boehtlingkRothCitations.js';
import { MISPRINTS_FILE, readMisprints } from '../volumes/misprints.js';
import { readTeiEntries } from '../volumes/tei.js';

export const sources = ['boehtlingk-roth', 'abbreviations'];
export const files = [MISPRINTS_FILE];

export function run({ source, tables }) {
  const abbreviation = expansionsOf(readCologneTable(source, 'pwg', 'pwgab/pwgab_input.txt'));
  for (const [name, markup] of abbreviation) abbreviation.set(name, plainText(markup));
  const bibliography = readCologneTable(source, 'pwg', 'pwgauth/pwgbib_input.txt');
  writeAbbreviations(tables, 'pwg', { abbreviation, citation: worksOf(bibliography) });

  const parse = createBoehtlingkRothParser(abbreviation.keys(), createCitationReader(bibliography));
  const meantFor = readMisprints('pwg');
  const records = [];
  const recordsByKey = new Map();
  let sourceRecords = 0;

  function addEntry(typed) {
    const meant = meantFor(typed.key, ++sourceRecords);
    const entry = meant ? { ...typed, key: meant, heading: meant } : typed;
    const record = parse(entry);
    const earlier = recordsByKey.get(entry.key) ?? [];
    const amended =
      isAddendaPage(entry.page) &&
      earlier.find(
        ({ homonym }) =>
          homonym === entry.homonym || !entry.homonym || (!homonym && entry.homonym === '1'),
      );
    if (amended) return amend(amended, record);
    recordsByKey.set(entry.key, [...earlier, record]);
    return records.push(record);
  }

  const folder = (...parts) => source('boehtlingk-roth', 'sa_de/pwg/split', ...parts);
  for (const name of readdirSync(folder()).sort()) {
    readTeiEntries(readFileSync(folder(name), 'utf8'), addEntry);
  }
  expectCount('Böhtlingk-Roth records', sourceRecords, 122731);
  return { sourceRecords, records };
}
