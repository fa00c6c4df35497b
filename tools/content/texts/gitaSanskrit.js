// The Gita's verses and Śrīdhara's comments, cleaned and in SLP1.
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { devanagariToKey } from '../../../sanskrit/transliterate.js';
import { CONTENT_DIR } from '../../paths.js';
import { expectCount, readTsv } from '../reading.js';

const COLOPHON = /^ॐ तत्सदिति श्रीमद्भगवद्गीता/;
const VARIANT_READING = / *\([^)]*\)/g;

const cleanVerse = (text) =>
  devanagariToKey(text.replace(VARIANT_READING, '').replace(/\|\|[०-९-]+\|\|/, '||')).trim();

// The source has ? for a comma, a comma for a lost space, and a dotted ṛ for ṝ.
// All that precedes the first letter is a verse number or English filler.
const cleanComment = (text) =>
  devanagariToKey(
    text
      .replace(/^[^\u0905-\u0939ॐ]*/, '')
      .replace(/ृ़/g, 'ॄ')
      .replace(/़/g, '')
      .replace(/,/g, ' ')
      .replace(/\?/g, ', ')
      .replace(/--/g, ' — ')
      .replace(/।।\d+।।/g, ' ||¶')
      .replace(/।।/g, ' || ')
      .replace(/।/g, ' | ')
      .replace(/\s+/g, ' ')
      .replace(/ ,/g, ',')
      .replace(/¶ ?/g, '\n'),
  ).trim();

/** Joins the verses of a run, under each of which the source repeats their one comment. */
function commentsOn(verses) {
  const leftOut = readTsv(path.join(CONTENT_DIR, 'gita', 'not-sridhara.tsv'));
  const lettersOf = (key) => key.replace(/[^a-zA-Z]/g, '');
  const comments = [];
  for (const { chapter, verse, comment } of verses) {
    if (!comment || leftOut.some((row) => row.verse === `${chapter}.${verse}`)) continue;
    const previous = comments.at(-1);
    if (previous && lettersOf(previous.text) === lettersOf(comment)) previous.last = verse;
    else comments.push({ chapter, first: verse, last: verse, text: comment });
  }
  return comments;
}

/** { verses: [{ chapter, verse, text }], comments: [{ chapter, first, last, text }] }, in order. */
export function readGitaSanskrit(folder) {
  const verses = globSync('slok/*.json', { cwd: folder })
    .map((name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8')))
    .filter(({ slok }) => !COLOPHON.test(slok))
    .sort((a, b) => a.chapter - b.chapter || a.verse - b.verse)
    .map(({ chapter, verse, slok, srid }) => ({
      chapter,
      verse,
      text: cleanVerse(slok),
      comment: cleanComment(srid.sc),
    }));
  expectCount('verses of the Gita', verses.length, 701);
  return { verses, comments: commentsOn(verses) };
}
