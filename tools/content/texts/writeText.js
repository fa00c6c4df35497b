import { TEXT_SCHEMA } from '../../../storage/schema/texts.js';

const lengthOf = (span) => (span.text ?? span).length ?? 0;

// Never nothing: the starter content has the Gita's comments without its verses.
const sizeOf = ({ body }) => body.reduce((size, span) => size + lengthOf(span), 1);

/**
 * Writes a whole text from its sections in order, each
 * { id, language, titleEn, titleRu, passages: [{ id, lastId, sanskrit, body, footnotes }] }.
 */
export function writeText(tables, sections) {
  const passages = sections.flatMap((section) => section.passages);
  const total = passages.reduce((size, passage) => size + sizeOf(passage), 0);
  let read = 0;
  tables.create(TEXT_SCHEMA);
  tables.insert(
    'section',
    sections.map(({ id, language, titleEn, titleRu }) => ({
      id,
      language,
      title_en: titleEn,
      title_ru: titleRu,
    })),
  );
  tables.insert(
    'passage',
    passages.map((passage) => ({
      id: passage.id,
      last_id: passage.lastId ?? passage.id,
      sanskrit: passage.sanskrit,
      body: JSON.stringify(passage.body),
      footnotes: JSON.stringify(passage.footnotes ?? []),
      progress: (read += sizeOf(passage)) / total,
    })),
  );
}
