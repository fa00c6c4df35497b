// `key` is SLP1; IAST and Devanagari derive from it, and the declension scheme from key and gender.
// `dictionaries` is a bit mask (services/dictionaries.js). A verb's `conjugation` is the JSON of
// [classes, voices], then the dictionary's number for one that is set apart from a commoner verb of
// its spelling. `text_id` is the row of its article, if the base volume has one.
// `successor` leads from the id of a headword that is gone to the word that it stood for.
export const HEADWORD_SCHEMA = `
  CREATE TABLE headword (
    id INTEGER PRIMARY KEY,
    key TEXT NOT NULL,
    pos TEXT,
    gender TEXT NOT NULL,
    genders TEXT NOT NULL,
    is_root INTEGER NOT NULL,
    frequency INTEGER NOT NULL,
    count INTEGER NOT NULL,
    rank INTEGER,
    dictionaries INTEGER NOT NULL,
    gloss TEXT NOT NULL,
    gloss_ru TEXT,
    conjugation TEXT,
    text_id INTEGER
  );
  CREATE INDEX headword_by_key ON headword (key);
  CREATE TABLE successor (former_id INTEGER PRIMARY KEY, headword_id INTEGER NOT NULL);
`;

// For attested headwords, by rank. `forms` is the JSON of [form, features id, count] lists, and
// `texts` of [text id, uses per million words] lists.
export const USAGE_SCHEMA = `
  CREATE TABLE usage (rank INTEGER PRIMARY KEY, forms TEXT NOT NULL, texts TEXT NOT NULL);
  CREATE TABLE usage_features (id INTEGER PRIMARY KEY, features TEXT NOT NULL);
  CREATE TABLE usage_text (id INTEGER PRIMARY KEY, title TEXT NOT NULL);
`;
