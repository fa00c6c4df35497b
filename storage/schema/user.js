// The user's own records, in a file apart from the content so that no update touches them.
// Step N takes the file from version N - 1 to N. A released step is never edited: add another.
export const USER_MIGRATIONS = [
  `CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE search_history (query TEXT PRIMARY KEY, at TEXT NOT NULL);
   CREATE TABLE favourite (
     headword_id INTEGER PRIMARY KEY,
     key TEXT NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE bookmark (
     id TEXT PRIMARY KEY,
     passage_id INTEGER NOT NULL,
     label TEXT NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE reading_position (
     text_id TEXT PRIMARY KEY,
     passage_id INTEGER NOT NULL,
     offset REAL NOT NULL,
     updated_at TEXT NOT NULL
   );`,
];
