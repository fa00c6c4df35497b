// The Gita with its translation and commentary. The result is its verses: { id, chapter, sanskrit }.
import path from 'node:path';
import { sectionIdOf, verseId } from '../../../services/passageIds.js';
import { COMMENTARY_SCHEMA } from '../../../storage/schema/texts.js';
import { CONTENT_DIR } from '../../paths.js';
import { readTsv } from '../reading.js';
import { readGitaRussian } from '../texts/gitaRussian.js';
import { readGitaSanskrit } from '../texts/gitaSanskrit.js';
import { readRussianCommentary } from '../texts/translations.js';
import { writeText } from '../texts/writeText.js';

export const sources = ['gita', 'gita-russian'];
export const files = ['gita'];

const chapterId = (chapter) => sectionIdOf('gita', 0, chapter);
const idOf = (chapter, verse) => verseId(chapterId(chapter), verse);

function writeGita(tables, passages, comments) {
  const chapters = readTsv(path.join(CONTENT_DIR, 'gita', 'chapters.tsv')).map((row) => ({
    id: chapterId(Number(row.chapter)),
    language: 'ru',
    titleEn: row.english,
    titleRu: row.russian,
    passages: passages.filter(({ chapter }) => chapter === Number(row.chapter)),
  }));
  writeText(tables, chapters);
  tables.create(COMMENTARY_SCHEMA);
  tables.insert('commentary', comments);
}

const commentRow = ({ chapter, first, last }, sanskrit, russian) => ({
  id: idOf(chapter, first),
  last_id: idOf(chapter, last),
  sanskrit,
  russian,
});

export function run({ source, tables }) {
  const { verses, comments } = readGitaSanskrit(source('gita'));
  const translation = readGitaRussian(source('gita-russian'));
  const passages = verses.map(({ chapter, verse, text: sanskrit }) => {
    const { speaker, text } = translation.get(`${chapter}.${verse}`);
    const body = speaker ? [{ text: `${speaker}:`, italic: true }, `\n${text}`] : [text];
    return { id: idOf(chapter, verse), chapter, sanskrit, body };
  });

  const runOf = ({ chapter, first, last }) => `${chapter}.${first}-${last}`;
  const russian = new Map(readRussianCommentary().map((block) => [runOf(block), block.text]));
  const rows = comments.map((found) => commentRow(found, found.text, russian.get(runOf(found))));
  writeGita(tables, passages, rows);
  return passages.map(({ id, chapter, sanskrit }) => ({ id, chapter, sanskrit }));
}

/** The verses come from the sources, so only the Russian of the commentary is left. */
export function runStarter({ tables }) {
  const blocks = readRussianCommentary();
  const passages = blocks.map(({ chapter, first, last }) => ({
    id: idOf(chapter, first),
    lastId: idOf(chapter, last),
    chapter,
    body: [],
  }));
  const rows = blocks.map((block) => commentRow(block, null, block.text));
  writeGita(tables, passages, rows);
}
