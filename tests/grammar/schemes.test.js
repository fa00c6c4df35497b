import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { keyToIast } from '../../sanskrit/transliterate.js';
import { stageResult } from '../../tools/content/buildContent.js';
import { openServices } from '../../tools/openServices.js';
import { answer } from '../../tools/query/scheme.js';
import { NEEDS_SOURCES } from '../support/content.js';
import { declension } from './support.js';

const services = await openServices();
const { schemes, headwords } = services;

test('there are 68 schemes, each with its table, examples and notes in both languages', async () => {
  const all = await schemes.list();
  assert.deepEqual(
    all.map(({ id }) => id),
    Array.from({ length: 68 }, (_, index) => index + 1),
  );
  for (const { id, tables, examples, notes, title } of all) {
    assert.equal(tables[0].schemeId, id);
    assert.deepEqual(
      tables[0].forms.map((row) => row.length),
      Array(8).fill(3),
    );
    assert.ok(examples.length > 0);
    assert.match(`${title.en} ${notes.en}`, /^[^а-я]{200,}$/);
    assert.match(title.ru, /[а-я]/);
    assert.ok(notes.ru.match(/[а-я]/g).length > 100, `scheme ${id}`);
  }
});

test('a scheme in three genders shows the feminine with its own stem', async () => {
  const feminines = [];
  for (let id = 50; id <= 56; id++) {
    const { tables } = await schemes.byId(id);
    feminines.push(keyToIast(tables.find(({ genders }) => genders.includes('f')).forms[0][0][0]));
  }
  assert.equal(feminines.join(' '), 'yoginī bhagavatī gacchantī mahatī śreyasī viduṣī pratīcī');
});

test('schemes are found by word, form, ending, title or number, in any script', async () => {
  const found = async (query) => (await schemes.list(query)).map(({ key }) => keyToIast(key));
  for (const query of ['rājan', 'rajan', 'राजन्', 'раджан', ' Rājñā ', 'king', 'царь', '42']) {
    assert.ok((await found(query)).includes('rājan'), query);
  }
  assert.deepEqual(await found('-ṛ'), ['kartṛ', 'pitṛ', 'mātṛ']);
  assert.deepEqual(await found('-us'), ['cakṣus']);
  assert.deepEqual(await found('participle'), ['gacchat', 'vidvas']);
  assert.deepEqual(await found('%'), []);
});

test('the query command prints a scheme, and refuses a number that is none', async () => {
  const { stem, gender, forms } = await answer(services, '1');
  assert.deepEqual([stem, gender, forms[0]], ['deva', 'm', ['devaḥ', 'devau', 'devāḥ']]);
  assert.equal((await answer(services, '6')).forms[3][0], 'mataye/matyai');
  for (const line of ['0', '69', '1.5', 'deva', '']) {
    await assert.rejects(answer(services, line), /1 to 68/);
  }
});

describe("the dictionary's words", NEEDS_SOURCES, () => {
  const find = async (key, pos) => (await headwords.byKey(key)).find((word) => word.pos === pos);

  test('an adjective has a scheme in each gender, with the feminine that its article gives', async () => {
    assert.deepEqual(await schemes.forHeadword(await find('sundara', 'adj')), [
      { schemeId: 1, gender: 'm' },
      { schemeId: 11, gender: 'f' },
      { schemeId: 2, gender: 'n' },
    ]);
  });

  test('a compound follows its last member, and a verb has no scheme', async () => {
    const [{ forms }] = await schemes.decline(await find('kulastrI', 'noun'));
    assert.deepEqual(forms[2][0], ['kulastriyA']);
    assert.deepEqual(await schemes.forHeadword(await find('gam', 'verb')), []);
  });

  test('at least 99.5% of declinable headwords have a scheme', async () => {
    const declinable = (await stageResult('headwords')).headwords.filter(({ pos }) =>
      ['noun', 'adj', 'pronoun', 'numeral'].includes(pos),
    );
    const mapped = declinable.filter((word) => declension.stemsOf(word).length > 0);
    assert.ok(
      mapped.length / declinable.length >= 0.995,
      `${mapped.length} of ${declinable.length}`,
    );
  });
});
