import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { iastToKey } from '../../sanskrit/transliterate.js';
import { articleText } from '../../services/articleFormat.js';
import { readVerbHomonyms } from '../../tools/content/lexicon/corrections.js';
import { headwordId } from '../../tools/content/lexicon/identity.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES } from '../support/content.js';

const { headwords, entries, search } = await openServices();

const idOf = (iast, homonym) => headwordId({ key: iastToKey(iast), pos: 'verb', homonym });
const open = (iast, homonym) => entries.open(idOf(iast, homonym));
const textOf = ({ articles }) => articleText(articles[0].sections);

describe('verbs of one spelling', NEEDS_SOURCES, () => {
  for (const [iast, homonym, meanings, classes] of [
    ['as', '2', [/to be, live/, /to throw/], [2, 4]],
    ['vid', '3', [/to know, understand/, /to find, discover/], [2, 6]],
    ['pā', '3', [/to drink, quaff/, /to watch, keep/], [1, 2]],
    ['vas', '4', [/to dwell, live/, /to put on/], [1, 2]],
    ['aś', '2', [/to reach, come to/, /to eat, consume/], [5, 9]],
  ]) {
    test(`the roots ${iast} each have their article, class and count`, async () => {
      const both = [await open(iast), await open(iast, homonym)];
      for (const [index, entry] of both.entries()) {
        assert.match(textOf(entry), meanings[index]);
        assert.doesNotMatch(textOf(entry), meanings[1 - index]);
        assert.equal(entry.verb.classes[0], classes[index]);
        assert.ok(entry.headword.isRoot && entry.headword.count > 200);
      }
    });
  }

  test('the commonest keeps the plain id', async () => {
    for (const { key, homonym } of readVerbHomonyms().filter((row) => row.homonym)) {
      const [commonest] = (await headwords.byKey(key)).filter(({ pos }) => pos === 'verb');
      assert.equal(commonest.id, headwordId({ key, pos: 'verb' }), `${key} ${homonym}`);
    }
  });

  test('a form leads to the root whose present it is, and not to the other', async () => {
    const idsFor = async (form) => {
      const { results } = await search.find(form);
      const isVerbForm = ({ match, headword }) => match === 'form' && headword.key === 'as';
      return [...new Set(results.filter(isVerbForm).map(({ headword }) => headword.id))];
    };
    assert.deepEqual(await idsFor('smaḥ'), [idOf('as')]);
    assert.deepEqual(await idsFor('asyāmaḥ'), [idOf('as', '2')]);
  });

  test('a link to a numbered root opens that root', async () => {
    const [asana] = (await headwords.byKey('asana')).filter(({ gender }) => gender === 'n');
    const spans = (await entries.open(asana.id)).articles[0].sections[0].senses.flat();
    const link = spans.find(({ type, text }) => type === 'link' && text === 'as');
    assert.equal(await entries.follow(link), idOf('as', '2'));
  });

  test('roots that the corpus spells as another are counted under their own', async () => {
    const countOf = async (iast) => (await open(iast)).headword.count;
    assert.ok((await countOf('gai')) > 1000);
    assert.ok((await countOf('gṝ')) > 300);
    assert.equal(await countOf('gṛ'), 0);
  });

  test('a root whose article names no class takes it from its present stem', async () => {
    assert.deepEqual((await open('paś')).verb.classes, [4]);
  });
});
