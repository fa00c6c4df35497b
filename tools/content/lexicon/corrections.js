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

/** Map of 'lemma pos' to the headword's { key, pos?, genders? }, or to null where there is none. */
export const readLemmaExceptions = () =>
  new Map(
    readTable('lemmas.tsv').map(({ lemma, pos, headword, label }) => [
      `${iastToKey(lemma)} ${pos}`,
      headword === '-' ? null : { key: iastToKey(headword), ...(label && parseLabel(label)) },
    ]),
  );
