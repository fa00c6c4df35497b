import { dictionaryIdsIn } from './dictionaries.js';
import { createTableCache } from './tableCache.js';

const BY_IDS = 'SELECT * FROM headword WHERE id IN (SELECT value FROM json_each(?))';
const SUCCESSORS = `
  SELECT former_id, headword.* FROM successor JOIN headword ON id = headword_id
  WHERE former_id IN (SELECT value FROM json_each(?))`;
const FORMER_IDS = 'SELECT former_id FROM successor WHERE headword_id = ?';
const BY_KEY =
  'SELECT * FROM headword WHERE key = ? ORDER BY count DESC, frequency DESC, dictionaries & 1 DESC';

// The core vocabulary's Russian is machine translation; a volume's (Friš) is not.
const toHeadword = (row, volumeGloss) => ({
  id: row.id,
  key: row.key,
  pos: row.pos,
  gender: row.gender,
  genders: [...row.genders],
  isRoot: row.is_root === 1,
  frequency: row.frequency,
  count: row.count,
  rank: row.rank,
  dictionaries: dictionaryIdsIn(row.dictionaries),
  gloss: {
    en: row.gloss,
    ru: row.gloss_ru ?? volumeGloss ?? null,
    ruIsMachine: row.gloss_ru !== null,
  },
});

export function createHeadwords({ content, volumes }) {
  const readRows = createTableCache(content, BY_IDS, (row) => row, {
    keyColumn: 'id',
    limit: 1000,
  });
  const readSuccessors = createTableCache(content, SUCCESSORS, (row) => row, {
    keyColumn: 'former_id',
  });

  async function withGlosses(rows) {
    const untranslated = rows.filter((row) => row.gloss_ru === null).map(({ id }) => id);
    const glosses =
      untranslated.length > 0 ? await volumes.russianGlosses(untranslated) : new Map();
    return rows.map((row) => toHeadword(row, glosses.get(row.id)));
  }

  const withoutGlosses = (rows) => rows.map((row) => toHeadword(row));

  async function readByIds(ids, toHeadwords) {
    const known = await readRows(ids);
    const gone = [...ids].filter((id) => id && !known.get(id));
    const successors = gone.length > 0 ? await readSuccessors(gone) : known;
    const rowOf = (id) => known.get(id) ?? successors.get(id);
    const found = [...ids].filter(rowOf);
    const headwords = await toHeadwords(found.map(rowOf));
    return new Map(found.map((id, index) => [id, headwords[index]]));
  }

  return {
    /** Map of id to headword. The id of a word that is gone gives its successor, or is left out. */
    byIds: (ids) => readByIds(ids, withGlosses),

    /** The same without the volumes' Russian, which saves a query. */
    unglossedByIds: (ids) => readByIds(ids, withoutGlosses),

    /** A word's id, and those of the words that it succeeds. */
    idsOf: async (id) => [id, ...(await content.all(FORMER_IDS, [id])).map((row) => row.former_id)],

    /** The words of one spelling, the commonest first. */
    byKey: async (key) => withGlosses(await content.all(BY_KEY, [key])),
  };
}
