import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { join } from '../../sanskrit/sandhi/join.js';
import { junctionsAfter } from '../../sanskrit/sandhi/junctions.js';
import { iastToKey, keyToDevanagari, keyToIast } from '../../sanskrit/transliterate.js';
import { withoutDiacritics } from '../../tools/bench/support/analyzerInputs.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES, SEEDED } from '../support/content.js';

const { analyzer } = await openServices();
const tokensOf = async (text) => (await analyzer.analyze(text)).tokens;

// Common words with every kind of first and last sound.
const WORDS = `rāmaḥ devāḥ agniḥ guruḥ vanam tat vāk tasmin rājan devān iti nadī madhu senā vane
  tasmai ubhau ca api ātmā indraḥ uvāca ṛṣiḥ eva śrutvā hi gacchati jalam loke tatra chāyā namaḥ`
  .split(/\s+/)
  .map(iastToKey);

/** Joins two words, with the space that Latin script has wherever the second keeps its shape. */
function joinSpaced(text, word) {
  const joined = join(text, word);
  const { onset } = junctionsAfter(text, word[0]).find(({ rule }) => !rule.rare);
  return onset === word[0] ? `${joined.slice(0, -word.length)} ${word}` : joined;
}

const phrases = fc
  .array(fc.constantFrom(...WORDS), { minLength: 2, maxLength: 4 })
  .map((words) => words.reduce(joinSpaced));

test('any text gives tokens in place, with at most three splits, each with readings', async () => {
  const pieces = [
    ..."aāiīuṛeoṃḥktnrsśmyv '’-:|\n1%😀",
    ...'रामोऽपि्ंः।',
    ...'рама',
    '\u200d',
    '\u0301',
  ];
  const texts = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 40 });
  const holds = fc.asyncProperty(fc.oneof(texts, fc.string({ unit: 'binary' })), async (text) => {
    for (const { surface, start, end, splits } of await tokensOf(text)) {
      assert.equal(text.slice(start, end), surface);
      assert.ok(splits.length <= 3);
      assert.ok(splits.flat().every(({ readings }) => readings.length > 0));
    }
  });
  await fc.assert(holds, SEEDED);
});

test('words joined by sandhi are recognised in every script', NEEDS_SOURCES, async () => {
  const holds = fc.asyncProperty(phrases, async (key) => {
    const iast = keyToIast(key);
    // Devanagari has no space after a consonant.
    const devanagari = keyToDevanagari(key.replace(/(?<![aAiIuUeEoOMH]) /g, ''));
    for (const text of [iast, devanagari, withoutDiacritics(iast)]) {
      for (const { splits } of await tokensOf(text)) assert.ok(splits.length > 0, text);
    }
  });
  await fc.assert(holds, SEEDED);
});

test('pasted text is analysed as clean text is', async () => {
  const pastings = fc.constantFrom(
    (text) => text.normalize('NFD'),
    (text) => text.toUpperCase(),
    (text) => text.replaceAll('ṃ', 'ṁ').replaceAll("'", '’'),
    (text) => `\ufeff“${text}”\u00a0॥ १२ ॥\r\n`,
    (text) => Array.from(text).join('\u00ad'),
  );
  const splitsOf = async (text) => (await tokensOf(text)).map(({ splits }) => splits);
  const holds = fc.asyncProperty(phrases.map(keyToIast), pastings, async (text, paste) => {
    assert.deepEqual(await splitsOf(paste(text)), await splitsOf(text));
  });
  await fc.assert(holds, SEEDED);
});
