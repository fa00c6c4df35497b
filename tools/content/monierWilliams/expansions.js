// What the dictionary's abbreviations and cited works stand for.
import { expansionsOf, readCologneTable } from '../articles/abbreviations.js';

const CIRCUMFLEXES = { â: 'ā', î: 'ī', û: 'ū', ê: 'e', ô: 'o' };

// The articles spell names as the book does (Mṛicch., Naish.), and the table in IAST (Mṛcch., Naiṣ.).
const modernSpelling = (name) =>
  name
    .toLowerCase()
    .replaceAll('sh', 'ṣ')
    .replaceAll('ṛi', 'ṛ')
    .replace(/[âîûêô]/g, (vowel) => CIRCUMFLEXES[vowel]);

export function readAbbreviations(source) {
  return expansionsOf(readCologneTable(source, 'mw', 'mwab/mwab_input.txt'))
    .set('Ā.', 'Ātmanepada (middle voice)')
    .set('P.', 'Parasmaipada (active voice)');
}

/** Map of name to title, for those of the cited `names` that the table knows. */
export function titlesOf(source, names) {
  const rows = readCologneTable(source, 'mw', 'mwauth/tooltip.txt');
  const exact = new Map(rows.map(([, name, title]) => [name, title.replace(/ ?\[Cologne.*/, '')]));
  const respelt = new Map(Array.from(exact, ([name, title]) => [modernSpelling(name), title]));
  const titles = Array.from(names, (name) => [
    name,
    exact.get(name) ?? respelt.get(modernSpelling(name)),
  ]);
  return new Map(titles.filter(([, title]) => title));
}
