import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { keyToPlain } from '../../sanskrit/normalise.js';
import { keyToDevanagari, keyToIast } from '../../sanskrit/transliterate.js';
import { BASE_DICTIONARY } from '../../services/dictionaries.js';
import { headwordKeys } from '../../tools/bench/support/searchQueries.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES, SEEDED } from '../support/content.js';
import { editDistance, withTypos } from './support.js';

const { content, search } = await openServices();
const wordsFor = async (query) =>
  (await search.find(query)).results.map(({ headword }) => keyToIast(headword.key));

// Each entry is "query=headword"; the headword must come first.
const FIRST = {
  'Latin without diacritics': 'krsna=kṛṣṇa jnana=jñāna atman=ātman sri=śrī duhkha=duḥkha',
  'some diacritics left out': 'kṛṣna=kṛṣṇa rāmayana=rāmāyaṇa śankara=śaṃkara',
  'popular spellings':
    'krishna=kṛṣṇa krushna=kṛṣṇa rishi=ṛṣi moksha=mokṣa laxmi=lakṣmī pooja=pūjā chakra=cakra ' +
    'chhaya=chāyā ichchha=icchā saraswathi=sarasvatī gyana=jñāna yagna=yajña ahinsa=ahiṃsā ' +
    'shrouta=śrauta sanyasa=saṃnyāsa',
  'Hindi spellings without an a or a virāma':
    'dharm=dharma arjun=arjuna shiv=śiva gyan=jñāna sanskrit=saṃskṛta जगत=jagat भगवान=bhagavat upnishad=upaniṣad',
  'Harvard-Kyoto': 'kRSNa=kṛṣṇa ziva=śiva gaGgA=gaṅgā GaGgA=gaṅgā kalA=kalā kAla=kāla',
  'ITRANS and Velthuis': 'kR^iShNa=kṛṣṇa j~nAna=jñāna mokSha=mokṣa shrI=śrī k.r.s.na=kṛṣṇa',
  Cyrillic:
    'сурья=sūrya Кришна=kṛṣṇa дхарма=dharma джняна=jñāna йога=yoga Будда=buddha чакра=cakra ' +
    'сансара=saṃsāra Чайтанья=caitanya кр̣шн̣а=kṛṣṇa',
  'pasted text':
    'saṁskāra=saṃskāra a\u0304tman=ātman r̥ṣi=ṛṣi agní=agni स्\u200dथान=sthāna धर्म।=dharma ' +
    'Yoga\u00a0=yoga गरुड़=garuḍa mahā-bhārata=mahābhārata api:=api ’pi=api dharma😀=dharma',
  'nasals and doubling': 'सन्धि=saṃdhi अंग=aṅga आचार्य्य=ācārya धर्म्म=dharma तत्व=tattva ॐ=om',
  'strong stems': 'hanumant=hanumat vidvāṃs=vidvas pitar=pitṛ',
  'words that differ in one letter': 'vṛtta=vṛtta vṛta=vṛta kāla=kāla कल=kala कला=kalā',
  'a root sign': '√gam=gam √kṛ=kṛ',
  'inflected forms':
    'रामः=rāma मनोरथै:=manoratha अंगः=aṅga ātmā=ātman gacchati=gam gachchhati=gam rāmo=rāma ' +
    'devAnAm=deva shivaya=śiva гаччхати=gam वनं=vana',
  typos: 'vyudpati=vyutpatti hdarma=dharma ध्रम=dharma कृश्ण=kṛṣṇa брхаман=brahman',
};

test('धर्म finds dharma in any content', async () => {
  const [{ headword, match }] = (await search.find('धर्म')).results;
  assert.deepEqual([headword.key, headword.pos, match], ['Darma', 'noun', 'literal']);
});

test('any text gets a well-formed answer', async () => {
  const awkward = fc.constantFrom(...'aāRkrm.^~"\'%_\\-: √धर्ािंःऽйшь\u0301\u200d\0😀\ud800');
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80 }),
    fc.string({ unit: awkward, maxLength: 12 }),
    fc.string({ unit: awkward, minLength: 60, maxLength: 70 }),
  );
  await fc.assert(
    fc.asyncProperty(text, async (query) => {
      const { results, closeMatches } = await search.find(query);
      const ids = results.map(({ headword }) => headword.id);
      assert.ok(ids.length <= 100 && new Set(ids).size === ids.length);
      assert.equal(
        closeMatches,
        results.some(({ match }) => match === 'close'),
      );
    }),
    SEEDED,
  );
});

describe('search in the full dictionary', NEEDS_SOURCES, () => {
  for (const [kind, cases] of Object.entries(FIRST)) {
    test(`finds the word from ${kind}`, async () => {
      for (const [query, word] of cases.split(' ').map((pair) => pair.split('='))) {
        assert.equal((await wordsFor(query))[0], word, query);
      }
    });
  }

  test('dharam shows close matches, with dharma in the top three', async () => {
    assert.equal((await search.find('dharam')).closeMatches, true);
    assert.ok((await wordsFor('dharam')).slice(0, 3).includes('dharma'));
  });

  test('a half-typed common word is listed, with no close matches', async () => {
    for (const query of ['धर्', 'धर', 'dhar', 'dharm', 'дхарм']) {
      assert.ok((await wordsFor(query)).slice(0, 5).includes('dharma'), query);
      assert.equal((await search.find(query)).closeMatches, false, query);
    }
  });

  test('an inflected form says which form it is', async () => {
    const [{ headword, form }] = (await search.find('gacchati')).results;
    const { person, number, tense } = form.features;
    assert.deepEqual([headword.isRoot, form.key], [true, 'gacCati']);
    assert.deepEqual([person, number, tense], [3, 'sg', 'present']);
  });

  test('the Analyzer is offered for a phrase or sandhi, and not for a word', async () => {
    const offers = {
      'rāmo vanaṃ gacchati': true,
      "rāmo'pi": true,
      पश्यैतां: true,
      रामः: false,
      yog: false,
    };
    for (const [query, isOffered] of Object.entries(offers)) {
      assert.equal((await search.find(query)).suggestAnalyzer, isOffered, query);
    }
  });

  for (const write of [keyToPlain, keyToIast, keyToDevanagari]) {
    test(`close matches hold all that a full scan finds, with ${write.name}`, async () => {
      const keys = await headwordKeys(content, BASE_DICTIONARY.bit);
      const words = keys.map(write);
      let compared = 0;
      for (const query of fc.sample(withTypos(words), { ...SEEDED, numRuns: 25 })) {
        const { results } = await search.find(query);
        const isOnlyClose = results.length < 100 && results.every(({ match }) => match === 'close');
        if (!isOnlyClose) continue;
        const limit = query.length < 6 ? 1 : 2;
        const found = new Set(results.map(({ headword }) => headword.key));
        const near = keys.filter((_, at) => editDistance(query, words[at], limit) <= limit);
        assert.deepEqual(
          near.filter((key) => !found.has(key)),
          [],
          query,
        );
        compared += near.length;
      }
      assert.ok(compared > 0);
    });
  }
});
