import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CASES, GENDERS, NUMBERS, PARTS_OF_SPEECH } from '../../sanskrit/features.js';
import { iastToKey, keyToIast } from '../../sanskrit/transliterate.js';
import { SEEDED } from '../support/content.js';
import { declension, stemsOf, tableOf } from './support.js';

const FORMS = {
  'ṇatva reaches an ending': [
    ['rāma m', 'ins sg', 'rāmeṇa'],
    ['mārga m', 'gen pl', 'mārgāṇām'],
    ['brahman n', 'nom pl', 'brahmāṇi'],
    ['kārin f adj', 'nom sg', 'kāriṇī'],
  ],
  'ṇatva stops at a dental, palatal or retroflex, and spares a final n': [
    ['artha m', 'ins sg', 'arthena'],
    ['kṛṣṇa m', 'ins sg', 'kṛṣṇena'],
    ['rāma m', 'acc pl', 'rāmān'],
  ],
  'ṣatva follows k, r and vowels other than a': [
    ['agni m', 'loc pl', 'agniṣu'],
    ['diś f', 'loc pl', 'dikṣu'],
    ['jyotis n', 'nom pl', 'jyotīṃṣi'],
    ['latā f', 'loc pl', 'latāsu'],
  ],
  'final consonants close, and throw their aspiration back': [
    ['vāc f', 'ins pl', 'vāgbhiḥ'],
    ['ūrj f', 'nom sg', 'ūrk'],
    ['parivrāj m', 'nom sg', 'parivrāṭ'],
    ['mitra-druh m', 'nom sg', 'mitradhruk'],
    ['pur f', 'ins pl', 'pūrbhiḥ'],
  ],
  'a compound follows its last member': [
    ['su-dhī m', 'acc sg', 'sudhiyam'],
    ['oṣa-dhi f', 'acc sg', 'oṣadhim'],
    ['bhū-pati m', 'dat sg', 'bhūpataye'],
    ['brahma-han m', 'ins sg', 'brahmaghnā'],
    ['mātari-śvan m', 'ins sg', 'mātariśvanā'],
    ['mahā-tejas m adj', 'nom sg', 'mahātejāḥ'],
    ['śāstrī f', 'acc sg', 'śāstrīm'],
  ],
  'feminines have stems of their own': [
    ['priya f adj', 'nom sg', 'priyā'],
    ['sundara f adj sundarī', 'nom sg', 'sundarī'],
    ['guru f adj', 'nom sg', 'gurvī'],
    ['dātṛ f adj', 'nom sg', 'dātrī'],
    ['vidvas f adj', 'nom sg', 'viduṣī'],
    ['udañc f adj', 'nom sg', 'udīcī'],
    ['paśyat f adj', 'nom sg', 'paśyantī'],
    ['sat f adj', 'nom sg', 'satī'],
    ['parāvat f', 'abl sg', 'parāvataḥ'],
  ],
  'the part of speech tells pronouns from nouns': [
    ['para m adj', 'dat sg', 'parasmai'],
    ['para m', 'dat sg', 'parāya'],
    ['ka m pronoun', 'dat sg', 'kasmai'],
    ['ka m', 'dat sg', 'kāya'],
    ['kaścid m pronoun', 'loc sg', 'kasmiṃścit'],
  ],
  "other dictionaries' citations decline too": [
    ['bhagavant m', 'nom sg', 'bhagavān'],
    ['pitar m', 'nom sg', 'pitā'],
    ['ahar n', 'ins sg', 'ahnā'],
    ['arvāc m adj', 'nom sg', 'arvāṅ'],
  ],
};

for (const [rule, cases] of Object.entries(FORMS)) {
  test(rule, () => {
    for (const [word, cell, expected] of cases) {
      const [name, number] = cell.split(' ');
      const [form] = tableOf(word)[CASES.indexOf(name)][NUMBERS.indexOf(number)];
      assert.equal(keyToIast(form), expected, word);
    }
  });
}

test('a word opens a compound in its middle stem', () => {
  const stems = {
    'rājan m': 'rāja',
    'mahat m': 'mahā',
    'vidvas m': 'vidvat',
    'yogin m': 'yogi',
    'vāc f': 'vāk',
    'mad none pronoun': 'mat',
  };
  for (const [word, expected] of Object.entries(stems)) {
    const [{ stem, paradigm }] = stemsOf(word);
    assert.equal(declension.compoundForms(stem, paradigm)[0], iastToKey(expected));
  }
});

test('verbs, indeclinables and entries that are themselves inflected have no declension', () => {
  for (const word of ['gam m verb', 'ca m indecl', 'agnīṣomau m', 'vāk f', 'aham m pronoun']) {
    assert.deepEqual(stemsOf(word), [], word);
  }
});

test('any key gives whole tables or none', () => {
  const headwords = fc.record({
    key: fc.stringMatching(/^[aAiIuUfeEoOkgcjYwRtdDnpBmyrvSzshM]{1,7}$/),
    pos: fc.constantFrom(...PARTS_OF_SPEECH, null),
    genders: fc.subarray(GENDERS),
  });
  const hasWholeTables = (headword) =>
    declension.stemsOf(headword).every(({ stem, paradigm }) => {
      const cells = declension.decline(stem, paradigm).flat();
      return (
        cells.length === 24 &&
        cells.flat().every((form) => /^[a-zA-Z]+$/.test(form) && !form.includes('undefined'))
      );
    });
  fc.assert(fc.property(headwords, hasWholeTables), SEEDED);
});
