import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { articleText, unpackArticle } from '../../services/articleFormat.js';
import { parseVocabulary, readVocabulary } from '../../tools/content/vocabulary/readVocabulary.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES } from '../support/content.js';

const blocks = readVocabulary();
const headersOf = (isFaulty) => blocks.filter(isFaulty).map(({ header }) => header);

const CYRILLIC = /\p{Script=Cyrillic}/u;
const ENGLISH = /\b(?:the|of|and|with|which|from|N\. of|ifc|esp)\b/;
const WORKSHEET_MARK = /[{}]|\[cut\]|\(hint/;
const VARIANT_LABEL = /отлож\. п\.|ср\. залог|\((?:грам|астр|астрол|филос|мат|муз|мед|вед)\.\)/;

test('a block gives its headword, glosses and senses', () => {
  const [noun, verb] = parseVocabulary(
    `# padma | noun | m n* | 60\nen: lotus\nru: лотос\n- лотос\n- фигура лотоса\nabridged\n
     # āgam | verb | - | 64 | 1 | active | gaccha | ā gam\nen: to come\nru: приходить\n- приходить`,
    'example',
  );
  assert.deepEqual([noun.headword.gender, noun.headword.genders], ['n', ['n', 'm']]);
  assert.deepEqual([noun.senses, noun.isAbridged], [['лотос', 'фигура лотоса'], true]);
  assert.deepEqual(verb.headword.verb, {
    classes: [1],
    voices: ['active'],
    preverbs: ['A'],
    root: 'gam',
    presentStems: ['gacCa'],
  });
});

test('a stray line or an incomplete block is refused by name', () => {
  assert.throws(() => parseVocabulary('# ca | indecl | - | 99\nand', '01.txt'), /01.txt, line 2/);
  assert.throws(() => parseVocabulary('# ca | indecl | - | 99\nen: and', '01.txt'), /"ca .* lacks/);
});

test('the vocabulary has its 3,002 blocks', () => {
  assert.equal(blocks.length, 3002);
});

test('no headword comes twice', () => {
  const groups = Map.groupBy(blocks, ({ headword }) => headword.id);
  assert.deepEqual(
    headersOf(({ headword }) => groups.get(headword.id).length > 1),
    [],
  );
});

test('glosses fit a row and are in their own languages', () => {
  assert.deepEqual(
    headersOf(({ en, ru }) => en.length > 100 || ru.length > 100),
    [],
  );
  assert.deepEqual(
    headersOf(({ en, ru }) => CYRILLIC.test(en) || !CYRILLIC.test(ru)),
    [],
  );
});

test('no sense is left untranslated', () => {
  const isUntranslated = (text) =>
    ENGLISH.test(text.replace(/[^ -~\p{Script=Cyrillic}]/gu, 'x')) || WORKSHEET_MARK.test(text);
  assert.deepEqual(
    headersOf(({ senses }) => senses.some(isUntranslated) || !CYRILLIC.test(senses.join())),
    [],
  );
});

test('senses use one form of each label', () => {
  const hasVariant = ({ senses }) => senses.some((sense) => VARIANT_LABEL.test(sense));
  assert.deepEqual(headersOf(hasVariant), []);
});

test('no long stretch is repeated', () => {
  const isLong = (sense) => sense.length > 60;
  const repeatsItself = ({ senses }) =>
    new Set(senses.filter(isLong)).size < senses.filter(isLong).length;
  assert.deepEqual(headersOf(repeatsItself), []);
  const repeatsPrevious = ({ senses }, index) =>
    senses.length > 2 && senses.join() === blocks[index - 1]?.senses.join();
  assert.deepEqual(headersOf(repeatsPrevious), []);
});

describe('against the dictionary', NEEDS_SOURCES, async () => {
  const { content } = await openServices();
  const rows = await content.all(
    `SELECT id, rank, frequency, body FROM headword JOIN article ON headword_id = id
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(blocks.map(({ headword }) => headword.id))],
  );
  const byId = new Map(rows.map((row) => [row.id, row]));

  test('every block names a common headword and states its frequency', () => {
    const isStale = ({ headword: { id, frequency } }) =>
      !byId.has(id) || byId.get(id).rank > 3100 || Math.abs(byId.get(id).frequency - frequency) > 1;
    assert.deepEqual(headersOf(isStale), []);
  });

  // Citations, etymologies and lists of forms are not translated, so only plain prose is measured.
  test('no unabridged rendering is far too short for its article', () => {
    const proseOf = (body) =>
      articleText(
        unpackArticle(body).map(({ senses }) => ({
          senses: senses.map((spans) => spans.filter(({ type }) => type === 'text')),
        })),
      )
        .replace(/[([][^\n]*[)\]]/g, '')
        .replace(/[^a-z]/gi, '');
    const isShort = ({ headword, senses, isAbridged }) => {
      const expected = proseOf(byId.get(headword.id)?.body ?? '').length;
      return senses.join('').length < Math.min(expected - 80, isAbridged ? 400 : Infinity) * 0.4;
    };
    assert.deepEqual(headersOf(isShort), []);
  });
});
