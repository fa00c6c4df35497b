import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readReleasedLabels } from '../../tools/content/lexicon/corrections.js';
import { headwordId } from '../../tools/content/lexicon/identity.js';
import { readSuccessors } from '../../tools/content/lexicon/successors.js';
import { openServices } from '../../tools/openServices.js';
import { NEEDS_SOURCES } from '../support/content.js';

const { headwords } = await openServices();
const wordOf = async (id) => (await headwords.byIds([id])).get(id);

describe('the ids that favourites hold', NEEDS_SOURCES, () => {
  test('a corrected label leaves the id as it was', async () => {
    const word = await wordOf(headwordId({ key: 'saMtrAsa', pos: 'adj' }));
    assert.deepEqual([word.key, word.pos, word.gender], ['saMtrAsa', 'noun', 'm']);
    for (const { released } of readReleasedLabels()) {
      assert.equal((await wordOf(headwordId(released)))?.id, headwordId(released));
    }
  });

  test('the id of a misprint gives the word that was meant', async () => {
    const body = await wordOf(headwordId({ key: 'sarIra', pos: 'noun', genders: ['n'] }));
    assert.equal(body.id, headwordId({ key: 'SarIra', pos: 'noun', genders: ['n'] }));
    for (const { id, successor } of readSuccessors()) {
      assert.equal((await wordOf(id))?.key ?? null, successor);
    }
  });
});
