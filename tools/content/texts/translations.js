// Reads the Russian in content/: the commentary by chapter and the Ramayana by sarga.
// content/README.md gives the format.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CONTENT_DIR } from '../../paths.js';

const TITLE = /^title: *(.+)$/;
const HEADING = /^# *(\d+)(?: *[-–] *(\d+))?$/;
const NOTE = /^\[\^(\d+)\]: *(.+)$/;
export const NOTE_MARKER = /\[\^(\d+)\]/g;

function checkBlocks(blocks, fail) {
  let covered = 0;
  for (const { first, last, text } of blocks) {
    if (first <= covered || last < first) fail(`verse ${first} is repeated or out of order`);
    if (!text) fail(`verse ${first} has no text`);
    covered = last;
  }
}

function checkNotes(blocks, notes, fail) {
  const markers = blocks.flatMap(({ text }) => [...text.matchAll(NOTE_MARKER)].map(([, n]) => n));
  for (const marker of markers) if (!notes.has(marker)) fail(`[^${marker}] has no note`);
  for (const marker of notes.keys()) if (!markers.includes(marker)) fail(`[^${marker}] is unused`);
}

/** { title, blocks: [{ first, last, text }], notes: Map of marker to text }; `name` is for errors. */
export function parseTranslation(content, name) {
  const fail = (problem) => {
    throw new Error(`${name}: ${problem}.`);
  };
  const [drafts, notes] = [[], new Map()];
  let title = null;
  for (const line of content.split('\n').map((raw) => raw.normalize().trim())) {
    const [heading, note] = [line.match(HEADING), line.match(NOTE)];
    if (heading) drafts.push({ heading, lines: [] });
    else if (line.startsWith('#')) fail(`"${line}" is not a verse or a run of verses`);
    else if (note && notes.has(note[1])) fail(`[^${note[1]}] has two notes`);
    else if (note) notes.set(note[1], note[2]);
    else if (drafts.length > 0) drafts.at(-1).lines.push(line);
    else if (line) title = line.match(TITLE)?.[1] ?? fail('text stands before the first verse');
  }
  const blocks = drafts.map(({ heading: [, first, last = first], lines }) => ({
    first: Number(first),
    last: Number(last),
    text: lines
      .join('\n')
      .trim()
      .replace(/(?<!\n)\n(?!\n)/g, ' '),
  }));
  if (blocks.length === 0) fail('there are no verses');
  checkBlocks(blocks, fail);
  checkNotes(blocks, notes, fail);
  return { title, blocks, notes };
}

const readAll = (pattern) =>
  globSync(pattern, { cwd: CONTENT_DIR })
    .map((name) => ({
      folder: path.basename(path.dirname(name)),
      number: Number(path.basename(name, '.txt')),
      ...parseTranslation(readFileSync(path.join(CONTENT_DIR, name), 'utf8'), `content/${name}`),
    }))
    .sort((a, b) => a.folder.localeCompare(b.folder) || a.number - b.number);

/** The Russian comments in order: { chapter, first, last, text }. */
export const readRussianCommentary = () =>
  readAll('gita/commentary/*.txt').flatMap(({ number, blocks }) =>
    blocks.map((block) => ({ chapter: number, ...block })),
  );

/** The translated sargas in order: { book, number, title, blocks, notes }. */
export const readRussianSargas = () =>
  readAll('ramayana/[1-7]/*.txt').map(({ folder, ...sarga }) => ({
    book: Number(folder),
    ...sarga,
  }));
