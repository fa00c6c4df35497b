import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  button,
  byTestId,
  byText,
  openEntry,
  openTab,
  search,
  swipeAway,
} from '../../tools/browser/actions.js';
import { openFromMore } from '../../tools/browser/downloads.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

/** Alters the device's copy of the content while the app is closed: 'cut short' or 'older'. */
async function alterContentCopy(how) {
  const PAGE = 4096;
  async function* filesIn(folder) {
    for await (const entry of folder.values()) {
      if (entry.kind === 'file') yield entry;
      else yield* filesIn(entry);
    }
  }
  for await (const handle of filesIn(await navigator.storage.getDirectory())) {
    const file = await handle.getFile();
    if (!(await file.slice(0, 200).text()).includes('content.db')) continue;
    const writer = await handle.createWritable({ keepExistingData: true });
    if (how === 'cut short') await writer.truncate(PAGE * 1000);
    else await writer.write({ type: 'write', position: file.size - 4, data: 'past' });
    await writer.close();
  }
}

describe("the user's records", NEEDS_BROWSER, () => {
  let copies = 0;
  function intercept({ url }, response) {
    if (url.endsWith('.db')) copies++;
    return url === '/blank' && response.setHeader('Content-Type', 'text/html').end();
  }
  const app = useFreshInstall({ intercept });

  async function favourites() {
    await openFromMore(app.page, 'Favourites');
    await byTestId(app.page, 'favourites').waitFor();
    return byTestId(app.page, 'favourite');
  }

  test('check 11: starred entries are listed, newest first, in Devanagari', async () => {
    for (const word of ['agni', 'dharma']) {
      await openEntry(app.page, word);
      await button(app.page, 'Add to favourites').click();
      await button(app.page, 'Remove from favourites').waitFor();
    }
    await openFromMore(app.page, 'Settings');
    await app.page.getByRole('radio', { name: 'Devanagari' }).click();
    await button(app.page, 'Larger text').click();
    const rows = await (await favourites()).allInnerTexts();
    assert.deepEqual(
      rows.map((row) => row.split(/\s/)[0]),
      ['धर्म', 'अग्नि'],
    );
  });

  test('a later launch keeps the settings and copies nothing', async () => {
    await app.device.quit();
    await app.device.launch();
    await openFromMore(app.page, 'Settings');
    assert.equal(await byText(app.page, '110%').count(), 1);
    assert.equal(copies, 1);
  });

  for (const how of ['cut short', 'older']) {
    test(`a copy of the content that is ${how} is replaced, and the records stay`, async () => {
      await app.device.quit();
      const page = await app.device.startBrowser();
      await page.goto(`${app.device.url}blank`);
      await page.evaluate(alterContentCopy, how);
      await app.device.quit();
      const copiesBefore = copies;
      await app.device.launch();
      assert.equal(copies, copiesBefore + 1);
      assert.match(await (await search(app.page, 'yoga')).first().innerText(), /^योग\s/);
      assert.equal(await (await favourites()).count(), 2);
    });
  }

  test('a swipe or the button removes a favourite, down to the empty state', async () => {
    const rows = await favourites();
    await app.page.waitForTimeout(500);
    await swipeAway(app.page, rows.first());
    await rows.nth(1).waitFor({ state: 'hidden' });
    await button(app.page, 'Remove अग्नि from favourites').click();
    await byText(app.page, 'No favourites yet').waitFor();
    assert.equal(await rows.count(), 0);
  });

  test('the search history can be cleared', async () => {
    await openFromMore(app.page, 'Settings');
    await button(app.page, 'Clear search history').click();
    await app.page.getByTestId('sheet').getByRole('button', { name: 'Clear' }).click();
    await openTab(app.page, 'Dictionary');
    await app.page.getByRole('textbox').fill('');
    await byText(app.page, 'Start typing a word').waitFor();
    assert.equal(await byTestId(app.page, 'recent-search').count(), 0);
  });

  test('a second tab says why it waits, and starts when the first is closed', async () => {
    const second = await app.device.context.newPage();
    await second.goto(app.device.url);
    await second.getByText('The app is open in another tab').waitFor();
    await app.page.close();
    assert.match(await (await search(second, 'yoga')).first().innerText(), /^योग\s/);
  });
});
