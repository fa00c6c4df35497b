// The form index. services/forms/records.js describes the packed columns.

// Forms that the corpus has, with their counts and their usual neighbours.
export const ATTESTED_FORM_SCHEMA = `
  CREATE TABLE attested_form (key TEXT PRIMARY KEY, readings BLOB NOT NULL) WITHOUT ROWID;
  CREATE TABLE analyzer_model (name TEXT PRIMARY KEY, data BLOB NOT NULL);
`;

// Every form that the grammar makes, as a stem and one of a set of endings that many stems share.
// `endings` is JSON: each ending's tags (sanskrit/tags.js).
export const STEM_SCHEMA = `
  CREATE TABLE stem (key TEXT PRIMARY KEY, entries BLOB NOT NULL) WITHOUT ROWID;
  CREATE TABLE ending_set (id INTEGER PRIMARY KEY, endings TEXT NOT NULL);
`;
