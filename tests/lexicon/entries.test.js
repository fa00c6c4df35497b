import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { senseText, unpackArticle } from '../../services/articleFormat.js';
import { stageResult } from '../../tools/content/buildContent.js';
import { openServices } from '../../tools/openServices.js';
import { answer } from '../../tools/query/entry.js';
import { listedStems, stemsNotFound } from '../../tools/reports/exactSearch.js';
import { NEEDS_SOURCES, SEEDED } from '../support/content.js';

const services = await openServices();
const { content, headwords, entries } = services;

const open = async (key) => entries.open((await headwords.byKey(key))[0].id);
const spansOf = ({ articles }) => articles[0].sections.flatMap(({ senses }) => senses.flat());

test('an unknown id opens nothing', async () => {
  assert.equal(await entries.open(1), null);
  assert.equal((await headwords.byIds([1])).size, 0);
});

describe('entries', NEEDS_SOURCES, () => {
  test('the query command prints the first result as text', async () => {
    const { iast, articles } = await answer(services, 'धर्म');
    assert.equal(iast, 'dharma');
    assert.match(articles[0].text, /^usage, practice, customary observance/m);
  });

  test("a verb's forms take one line, and each meaning its own", async () => {
    const { articles, verb } = await open('kf');
    const [forms, first, second] = articles[0].sections[0].senses.map(senseText);
    assert.match(forms, /cl\. 2 P\..*cl\. 8/);
    assert.match(first, /^to do, make/);
    assert.match(second, /^to do anything for/);
    assert.equal(verb.classes[0], 8);
    assert.deepEqual(verb.voices, ['active', 'middle']);
  });

  test('labels, abbreviations and cited works are explained', async () => {
    const spans = spansOf(await open('Darma'));
    const explain = (start) =>
      entries.explain(
        'mw',
        spans.find(({ type, text }) => type !== 'text' && text.startsWith(start)),
      );
    assert.match(await explain('m.'), /masculine/);
    assert.match(await explain('q.v.'), /see/);
    assert.match(await explain('MBh. xiv'), /Mahā-?bhārata/);
    assert.equal(await entries.explain('mw', { type: 'citation', text: 'x, 22' }), null);
  });

  test('links lead to the word meant, even when the book abbreviates it', async () => {
    const followed = async (key, text) => {
      const link = spansOf(await open(key)).find(
        (span) => span.type === 'link' && span.text === text,
      );
      const id = await entries.follow(link);
      return (await headwords.byIds([id])).get(id);
    };
    assert.equal((await followed('Darma', '°man')).key, 'Darman');
    assert.equal((await followed('senA', 'si')).isRoot, true);
  });

  test('usage gives shares, forms and texts, and is absent for an unattested word', async () => {
    const { usage, homonyms } = await open('brahman');
    assert.deepEqual(
      usage.shares.map(({ gender }) => gender),
      ['m', 'n'],
    );
    assert.equal(usage.shares[0].share + usage.shares[1].share, 1);
    assert.equal(usage.shares[1].headwordId, homonyms[0].id);
    assert.deepEqual(usage.forms.find(({ form }) => form === 'brahmA').features, {
      case: 'nom',
      number: 'sg',
      gender: 'm',
    });
    assert.ok(usage.texts[0].perMillion >= usage.texts.at(-1).perMillion);
    assert.equal((await open('bakatva')).usage, null);
  });

  test('search finds at least 99% of a sample of the listed stems as exact matches', async () => {
    const stems = listedStems();
    const stem = fc.noBias(fc.nat(stems.length - 1)).map((index) => stems[index]);
    const sample = fc.sample(stem, { ...SEEDED, numRuns: 2000 });
    const missed = await stemsNotFound(services.search, sample);
    assert.ok(missed.length <= sample.length / 100, missed.join());
  });

  test("at least 98.5% of the corpus's words are counted under an article", async () => {
    const { words } = await stageResult('corpus');
    const { counted } = await content.get(
      'SELECT sum(count) AS counted FROM headword JOIN article ON headword_id = id',
    );
    assert.ok(counted >= words.length * 0.985);
  });

  test('no article is empty or has leftover markup or stray marks, and no link is dead', async () => {
    const rows = await content.all(
      'SELECT key, gloss, body FROM headword LEFT JOIN article_text ON article_text.id = text_id WHERE dictionaries & 1',
    );
    const keys = new Set(rows.map(({ key }) => key));
    const leftover = /<\/?[a-z]|&#?\w+;|[⟦⟧{}$^\ufffd]|\bLit\.| [,;]|\( | \)|  |^ | $/;
    const strayMark =
      /Gk\. ?\d|[,;] ?[,;:)\]]|[,;]\.|\p{L}\.\.(?!\.)|\(\)|\[\]|\([,;]|:\d\.|[">]| ”|“ |^[,;.]|[,;]$/u;
    const faults = [];
    for (const { key, gloss, body } of rows) {
      const senses = unpackArticle(body ?? '').flatMap((section) => section.senses);
      const lines = [gloss, ...senses.map(senseText)];
      const isDead = ({ type, target }) =>
        type === 'link' && target && !keys.has(target.replace(/√|\d/g, ''));
      const fault = lines.find((line) => !line || leftover.test(line) || strayMark.test(line));
      if (senses.length === 0 || fault !== undefined || senses.flat().some(isDead))
        faults.push(`${key}: ${fault}`);
    }
    assert.deepEqual(faults.slice(0, 40), []);
  });
});
