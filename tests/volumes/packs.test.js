import assert from 'node:assert/strict';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { before, describe, test } from 'node:test';
import { articleText, unpackArticle } from '../../services/articleFormat.js';
import { dictionaryById } from '../../services/dictionaries.js';
import { stageResult } from '../../tools/content/buildContent.js';
import { headwordId } from '../../tools/content/lexicon/identity.js';
import { openServices } from '../../tools/openServices.js';
import { PACKS_DIR } from '../../tools/paths.js';
import { NEEDS_SOURCES } from '../support/content.js';

const SOURCE_RECORDS = { apte: 31720, macdonell: 20749, fris: 8155, pwg: 122731 };
const VOLUMES = Object.keys(SOURCE_RECORDS);

// A 3 after a vowel is no code: it marks a prolonged vowel in Vedic quotations.
const LEFTOVERS =
  /[{}>¦¤‡@#\\^%$~]|<\S|&(?!c;)\w+;|[a-z]'S\b|\[Pag|--|[aiuAIU]10|[rcntdRCNTD]2|[gknGKN]4|[mnMN]5/;

describe('the packs', NEEDS_SOURCES, () => {
  let services;
  let result;
  const packs = {};

  before(async () => {
    services = await openServices({ allVolumes: true });
    result = await stageResult('volumes');
    for (const { id, remote_path: file } of await services.content.all('SELECT * FROM pack')) {
      packs[id] = new DatabaseSync(path.join(PACKS_DIR, file), { readOnly: true });
    }
  });

  async function articlesOf(key, pos) {
    const { id } = await services.content.get(
      'SELECT id FROM headword WHERE key = ? AND pos = ? ORDER BY count DESC',
      [key, pos],
    );
    const { articles } = await services.entries.open(id);
    return Object.fromEntries(articles.map(({ dictionary, sections }) => [dictionary, sections]));
  }

  test('hold as many records as their sources', () => {
    for (const id of VOLUMES) assert.equal(result.figures[id].sourceRecords, SOURCE_RECORDS[id]);
  });

  test('join at least 90% of the main entries of Apte and Macdonell to the base', () => {
    for (const { joined, entries } of [result.figures.apte, result.figures.macdonell]) {
      assert.ok(joined / entries >= 0.9, `${joined} of ${entries}`);
    }
  });

  for (const id of VOLUMES) {
    test(`${id} has no leftover markup or codes, and no empty article`, () => {
      for (const { body } of packs[id].prepare('SELECT body FROM article_text').iterate()) {
        const sections = unpackArticle(body);
        assert.ok(
          sections.every(({ senses }) => senses[0]?.length > 0),
          body,
        );
        assert.doesNotMatch(articleText(sections), LEFTOVERS);
      }
    });

    test(`${id} holds exactly the headwords that carry its bit`, () => {
      const { bit } = dictionaryById(id);
      const marked = [...result.masks]
        .filter(([, mask]) => mask & bit)
        .map(([headwordId]) => headwordId);
      const held = packs[id].prepare('SELECT headword_id AS id FROM article').all();
      assert.deepEqual(new Set(held.map((row) => row.id)), new Set(marked));
    });
  }

  test('explanations and glosses have no leftover markup or codes', async () => {
    const explanations = await services.content.all(
      "SELECT expansion AS text FROM abbreviation WHERE dictionary <> 'mw'",
    );
    const glosses = result.extraHeadwords.map(({ gloss }) => ({ text: gloss }));
    const russian = packs.fris.prepare('SELECT russian AS text FROM gloss').all();
    for (const rows of [explanations, glosses, russian]) {
      assert.ok(rows.length > 2000);
      assert.deepEqual(
        rows.map(({ text }) => text).filter((text) => LEFTOVERS.test(text)),
        [],
      );
    }
  });

  test('a mistyped headword, a pointer or a guide to spelling makes no word', () => {
    const keys = new Set(result.extraHeadwords.map(({ key }) => key));
    const junk = ['piRda', 'IIImA', 'yAgin', 'liMp', 'pfcC', 'gAMg', 'samp'];
    assert.deepEqual(
      junk.filter((key) => keys.has(key)),
      [],
    );
  });

  test('an unlabelled verb in -īkṛ is a verb, under the id that favourites hold', () => {
    const { id, pos } = result.extraHeadwords.find(({ key }) => key === 'vimalIkf');
    assert.deepEqual([id, pos], [headwordId({ key: 'vimalIkf', pos: null }), 'verb']);
  });

  for (const [key, pos, ...meanings] of [
    ['Darma', 'noun', /Religion/, /established order/, /обычай/, /Satzung/],
    ['agni', 'noun', /Fire/, /fire/, /огонь/, /Feuer/],
    ['Bagavat', 'adj', /Glorious/, /fortunate/, /[а-я]/, /glücklich/],
    ['pitf', 'noun', /A father/, /father/, /отец/, /Vater/],
    ['yogin', 'noun', /ascetic/, /devotee/, /аскет/, /^yogin \(von yoga\)/],
    ['sarva', 'pronoun', /\n1\. All/, /entire/, /весь/, /^sarva\n.*jeder/s],
    ['SarIra', 'noun', /body/, /body/, /^śarīra .*тело/s, /Leib/],
    ['anaGa', 'adj', /Sinless/, /sinless/, /^anagha\nбезупречный/, /makellos/],
    ['kf', 'verb', /To do/, /make, do/, /делать/, /machen/],
    ['kF', 'verb', /scatter/, /scatter|pour/, /kirati/, /ausstreuen/],
    ['gam', 'verb', /To go/, /go, move/, /прийти/, /gehen/],
    ['anugam', 'verb', /follow/, /follow/, /следовать/, /nachgehen/],
  ]) {
    test(`${key} shows every dictionary`, async () => {
      const articles = await articlesOf(key, pos);
      VOLUMES.forEach((id, at) => assert.match(articleText(articles[id] ?? []), meanings[at], id));
    });
  }

  test('keep homonyms apart', async () => {
    assert.doesNotMatch(articleText((await articlesOf('kF', 'verb')).fris), /karoti/);
    assert.doesNotMatch(articleText((await articlesOf('mA', 'indecl')).apte), /To measure/);
  });

  test('give a nested compound its own article', async () => {
    const { apte } = await articlesOf('Darmakzetra', 'noun');
    assert.match(articleText(apte), /^dharmakṣetra \(dharma\).*plain near Delhi/s);
  });

  test('have links that lead to a word, and citations that are explained', async () => {
    const spans = (await articlesOf('Darma', 'noun')).pwg.flatMap(({ senses }) => senses.flat());
    const links = spans.filter(({ type }) => type === 'link');
    assert.ok(links.length > 0);
    for (const link of links) assert.ok(await services.entries.follow(link), link.text);
    const citation = spans.find(({ text }) => text.startsWith('MBh. '));
    assert.match(await services.entries.explain('pwg', citation), /Mahābhārata/);
  });
});
