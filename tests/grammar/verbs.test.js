import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { iastToKey } from '../../sanskrit/transliterate.js';
import { stageResult } from '../../tools/content/buildContent.js';
import { collectVerbs } from '../../tools/content/verbs/collectVerbs.js';
import { inflectVerbs } from '../../tools/content/verbs/inflectVerbs.js';
import { NEEDS_SOURCES } from '../support/content.js';
import { declension } from './support.js';

/** What one verb's form or participle stem is taken for, each as 'person number tense voice…'. */
function readingsOf({ roots, hasTables }, id, iast) {
  const own = roots
    .map((root) => ({ ...root, verbs: root.verbs.filter(({ headwordId }) => headwordId === id) }))
    .filter(({ verbs }) => verbs.length > 0);
  return [...inflectVerbs({ roots: own, hasTables }, declension)]
    .flatMap(({ forms, participles }) => [...forms, ...participles])
    .filter(({ form, stem }) => (form ?? stem) === iastToKey(iast))
    .map(({ features }) => Object.values(features).join(' '));
}

test('without the tables, the present system comes from class and present stem', () => {
  const verb = (id, key, facts) => ({
    id,
    key,
    pos: 'verb',
    count: 0,
    isRoot: !facts.preverbs,
    verb: { root: key, voices: ['active'], ...facts },
  });
  const verbs = collectVerbs(
    [
      verb(1, 'sTA', { classes: [1], presentStems: ['tizWa'] }),
      verb(2, 'kf', { classes: [8], presentStems: ['karo'] }),
      verb(3, 'anugam', { preverbs: ['anu'], root: 'gam', presentStems: ['gacCa'] }),
      verb(4, 'avAp', { preverbs: ['ava'], root: 'Ap', classes: [5], presentStems: ['Apno'] }),
    ],
    new Map(),
  );
  assert.deepEqual(readingsOf(verbs, 1, 'tiṣṭhet'), ['3 sg optative active']);
  assert.deepEqual(readingsOf(verbs, 2, 'kurvanti'), ['3 pl present active']);
  assert.deepEqual(readingsOf(verbs, 3, 'anvagacchat'), ['3 sg imperfect active']);
  assert.deepEqual(readingsOf(verbs, 4, 'avāpnoti'), ['3 sg present active']);
});

describe('the verbs of the dictionary', NEEDS_SOURCES, () => {
  let verbs;
  let ids;
  before(async () => {
    const { headwords } = await stageResult('headwords');
    ids = new Map(
      headwords
        .filter(({ pos, homonym }) => pos === 'verb' && !homonym)
        .map(({ key, id }) => [key, id]),
    );
    verbs = await stageResult('verbs');
  });
  const read = (verb, form) => readingsOf(verbs, ids.get(iastToKey(verb)), form);

  const FORMS = [
    ['kṛ', 'karoti', '3 sg present active'],
    ['kṛ', 'kurute', '3 sg present middle'],
    ['kṛ', 'kriyate', '3 sg present passive'],
    ['kṛ', 'cakāra', '3 sg perfect active'],
    ['kṛ', 'akārṣīt', '3 sg aorist active'],
    ['kṛ', 'kārayāmāsa', '3 sg perfect active causative'],
    ['kṛ', 'kriyamāṇa', 'present passive participle'],
    ['kṛ', 'kurvatī', 'present active participle'],
    ['kṛ', 'kartavya', 'gerundive'],
    ['dṛś', 'paśyanti', '3 pl present active'],
    ['dṛś', 'dadṛśe', '3 sg perfect middle'],
    ['nṛt', 'narīnṛtyate', '3 sg present middle intensive'],
    ['pac', 'pāpacyate', '3 sg present middle intensive'],
    ['bandh', 'baddhvā', 'absolutive'],
    ['anugam', 'anvagacchat', '3 sg imperfect active'],
    ['āgam', 'āgatya', 'absolutive'],
    ['praviś', 'praveṣṭum', 'infinitive'],
    ['praṇī', 'praṇayati', '3 sg present active'],
    ['upās', 'upāste', '3 sg present middle'],
    ['śabdāya', 'śabdāyate', '3 sg present middle'],
  ];
  for (const [verb, form, reading] of FORMS) {
    test(`${form} is the ${reading} of ${verb}`, () =>
      assert.ok(read(verb, form).includes(reading)));
  }

  test('the absolutive is in -tvā alone and in -ya after a preverb', () => {
    assert.deepEqual(read('gam', 'gatya'), []);
    assert.deepEqual(read('āgam', 'āgatvā'), []);
  });
});
