import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { launch } from './support/app.js';
import { APTE, FRIS, headwordId, PICTURES } from './support/packs.js';

const PAGE = 4096;
const PAGES_OF_STATES = 4;

/** Launches a device on which Apte was installed before `damage` changed the database's bytes. */
async function launchDamaged(damage) {
  const before = await launch();
  await before.install(APTE);
  const folder = before.filesAtQuit();
  const file = path.join(folder, 'downloads.db');
  writeFileSync(file, damage(readFileSync(file)));
  return launch({ folder });
}

const inArticles = (bytes) => bytes.fill(0xff, PAGES_OF_STATES * PAGE);

for (const [name, damage] of Object.entries({
  'is no database': (bytes) => bytes.fill('x', 0, 100),
  'is cut short': (bytes) => bytes.subarray(0, 20 * PAGE),
  'has lost its states': (bytes) => bytes.fill(0xff, PAGE, PAGES_OF_STATES * PAGE),
})) {
  test(`a database of downloads that ${name} is replaced at launch`, async () => {
    const app = await launchDamaged(damage);
    await app.assertEndsAs(APTE, 'notInstalled', 'lost');
    await app.install(APTE);
    await app.assertEndsAs(APTE, 'installed');
  });
}

test('damage that lookups meet costs them only the volumes, and is shown', async () => {
  const app = await launchDamaged(inArticles);
  assert.equal(app.states[APTE.id].status, 'installed');
  const lookups = [1, 2].map((number) => app.volumes.articlesFor(headwordId(number)));
  assert.deepEqual(await Promise.all(lookups), [[], []]);
  await app.assertEndsAs(APTE, 'notInstalled', 'lost');
  await app.assertEndsAs(PICTURES, 'notInstalled');
});

test('a download that meets damage is installed all the same', async () => {
  const app = await launchDamaged(inArticles);
  await app.install(FRIS);
  await app.assertEndsAs(FRIS, 'installed');
  await app.assertEndsAs(APTE, 'notInstalled', 'lost');
});

test('a damaged volume can be deleted', async () => {
  const app = await launchDamaged(inArticles);
  await app.remove(APTE.id);
  await app.assertEndsAs(APTE, 'notInstalled');
});
