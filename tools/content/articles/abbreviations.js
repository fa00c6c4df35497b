// The Cologne tables of abbreviations and cited works, and finding their names in running text.
import { ABBREVIATION_SCHEMA } from '../../../storage/schema/articles.js';
import { readTsv } from '../reading.js';

const WORD = /[\p{L}&][\p{L}\p{M}\d]*/gu;
const LETTER = /[\p{L}\p{M}]/u;
const UNKNOWN = /^[?\s-]*$/;

/** The rows of a table in the `abbreviations` source, such as 'md', 'mdab/mdab_input.txt'. */
export const readCologneTable = (source, dictionary, file) =>
  readTsv(source('abbreviations', 'v02/distinctfiles', dictionary, 'pywork', file), {
    columns: false,
    comment: ';',
    relax_column_count: true,
  });

/** Name → expansion, from the rows of an `…ab_input.txt` table. */
export const expansionsOf = (rows) =>
  new Map(
    rows
      .map(([name, markup = '']) => [name, /<disp>(.*?)<\/disp>/.exec(markup)?.[1] ?? ''])
      .filter(([, expansion]) => !UNKNOWN.test(expansion))
      .map((row) => row.map((text) => text.trim())),
  );

/** Writes one dictionary's rows of the `abbreviation` table, from Maps of name → expansion. */
export function writeAbbreviations(tables, dictionary, expansionsByKind) {
  tables.create(ABBREVIATION_SCHEMA);
  for (const [kind, expansions] of Object.entries(expansionsByKind)) {
    const rows = [...expansions].map(([name, expansion]) => ({
      dictionary,
      kind,
      name,
      expansion,
    }));
    tables.insert('abbreviation', rows);
  }
}

/**
 * Makes a function that cuts text into pieces `{ text, isName }` around the given names.
 * The longest name wins, and a name never starts or ends inside a word.
 */
export function createNameSplitter(names) {
  const byFirstWord = Map.groupBy(
    [...names].sort((a, b) => b.length - a.length),
    (name) => name.match(WORD)?.[0],
  );
  const standsAt = (text, index, name) =>
    text.startsWith(name, index) &&
    (name.endsWith('.') || !LETTER.test(text[index + name.length] ?? ''));

  return (text) => {
    const pieces = [];
    let end = 0;
    for (const { 0: word, index } of text.matchAll(WORD)) {
      if (index < end) continue;
      const name = byFirstWord.get(word)?.find((each) => standsAt(text, index, each));
      if (!name) continue;
      if (index > end) pieces.push({ text: text.slice(end, index), isName: false });
      pieces.push({ text: name, isName: true });
      end = index + name.length;
    }
    if (end < text.length) pieces.push({ text: text.slice(end), isName: false });
    return pieces;
  };
}
