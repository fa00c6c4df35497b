import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { button, byTestId, byText, openEntry, search } from '../../tools/browser/actions.js';
import {
  bytesStored,
  deleteVolume,
  installVolume,
  openFromMore,
  volume,
} from '../../tools/browser/downloads.js';
import { WEB_EXPORT_DIR } from '../../tools/paths.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

const MEGABYTE = 1 << 20;

describe('volumes', NEEDS_BROWSER, () => {
  const requests = [];
  let stallsNextPack = false;

  function intercept(request, response) {
    if (!request.url.startsWith('/packs/')) return false;
    requests.push(request);
    if (!stallsNextPack || !request.url.endsWith('.pack')) return false;
    stallsNextPack = false;
    const pack = readFileSync(path.join(WEB_EXPORT_DIR, request.url));
    response
      .writeHead(200, { 'Content-Length': pack.length })
      .write(pack.subarray(0, pack.length / 2));
    return true;
  }

  const app = useFreshInstall({ intercept });
  const tab = (name) => app.page.getByRole('tab', { name });

  test('check 5: offline, Download says "No connection" and starts nothing', async () => {
    await app.device.context.setOffline(true);
    await openFromMore(app.page, 'Volumes');
    await volume(app.page, 'apte').press('Download');
    await volume(app.page, 'apte').shows('No connection');
    assert.match(await volume(app.page, 'apte').block.innerText(), /Not installed/);
    assert.equal(requests.length, 0);
    await app.device.context.setOffline(false);
  });

  test('the base volume has no Delete, and a greyed tab leads to Volumes', async () => {
    await openEntry(app.page, 'dharma');
    assert.equal(await tab('Apte').count(), 0);
    await app.page.getByRole('button', { name: 'Apte Download' }).click();
    await volume(app.page, 'mw').block.waitFor();
    assert.equal(await volume(app.page, 'mw').block.getByRole('button').count(), 0);
  });

  test('check 4: a downloaded volume is installed, and gives the entry a new tab', async () => {
    await installVolume(app.page, 'apte');
    await openEntry(app.page, 'dharma');
    await tab('Apte').click();
    assert.equal(await tab('Apte').getAttribute('aria-selected'), 'true');
    await byTestId(app.page, 'sense').filter({ hasText: 'Religion' }).first().waitFor();
  });

  test('a download that a quit cut short goes on from its saved bytes', async () => {
    stallsNextPack = true;
    await openFromMore(app.page, 'Volumes');
    await volume(app.page, 'macdonell').press('Download');
    await volume(app.page, 'macdonell')
      .block.getByText(/Downloading: (49|50)%/)
      .waitFor();
    await app.device.quit();
    await app.device.launch();
    await openFromMore(app.page, 'Volumes');
    await volume(app.page, 'macdonell').shows('Installed');
    assert.match(requests.at(-1).headers.range, /^bytes=[1-9]\d{6}-$/);
  });

  test('deleting a volume gives its space back, and keeps its favourites', async () => {
    await openEntry(app.page, 'aprasiddhi');
    await button(app.page, 'Add to favourites').click();
    const before = await bytesStored(app.page);
    await deleteVolume(app.page, 'apte');
    for (let tries = 0; before - (await bytesStored(app.page)) < 10 * MEGABYTE; tries++) {
      assert.ok(tries < 300, 'the space did not come back');
      await app.page.waitForTimeout(100);
    }
    await openFromMore(app.page, 'Favourites');
    assert.match(
      await byTestId(app.page, 'favourite').innerText(),
      /aprasiddhi\s+Entry unavailable – download volume/,
    );
    await search(app.page, 'aprasiddhi');
    assert.equal(await byText(app.page, 'Found in 1 dictionary not downloaded').count(), 1);
  });
});
