// Records for the common words that the book explains only inside another entry.
import path from 'node:path';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { CONTENT_DIR } from '../../paths.js';
import { readTsv } from '../reading.js';
import { printedToKey } from './paragraph.js';

// An excerpt that starts inside a parenthesis ends with it.
function upToStrayBracket(text) {
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(/[()]/g)) {
    depth += bracket === '(' ? 1 : -1;
    if (depth < 0) return text.slice(0, index);
  }
  return text;
}

/** Records like those of readPage.js, each with its `label`. */
export const excerptsFrom = (records) =>
  readTsv(path.join(CONTENT_DIR, 'lexicon', 'excerpts.tsv')).map(
    ({ word, label, entry, senses, from }) => {
      const entryKey = iastToKey(entry);
      const all = records
        .filter(({ key }) => key === entryKey)
        .flatMap(({ paragraphs }) => paragraphs);
      const first = all.findIndex((text) => text.includes(from));
      if (first < 0) throw new Error(`The entry ${entry} does not contain "${from}".`);
      const paragraphs = [
        upToStrayBracket(all[first].slice(all[first].indexOf(from))),
        ...all.slice(first + 1, first + Number(senses)),
        `see ⟦${entry}⟧`,
      ];
      return { key: printedToKey(word), printed: word, homonym: '', label, paragraphs };
    },
  );
