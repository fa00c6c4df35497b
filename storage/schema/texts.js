// Ids spell out the place in the text (services/passageIds.js). Sanskrit is SLP1, with | for a daṇḍa.
// `language` is that of a section's prose: 'ru', or 'en' where Dutt stands in for the Russian.
// `body` is a JSON array of spans: 'text', { text, italic }, { text, names: [ids] } or { note },
// and `footnotes` one of { marker, body }. `progress` is the share of the text read by a passage's end.
export const TEXT_SCHEMA = `
  CREATE TABLE section (id INTEGER PRIMARY KEY, language TEXT NOT NULL, title_en TEXT, title_ru TEXT);
  CREATE TABLE passage (
    id INTEGER PRIMARY KEY,
    last_id INTEGER NOT NULL,
    sanskrit TEXT,
    body TEXT NOT NULL,
    footnotes TEXT NOT NULL,
    progress REAL NOT NULL
  );
`;

// A comment covers the verses from `id` to `last_id`.
export const COMMENTARY_SCHEMA = `
  CREATE TABLE commentary (id INTEGER PRIMARY KEY, last_id INTEGER NOT NULL, sanskrit TEXT, russian TEXT);
`;

export const RAMAYANA_SCHEMA = `
  CREATE TABLE book (
    number INTEGER PRIMARY KEY,
    iast TEXT NOT NULL,
    title_en TEXT NOT NULL,
    title_ru TEXT NOT NULL
  );
  CREATE TABLE glossary_name (
    id INTEGER PRIMARY KEY,
    russian TEXT NOT NULL,
    iast TEXT NOT NULL,
    description TEXT NOT NULL
  );
`;

// The corpus editors' analysis of the word at offset `start` of a verse. `parts` is a JSON array of
// { form, headwordId, lemma, tag }, with tags as in sanskrit/tags.js.
export const VERSE_WORD_SCHEMA = `
  CREATE TABLE verse_word (
    passage_id INTEGER NOT NULL,
    start INTEGER NOT NULL,
    parts TEXT NOT NULL,
    PRIMARY KEY (passage_id, start)
  ) WITHOUT ROWID;
`;
