// The base volume and each volume's pack hold articles alike, packed by services/articleFormat.js.
export const ARTICLE_SCHEMA = `
  CREATE TABLE article (headword_id INTEGER PRIMARY KEY, body TEXT NOT NULL, body_ru TEXT);
`;

// `kind` is 'abbreviation' or 'citation'. The base database explains those of every dictionary.
export const ABBREVIATION_SCHEMA = `
  CREATE TABLE abbreviation (
    dictionary TEXT NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    expansion TEXT NOT NULL,
    PRIMARY KEY (dictionary, kind, name)
  ) WITHOUT ROWID;
`;
