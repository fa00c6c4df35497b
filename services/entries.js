import { iastToKey } from '../sanskrit/transliterate.js';
import { unpackArticle } from './articleFormat.js';
import { BASE_DICTIONARY } from './dictionaries.js';

const ENTRY = `
  SELECT key, conjugation, body, body_ru,
    (SELECT json_group_array(json_array(value ->> 0, json(features), value ->> 2))
      FROM json_each(forms) JOIN usage_features ON usage_features.id = value ->> 1) AS forms,
    (SELECT json_group_array(json_array(title, value ->> 1))
      FROM json_each(texts) JOIN usage_text ON usage_text.id = value ->> 0) AS texts
  FROM headword
  LEFT JOIN article_text ON article_text.id = text_id
  LEFT JOIN usage USING (rank)
  WHERE headword.id = ?`;

const NUMBERED_VERB = 'SELECT id FROM headword WHERE key = ? AND conjugation ->> 2 = ?';

const EXPANSION = `
  SELECT expansion FROM json_each(?) AS asked
  JOIN abbreviation ON dictionary = ? AND kind IN ('abbreviation', 'citation') AND name = asked.value
  ORDER BY kind = ? DESC, asked.key LIMIT 1`;

const toArticle = ({ dictionary, body, bodyRu }) => ({
  dictionary,
  sections: unpackArticle(body),
  russian: bodyRu ? JSON.parse(bodyRu) : null,
});

function usageOf(row, words) {
  const attested = words.filter(({ count }) => count > 0);
  const total = attested.reduce((sum, { count }) => sum + count, 0);
  return {
    shares: attested.map(({ id, pos, gender, count }) => ({
      headwordId: id,
      pos,
      gender,
      share: count / total,
    })),
    forms: JSON.parse(row.forms).map(([form, features, count]) => ({ form, features, count })),
    texts: JSON.parse(row.texts).map(([title, perMillion]) => ({ title, perMillion })),
  };
}

function verbOf({ conjugation }) {
  const [classes, voices] = JSON.parse(conjugation) ?? [[], []];
  return classes.length + voices.length > 0 ? { classes, voices } : null;
}

// A citation names its work and then a place in it: 'MBh. 3, 55' or 'RV. x, 16'.
const namesIn = ({ text, target }) =>
  target
    ? [target]
    : [text, text.replace(/[ ,]*\d.*/, ''), text.split(' ')[0], text.replace(/\..*/, '.')];

export function createEntries({ content, volumes, headwords }) {
  return {
    /** All that the Entry screen shows, or null for an unknown id. */
    async open(id) {
      const [row, volumeArticles] = await Promise.all([
        content.get(ENTRY, [id]),
        volumes.articlesFor(id),
      ]);
      if (!row) return null;
      const words = await headwords.byKey(row.key);
      const headword = words.find((word) => word.id === id);
      const base = row.body
        ? [{ dictionary: BASE_DICTIONARY.id, body: row.body, bodyRu: row.body_ru }]
        : [];
      return {
        headword,
        homonyms: words.filter((word) => word !== headword),
        articles: [...base, ...volumeArticles].map(toArticle),
        usage: headword.count > 0 ? usageOf(row, words) : null,
        verb: verbOf(row),
      };
    },

    /** What a grammar label, abbreviation or citation stands for, or null. */
    async explain(dictionaryId, span) {
      const kind = span.type === 'citation' ? 'citation' : 'abbreviation';
      const row = await content.get(EXPANSION, [JSON.stringify(namesIn(span)), dictionaryId, kind]);
      return row?.expansion ?? null;
    },

    /**
     * The id of the headword that a link leads to, or null. A target '√gam' asks for a verb, and
     * '√as2' for the verb of that number.
     */
    async follow({ text, target = iastToKey(text) }) {
      const [, verbSign, key, number] = target.match(/^(√?)(\D*)(.*)/);
      if (number) return (await content.get(NUMBERED_VERB, [key, number]))?.id ?? null;
      const words = await headwords.byKey(key);
      const word = words.find(({ pos }) => verbSign && pos === 'verb') ?? words[0];
      return word?.id ?? null;
    },
  };
}
