// Text cannot be measured before it is drawn, so its width is reckoned from the app's fonts' letters,
// erring on the wide side.

const LETTER_EMS = [
  [/[\u0900-\u097f]/, 0.55],
  [/[iījl]/, 0.31],
  [/[rṛṝtṭf-]/, 0.43],
  [/[sśṣт]/, 0.53],
  [/[aācevyсувь]/, 0.62],
  [/[mṃwMжмшщыю]/, 1.05],
  [/\p{Lu}/u, 0.83],
];
const OTHER_LETTER_EMS = 0.7;

const emsOfLetter = (letter) =>
  LETTER_EMS.find(([letters]) => letters.test(letter))?.[1] ?? OTHER_LETTER_EMS;

/** The width of the widest of some words, in ems. */
export const widestEms = (words) =>
  Math.max(0, ...words.map((word) => [...word].reduce((ems, c) => ems + emsOfLetter(c), 0)));
