import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { button, byTestId, openEntry, search, swipeAway } from '../../tools/browser/actions.js';
import { bytesStored, installVolume, openFromMore, volume } from '../../tools/browser/downloads.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

const MEGABYTE = 1 << 20;

/** Overwrites the database of downloads from `start` on, while the app is closed. */
async function damageDownloads(start) {
  const POOL_HEADER = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 200).text()).includes('downloads.db\0')) continue;
    const writer = await handle.createWritable({ keepExistingData: true });
    const position = POOL_HEADER + start;
    await writer.write({ type: 'write', position, data: 'x'.repeat(file.size - position) });
    await writer.close();
  }
}

function failNextDeletion() {
  const { prototype } = window.Worker;
  const { postMessage } = prototype;
  prototype.postMessage = function (message) {
    if (!message.data?.source?.startsWith('DELETE')) return postMessage.call(this, message);
    prototype.postMessage = postMessage;
    throw new Error('disk I/O error');
  };
}

describe('full or damaged storage', NEEDS_BROWSER, () => {
  let beforePack = null;

  function intercept(request, response) {
    if (request.url === '/blank') return response.setHeader('Content-Type', 'text/html').end();
    if (!beforePack || !request.url.endsWith('.pack')) return false;
    beforePack().then(() => response.writeHead(307, { Location: request.url }).end());
    beforePack = null;
    return true;
  }

  const app = useFreshInstall({ intercept });
  const apte = () => volume(app.page, 'apte');
  let devtools;

  /** Leaves the app this many bytes more; with none given, the browser's usual quota. */
  async function leaveRoomFor(bytes) {
    const { origin } = new URL(app.device.url);
    devtools ??= await app.device.context.newCDPSession(app.page);
    const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
    const quotaSize = bytes && usage + bytes;
    await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  }

  async function showsFavourite() {
    await openFromMore(app.page, 'Favourites');
    await byTestId(app.page, 'favourite').waitFor();
  }

  test('a swiped favourite that cannot be removed slides back', async () => {
    await openEntry(app.page, 'agni');
    await button(app.page, 'Add to favourites').click();
    await button(app.page, 'Remove from favourites').waitFor();
    await showsFavourite();
    await app.page.waitForTimeout(500);
    const row = byTestId(app.page, 'favourite');
    const { x } = await row.boundingBox();
    await app.page.evaluate(failNextDeletion);
    await swipeAway(app.page, row);
    await app.page.getByText(/could not be saved/).waitFor();
    for (let tries = 0; Math.abs((await row.boundingBox()).x - x) > 1; tries++) {
      assert.ok(tries < 100, 'the row stayed open');
      await app.page.waitForTimeout(100);
    }
  });

  for (const [step, room] of Object.entries({ download: 3, import: 18 })) {
    test(`storage that fills during the ${step} says so, and keeps nothing`, async () => {
      const before = await bytesStored(app.page);
      beforePack = () => leaveRoomFor(room * MEGABYTE);
      await openFromMore(app.page, 'Volumes');
      await apte().press(step === 'download' ? 'Download' : 'Retry');
      await apte()
        .block.getByText(/Downloading:|Installing/)
        .waitFor();
      await apte().shows('Not enough storage');
      assert.ok((await bytesStored(app.page)) - before < MEGABYTE);
      assert.match(await (await search(app.page, 'yoga')).first().innerText(), /^yoga\s/);
      await leaveRoomFor();
    });
  }

  test('with room again, Retry installs the volume and records are saved', async () => {
    await openFromMore(app.page, 'Volumes');
    await apte().press('Retry');
    await apte().shows('Installed');
    await openEntry(app.page, 'agni');
    await app.page.getByRole('tab', { name: 'Apte' }).waitFor();
    await button(app.page, 'Remove from favourites').click();
    await button(app.page, 'Add to favourites').click();
    await button(app.page, 'Remove from favourites').waitFor();
  });

  for (const [part, start] of Object.entries({ articles: 4 * 4096, header: 0 })) {
    test(`downloads with damaged ${part} are cleared, and the records stay`, async () => {
      await app.device.quit();
      const page = await app.device.startBrowser();
      await page.goto(`${app.device.url}blank`);
      await page.evaluate(damageDownloads, start);
      await app.device.quit();
      await app.device.launch();
      await openEntry(app.page, 'dharma');
      await byTestId(app.page, 'sense').first().waitFor();
      await showsFavourite();
      await openFromMore(app.page, 'Volumes');
      await apte()
        .block.getByText(/were damaged/)
        .waitFor();
      await installVolume(app.page, 'apte');
    });
  }
});
