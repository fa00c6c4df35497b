import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dictionaryIdsIn, dictionaryMaskOf } from '../../services/dictionaries.js';
import { createSearch } from '../../services/search.js';
import { buildIndex } from '../../tools/content/search/buildIndex.js';

/** Search over a few words, each [key, count, dictionaries], with `forms` as { form: key }. */
function searchOver(words, { forms = {}, installed = ['mw'], failures = 0 } = {}) {
  const list = words.map(([key, count, holders = ['mw']], at) => ({
    id: at + 1,
    key: key.replace('√', ''),
    isRoot: key.startsWith('√'),
    count,
    dictionaries: dictionaryMaskOf(holders),
  }));
  const rows = Object.entries(buildIndex(list)).map(([name, array]) => ({
    name,
    bytes: new Uint8Array(array.buffer),
  }));
  const hitsOf = (key) =>
    list
      .filter((word) => word.key === forms[key])
      .map(({ id }) => ({ key, headwordId: id, features: {}, count: 1 }));
  const lookup = async (keys) => new Map(keys.map((key) => [key, hitsOf(key)]));
  const headword = (word) => ({ ...word, dictionaries: dictionaryIdsIn(word.dictionaries) });
  const byIds = async (ids) => new Map(ids.map((id) => [id, headword(list[id - 1])]));
  return createSearch({
    content: { all: async () => (failures-- > 0 ? Promise.reject(new Error('busy')) : rows) },
    volumes: { installedIds: () => installed },
    headwords: { byIds, unglossedByIds: byIds },
    forms: { lookup, lookupPlain: lookup },
    analyzer: { canSplit: async () => false },
  });
}

const shown = async (search, query) =>
  (await search.find(query)).results.map(({ headword, match }) => `${headword.key} ${match}`);

const suffixes = [...'kgcjtdpbmyrlv'].flatMap((first) =>
  [...'aiueoAIUEO'].map((second) => first + second),
);

test('the tiers come in order, each by frequency, with no close match after an exact one', async () => {
  const words = [
    ['sandi', 1],
    ['SAndi', 2],
    ['saMdi', 10],
    ['sad', 100],
    ['sandika', 1000],
    ['sandita', 2000],
    ['sindi', 9000],
  ];
  assert.deepEqual(await shown(searchOver(words, { forms: { sandi: 'sad' } }), 'sandi'), [
    'SAndi literal',
    'sandi literal',
    'saMdi variant',
    'sad form',
    'sandita prefix',
    'sandika prefix',
  ]);
});

test('a close match commoner than every other hit comes third, and the rest last', async () => {
  const prefixed = [
    ['kamalaka', 3],
    ['kamalaja', 2],
    ['kamalin', 1],
  ];
  assert.deepEqual(await shown(searchOver([...prefixed, ['kamya', 9], ['kamat', 2]]), 'kamal'), [
    'kamalaka prefix',
    'kamalaja prefix',
    'kamalin prefix',
  ]);
  assert.deepEqual(await shown(searchOver([...prefixed, ['kama', 4], ['kamat', 2]]), 'kamal'), [
    'kamalaka prefix',
    'kamalaja prefix',
    'kama close',
    'kamalin prefix',
    'kamat close',
  ]);
});

test('one edit is allowed under six characters, and two from there', async () => {
  const search = searchOver([
    ['manas', 1],
    ['mandira', 1],
  ]);
  assert.deepEqual(await shown(search, 'amnas'), ['manas close']);
  assert.deepEqual(await shown(search, 'amnsa'), []);
  assert.deepEqual(await shown(search, 'amndri'), []);
  assert.deepEqual(await shown(search, 'amndria'), ['mandira close']);
});

test('a root sign puts the root first', async () => {
  const search = searchOver([
    ['vid', 9],
    ['√vid', 1],
  ]);
  const firstIsRoot = async (query) => (await search.find(query)).results[0].headword.isRoot;
  assert.deepEqual([await firstIsRoot('vid'), await firstIsRoot('√vid')], [false, true]);
});

test('only installed dictionaries count towards the hundred results', async () => {
  const words = [
    ...suffixes.map((suffix) => [`nara${suffix}`, 1000, ['apte']]),
    ...suffixes.map((suffix, at) => [`nari${suffix}`, at]),
  ];
  const { results } = await searchOver(words).find('nar');
  assert.deepEqual(
    results.map(({ headword }) => headword.count),
    [...suffixes.keys()].reverse().slice(0, 100),
  );
});

test('a word that only uninstalled volumes hold is a hint until one is installed', async () => {
  const words = [
    ['kavaka', 0, ['apte', 'pwg']],
    ['deva', 9, ['mw', 'apte']],
  ];
  const base = searchOver(words);
  assert.deepEqual(await shown(base, 'kavaka'), []);
  assert.deepEqual(await shown(base, 'kavakq'), []);
  assert.equal((await base.find('kavaka')).inUninstalled, 2);
  assert.equal((await base.find('deva')).inUninstalled, 0);
  const withApte = searchOver(words, { installed: ['mw', 'apte'] });
  assert.deepEqual(await shown(withApte, 'kavaka'), ['kavaka literal']);
  assert.equal((await withApte.find('kavaka')).inUninstalled, 0);
});

test('a query is cut at 64 characters, and wildcards are plain text', async () => {
  const search = searchOver([['ka'.repeat(32), 1]]);
  assert.deepEqual(await shown(search, 'ka'.repeat(32) + 'ti'.repeat(5e5)), [
    `${'ka'.repeat(32)} literal`,
  ]);
  for (const query of ['', '  ', '%', '_', '"', "'", 'k%z', '😀']) {
    assert.deepEqual(await shown(search, query), [], query);
  }
});

test('a failed load of the index is tried again', async () => {
  const search = searchOver([['deva', 1]], { failures: 1 });
  await assert.rejects(search.find('deva'), /busy/);
  assert.deepEqual(await shown(search, 'deva'), ['deva literal']);
});
