// An illustration pack holds only the images. Captions and sizes are in the bundled database.
export const PICTURE_SCHEMA = `
  CREATE TABLE picture (id TEXT PRIMARY KEY, jpeg BLOB NOT NULL);
`;

export const illustrationPackId = (book) => `illustrations-${book}`;
