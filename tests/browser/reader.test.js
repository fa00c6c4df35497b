import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { button, byTestId, byText, openTab, swipeAway } from '../../tools/browser/actions.js';
import {
  addBookmark,
  continueReading,
  distanceFromTop,
  dragFinger,
  libraryBlock,
  longPress,
  openBookmarks,
  openChapter,
  openContents,
  openSarga,
  passage,
  scrollTo,
  sectionChoice,
} from '../../tools/browser/reading.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

async function assertAt(page, block, distance) {
  await block.waitFor();
  // The passages above it are drawn a moment later, and must not move it.
  await page.waitForTimeout(1000);
  const found = await distanceFromTop(block);
  assert.ok(Math.abs(found - distance) <= 2, `${found} points from the top, not ${distance}`);
}

async function relaunch(device) {
  await device.quit();
  return device.launch();
}

describe('reading position', NEEDS_BROWSER, () => {
  const app = useFreshInstall();

  it('check 6: "Continue" returns to Gita 2.13 after the browser is closed', async () => {
    await openChapter(app.page, 2);
    await scrollTo(app.page, passage(app.page, '2.13'), 25);
    const page = await relaunch(app.device);
    await openTab(page, 'Texts');
    await libraryBlock(page, 'gita').getByText('You stopped at 2.13').waitFor();
    await continueReading(page, 'gita');
    await assertAt(page, passage(page, '2.13'), 25);
  });

  it('stays at the passage when the font size changes', async () => {
    const { page } = app;
    await openTab(page, 'More');
    await page.getByRole('button', { name: /^Settings/ }).click();
    for (let step = 0; step < 5; step++) await button(page, 'Larger text').click();
    await page.getByRole('tab', { name: 'Texts' }).click();
    await assertAt(page, passage(page, '2.13'), 25);
    await continueReading(page, 'gita');
    await assertAt(page, passage(page, '2.13'), 25);
  });

  it('returns into an open commentary', async () => {
    const { page } = app;
    await passage(page, '2.13').getByRole('button', { name: 'Commentary' }).click();
    await byTestId(page, 'commentary').getByText('machine translation').waitFor();
    await scrollTo(page, byTestId(page, 'commentary'), -300);
    await continueReading(page, 'gita');
    await assertAt(page, byTestId(page, 'commentary'), -300);
  });

  it('can rest on the last verse, and keeps a position for each text', async () => {
    const { page } = app;
    await openChapter(page, 18);
    await scrollTo(page, passage(page, '18.78'));
    await openSarga(page, 5, 1);
    await scrollTo(page, passage(page, '5.1.1k'), -500);
    await openTab(page, 'Texts');
    await libraryBlock(page, 'gita').getByText('100%').waitFor();
    await continueReading(page, 'ramayana');
    await assertAt(page, passage(page, '5.1.1k'), -500);
  });

  it('saves at once when the app goes to the background', async () => {
    const { page } = app;
    await openChapter(page, 3);
    await passage(page, '3.20').evaluate(async (node) => {
      node.scrollIntoView();
      await new Promise((resolve) => setTimeout(resolve, 150));
      // From here on no timer fires, as in a suspended app.
      const lastTimer = setTimeout(() => {});
      for (let timer = 0; timer <= lastTimer; timer++) clearTimeout(timer);
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await page.waitForTimeout(800);
    await openTab(await relaunch(app.device), 'Texts');
    await libraryBlock(app.page, 'gita').getByText('You stopped at 3.20').waitFor();
  });
});

describe('bookmarks', NEEDS_BROWSER, () => {
  const app = useFreshInstall();

  it('check 7: a bookmark is added in the Reader and swiped away', async () => {
    const { page } = app;
    await openChapter(page, 2);
    await addBookmark(page);
    await openBookmarks(page);
    await swipeAway(page, byTestId(page, 'bookmark'));
    await byText(page, 'No bookmarks yet').waitFor();
    assert.equal(await byTestId(page, 'bookmark').count(), 0);
  });

  it('jumps to its passage, and is renamed and deleted', async () => {
    const { page } = app;
    await openChapter(page, 2);
    await scrollTo(page, passage(page, '2.47'));
    await addBookmark(page);
    await openBookmarks(page);
    await longPress(page, byText(page, 'The Yoga of Sāṅkhya, 2.47', { exact: true }));
    await page.getByRole('textbox').fill('x'.repeat(61));
    await byText(page, 'A label needs 1 to 60 characters.').waitFor();
    assert.ok(await button(page, 'Save').isDisabled());
    await page.getByRole('textbox').fill("Karma's fruit");
    // A tap outside must not discard what was typed.
    await page.mouse.click(200, 100);
    await button(page, 'Save').click();
    await byText(page, "Karma's fruit").click();
    await assertAt(page, passage(page, '2.47'), 10);
    await button(page, 'Back').click();
    await button(page, "Delete Karma's fruit").click();
    await byText(page, 'No bookmarks yet').waitFor();
  });
});

describe('reading', NEEDS_BROWSER, () => {
  const app = useFreshInstall();
  const sheet = () => app.page.getByTestId('sheet');

  it('analyses a long-pressed word, and comes back from its entry to the same place', async () => {
    const { page } = app;
    await openChapter(page, 2);
    await scrollTo(page, passage(page, '2.13'), 40);
    const word = passage(page, '2.13').getByText('kaumāraṃ', { exact: true });
    await longPress(page, word);
    await sheet().getByText('kaumāram → kaumāra').waitFor();
    await sheet().getByText('Digital Corpus of Sanskrit').waitFor();
    assert.match(await word.getAttribute('style'), /background-color/);
    await button(page, 'Open entry').click();
    await byTestId(page, 'word-card').waitFor();
    await button(page, 'Back').click();
    await assertAt(page, passage(page, '2.13'), 40);
  });

  it('reaches the words of a commentary without a gesture', async () => {
    const { page } = app;
    await passage(page, '2.13').getByRole('button', { name: 'Commentary' }).click();
    await button(page, 'Analyze the words of the commentary').click();
    await sheet().getByText('nanu + īśvarasya').waitFor();
    await button(page, 'Next word').click();
    await sheet().getByText('tava →').waitFor();
    await button(page, 'Close').click();
  });

  it('scrolls a long sheet, and closes one that is dragged down or tapped beside', async () => {
    const { page } = app;
    const topOfSheet = async () => (await sheet().boundingBox()).y;
    async function open() {
      await button(page, 'Go to a chapter').click();
      await page.waitForTimeout(1500);
      return topOfSheet();
    }
    await page.setViewportSize({ width: 390, height: 250 });
    const top = await open();
    await dragFinger(page, 230, 130);
    assert.ok((await topOfSheet()) < top - 50);
    await page.mouse.click(200, 10);
    await sheet().waitFor({ state: 'detached' });

    await page.setViewportSize({ width: 390, height: 844 });
    await dragFinger(page, (await open()) - 12, 840);
    await sheet().waitFor({ state: 'detached' });
  });

  it('steps to the next chapter and jumps to any', async () => {
    const { page } = app;
    await button(page, 'Next chapter').click();
    await passage(page, '3.1').waitFor();
    await button(page, 'Go to a chapter').click();
    await sectionChoice(page, 13).click();
    await passage(page, '13.1').waitFor();
  });

  it('opens footnotes and names, and searches the glossary', async () => {
    const { page } = app;
    await openSarga(page, 1, 1);
    await byText(page, 'machine translation from the Sanskrit').waitFor();
    await page.getByRole('link', { name: 'Note 1', exact: true }).click();
    await sheet().getByRole('heading', { name: 'Note 1' }).waitFor();
    await button(page, 'Close').click();
    await page.getByRole('link', { name: 'Нараду' }).first().click();
    await sheet().getByText('Nārada').waitFor();
    await button(page, 'Open glossary').click();
    await page.getByRole('textbox').fill('lakshman');
    await byTestId(page, 'name').first().getByText('Lakṣmaṇa').waitFor();
  });

  it("says so where Dutt's English stands in", async () => {
    await openSarga(app.page, 7, 1);
    await byText(app.page, 'There is no Russian for this sarga yet').waitFor();
  });

  it('check 12: book 1 shows images once its illustrations are downloaded', async () => {
    const { page } = app;
    await openSarga(page, 1, 29);
    await byText(page, 'Illustration not downloaded').waitFor();
    await openContents(page, 'ramayana');
    const book = byTestId(page, 'book 1');
    await book.getByRole('button', { name: /^Download illustrations \([\d.]+ MB\)$/ }).click();
    await book.getByText('Illustrations ready').waitFor();
    for (const sarga of [29, 37, 43, 77]) {
      await openSarga(page, 1, sarga);
      const image = byTestId(page, 'illustration').locator('img');
      const width = await image.evaluate((node) => node.decode().then(() => node.naturalWidth));
      assert.ok(width > 700);
      assert.equal(await byText(page, 'Illustration not downloaded').count(), 0);
    }
  });
});
