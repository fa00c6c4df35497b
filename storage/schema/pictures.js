// An illustration pack holds only the images. Captions and sizes are in the bundled database.
export const PICTURE_SCHEMA = `
  CREATE TABLE picture (id TEXT PRIMARY KEY, jpeg BLOB NOT NULL);
`;

export const illustrationPackId = (book) => `illustrations-${book}`;

// A picture stands at `sarga_id` in the Russian, and at `dutt_section_id` in Dutt's numbering.
export const ILLUSTRATION_SCHEMA = `
  CREATE TABLE illustration (
    id TEXT PRIMARY KEY,
    sarga_id INTEGER NOT NULL,
    dutt_section_id INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    caption_en TEXT NOT NULL,
    caption_ru TEXT NOT NULL,
    credit_en TEXT NOT NULL,
    credit_ru TEXT NOT NULL
  );
`;
