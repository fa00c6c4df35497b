// `key` is SLP1; IAST and Devanagari derive from it, and the declension scheme from key and gender.
// `dictionaries` is a bit mask (services/dictionaries.js).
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
    gloss_ru TEXT
  );
`;
