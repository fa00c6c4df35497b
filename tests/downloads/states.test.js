import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { launch } from './support/app.js';
import { APTE, FRIS, headwordId, PICTURES } from './support/packs.js';
import { local } from './support/platforms.js';

const IMPORTS_ARTICLES = /INSERT INTO main.article/;

const dictionariesOf = async (app, index) =>
  (await app.volumes.articlesFor(headwordId(index))).map(({ dictionary }) => dictionary);

test('installed volumes answer with articles, in display order, and with Russian glosses', async () => {
  const app = await launch();
  assert.deepEqual(app.volumes.installedIds(), ['mw']);
  await app.install(FRIS);
  await app.install(APTE);
  await app.assertEndsAs(APTE, 'installed');
  await app.assertEndsAs(FRIS, 'installed');
  assert.deepEqual(app.volumes.installedIds(), ['mw', 'apte', 'fris']);
  assert.deepEqual(await dictionariesOf(app, 5), ['apte', 'fris']);
  const [last] = await app.volumes.articlesFor(headwordId(2499));
  assert.deepEqual([last.body.trim(), last.bodyRu], ['apte 2499', null]);
  const glosses = await app.volumes.russianGlosses([headwordId(2), headwordId(999)]);
  assert.deepEqual([...glosses], [[headwordId(2), 'слово 2']]);
});

test('a picture has a URI only while its pack is installed', async () => {
  const app = await launch();
  assert.equal(await app.picture(PICTURES.id, 'a'), null);
  await app.install(PICTURES);
  await app.assertEndsAs(PICTURES, 'installed');
  assert.equal(await app.picture(PICTURES.id, 'a'), 'data:image/jpeg;base64,/9hh');
  assert.equal(await app.picture(PICTURES.id, 'z'), null);
  await app.remove(PICTURES.id);
  assert.equal(await app.picture(PICTURES.id, 'a'), null);
});

test('offline, nothing is asked for or queued', async (t) => {
  const app = await launch({ online: false });
  const head = t.mock.method(app.source, 'head');
  assert.equal(await app.download(APTE.id), 'offline');
  app.online = true;
  await app.assertEndsAs(APTE, 'notInstalled');
  assert.equal(head.mock.callCount(), 0);
  await (await launch({ folder: app.filesAtQuit() })).assertEndsAs(APTE, 'notInstalled');
});

test('with less than twice the size free, no request is made', async (t) => {
  const app = await launch();
  const head = t.mock.method(app.source, 'head');
  app.files.freeBytes = async () => APTE.sizeBytes * 2 - 1;
  assert.equal(await app.download(APTE.id), 'noSpace');
  await app.assertEndsAs(APTE, 'notInstalled');
  assert.equal(head.mock.callCount(), 0);

  app.files.freeBytes = async () => APTE.sizeBytes * 2;
  await app.install(APTE);
  await app.assertEndsAs(APTE, 'installed');
});

test('a disk that fills during the import fails it whole, and Retry works once there is room', async () => {
  const app = await launch();
  await app.install(FRIS);
  await app.database.exec('PRAGMA max_page_count = 1500');
  await app.install(APTE);
  await app.assertEndsAs(APTE, 'failed', 'noSpace');
  await app.assertEndsAs(FRIS, 'installed');

  await app.database.exec('PRAGMA max_page_count = 100000');
  await app.install(APTE);
  await app.assertEndsAs(APTE, 'installed');
});

test('a disk that fills during the transfer is named as the cause', async () => {
  const app = await launch();
  app.files.write = async () => {
    app.files.freeBytes = async () => 0;
    throw new Error('ENOSPC');
  };
  await app.install(APTE);
  await app.assertEndsAs(APTE, 'failed', 'noSpace');
});

test('a double tap downloads once', async (t) => {
  const app = await launch();
  const get = t.mock.method(app.source, 'get');
  await Promise.all([app.download(APTE.id), app.download(APTE.id)]);
  await app.assertEndsAs(APTE, 'installed');
  await app.install(APTE);
  assert.equal(get.mock.callCount(), 1);
});

test('rows of an unfinished import do not show, while other volumes answer', async () => {
  const app = await launch();
  await app.install(FRIS);
  const seen = [];
  app.afterWrite = async (sql) => {
    if (IMPORTS_ARTICLES.test(sql)) seen.push(await dictionariesOf(app, 5));
  };
  await app.install(APTE);
  assert.deepEqual(seen, Array(4).fill(['fris']));
});

for (const [moment, statement] of [
  ['during the import', IMPORTS_ARTICLES],
  ['as the import commits', /COMMIT/],
]) {
  test(`Cancel ${moment} leaves nothing, also after a relaunch`, async () => {
    const app = await launch();
    app.afterWrite = (sql) => void (statement.test(sql) && app.cancel(APTE.id));
    await app.install(APTE);
    await app.assertEndsAs(APTE, 'notInstalled');
    await (await launch({ folder: app.filesAtQuit() })).assertEndsAs(APTE, 'notInstalled');
  });
}

test('Download straight after Cancel or Delete installs the volume', async () => {
  const app = await launch();
  await app.download(APTE.id);
  app.cancel(APTE.id);
  await app.install(APTE);
  await app.assertEndsAs(APTE, 'installed');

  app.afterWrite = (sql) => /DELETE/.test(sql) && app.download(APTE.id);
  await app.remove(APTE.id);
  await app.assertEndsAs(APTE, 'installed');
});

test('several downloads at once all install', async () => {
  const app = await launch();
  await Promise.all([APTE, FRIS, PICTURES].map(({ id }) => app.download(id)));
  for (const pack of [APTE, FRIS, PICTURES]) await app.assertEndsAs(pack, 'installed');
});

test('cancelling one import undoes nothing that was done meanwhile', async () => {
  const app = await launch();
  await app.install(PICTURES);
  app.afterWrite = async (sql) => {
    if (!IMPORTS_ARTICLES.test(sql)) return;
    app.afterWrite = null;
    await app.download(FRIS.id);
    app.remove(PICTURES.id);
    app.cancel(APTE.id);
  };
  await app.install(APTE);
  await app.idle();
  const relaunched = await launch({ folder: app.filesAtQuit() });
  await relaunched.assertEndsAs(APTE, 'notInstalled');
  await relaunched.assertEndsAs(PICTURES, 'notInstalled');
  await relaunched.assertEndsAs(FRIS, 'installed');
});

test('Delete gives the space back and leaves the other volumes', async () => {
  const app = await launch();
  await app.install(APTE);
  await app.install(FRIS);
  const size = () => statSync(path.join(app.folder, 'downloads.db')).size;
  assert.ok(size() > APTE.sizeBytes);
  await app.remove(APTE.id);
  await app.assertEndsAs(APTE, 'notInstalled');
  assert.ok(size() < 100_000);
  assert.deepEqual(await dictionariesOf(app, 5), ['fris']);
});

test('the base cannot be deleted, and Cancel and Delete do nothing out of turn', async () => {
  const app = await launch();
  await app.install(FRIS);
  await Promise.all([app.remove('mw'), app.cancel(FRIS.id), app.remove(APTE.id)]);
  assert.deepEqual(app.volumes.installedIds(), ['mw', 'fris']);
  await app.assertEndsAs(FRIS, 'installed');
});

test('a release without a download address says so', async () => {
  const app = await launch({ platform: (folder) => ({ ...local(folder), source: null }) });
  await app.install(FRIS);
  await app.assertEndsAs(FRIS, 'failed', 'noAddress');
});
