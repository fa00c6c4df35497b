// A volume's pack. Homonyms often share an article, so each text is stored once, and `article`
// is a view with the columns of the base database's table (articles.js).
export const VOLUME_SCHEMA = `
  CREATE TABLE article_text (id INTEGER PRIMARY KEY, body TEXT NOT NULL);
  CREATE TABLE article_of (headword_id INTEGER PRIMARY KEY, text_id INTEGER NOT NULL);
  CREATE VIEW article AS
    SELECT headword_id, body, NULL AS body_ru FROM article_of JOIN article_text ON id = text_id;
`;

// Friš's pack also holds a short Russian gloss for each headword that it translates.
export const GLOSS_SCHEMA = `
  CREATE TABLE gloss (headword_id INTEGER PRIMARY KEY, russian TEXT NOT NULL);
`;
