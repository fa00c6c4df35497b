// What has been downloaded, in a file apart from the content and from the user's records.
// `download.sha256` tells which edition of a pack its state and rows belong to.
export const DOWNLOAD_MIGRATIONS = [
  `CREATE TABLE download (
     pack_id TEXT PRIMARY KEY,
     sha256 TEXT NOT NULL,
     status TEXT NOT NULL,
     problem TEXT
   );
   CREATE TABLE article_text (
     pack_id TEXT NOT NULL,
     id INTEGER NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (pack_id, id)
   );
   CREATE TABLE article_of (
     pack_id TEXT NOT NULL,
     headword_id INTEGER NOT NULL,
     text_id INTEGER NOT NULL,
     PRIMARY KEY (pack_id, headword_id)
   ) WITHOUT ROWID;
   CREATE VIEW article AS
     SELECT pack_id, headword_id, body, NULL AS body_ru
     FROM article_of JOIN article_text USING (pack_id) WHERE id = text_id;
   CREATE TABLE gloss (
     pack_id TEXT NOT NULL,
     headword_id INTEGER NOT NULL,
     russian TEXT NOT NULL,
     PRIMARY KEY (pack_id, headword_id)
   );
   CREATE TABLE picture (
     pack_id TEXT NOT NULL,
     id TEXT NOT NULL,
     jpeg BLOB NOT NULL,
     PRIMARY KEY (pack_id, id)
   );`,
];

// The tables that a pack may have: those above, without `pack_id`. A search waits for one batch.
export const PACK_TABLES = [
  { name: 'article_text', key: 'id', values: 'body', batch: 1000 },
  { name: 'article_of', key: 'headword_id', values: 'text_id', batch: 5000 },
  { name: 'gloss', key: 'headword_id', values: 'russian', batch: 5000 },
  { name: 'picture', key: 'id', values: 'jpeg', batch: 4 },
];
