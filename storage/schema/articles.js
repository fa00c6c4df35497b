// The base volume and each volume's pack hold articles alike, packed by services/articleFormat.js.
// The texts lie in the order of their keys, where like words meet and so compress a quarter better.
export const ARTICLE_SCHEMA = `
  CREATE TABLE article_text (id INTEGER PRIMARY KEY, body TEXT NOT NULL, body_ru TEXT);
  CREATE VIEW article AS
    SELECT headword.id AS headword_id, body, body_ru
    FROM headword JOIN article_text ON article_text.id = text_id;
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
