// `scheme` holds what Basics shows; its tables are declined on demand from `declension`, the one
// row of the engine's data. `stem_hint` keeps what the dictionary says of a headword's stem, feminine
// and compound members, only where that changes how it declines.
export const SCHEME_SCHEMA = `
  CREATE TABLE scheme (
    id INTEGER PRIMARY KEY,
    key TEXT NOT NULL,
    stem_group TEXT NOT NULL,
    stem_ending TEXT NOT NULL,
    stems TEXT NOT NULL,
    examples TEXT NOT NULL,
    title TEXT NOT NULL,
    title_ru TEXT NOT NULL,
    meaning TEXT NOT NULL,
    meaning_ru TEXT NOT NULL,
    notes TEXT NOT NULL,
    notes_ru TEXT NOT NULL
  );
  CREATE TABLE declension (paradigms TEXT NOT NULL);
  CREATE TABLE stem_hint (
    headword_id INTEGER PRIMARY KEY,
    stem TEXT,
    feminine TEXT,
    last_member TEXT
  );
`;
