import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { paragraphId, sectionIdOf, verseId } from '../../services/passageIds.js';
import { openServices } from '../../tools/openServices.js';
import { answer } from '../../tools/query/passage.js';
import { NEEDS_SOURCES } from '../support/content.js';
import { allSections, proseOf } from './support.js';

const services = await openServices();
const { texts } = services;
const sargas = await allSections(texts, 'ramayana');
const passages = sargas.flatMap((sarga) => sarga.passages);
const sargaId = (book, number) => sectionIdOf('ramayana', book, number);

describe('the Ramayana', () => {
  it('has a note for every marker, and a marker for every note', () => {
    for (const { reference, body, footnotes } of passages) {
      const markers = new Set(body.map((span) => span.note).filter(Boolean));
      assert.deepEqual(
        [...markers],
        footnotes.map(({ marker }) => marker),
        reference,
      );
      for (const note of footnotes) assert.notEqual(proseOf(note.body), '', reference);
      assert.doesNotMatch(proseOf(body), /\[\^|[⁰¹²³⁴-⁹_]/, reference);
    }
  });

  it('has a glossary entry for every name link', async () => {
    const ids = new Set(passages.flatMap(({ body }) => body.flatMap((span) => span.names ?? [])));
    assert.ok(ids.size > 200);
    const names = await texts.namesByIds([...ids]);
    assert.deepEqual(
      names.map(({ id }) => id),
      [...ids],
    );
  });

  it('answers for any verse of a passage', async () => {
    const first = await answer(services, 'ramayana 1.1.1');
    assert.match(first.russian, /Вальмики/);
    assert.ok(first.footnotes.length > 0);
    assert.deepEqual(await answer(services, ' Ramayana  1.1.2 '), first);
  });

  it('refuses a place that is not in the texts', async () => {
    for (const line of ['gita 19.1', 'gita 2.0', 'ramayana 1.1.101', 'ramayana 8.1.1']) {
      await assert.rejects(answer(services, line), /There is no/, line);
    }
    for (const line of ['', 'gita 2', 'ramayana 1.1', 'gita 2.13.1']) {
      await assert.rejects(answer(services, line), /Name a passage/, line);
    }
  });
});

describe('a stored place', () => {
  it('keeps its id from one build to the next', () => {
    assert.equal(verseId(sectionIdOf('gita', 0, 2), 13), 100002013);
    assert.equal(verseId(sargaId(1, 29), 7), 201029007);
    assert.equal(paragraphId(sargaId(6, 118), 2, 3), 206118523);
  });

  it('opens at the passage that now holds its verse', async () => {
    const { passages: found, index } = await texts.openSection(verseId(sargaId(1, 1), 100));
    assert.equal(index, found.length - 1);
  });

  it('falls back to its sarga when the passage is gone', async () => {
    const { id, index } = await texts.openSection(paragraphId(sargaId(1, 5), 2));
    assert.deepEqual([id, index], [sargaId(1, 5), -1]);
  });

  it('falls back to the nearest sarga when that is gone too', async () => {
    const { id, index } = await texts.openSection(verseId(sargaId(1, 90), 3));
    assert.deepEqual([id, index], [sargaId(1, 77), -1]);
  });

  it('counts progress from 0 to 1 in each text', async () => {
    assert.ok((await texts.progressAt(passages[0].id)) < 0.01);
    assert.equal(await texts.progressAt(passages.at(-1).id), 1);
  });
});

describe("Dutt's English", NEEDS_SOURCES, () => {
  const english = sargas.filter(({ language }) => language === 'en');

  it('fills the books that have no Russian, in one chain of sargas', async () => {
    const { books } = await texts.contents('ramayana');
    assert.deepEqual(
      books.map(({ sections }) => sections.length),
      [77, 118, 75, 67, 67, 129, 123],
    );
    const ids = sargas.map(({ id }) => id);
    assert.deepEqual(
      sargas.map(({ nextId }) => nextId),
      [...ids.slice(1), null],
    );
    assert.deepEqual(
      sargas.map(({ previousId }) => previousId),
      [null, ...ids.slice(0, -1)],
    );
  });

  it('keeps his numbers and notes, and nothing of the wrapper', async () => {
    assert.match((await answer(services, 'ramayana 6.118.1')).english, /entered the fire/);
    const all = english.flatMap((sarga) => sarga.passages);
    assert.ok(all.flatMap(({ footnotes }) => footnotes).length > 1100);
    for (const { body } of all) assert.doesNotMatch(proseOf(body), /gutenberg|SECTI.N|END OF/);
  });

  it('cuts a long paragraph into parts, which the query gives whole', async () => {
    const parts = english.find(({ id }) => id === sargaId(5, 1)).passages;
    assert.deepEqual(
      parts.slice(0, 2).map(({ reference }) => reference),
      ['5.1.1', '5.1.1b'],
    );
    assert.ok((await answer(services, 'ramayana 5.1.1')).english.length > 28_000);
    for (const { reference, body } of passages) assert.ok(proseOf(body).length < 4000, reference);
  });

  it('shows each picture beside its episode', () => {
    const episodes = {
      'three-strides': /карлик/,
      karttikeya: /Картике/,
      'descent-of-ganga': /Ганга/,
      'lotus-pond': /Сит/,
      gifts: /kine|cows/,
      'crossing-ganga': /boat/,
      'atri-and-anasuya': /Anas/,
      'forest-meal': /Panchavati/,
      shurpanakha: /Surpanakha/,
      jatayu: /wings/,
      'vali-and-sugriva': /Vāli/,
      'lanka-burns': /Lankā burnt/,
      'ravana-in-council': /counsel/,
      battle: /Triçiras/,
      'fire-ordeal': /entered the fire/,
      coronation: /crown/,
      'vishnu-on-the-serpent': /Madhu and Kait/,
    };
    for (const [pictureId, episode] of Object.entries(episodes)) {
      const found = sargas.filter((sarga) =>
        sarga.illustrations.some(({ id }) => id === pictureId),
      );
      assert.equal(found.length, 1, pictureId);
      assert.ok(
        found[0].passages.some(({ body }) => episode.test(proseOf(body))),
        pictureId,
      );
    }
  });
});
