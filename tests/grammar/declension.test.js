import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CASES, GENDERS, NUMBERS, PARTS_OF_SPEECH } from '../../sanskrit/features.js';
import { iastToKey, keyToIast } from '../../sanskrit/transliterate.js';
import { stemsOfSandhiForms } from '../../tools/content/schemes/sandhiForms.js';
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
    ['tanu-tyaj m adj', 'nom sg', 'tanutyak'],
  ],
  'sāh has ṣ only where it closes (8.3.56), and anaḍuh keeps its stems in the neuter': [
    ['turāsāh m', 'nom sg', 'turāṣāṭ'],
    ['turāsāh m', 'ins pl', 'turāṣāḍbhiḥ'],
    ['turā-ṣāh m', 'acc sg', 'turāsāham'],
    ['sv-anaḍuh n adj', 'nom sg', 'svanaḍut'],
    ['sv-anaḍuh n adj', 'nom pl', 'svanaḍvāṃhi'],
  ],
  'pād is short only before the vowels of the weak cases (6.4.130)': [
    ['dvi-pād m adj', 'ins sg', 'dvipadā'],
    ['dvi-pād m adj', 'loc pl', 'dvipātsu'],
    ['catuṣ-pad n adj', 'nom sg', 'catuṣpāt'],
    ['sam-pad f', 'nom sg', 'sampat'],
  ],
  'a pair that is cited in the dual declines in the dual': [
    ['agnī-ṣomau m', 'gen du', 'agnīṣomayoḥ'],
    ['mātara-pitarau m', 'ins du', 'mātarapitṛbhyām'],
    ['hotā-potārau m', 'gen du', 'hotāpotroḥ'],
    ['dam-patī m', 'gen du', 'dampatyoḥ'],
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
    ['a-sat f adj', 'nom sg', 'asatī'],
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
  for (const word of [
    'gam m verb',
    'ca m indecl',
    'pāṇau m',
    'bhasmī n',
    'vāk f',
    'aham m pronoun',
  ]) {
    assert.deepEqual(stemsOf(word), [], word);
  }
});

test('a feminine noun in ā is not also declined as a masculine root stem', () => {
  const count = (key, genders) => declension.stemsOf({ key, pos: 'noun', genders }).length;
  assert.equal(count('utkaRWA', ['f', 'm']), 1);
  assert.equal(count('gopA', ['m', 'f']), 2);
});

test('a pointer entry that is a stem in sandhi is known by that stem', () => {
  const entries = 'Bagavat Bagavad* tejas tejo* vAc vAg* hft hfd go*'.split(' ');
  const headwords = entries.map((entry) => {
    const key = entry.replace('*', '');
    return { id: key, key, pos: 'noun', isPointer: key !== entry };
  });
  assert.deepEqual(Object.fromEntries(stemsOfSandhiForms(headwords)), {
    Bagavad: 'Bagavat',
    tejo: 'tejas',
    vAg: 'vAc',
  });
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
