// The downloads that belong to this content: a dictionary's id, or 'illustrations-<book>'.
export const PACK_SCHEMA = `
  CREATE TABLE pack (
    id TEXT PRIMARY KEY,
    remote_path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  ) WITHOUT ROWID;
`;
