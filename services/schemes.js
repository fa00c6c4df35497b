// The declension schemes, and any headword declined. All Sanskrit is in SLP1.
// A table is { stem, schemeId, genders, forms }: 8 cases by 3 numbers, each cell a list of forms.
import { createDeclension } from '../sanskrit/declension/index.js';
import { cleanText, cleanTextToKey, keyToPlain, scriptOf } from '../sanskrit/normalise.js';
import { remembered } from './remembered.js';

/** One table for each stem; genders that decline alike share theirs. */
function tablesOf(stems, { paradigms, decline }) {
  const tables = new Map();
  for (const { stem, paradigm } of stems) {
    const { schemeId, gender } = paradigms[paradigm];
    const forms = decline(stem, paradigm);
    const identity = JSON.stringify(forms);
    if (!tables.has(identity)) tables.set(identity, { stem, schemeId, genders: [], forms });
    if (gender !== 'none') tables.get(identity).genders.push(gender);
  }
  return [...tables.values()];
}

function toScheme(row, declension) {
  const tables = tablesOf(JSON.parse(row.stems), declension);
  return {
    id: row.id,
    key: row.key,
    group: row.stem_group,
    stemEnding: row.stem_ending,
    genders: tables.flatMap(({ genders }) => genders),
    title: { en: row.title, ru: row.title_ru },
    meaning: { en: row.meaning, ru: row.meaning_ru },
    notes: { en: row.notes, ru: row.notes_ru },
    tables,
    examples: JSON.parse(row.examples).map(({ key, headwordId, ...stem }) => ({
      key,
      headwordId,
      ...tablesOf([stem], declension)[0],
    })),
  };
}

/** Tests a scheme against a query: an ending, the start of its words, a form, or its title. */
function matcherFor(query) {
  const clean = cleanText(query);
  const isExact = ['devanagari', 'iast'].includes(scriptOf(clean));
  const spell = isExact ? (key) => key : keyToPlain;
  const wanted = spell(cleanTextToKey(clean));
  const typed = query.trim().toLowerCase();
  const hasEnding = ({ stemEnding }) => wanted !== '' && spell(stemEnding) === wanted;
  if (typed.startsWith('-')) return hasEnding;

  const hasWord = ({ key, examples, tables }) =>
    wanted !== '' &&
    ([key, ...examples.map((example) => example.key)].some((word) =>
      spell(word).startsWith(wanted),
    ) ||
      tables.some(({ forms }) => forms.flat(2).some((form) => spell(form) === wanted)));
  const hasWording = ({ title, meaning }) =>
    [title.en, title.ru, meaning.en, meaning.ru].some((text) =>
      ` ${text.toLowerCase()}`.includes(` ${typed}`),
    );
  return (scheme) =>
    String(scheme.id) === typed || hasEnding(scheme) || hasWord(scheme) || hasWording(scheme);
}

export function createSchemes({ content }) {
  const declension = remembered(async () => {
    const { paradigms } = await content.get('SELECT paradigms FROM declension');
    return createDeclension(JSON.parse(paradigms));
  });

  const all = remembered(async () => {
    const [rows, engine] = await Promise.all([
      content.all('SELECT * FROM scheme ORDER BY id'),
      declension(),
    ]);
    return rows.map((row) => toScheme(row, engine));
  });

  async function stemsOf(headword) {
    if (headword.pos === 'verb' || headword.pos === 'indecl') return [];
    const [hint, engine] = await Promise.all([
      content.get('SELECT * FROM stem_hint WHERE headword_id = ?', [headword.id]),
      declension(),
    ]);
    const members = hint?.last_member ? [hint.last_member] : [];
    const key = hint?.stem ?? headword.key;
    return engine.stemsOf({ ...headword, key, feminine: hint?.feminine, members });
  }

  return {
    /** The schemes in order: all of them, or those that match a query in any script. */
    list: async (query = '') => (query.trim() ? (await all()).filter(matcherFor(query)) : all()),

    byId: async (id) => (await all()).find((scheme) => scheme.id === id) ?? null,

    /** [{ schemeId, gender }]; empty for a word that does not decline. */
    async forHeadword(headword) {
      const stems = await stemsOf(headword);
      if (stems.length === 0) return [];
      const { paradigms } = await declension();
      return stems
        .map(({ paradigm }) => paradigms[paradigm])
        .map(({ schemeId, gender }) => ({ schemeId, gender }));
    },

    /** The headword's tables, in each of its genders. */
    decline: async (headword) => tablesOf(await stemsOf(headword), await declension()),
  };
}
