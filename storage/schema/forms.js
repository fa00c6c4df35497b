// The form index. services/forms/records.js and stemRecords.js describe the packed columns.

// Arrays that are read whole: the automata of forms and of stems, and the affinities of word classes.
const MODEL_SCHEMA = `CREATE TABLE analyzer_model (name TEXT PRIMARY KEY, data BLOB NOT NULL);`;

// Forms that the corpus has, with their counts and their usual neighbours.
export const ATTESTED_FORM_SCHEMA = `
  CREATE TABLE attested_form (key TEXT PRIMARY KEY, readings BLOB NOT NULL) WITHOUT ROWID;
  ${MODEL_SCHEMA}
`;

// Every form that the grammar makes, as a stem and one of a set of endings that many stems share.
export const STEM_SCHEMA = `
  ${MODEL_SCHEMA}
  CREATE TABLE stem_recipe (id INTEGER PRIMARY KEY, entries TEXT NOT NULL);
  CREATE TABLE ending_set (id INTEGER PRIMARY KEY, endings TEXT NOT NULL);
`;
