import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { stageResult } from '../../tools/content/buildContent.js';
import { readSighum } from '../../tools/content/corpus/heldOut.js';
import { planStages } from '../../tools/content/pipeline/plan.js';
import { sourceFolder } from '../../tools/content/pipeline/sources.js';
import { NEEDS_SOURCES } from '../support/content.js';

test('only the corpus stage reads the corpus or the test set', async () => {
  const readers = [...(await planStages({ starter: false })).values()].filter(({ sources }) =>
    sources.some((id) => ['corpus', 'sighum'].includes(id)),
  );
  assert.deepEqual(
    readers.map(({ name }) => name),
    ['corpus'],
  );
});

describe('what the corpus stage passes on', NEEDS_SOURCES, () => {
  test('has no held-out chapter and no sentence of the test set', async () => {
    const { chapters, sentenceTexts } = await stageResult('corpus');
    assert.ok(chapters.length > 15_000);
    assert.deepEqual(
      chapters.filter(({ id }) => id % 50 === 0),
      [],
    );
    const unspaced = (text) => text.replaceAll(' ', '');
    const heldOut = new Set(readSighum(sourceFolder('sighum')).map(({ input }) => unspaced(input)));
    assert.deepEqual(
      sentenceTexts.filter((text) => heldOut.has(unspaced(text))),
      [],
    );
  });
});
