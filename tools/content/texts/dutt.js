// Dutt's English Ramayana, from the four Project Gutenberg volumes.
import { readFileSync } from 'node:fs';
import { expectCount } from '../reading.js';

const BOOK_HEADING = /^[A-ZĀ][A-ZĀ ]+KĀNDAM\.?$/;
const SECTION_HEADING = /^SECTI[O0]N [A-Z]+\.?([⁰¹²³⁴-⁹]*)$/;
const BOOK_END = /^((THE )?END\b|End of Ayodhy)/;
const NOTE = /^ +([⁰¹²³⁴-⁹]+) (.*)/s;
const MARKER = /([⁰¹²³⁴-⁹]+)/;

// Many headings are misprinted, so sections are counted. These are the true breaks in his count:
// numbers that he passes over, and the place of a second section 56, which joins the first.
const SKIPPED = { 1: 43, 6: 70, 7: 42 };
const REPEATED = { 3: 57 };

function numberOf(book, place) {
  if (place >= SKIPPED[book]) return place + 1;
  return place >= REPEATED[book] ? place - 1 : place;
}

const unwrapped = (block) =>
  block
    .trim()
    .replace(/(?<=\p{L}-)\s+(?=\p{L})|(?<=—)\s+/gu, '')
    .replace(/\s+/g, ' ');

// A paragraph can run to ten pages, too long for a bookmark to point into. Stored places depend on
// where it is cut.
const PART_LENGTH = 1500;
const SENTENCE_BREAK = /(?<=[.!?]["’]?[⁰¹²³⁴-⁹]*) (?=["A-Z])/;

/** A paragraph in parts of about one length, cut between sentences and outside italics. */
function partsOf(text) {
  const length = text.length / Math.max(1, Math.floor(text.length / PART_LENGTH));
  const parts = [[]];
  let read = '';
  for (const sentence of text.split(SENTENCE_BREAK)) {
    const isInItalics = read.split('_').length % 2 === 0;
    if (read.length >= length * parts.length && !isInItalics) parts.push([]);
    parts.at(-1).push(sentence);
    read += `${sentence} `;
  }
  return parts.map((sentences) => sentences.join(' '));
}

/** Spans of a text in which underscores mark italics. `noteSpan` makes the span of a marker. */
const spansOf = (text, noteSpan) =>
  text.split(/_([^_]*)_/).flatMap((run, runIndex) =>
    run.split(MARKER).flatMap((piece, index) => {
      if (index % 2 === 1) return noteSpan(piece);
      const words = piece.replace(/_/g, '');
      if (!words) return [];
      return runIndex % 2 === 1 ? { text: words, italic: true } : words;
    }),
  );

/** Notes are numbered through a volume, and some stand in another section than their marker. */
function readVolume(file, booksBefore) {
  const [sections, notes] = [[], new Map()];
  let [book, place, section, headingMarker] = [booksBefore, 0, null, ''];
  for (const block of readFileSync(file, 'utf8').split(/\n\s*\n/)) {
    const [heading, note] = [block.match(SECTION_HEADING), block.match(NOTE)];
    if (BOOK_HEADING.test(block)) [book, place, section] = [book + 1, 0, null];
    else if (BOOK_END.test(block)) section = null;
    else if (heading) {
      const number = numberOf(book, ++place);
      if (section?.number !== number) sections.push((section = { book, number, texts: [] }));
      headingMarker = heading[1];
    } else if (section && note) notes.set(note[1], unwrapped(note[2]));
    else if (section) {
      section.texts.push(headingMarker + unwrapped(block));
      headingMarker = '';
    }
  }
  return sections.map((found) => withFootnotes(found, notes));
}

/** Gives each passage its notes, numbered afresh in each section. */
function withFootnotes({ book, number, texts }, notes) {
  let count = 0;
  function toPassage(text) {
    const footnotes = [];
    const body = spansOf(text, (printed) => {
      if (!notes.has(printed)) throw new Error(`Dutt ${book}.${number} has no note ${printed}.`);
      const marker = String(++count);
      footnotes.push({ marker, body: spansOf(notes.get(printed), String) });
      return { note: marker };
    });
    return { body, footnotes };
  }
  return { book, number, paragraphs: texts.map((text) => partsOf(text).map(toPassage)) };
}

/** His sections in order: { book, number, paragraphs }, each a list of parts { body, footnotes }. */
export function readDutt(volumeFiles) {
  const sections = [];
  for (const file of volumeFiles) sections.push(...readVolume(file, sections.at(-1)?.book ?? 0));
  expectCount("sections of Dutt's Ramayana", sections.length, 655);
  return sections;
}
