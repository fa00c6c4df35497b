import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { keyToIast } from '../../sanskrit/transliterate.js';
import { spellText, wordsIn } from '../../services/texts/sanskritText.js';
import { stageResult } from '../../tools/content/buildContent.js';
import { openServices } from '../../tools/openServices.js';
import { answer } from '../../tools/query/passage.js';
import { NEEDS_SOURCES } from '../support/content.js';
import { allSections, proseOf, upTo } from './support.js';

const services = await openServices();
const chapters = await allSections(services.texts, 'gita');
const verses = chapters.flatMap(({ passages }) => passages);
const verse = (reference) => answer(services, `gita ${reference}`);

describe('the Gita', NEEDS_SOURCES, () => {
  it('has 701 verses, numbered through each chapter', () => {
    const counts = [47, 72, 43, 42, 29, 47, 30, 28, 34, 42, 55, 20, 35, 27, 20, 24, 28, 78];
    assert.deepEqual(
      verses.map(({ reference }) => reference),
      counts.flatMap((count, index) => upTo(count).map((number) => `${index + 1}.${number}`)),
    );
  });

  it('aligns chapter 13, which the translation numbers from 0', async () => {
    for (const [reference, sanskrit, russian] of [
      ['13.1', 'prakṛtiṃ puruṣaṃ caiva', 'Материю и Дух'],
      ['13.2', 'idaṃ śarīraṃ kaunteya', 'Это тело, о сын Кунти'],
      ['13.34', 'lokamimaṃ raviḥ', 'солнце'],
      ['13.35', 'jñānacakṣuṣā', 'очами Мудрости'],
    ]) {
      const found = await verse(reference);
      assert.ok(found.sanskrit.includes(sanskrit), found.sanskrit);
      assert.ok(found.russian.includes(russian), found.russian);
    }
  });

  it("puts each speaker's label before his words", async () => {
    for (const { body } of verses) assert.doesNotMatch(proseOf(body), /[.?!] \S+ молвил:$/);
    assert.match((await verse('3.3')).russian, /^Благословенный молвил:\nНа этом свете/);
    assert.match((await verse('11.55')).russian, /о Пандава\.$/);
  });

  it('leaves no English filler, variant readings or numbers in the Sanskrit', () => {
    const texts = verses.flatMap(({ sanskrit, commentary }) => [sanskrit, commentary?.sanskrit]);
    for (const text of texts.filter(Boolean)) {
      assert.doesNotMatch(text, /[Cc]omment|Swami|this sloka/);
      assert.match(spellText(text, 'devanagari'), /^[\u0901-\u093b\u093d-\u0965\s,—-]+$/);
    }
  });

  it("has no comment where Śrīdhara has none, or where it is another's", async () => {
    for (const reference of ['1.38', '1.47', '12.3', '13.1', '18.45']) {
      const { commentarySa, commentaryRu } = await verse(reference);
      assert.deepEqual([commentarySa, commentaryRu], [null, null], reference);
    }
  });

  it('gives the verses of a run their one comment', () => {
    const [eighth, ninth] = chapters[4].passages.slice(7, 9);
    assert.equal(eighth.commentary.reference, '5.8–9');
    assert.deepEqual(ninth.commentary, eighth.commentary);
  });
});

describe('a word of the Gita in its place', NEEDS_SOURCES, () => {
  async function analyzed(reference, word, { inCommentary } = {}) {
    const { id, sanskrit, commentary } = verses.find((found) => found.reference === reference);
    const text = inCommentary ? commentary.sanskrit : sanskrit;
    const { start } = wordsIn(text).find(({ key }) => keyToIast(key) === word);
    const token = await services.texts.analyzeWord({ text, start, verseId: !inCommentary && id });
    const splits = token.splits.map((split) => split.map(({ form }) => keyToIast(form)).join(' '));
    return { ...token, splits, reading: token.splits[0][0].readings[0] };
  }

  it("leads with the corpus's analysis, and does not repeat it", async () => {
    const { isFromCorpus, splits, reading } = await analyzed('2.13', "dehino'sminyathā");
    assert.ok(isFromCorpus);
    assert.equal(splits.lastIndexOf('dehinaḥ asmin yathā'), 0);
    assert.equal(reading.headword.key, 'dehin');
    assert.deepEqual(reading.features, { case: 'gen', number: 'sg', gender: 'm' });
  });

  it('tells apart the uses of one form', async () => {
    assert.equal((await analyzed('2.47', 'te')).reading.lemma, 'tvad');
    assert.equal((await analyzed('1.33', 'ta')).reading.lemma, 'tad');
  });

  it('turns to the analyzer in the commentary and in held-out text', async () => {
    const comment = await analyzed('2.13', 'jīvānāṃ', { inCommentary: true });
    assert.deepEqual([comment.isFromCorpus, comment.reading.lemma], [false, 'jIva']);
    const carriedOver = await analyzed('11.15', 'kamalāsanasthamṛṣīṃśca');
    assert.equal(carriedOver.isFromCorpus, false);
    assert.match(carriedOver.splits[0], /ṛṣīn ca$/);
  });

  it('is in the corpus for most words', async () => {
    const { words, aligned } = await stageResult('gita-words');
    assert.ok(aligned / words > 0.85, `${aligned} of ${words}`);
  });
});
