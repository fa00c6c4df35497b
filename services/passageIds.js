// An id spells out a place in a text, so that bookmarks and positions survive a rebuild:
// Gita 2.13 is 1_00_002_013, and Ramayana 1.29.7 is 2_01_029_007. Users store these: never renumber.
export const TEXT_IDS = ['gita', 'ramayana'];

// Dutt's paragraphs are counted from here, so that none is mistaken for a verse of its sarga.
const PARAGRAPH_BASE = 500;

/** The id of a chapter or sarga. The Gita has no books: its `book` is 0. */
export const sectionIdOf = (textId, book, number) =>
  ((TEXT_IDS.indexOf(textId) + 1) * 100 + book) * 1000 + number;

/** The least and the greatest id that a section of a text can have. */
export const sectionRangeOf = (textId) => [sectionIdOf(textId, 0, 0), sectionIdOf(textId, 99, 999)];

/** The id of the passage that begins at a verse. Verse 0 stands for the section's beginning. */
export const verseId = (sectionId, verse = 0) => sectionId * 1000 + verse;

export const paragraphId = (sectionId, paragraph) => verseId(sectionId, PARAGRAPH_BASE + paragraph);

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

/** '2.13' for a verse or one of Dutt's paragraphs, '1.29.7–9' for a run of verses. */
export function referenceOf(passageId, lastId = passageId) {
  const numbers = [...new Set([passageId, lastId])].map((id) => id % PARAGRAPH_BASE);
  return `${sectionReferenceOf(sectionIdOfPassage(passageId))}.${numbers.join('–')}`;
}
