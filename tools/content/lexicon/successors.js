// Carries the ids of released headwords that were false over to the words that they stood for.
import path from 'node:path';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { CONTENT_DIR } from '../../paths.js';
import { readTsv } from '../reading.js';
import { wordOf } from './corrections.js';
import { headwordId } from './identity.js';

/** As { id, word, successor }, the last a key, or null for what was no word. */
export const readSuccessors = () =>
  readTsv(path.join(CONTENT_DIR, 'successors.tsv')).map(({ word, label, successor }) => ({
    id: headwordId(wordOf(word, label)),
    word: wordOf(word, label),
    successor: successor === '-' ? null : iastToKey(successor),
  }));

/** The rows of the `successor` table. Of several homonyms, the commonest of like label is meant. */
export function successorRows(headwords) {
  const byKey = Map.groupBy(headwords, ({ key }) => key);
  return readSuccessors()
    .filter(({ successor }) => successor)
    .map(({ id, word, successor }) => {
      if (!byKey.has(successor)) throw new Error(`The successor ${successor} is no headword.`);
      const homonyms = byKey.get(successor).toSorted((first, second) => second.count - first.count);
      const meant = homonyms.find(({ pos }) => pos === word.pos) ?? homonyms[0];
      return { former_id: id, headword_id: meant.id };
    });
}
