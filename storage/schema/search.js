// The search index: little-endian typed arrays, one a row, that are used as they are read.
export const SEARCH_SCHEMA = `
  CREATE TABLE search_array (name TEXT NOT NULL, bytes BLOB NOT NULL);
`;
