import { cleanText, keyToPlain, textToKey } from '../../sanskrit/normalise.js';

const isCyrillic = (text) => /[\u0400-\u04ff]/.test(text);

const foldRussian = (text) =>
  text
    .normalize()
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/[^а-я]/g, '');

// Viṣṇu, Vishnu and विष्णु come out the same.
const foldSanskrit = (text) =>
  keyToPlain(textToKey(text))
    .replace(/([sc])h+/g, '$1')
    .replace(/ri/g, 'r')
    .replace(/[^a-z]/g, '');

/** The Ramayana's names: { id, russian, iast, description }. */
export function createGlossary({ content }) {
  let entries;

  async function allEntries() {
    entries ??= (await content.all('SELECT * FROM glossary_name ORDER BY id')).map((name) => ({
      name,
      russian: foldRussian(name.russian),
      sanskrit: foldSanskrit(name.iast),
    }));
    return entries;
  }

  return {
    /** In alphabetical order, but with the names that begin with the query first. */
    async findNames(query) {
      const all = await allEntries();
      if (query.trim() === '') return all.map(({ name }) => name);
      const [field, wanted] = isCyrillic(cleanText(query))
        ? ['russian', foldRussian(query)]
        : ['sanskrit', foldSanskrit(query)];
      if (wanted === '') return [];
      return [
        ...all.filter((entry) => entry[field].startsWith(wanted)),
        ...all.filter((entry) => entry[field].indexOf(wanted) > 0),
      ].map(({ name }) => name);
    },

    /** In the order of the ids. */
    namesByIds: (ids) =>
      content.all(
        `SELECT name.* FROM json_each(?) AS wanted
         JOIN glossary_name AS name ON name.id = wanted.value ORDER BY wanted.key`,
        [JSON.stringify(ids)],
      ),
  };
}
