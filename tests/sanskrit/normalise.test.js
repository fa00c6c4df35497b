import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cleanText, keyToPlain, scriptOf, textToKey, wordsOf } from '../../sanskrit/normalise.js';
import { keyToDevanagari, keyToIast } from '../../sanskrit/transliterate.js';
import { SEEDED } from '../support/content.js';

const KINDS = {
  'combining marks': { 'a\u0304tman': 'Atman', 'kr\u0323s\u0323n\u0323a': 'kfzRa' },
  'other romanisations': {
    saṁskāra: 'saMskAra',
    r̥ṣi: 'fzi',
    pitr̥̄n: 'pitFn',
    kl̥pta: 'kxpta',
    dēvō: 'devo',
    âtman: 'Atman',
    çiva: 'Siva',
  },
  accents: { agní: 'agni', ā́tman: 'Atman', śívà: 'Siva', ṛ́ṣi: 'fzi', अ॒ग्निम्॑: 'agnim' },
  'invisible characters': { 'स्\u200dथान': 'sTAna', '\ufeffdhar\u00adma\u200b': 'Darma' },
  apostrophes: { 'rāmo’pi': "rAmo'pi", 'so´ham': "so'ham", ʼpi: "'pi", सोSहम्: "so'ham" },
  'a colon for visarga': { 'मनोरथै:': 'manoraTEH', 'दु:ख': 'duHKa', 'rāma:': 'rAmaH' },
  case: { 'Yoga ': 'yoga', ŚIVA: 'Siva', ＹＯＧＡ: 'yoga' },
  punctuation: {
    'धर्म।': 'Darma',
    '«dharma»,': 'Darma',
    '‘dharma’': 'Darma',
    '√gam': 'gam',
    'मा फलेषु ॥२-४७॥': 'mA Palezu',
    'yoga 🙏🏽❤️': 'yoga',
  },
  hyphens: { 'mahā-bhārata': 'mahABArata', '-ja': 'ja', 'pra-uga': 'prauga', 'yo-\nga': 'yoga' },
  'Devanagari built from pieces': { अात्मा: 'AtmA', याेग: 'yoga', गरुड़: 'garuqa', ॐ: 'oM' },
  Cyrillic: { сурья: 'surya', Джняна: 'jnyana', майя: 'maya', вайшья: 'vESya', дхáрма: 'Darma' },
  'mixed scripts': { 'dh\u0430rm\u0430': 'Darma', धर्मkṣetra: 'Darmakzetra' },
  'letters that IAST lacks': { swāmin: 'svAmin', moxa: 'mokza' },
};

for (const [kind, examples] of Object.entries(KINDS)) {
  test(`the normaliser reads ${kind}`, () => {
    for (const [text, key] of Object.entries(examples)) assert.equal(textToKey(text), key, text);
  });
}

test('the script of clean text is told', () => {
  const scripts = ['धर्म', 'kṛṣṇa', 'agní', 'Шива'].map((text) => scriptOf(cleanText(text)));
  assert.deepEqual(scripts, ['devanagari', 'iast', 'plain', 'cyrillic']);
});

test('a key folds to IAST without diacritics', () => {
  assert.equal(keyToPlain("kfzRaH SAntiM BEkzya so'pi"), "krsnah santim bhaiksya so'pi");
});

test('words keep their offsets as typed', () => {
  assert.deepEqual(wordsOf('1. Rāmo’pi, दु:खम्॥२-४७॥'), [
    { surface: 'Rāmo’pi', start: 3, end: 10 },
    { surface: 'दु:खम्', start: 12, end: 18 },
  ]);
});

test('a word gives its key in either script and any Unicode form, among any punctuation', () => {
  const syllable = fc
    .tuple(
      fc.constantFrom(...'kKgGNcCjJYwWqQRtTdDnpPbBmyrlvSzshL'),
      fc.constantFrom(...'aAiIuUfFxeEoO'),
      fc.constantFrom('', '', 'M', 'H', '~', 'r'),
    )
    .map((sounds) => sounds.join(''));
  const noise = fc.string({ unit: fc.constantFrom(...' \t\u00a0\u200b।॥.,;!?"«»()[]*√12२—') });
  const script = fc.constantFrom(keyToIast, keyToDevanagari, (key) => keyToIast(key).toUpperCase());
  const form = fc.constantFrom('NFC', 'NFD');
  const word = fc.string({ unit: syllable, minLength: 1 });
  fc.assert(
    fc.property(word, script, form, noise, noise, (key, write, unicodeForm, before, after) => {
      assert.equal(textToKey(before + write(key).normalize(unicodeForm) + after), key);
    }),
    SEEDED,
  );
});

test('any text comes out as single-spaced words', () => {
  const awkward = fc.constantFrom(...'aśṃ\u0301\u0323\u200dकि्ंйё’-:. \n%😀\ud800');
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: awkward, maxLength: 30 }));
  fc.assert(
    fc.property(text, (input) => {
      assert.doesNotMatch(cleanText(input), /^ | $| {2}|[\d\n%:.’\u200d\u0301]/);
      for (const { surface, start, end } of wordsOf(input)) {
        assert.equal(input.slice(start, end), surface);
      }
    }),
    SEEDED,
  );
});
