// The short tables in content/lexicon, for what no rule can know.
import path from 'node:path';
import { iastToKey } from '../../../sanskrit/transliterate.js';
import { CONTENT_DIR } from '../../paths.js';
import { parseLabel } from '../monierWilliams/labels.js';
import { readTsv } from '../reading.js';

const readTable = (name) =>
  readTsv(path.join(CONTENT_DIR, 'lexicon', name), { relax_column_count: true });

/** A function from a record's paragraph to the label that replaces the edition's, if any. */
export function readLabelCorrections() {
  const rows = Map.groupBy(readTable('labels.tsv'), ({ word }) => iastToKey(word));
  return (record, text, index) => {
    const row = rows
      .get(record.key)
      ?.find(
        ({ homonym, sense }) =>
          homonym === (record.homonym || '-') && (sense ? text.includes(sense) : index === 0),
      );
    return row ? parseLabel(row.label) : null;
  };
}

/** A word as the tables name it: in IAST, with its label or -. */
export const wordOf = (iast, label) => ({
  key: iastToKey(iast),
  ...(label !== '-' && parseLabel(label)),
});

/** As { current, released }, each a word's key and label. */
export const readReleasedLabels = () =>
  readTable('released.tsv').map(({ word, label, released }) => ({
    current: wordOf(word, label),
    released: wordOf(word, released),
  }));

/** As { key, homonym ('' for the main verb of that key), lemmaIds }. */
export const readVerbHomonyms = () =>
  readTable('verbs.tsv').map(({ verb, homonym, lemmas }) => ({
    key: iastToKey(verb),
    homonym: homonym.replace('-', ''),
    lemmaIds: lemmas.split(' ').map(Number),
  }));

/** Map of 'lemma pos' to the headword's { key, pos?, genders? }, or to null where there is none. */
export const readLemmaExceptions = () =>
  new Map(
    readTable('lemmas.tsv').map(({ lemma, pos, headword, label }) => [
      `${iastToKey(lemma)} ${pos}`,
      headword === '-' ? null : { key: iastToKey(headword), ...(label && parseLabel(label)) },
    ]),
  );
