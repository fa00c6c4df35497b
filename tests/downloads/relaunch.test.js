import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { launch } from './support/app.js';
import { APTE, FRIS, headwordId, REVISED_APTE } from './support/packs.js';

/** Runs `work`, and returns the device's files as they were after each write to the database. */
async function filesAtEachStage(app, work) {
  const folders = [];
  app.afterWrite = () => folders.push(app.filesAtQuit());
  await work();
  return folders;
}

async function assertEachEndsAs(folders, status) {
  for (const folder of folders) {
    const app = await launch({ folder });
    await app.assertEndsAs(APTE, status);
    await app.assertEndsAs(FRIS, 'installed');
    rmSync(folder, { recursive: true });
  }
}

test('after a quit at any stage of a download, the next launch completes it', async () => {
  const app = await launch();
  await app.install(FRIS);
  const folders = await filesAtEachStage(app, () => app.install(APTE));
  assert.ok(folders.length >= 10);
  await assertEachEndsAs(folders, 'installed');
});

test('after a quit at any stage of a deletion, the next launch completes it', async () => {
  const app = await launch();
  await app.install(FRIS);
  await app.install(APTE);
  const folders = await filesAtEachStage(app, () => app.remove(APTE.id));
  assert.ok(folders.length >= 4);
  await assertEachEndsAs(folders, 'notInstalled');
});

test('a pack that had arrived whole is installed without a connection', async () => {
  const app = await launch();
  let folder;
  app.afterWrite = (sql) => (folder ??= /INSERT/.test(sql) ? app.filesAtQuit() : undefined);
  await app.install(APTE);
  await (await launch({ folder, online: false })).assertEndsAs(APTE, 'installed');
});

test('a failure is still shown after a relaunch', async () => {
  const app = await launch();
  app.source.head = async () => ({ sha256: 'other' });
  await app.install(APTE);
  await (await launch({ folder: app.filesAtQuit() })).assertEndsAs(APTE, 'failed', 'otherContent');
});

test('an update keeps unchanged volumes, and says which need downloading again', async () => {
  const before = await launch();
  await before.install(APTE);
  await before.install(FRIS);

  const packs = [REVISED_APTE, FRIS];
  const updated = await launch({ folder: before.filesAtQuit(), packs });
  assert.deepEqual(updated.volumes.installedIds(), ['mw', 'fris']);
  await updated.assertEndsAs(REVISED_APTE, 'notInstalled', 'outdated');
  await updated.assertEndsAs(FRIS, 'installed');

  const later = await launch({ folder: updated.filesAtQuit(), packs });
  await later.assertEndsAs(REVISED_APTE, 'notInstalled', 'outdated');
  await later.install(REVISED_APTE);
  await later.assertEndsAs(REVISED_APTE, 'installed');
  assert.equal((await later.volumes.articlesFor(headwordId(1)))[0].body, 'revised 1');
});

test('an update drops the saved bytes of an edition that it replaces', async () => {
  const before = await launch();
  let folder;
  before.afterWrite = (sql) => (folder ??= /ATTACH/.test(sql) ? before.filesAtQuit() : undefined);
  await before.install(APTE);
  const updated = await launch({ folder, packs: [REVISED_APTE] });
  await updated.assertEndsAs(REVISED_APTE, 'notInstalled', 'outdated');
});

test('a volume that one version dropped is not taken for installed by the next', async () => {
  const first = await launch();
  await first.install(FRIS);
  const second = await launch({ folder: first.filesAtQuit(), packs: [APTE] });
  await second.idle();
  const third = await launch({ folder: second.filesAtQuit() });
  await third.assertEndsAs(FRIS, 'notInstalled', 'outdated');
});

test('a launch on the starter content loses neither volumes nor saved bytes', async () => {
  const full = await launch();
  await full.install(FRIS);
  let folder;
  full.afterWrite = (sql) => (folder ??= /ATTACH/.test(sql) ? full.filesAtQuit() : undefined);
  await full.install(APTE);

  const starter = await launch({ folder, packs: [] });
  assert.deepEqual(starter.volumes.installedIds(), ['mw']);
  await sleep(100);
  const again = await launch({ folder: starter.filesAtQuit(), online: false });
  await again.assertEndsAs(FRIS, 'installed');
  await again.assertEndsAs(APTE, 'installed');
});
