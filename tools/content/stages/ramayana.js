// The Ramayana: each sarga in Russian where content/ has it, and otherwise in Dutt's English.
import path from 'node:path';
import { paragraphId, sectionIdOf, verseId } from '../../../services/passageIds.js';
import { RAMAYANA_SCHEMA } from '../../../storage/schema/texts.js';
import { CONTENT_DIR } from '../../paths.js';
import { readTsv } from '../reading.js';
import { readDutt } from '../texts/dutt.js';
import { createNameLinker, readNames } from '../texts/names.js';
import { NOTE_MARKER, readRussianSargas } from '../texts/translations.js';
import { writeText } from '../texts/writeText.js';

const DUTT_VOLUMES = {
  'ramayana-dutt-1': '57265-0.txt',
  'ramayana-dutt-2': '57826-0.txt',
  'ramayana-dutt-3': '60188-0.txt',
  'ramayana-dutt-4': '62496-0.txt',
};
const SARGAS_IN_BOOK = { 1: 77, 2: 119, 3: 75, 4: 67, 5: 68, 6: 131, 7: 111 };

export const sources = Object.keys(DUTT_VOLUMES);
export const files = ['ramayana'];

function russianSection({ book, number, title, blocks, notes }, linkNames) {
  const id = sectionIdOf('ramayana', book, number);
  const passages = blocks.map(({ first, last, text }) => {
    const pieces = text.split(NOTE_MARKER);
    const markers = new Set(pieces.filter((_, index) => index % 2 === 1));
    return {
      id: verseId(id, first),
      lastId: verseId(id, last),
      body: pieces.flatMap((piece, index) => (index % 2 ? { note: piece } : linkNames(piece))),
      footnotes: [...markers].map((marker) => ({ marker, body: [notes.get(marker)] })),
    };
  });
  return { id, language: 'ru', titleRu: title, passages };
}

function englishSection({ book, number, paragraphs }) {
  const id = sectionIdOf('ramayana', book, number);
  const passages = paragraphs.flatMap((parts, index) =>
    parts.map((text, part) => ({ id: paragraphId(id, index + 1, part), ...text })),
  );
  return { id, language: 'en', passages };
}

/** A book that is all in Russian also loses the sections that Dutt has beyond its last sarga. */
function untranslated(duttSections, sargas) {
  const sargasOfBook = Map.groupBy(sargas, ({ book }) => book);
  return duttSections.filter(({ book, number }) => {
    const translated = sargasOfBook.get(book) ?? [];
    if (translated.length >= SARGAS_IN_BOOK[book]) return false;
    return !translated.some((sarga) => sarga.number === number);
  });
}

function writeRamayana(tables, duttSections) {
  const names = readNames();
  const linkNames = createNameLinker(names);
  const sargas = readRussianSargas();
  const sections = [
    ...sargas.map((sarga) => russianSection(sarga, linkNames)),
    ...untranslated(duttSections, sargas).map(englishSection),
  ].sort((a, b) => a.id - b.id);
  const books = readTsv(path.join(CONTENT_DIR, 'ramayana', 'books.tsv')).map((row) => ({
    number: Number(row.book),
    iast: row.iast,
    title_en: row.english,
    title_ru: row.russian,
  }));
  writeText(tables, sections);
  tables.create(RAMAYANA_SCHEMA);
  tables.insert('book', books);
  tables.insert('glossary_name', names);
}

export function run({ source, tables }) {
  const volumeFiles = Object.entries(DUTT_VOLUMES).map(([id, file]) => source(id, file));
  writeRamayana(tables, readDutt(volumeFiles));
}

export const runStarter = ({ tables }) => writeRamayana(tables, []);
