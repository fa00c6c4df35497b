import { illustrationPackId } from '../../storage/schema/pictures.js';
import {
  placeOfPassage,
  placeOfSection,
  referenceOf,
  sectionIdOfPassage,
  sectionRangeOf,
  verseId,
} from '../passageIds.js';

const SECTIONS = `
  SELECT *, EXISTS (
    SELECT 1 FROM illustration WHERE section.id = iif(language = 'en', dutt_section_id, sarga_id)
  ) AS has_picture
  FROM section`;

// The section itself or, if it is gone, the nearest one of its text.
const NEAREST_SECTION = `
  SELECT found.*, book.title_en AS book_en, book.title_ru AS book_ru,
    (SELECT max(id) FROM section WHERE id >= ?1 AND id < found.id) AS previous_id,
    (SELECT min(id) FROM section WHERE id > found.id AND id <= ?2) AS next_id
  FROM (${SECTIONS} WHERE id BETWEEN ?1 AND ?2 ORDER BY abs(id - ?3), id LIMIT 1) AS found
  LEFT JOIN book ON book.number = found.id / 1000 % 100`;

const PASSAGES = `
  SELECT passage.*, comment.id AS comment_id, comment.last_id AS comment_last_id,
    comment.sanskrit AS comment_sanskrit, comment.russian AS comment_russian
  FROM passage LEFT JOIN commentary AS comment
    ON comment.id BETWEEN ?1 AND passage.id AND comment.last_id >= passage.id
  WHERE passage.id BETWEEN ?1 AND ?2 ORDER BY passage.id`;

const ILLUSTRATIONS = `
  SELECT * FROM illustration WHERE ? = iif(? = 'en', dutt_section_id, sarga_id) ORDER BY id`;

const toSection = (row) => ({
  id: row.id,
  ...placeOfSection(row.id),
  language: row.language,
  title: { en: row.title_en, ru: row.title_ru },
  hasPicture: row.has_picture === 1,
});

const toPassage = (row) => ({
  id: row.id,
  lastId: row.last_id,
  reference: referenceOf(row.id, row.last_id),
  sanskrit: row.sanskrit,
  body: JSON.parse(row.body),
  footnotes: JSON.parse(row.footnotes),
  commentary: row.comment_id && {
    reference: referenceOf(row.comment_id, row.comment_last_id),
    sanskrit: row.comment_sanskrit,
    russian: row.comment_russian,
  },
});

const toIllustration = (row) => ({
  id: row.id,
  packId: illustrationPackId(placeOfSection(row.sarga_id).book),
  aspectRatio: row.width / row.height,
  caption: { en: row.caption_en, ru: row.caption_ru },
  credit: { en: row.credit_en, ru: row.credit_ru },
});

export function createSections({ content }) {
  return {
    /** A text's sections, and the books that have any: { books, sections }. */
    async contents(textId) {
      const [rows, bookRows] = await Promise.all([
        content.all(`${SECTIONS} WHERE id BETWEEN ? AND ? ORDER BY id`, sectionRangeOf(textId)),
        content.all('SELECT * FROM book ORDER BY number'),
      ]);
      const sections = rows.map(toSection);
      const books = bookRows
        .map(({ number, iast, title_en: en, title_ru: ru }) => ({
          number,
          packId: illustrationPackId(number),
          iast,
          title: { en, ru },
          sections: sections.filter(({ book }) => book === number),
        }))
        .filter((book) => book.sections.length > 0);
      return { books, sections };
    },

    /**
     * The chapter or sarga of a passage, whole. `index` is the passage that holds that place now,
     * or -1 if none does.
     */
    async openSection(passageId) {
      const range = sectionRangeOf(placeOfPassage(passageId).textId);
      const row = await content.get(NEAREST_SECTION, [...range, sectionIdOfPassage(passageId)]);
      const [passageRows, illustrationRows] = await Promise.all([
        content.all(PASSAGES, [verseId(row.id), verseId(row.id + 1) - 1]),
        row.has_picture ? content.all(ILLUSTRATIONS, [row.id, row.language]) : [],
      ]);
      const passages = passageRows.map(toPassage);
      return {
        ...toSection(row),
        bookTitle: { en: row.book_en, ru: row.book_ru },
        previousId: row.previous_id,
        nextId: row.next_id,
        passages,
        illustrations: illustrationRows.map(toIllustration),
        index: passages.findIndex(({ id, lastId }) => id <= passageId && passageId <= lastId),
      };
    },

    /** The share of its text, from 0 to 1, that has been read by the end of a passage. */
    async progressAt(passageId) {
      const [firstSectionId] = sectionRangeOf(placeOfPassage(passageId).textId);
      const row = await content.get(
        'SELECT progress FROM passage WHERE id BETWEEN ? AND ? ORDER BY id DESC LIMIT 1',
        [verseId(firstSectionId), passageId],
      );
      return row?.progress ?? 0;
    },
  };
}
