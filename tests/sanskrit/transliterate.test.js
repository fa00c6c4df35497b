import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  devanagariToKey,
  iastToKey,
  keyToDevanagari,
  keyToIast,
} from '../../sanskrit/transliterate.js';
import { SEEDED } from '../support/content.js';

const WORDS = [
  ['Darma', 'dharma', 'धर्म'],
  ['kfzRa', 'kṛṣṇa', 'कृष्ण'],
  ['jYAnam', 'jñānam', 'ज्ञानम्'],
  ["rAmo'pi", "rāmo'pi", 'रामोऽपि'],
  ['duHKa', 'duḥkha', 'दुःख'],
  ['OzaDa', 'auṣadha', 'औषध'],
  ['prauga', 'praüga', 'प्रउग'],
  ['kxpta', 'kḷpta', 'कॢप्त'],
  ['ILe', 'īḻe', 'ईळे'],
];

for (const [key, iast, devanagari] of WORDS) {
  test(`${iast} is the same word in all three scripts`, () => {
    assert.deepEqual([keyToIast(key), keyToDevanagari(key)], [iast, devanagari]);
    assert.deepEqual([iastToKey(iast), devanagariToKey(devanagari)], [key, key]);
  });
}

test('any key survives a round trip through IAST and Devanagari', () => {
  const sound = fc.constantFrom(..."aAiIuUfFxXeEoOMH~'kKgGNcCjJYwWqQRtTdDnpPbBmyrlvSzshL ");
  fc.assert(
    fc.property(fc.string({ unit: sound, maxLength: 30 }), (key) => {
      assert.equal(iastToKey(keyToIast(key)), key);
      assert.equal(devanagariToKey(keyToDevanagari(key)), key);
    }),
    SEEDED,
  );
});
