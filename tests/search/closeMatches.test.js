import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { keyToPlain } from '../../sanskrit/normalise.js';
import { keyToDevanagari, keyToIast } from '../../sanskrit/transliterate.js';
import { nodesNear } from '../../services/search/editDistance.js';
import { wordsAt } from '../../services/search/wordIndex.js';
import { buildIndex } from '../../tools/content/search/buildIndex.js';
import { SEEDED } from '../support/content.js';
import { editDistance, withTypos } from './support.js';

const WRITERS = {
  sounds: (key) => key,
  iast: (key) => Array.from(key, keyToIast).join(''),
  plain: keyToPlain,
  devanagari: keyToDevanagari,
};

// Few sounds, so that near neighbours abound; among them every kind that is written specially.
const key = fc.string({ unit: fc.constantFrom(...'aaAiEkKtwhM'), minLength: 1, maxLength: 8 });
const keys = [...new Set(fc.sample(key, { seed: SEEDED.seed, numRuns: 2000 }))];
const index = buildIndex(keys.map((key, id) => ({ id, key, count: 0, dictionaries: 1 })));

for (const [alphabet, write] of Object.entries(WRITERS)) {
  test(`the trie walk finds what a full scan does, at the same distances, in ${alphabet}`, () => {
    const words = keys.map(write);
    fc.assert(
      fc.property(withTypos(words), fc.constantFrom(1, 2), (text, limit) => {
        const scanned = words
          .map((word, id) => [id, editDistance(text, word, limit)])
          .filter(([, distance]) => distance <= limit);
        const walked = [...nodesNear(index, { text, alphabet, maxEdits: limit })].flatMap(
          ([node, distance]) => wordsAt(index, node).map((word) => [index.ids[word], distance]),
        );
        assert.deepEqual(new Map(walked), new Map(scanned));
      }),
      SEEDED,
    );
  });
}
