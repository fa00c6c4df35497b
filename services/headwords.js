import { dictionaryIdsIn } from './dictionaries.js';
import { createTableCache } from './tableCache.js';

const BY_IDS = 'SELECT * FROM headword WHERE id IN (SELECT value FROM json_each(?))';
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

  async function withGlosses(rows) {
    const untranslated = rows.filter((row) => row.gloss_ru === null).map(({ id }) => id);
    const glosses =
      untranslated.length > 0 ? await volumes.russianGlosses(untranslated) : new Map();
    return rows.map((row) => toHeadword(row, glosses.get(row.id)));
  }

  return {
    /** Map of id to headword; unknown ids are left out. */
    async byIds(ids) {
      const known = await readRows(ids);
      const rows = [...ids].map((id) => known.get(id)).filter(Boolean);
      return new Map((await withGlosses(rows)).map((headword) => [headword.id, headword]));
    },

    /** The words of one spelling, the commonest first. */
    byKey: async (key) => withGlosses(await content.all(BY_KEY, [key])),
  };
}
