import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { defaultLabel, MAX_LABEL_LENGTH } from '../../services/bookmarks.js';
import { positionAt, scrollYOf } from '../../services/texts/scrollPosition.js';
import { sectionIdOf, verseId } from '../../services/passageIds.js';
import { openUserRecords } from '../../services/userRecords.js';
import { openNodeDatabase } from '../../storage/nodeDatabase.js';
import { SEEDED } from '../support/content.js';

const [GITA_2_13, RAMAYANA_1_1_1] = [100002013, 201001001];

const freshRecords = () =>
  openUserRecords({ user: openNodeDatabase(':memory:'), newId: randomUUID });

describe('bookmarks', () => {
  const labelsIn = async (bookmarks) => (await bookmarks.list()).map(({ label }) => label);

  it('may share a passage, and are renamed and removed one by one', async () => {
    const { bookmarks } = await freshRecords();
    for (const label of ['first', 'second', 'third']) await bookmarks.add(GITA_2_13, label);
    const [third, second] = await bookmarks.list();
    await bookmarks.rename(second.id, "  it's\n100% ");
    await bookmarks.remove(third.id);
    assert.deepEqual(await labelsIn(bookmarks), ["it's 100%", 'first']);
  });

  it('are listed by text, the newest first, up to a limit', async () => {
    const { bookmarks } = await freshRecords();
    await bookmarks.add(GITA_2_13, 'older');
    await bookmarks.add(verseId(sectionIdOf('ramayana', 1, 1), 1), 'Ramayana');
    await bookmarks.add(GITA_2_13 - 1, 'newer');
    assert.deepEqual(await labelsIn(bookmarks), ['newer', 'older', 'Ramayana']);
    assert.equal((await bookmarks.list(2)).length, 2);
  });

  it('refuse an empty or overlong label, and keep the old one', async () => {
    const { bookmarks } = await freshRecords();
    const longest = '🙏'.repeat(MAX_LABEL_LENGTH);
    await bookmarks.add(GITA_2_13, longest);
    const [{ id }] = await bookmarks.list();
    for (const label of [' ', `${longest}.`]) {
      await assert.rejects(bookmarks.rename(id, label), /1 to 60 characters/);
    }
    assert.deepEqual(await labelsIn(bookmarks), [longest]);
  });

  it('are labelled with title and number, however long the title', () => {
    assert.equal(defaultLabel('Три гуны', '14.5'), 'Три гуны, 14.5');
    const label = defaultLabel('я'.repeat(80), '1.29.1–5');
    assert.equal(label.length, MAX_LABEL_LENGTH);
    assert.ok(label.endsWith('…, 1.29.1–5'));
  });
});

describe('reading positions', () => {
  it('are one for each text', async () => {
    const { positions } = await freshRecords();
    assert.equal(await positions.read('gita'), null);
    for (const passageId of [GITA_2_13 + 1, RAMAYANA_1_1_1, GITA_2_13]) {
      await positions.save({ passageId, offset: 0.25 });
    }
    assert.deepEqual({ ...(await positions.read('gita')) }, { passageId: GITA_2_13, offset: 0.25 });
    assert.equal((await positions.read('ramayana')).passageId, RAMAYANA_1_1_1);
  });

  /** Blocks from each passage's [height, its open commentary's height]. */
  function laidOut(heights) {
    let bottom = 0;
    return heights.flatMap((parts, passageId) =>
      parts.map((height, part) => {
        bottom += height;
        return { passageId, isCommentary: part === 1, top: bottom - height, height };
      }),
    );
  }

  it('come back to the very point', () => {
    const parts = fc.array(fc.integer({ min: 50, max: 30_000 }), { minLength: 1, maxLength: 2 });
    const isExact = (heights, seed) => {
      const blocks = laidOut(heights);
      const y = seed % (blocks.at(-1).top + blocks.at(-1).height);
      return Math.abs(scrollYOf(blocks, positionAt(blocks, y)) - y) < 0.01;
    };
    fc.assert(fc.property(fc.array(parts, { minLength: 1 }), fc.nat(), isExact), SEEDED);
  });

  it('come back to the same share of a passage in a larger font', () => {
    const position = positionAt(laidOut([[200], [400, 1000], [200]]), 300);
    assert.equal(scrollYOf(laidOut([[700], [1200, 3000], [700]]), position), 1000);
  });

  it('name the passage that begins just below the top', () => {
    assert.equal(positionAt(laidOut([[200], [200]]), 160).passageId, 1);
  });
});
