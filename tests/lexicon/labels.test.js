import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { iastToKey } from '../../sanskrit/transliterate.js';
import { articleText } from '../../services/articleFormat.js';
import { headwordId } from '../../tools/content/lexicon/identity.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES } from '../support/content.js';

const { content, headwords, entries } = await openServices();

const labelOf = ({ pos, gender, isRoot }) => (isRoot ? 'root' : pos === 'noun' ? gender : pos);
const wordsSpelt = (iast) => headwords.byKey(iastToKey(iast));
const wordOf = async (iast, label) =>
  (await wordsSpelt(iast)).find((word) => labelOf(word) === label);
const textOf = async ({ id }) => articleText((await entries.open(id)).articles[0].sections);
const countOf = async (where) =>
  (await content.get(`SELECT count(*) AS n FROM headword WHERE ${where}`)).n;

test('ids stay the same from build to build', () => {
  assert.equal(headwordId({ key: 'Darma', pos: 'noun', genders: ['m', 'n'] }), 17453784652688);
  assert.equal(headwordId({ key: 'gam', pos: 'verb' }), 37852356557906);
});

describe('labels and counts', NEEDS_SOURCES, () => {
  const COMMONEST = {
    dharma: 'm',
    phala: 'n',
    senā: 'f',
    mahat: 'adj',
    tad: 'pronoun',
    tri: 'numeral',
    api: 'indecl',
    gam: 'root',
    artha: 'm',
    sama: 'adj',
    gṛha: 'n',
    vipra: 'm',
    go: 'm',
    sarva: 'pronoun',
    śata: 'numeral',
    āgam: 'verb',
    avāp: 'verb',
    namasya: 'verb',
  };
  for (const [iast, label] of Object.entries(COMMONEST)) {
    test(`${iast} is first of all ${label}`, async () => {
      assert.equal(labelOf((await wordsSpelt(iast))[0]), label);
    });
  }

  test('a noun of two genders shows the usual one and keeps both', async () => {
    const [dharma, ...homonyms] = await wordsSpelt('dharma');
    assert.deepEqual([dharma.gender, dharma.genders], ['m', ['m', 'n']]);
    assert.deepEqual(homonyms, []);
  });

  for (const [iast, ...meanings] of [
    ['kṛṣṇa', ['adj', /black, dark/], ['m', /Avatār of the god Vishṇu/]],
    ['brahman', ['n', /the sacred word/], ['m', /one of the 4 principal priests/]],
    ['bhū', ['root', /to become/], ['f', /the earth/]],
  ]) {
    test(`the homonyms of ${iast} each have their senses and their count`, async () => {
      const words = await Promise.all(meanings.map(([label]) => wordOf(iast, label)));
      const texts = await Promise.all(words.map(textOf));
      for (const [index, [, meaning]] of meanings.entries()) {
        assert.match(texts[index], meaning);
        assert.doesNotMatch(texts[1 - index], meaning);
        assert.ok(words[index].count > 1000);
      }
    });
  }

  for (const [iast, label, meaning] of [
    ['saṃtrāsa', 'm', /terror/],
    ['cikitsaka', 'm', /a physician/],
    ['hāsya', 'n', /laughter/],
    ['nāsatya', 'm', /Aśvins/],
    ['dṛś', 'adj', /seeing, viewing/],
    ['īśa', 'm', /a ruler, master, lord/],
    ['sākṣin', 'm', /eye-witness/],
    ['vatsatarī', 'f', /heifer/],
    ['kadalī', 'f', /plantain/],
    ['kamala', 'n', /a lotus/],
    ['aśani', 'f', /thunderbolt/],
    ['sphya', 'm', /implement used in sacrifices/],
  ]) {
    test(`${iast} is counted as ${label}, with its meaning, whatever the edition prints`, async () => {
      const word = await wordOf(iast, label);
      assert.ok(word.count > 20);
      assert.match(await textOf(word), meaning);
    });
  }

  test('a noun after sa-, su- or a- ends a compound, and takes no gender from it', async () => {
    assert.deepEqual((await wordOf('āyudha', 'n')).genders, ['n']);
    assert.deepEqual((await wordOf('utkaṇṭhā', 'f')).genders, ['f']);
  });

  test('a noun that is a pointer here and a word in another dictionary is no adjective', async () => {
    assert.equal(labelOf((await wordsSpelt('kalkin'))[0]), 'm');
    assert.equal(labelOf((await wordsSpelt('naipuṇa'))[0]), 'n');
  });

  test('a variant spelling of a long noun is counted under the dictionary’s', async () => {
    assert.ok((await wordOf('yajñāyajñiya', 'n')).count > 100);
  });

  test("a pointer's row leads with the meaning, and leaves out a citation's stub", async () => {
    assert.match((await wordsSpelt('tredhā'))[0].gloss.en, /^in 3 ways.* \(= tridhā\)$/);
    assert.match((await wordsSpelt('prasabham'))[0].gloss.en, /^forcibly/);
    assert.doesNotMatch((await wordsSpelt('avācya'))[0].gloss.en, /Comm/);
  });

  test('a word nested in another entry is a headword', async () => {
    assert.match(await textOf(await wordOf('śatapuṣpā', 'f')), /Anethum Sowa[^]*Andropogon/);
  });

  test('participles count for themselves, and causatives and strong stems for their word', async () => {
    const formsOf = async (iast, label) =>
      (await entries.open((await wordOf(iast, label)).id)).usage.forms.map(({ form }) => form);
    assert.ok((await formsOf('gata', 'adj')).includes('gataH'));
    assert.ok(!(await formsOf('gam', 'root')).includes('gataH'));
    assert.ok((await formsOf('mṛd', 'root')).includes('mardayet'));
    assert.ok((await formsOf('bhagavat', 'm')).includes('BagavAn'));
  });

  test('only a word that the corpus lacks has frequency 0', async () => {
    assert.equal(
      await countOf('(frequency = 0) != (count = 0) OR (rank IS NULL) != (count = 0)'),
      0,
    );
    assert.equal(await countOf('frequency = 100 AND rank = 1'), 1);
  });

  test('the commonest headwords all have labels, and few others lack one', async () => {
    assert.equal(
      await countOf("rank <= 5000 AND (pos IS NULL OR pos = 'noun' AND gender = 'none')"),
      0,
    );
    assert.ok((await countOf('pos IS NULL')) < (await countOf('1')) * 0.02);
  });
});
