// What has been downloaded, in a file apart from the content and from the user's records.
// `download.sha256` tells which edition of a pack its state and rows belong to.
export const DOWNLOAD_MIGRATIONS = [
  `CREATE TABLE download (
     pack_id TEXT PRIMARY KEY,
     sha256 TEXT NOT NULL,
     status TEXT NOT NULL,
     problem TEXT
   );
   CREATE TABLE article (
     pack_id TEXT NOT NULL,
     headword_id INTEGER NOT NULL,
     body TEXT NOT NULL,
     body_ru TEXT,
     PRIMARY KEY (pack_id, headword_id)
   );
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

// The tables that a pack may have: the same as above, without `pack_id`. A batch is about a megabyte.
export const PACK_TABLES = [
  { name: 'article', key: 'headword_id', values: 'body, body_ru', batch: 1000 },
  { name: 'gloss', key: 'headword_id', values: 'russian', batch: 5000 },
  { name: 'picture', key: 'id', values: 'jpeg', batch: 4 },
];
