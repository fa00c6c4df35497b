// The content check of the Russian in content/gita and content/ramayana.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { devanagariToKey } from '../../sanskrit/transliterate.js';
import { sourceFolder } from '../../tools/content/pipeline/sources.js';
import { readGitaSanskrit } from '../../tools/content/texts/gitaSanskrit.js';
import { createNameLinker, readNames } from '../../tools/content/texts/names.js';
import {
  parseTranslation,
  readRussianCommentary,
  readRussianSargas,
} from '../../tools/content/texts/translations.js';
import { NEEDS_SOURCES } from '../support/content.js';
import { upTo } from './support.js';

// Russian letters for each sound of the original.
const PROPORTION = { commentary: [0.75, 2.2], ramayana: [0.7, 1.8] };
// The commentary quotes a verse's opening words in IAST, but never this many letters on end.
const LONGEST_QUOTATION = 40;
// The Vedas, Brahman (a form of which is also the word for a brahmin), and what
// the translation capitalises although it is plain Russian.
const NOT_NAMES = /^(Вед|Брахман|Времен|Дхарм|Тридцат|Тысячеок)/;
const RECURS = 3;

const comments = readRussianCommentary().map((block) => ({
  ...block,
  place: `Gita ${block.chapter}.${block.first}`,
}));
const sargas = readRussianSargas();
const passages = sargas.flatMap(({ book, number, blocks }) =>
  blocks.map((block) => ({ ...block, book, number, place: `${book}.${number}.${block.first}` })),
);
const names = readNames();

const letterCount = (text) => text.replace(/\P{L}/gu, '').length;

function assertInProportion({ place, text }, original, [least, most]) {
  const ratio = letterCount(text) / letterCount(original);
  assert.ok(ratio >= least && ratio <= most, `${place} is ${ratio.toFixed(2)} of its original`);
}

/** A sarga's verses in SLP1, without the colophons that open and close its file. */
function versesOf({ book, number }) {
  const folder = path.join(sourceFolder('ramayana-sanskrit'), 'data/ramayan/data');
  const lines = JSON.parse(readFileSync(path.join(folder, `${book}/${number}.json`), 'utf8'));
  return lines.slice(1, -1).map(devanagariToKey);
}

describe('the translations against their originals', NEEDS_SOURCES, () => {
  it("have each of Śrīdhara's comments once, at a fitting length", () => {
    const originals = readGitaSanskrit(sourceFolder('gita')).comments;
    const runOf = ({ chapter, first, last }) => `${chapter}.${first}-${last}`;
    assert.deepEqual(comments.map(runOf), originals.map(runOf));
    for (const [index, comment] of comments.entries()) {
      assertInProportion(comment, originals[index].text, PROPORTION.commentary);
    }
  });

  it('cover each verse of each sarga once', () => {
    for (const sarga of sargas) {
      const covered = sarga.blocks.flatMap(({ first, last }) => upTo(last).slice(first - 1));
      assert.deepEqual(covered, upTo(versesOf(sarga).length), `${sarga.book}.${sarga.number}`);
    }
  });

  it('give each passage of the Ramayana a fitting length', () => {
    for (const passage of passages) {
      const original = versesOf(passage)
        .slice(passage.first - 1, passage.last)
        .join('');
      assertInProportion(passage, original, PROPORTION.ramayana);
    }
  });
});

describe('the translations', () => {
  it('have all of book 1, with titles and at least 200 notes', () => {
    const first = sargas.filter(({ book }) => book === 1);
    assert.deepEqual(
      first.map(({ number }) => number),
      upTo(77),
    );
    for (const { number, title } of sargas) assert.match(title ?? '', /[а-я]/, `sarga ${number}`);
    assert.ok(first.reduce((count, { notes }) => count + notes.size, 0) >= 200);
  });

  it('begin each passage of the Ramayana with a sentence', () => {
    for (const { place, text } of passages) assert.match(text, /^[«„‚]*\p{Lu}/u, place);
  });

  it('repeat no passage, nor the opening or the end of one', () => {
    const placeOfText = new Map();
    for (const { place, text } of [...comments, ...passages]) {
      for (const part of new Set([text.slice(0, 200), text.slice(-200)])) {
        assert.ok(!placeOfText.has(part), `${place} repeats ${placeOfText.get(part)}`);
        placeOfText.set(part, place);
      }
    }
  });

  it('leave no stretch untranslated', () => {
    for (const { place, text } of [...comments, ...passages]) {
      assert.doesNotMatch(text, /[\u0900-\u097f]/, `${place} has Devanagari`);
      assert.doesNotMatch(text, /[а-яё][a-z]|[a-z][а-яё]/i, `${place} mixes scripts in a word`);
      for (const stretch of text.split(/[а-яё]+/i)) {
        assert.ok(letterCount(stretch) < LONGEST_QUOTATION, `${place} has "${stretch}"`);
      }
    }
  });
});

describe('the names', () => {
  it('are at least 300, each once, in both spellings and described', () => {
    assert.ok(names.length >= 300);
    assert.equal(new Set(names.map(({ russian }) => russian)).size, names.length);
    for (const { russian, iast, description } of names) {
      assert.match(russian, /^[А-ЯЁ][а-яё]+$/);
      assert.match(iast, /^(\p{Lu}[a-zāīūṛṝḷṅñṭḍṇśṣṃḥ]+(, |$))+$/u);
      assert.match(description, /[а-я]{3}/, russian);
    }
  });

  it('include every name that recurs in the prose', () => {
    const linkNames = createNameLinker(names);
    const unlinked = passages
      .flatMap(
        ({ text }) =>
          linkNames(text)
            .map((span) => (span.names ? 'имя' : span))
            .join('')
            .match(/(?<=[\p{L},] )\p{Lu}\p{Ll}+/gu) ?? [],
      )
      .filter((word) => !NOT_NAMES.test(word));
    const recurring = [...Map.groupBy(unlinked, (word) => word.slice(0, 6)).values()].filter(
      (words) => words.length >= RECURS,
    );
    assert.deepEqual(recurring, []);
  });
});

describe('the format of a translation', () => {
  it('is read whatever the line endings, and joins wrapped lines', () => {
    const text =
      '\ufefftitle: Заглавие\r\n\r\n# 1-2\r\nОдин[^1]\r\nдва.\r\n\r\nТри.\r\n[^1]: Примечание.';
    assert.deepEqual(parseTranslation(text, 'file'), {
      title: 'Заглавие',
      blocks: [{ first: 1, last: 2, text: 'Один[^1] два.\n\nТри.' }],
      notes: new Map([['1', 'Примечание.']]),
    });
  });

  for (const [text, problem] of [
    ['# 1-3\nа\n# 3\nб', 'verse 3 is repeated or out of order'],
    ['# 1\n# 2\nб', 'verse 1 has no text'],
    ['# 1\nа[^1]', '[^1] has no note'],
    ['# 1\nа\n[^2]: б', '[^2] is unused'],
    ['# 1,2\nа', '"# 1,2" is not a verse or a run of verses'],
    ['а\n# 1\nб', 'text stands before the first verse'],
  ]) {
    it(`is refused when ${problem}`, () => {
      assert.throws(() => parseTranslation(text, 'file'), { message: `file: ${problem}.` });
    });
  }
});
