import { DICTIONARIES } from '../dictionaries.js';

const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const idsOf = (dictionaries) => dictionaries.map(({ id }) => id);

export const installedDictionaryIds = (isInstalled) =>
  idsOf(DICTIONARIES.filter(({ id, isBase }) => isBase || isInstalled(id)));

/** What services ask of the downloaded dictionaries. `read` queries the database of downloads. */
export function createVolumes({ read, isInstalled }) {
  const downloaded = () => DICTIONARIES.filter(({ id }) => isInstalled(id));

  return {
    installedIds: () => installedDictionaryIds(isInstalled),

    /** In display order. */
    async articlesFor(headwordId) {
      const ids = idsOf(downloaded());
      if (ids.length === 0) return [];
      const articles = await read(
        `SELECT pack_id AS dictionary, body, body_ru AS bodyRu FROM article
         WHERE pack_id ${IN_LIST} AND headword_id = ?`,
        [JSON.stringify(ids), headwordId],
      );
      return articles.sort((a, b) => ids.indexOf(a.dictionary) - ids.indexOf(b.dictionary));
    },

    async russianGlosses(headwordIds) {
      const ids = idsOf(downloaded().filter(({ language }) => language === 'ru'));
      if (ids.length === 0) return new Map();
      const glosses = await read(
        `SELECT headword_id AS id, russian FROM gloss
         WHERE pack_id ${IN_LIST} AND headword_id ${IN_LIST}`,
        [JSON.stringify(ids), JSON.stringify(headwordIds)],
      );
      return new Map(glosses.map(({ id, russian }) => [id, russian]));
    },
  };
}
