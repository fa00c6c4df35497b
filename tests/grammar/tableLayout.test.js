import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tableLayout } from '../../components/schemes/tableLayout.js';
import { keyToIast } from '../../sanskrit/transliterate.js';
import { declension, stemsOf } from './support.js';

const PHONE_EMS = 22.9;
const NARROW_PHONE_AT_200_PERCENT_EMS = 9.2;

function layoutOf(word, availableEms, script = 'iast') {
  const [{ stem, paradigm }] = stemsOf(word);
  const table = { stem, forms: declension.decline(stem, paradigm) };
  const { kind, start } = tableLayout(table, { script, availableEms, labelEms: 2.7 });
  return `${kind} ${keyToIast(start)}`.trim();
}

test('a short word has a grid of whole forms', () => {
  assert.equal(layoutOf('deva m', PHONE_EMS), 'beside');
});

test('a long word keeps its grid, and gives its first syllables once', () => {
  assert.equal(layoutOf('bhagavat m', PHONE_EMS), 'beside bhaga');
  assert.equal(layoutOf('mahā-bhārata n', PHONE_EMS), 'beside mahābhāra');
  assert.equal(layoutOf('parama-haṃsa m', 16, 'devanagari'), 'above parama');
});

test('with no room for any grid, whole forms are stacked', () => {
  assert.equal(layoutOf('bhagavat m', NARROW_PHONE_AT_200_PERCENT_EMS), 'stacked');
});
