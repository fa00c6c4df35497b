// An id spells out a place in a text, so that bookmarks and positions survive a rebuild:
// Gita 2.13 is 1_00_002_013, and Ramayana 1.29.7 is 2_01_029_007. Users store these: never renumber.
export const TEXT_IDS = ['gita', 'ramayana'];

export const IDS_OF_A_TEXT = 100_000_000;

// Dutt's paragraphs are counted from here, so that none is mistaken for a verse of its sarga.
// Each has room for the parts that a long one is cut into.
const PARAGRAPH_BASE = 500;
const PART_LETTERS = 'abcdefghijklmnopqrst';

/** The id of a chapter or sarga. The Gita has no books: its `book` is 0. */
export const sectionIdOf = (textId, book, number) =>
  ((TEXT_IDS.indexOf(textId) + 1) * 100 + book) * 1000 + number;

/** The least and the greatest id that a section of a text can have. */
export const sectionRangeOf = (textId) => [sectionIdOf(textId, 0, 0), sectionIdOf(textId, 99, 999)];

/** The id of the passage that begins at a verse. Verse 0 stands for the section's beginning. */
export const verseId = (sectionId, verse = 0) => sectionId * 1000 + verse;

/** Paragraphs count from 1, and their parts from 0. */
export const paragraphId = (sectionId, paragraph, part = 0) =>
  verseId(sectionId, PARAGRAPH_BASE + (paragraph - 1) * PART_LETTERS.length + part);

export const sectionIdOfPassage = (passageId) => Math.floor(passageId / 1000);

export const placeOfSection = (sectionId) => ({
  textId: TEXT_IDS[Math.floor(sectionId / 100_000) - 1],
  book: Math.floor(sectionId / 1000) % 100,
  number: sectionId % 1000,
});

export const placeOfPassage = (passageId) => placeOfSection(sectionIdOfPassage(passageId));

/** '2' for a chapter of the Gita, '1.29' for a sarga. */
export function sectionReferenceOf(sectionId) {
  const { book, number } = placeOfSection(sectionId);
  return book ? `${book}.${number}` : String(number);
}

function numberOf(passageId) {
  const place = (passageId % 1000) - PARAGRAPH_BASE;
  if (place < 0) return passageId % 1000;
  const part = place % PART_LETTERS.length;
  return `${Math.floor(place / PART_LETTERS.length) + 1}${part > 0 ? PART_LETTERS[part] : ''}`;
}

/** '2.13' for a verse, '1.29.7–9' for a run, '5.1.1' and '5.1.1b' for the parts of a paragraph. */
export function referenceOf(passageId, lastId = passageId) {
  const numbers = [...new Set([passageId, lastId])].map(numberOf);
  return `${sectionReferenceOf(sectionIdOfPassage(passageId))}.${numbers.join('–')}`;
}
