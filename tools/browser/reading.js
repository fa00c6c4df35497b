// What a reader does in the Texts tab, in its English wording.
import { button, byTestId, openTab } from './actions.js';

export const passage = (page, reference) => byTestId(page, `passage ${reference}`);

export const libraryBlock = (page, textId) => byTestId(page, `text ${textId}`);

export async function openContents(page, textId) {
  await openTab(page, 'Texts');
  await libraryBlock(page, textId).getByRole('button').first().click();
}

/** The button of a chapter or sarga, in the contents or the quick jump. */
export const sectionChoice = (page, number) =>
  page.getByRole('button', { name: new RegExp(`^(Chapter|Sarga|Глава|Песнь) ${number}(,|$)`) });

export async function openChapter(page, chapter) {
  await openContents(page, 'gita');
  await sectionChoice(page, chapter).click();
  await passage(page, `${chapter}.1`).waitFor();
}

export async function openSarga(page, book, sarga) {
  await openContents(page, 'ramayana');
  await byTestId(page, `book ${book}`).getByRole('button').first().click();
  await sectionChoice(page, sarga).click();
  await byTestId(page, 'reader').waitFor();
}

export async function continueReading(page, textId) {
  await openTab(page, 'Texts');
  await libraryBlock(page, textId).getByRole('button').last().click();
  await byTestId(page, 'reader').waitFor();
}

export async function openBookmarks(page) {
  await openTab(page, 'Texts');
  await page.getByRole('button', { name: /^(Bookmarks|Закладки)$/ }).click();
}

export async function addBookmark(page) {
  await button(page, 'Add bookmark').click();
  await page.getByText(/^Bookmark added/).waitFor();
}

/** How far below the top of the reader a block begins, in points. */
export const distanceFromTop = (block) =>
  block.evaluate(
    (node) =>
      node.getBoundingClientRect().top -
      node.closest('[data-testid="reader"]').getBoundingClientRect().top,
  );

/** Turns the wheel until a block begins `distance` points below the top, and lets it rest. */
export async function scrollTo(page, block, distance = 10) {
  await byTestId(page, 'reader').hover();
  await page.mouse.wheel(0, (await distanceFromTop(block)) - distance);
  while (Math.abs((await distanceFromTop(block)) - distance) > 1) await page.waitForTimeout(50);
  await page.waitForTimeout(800);
}

/** Holds a finger on a word until its sheet opens. */
export async function longPress(page, target) {
  await target.hover();
  const point = await target.evaluate((node) => {
    const { x, y, width, height } = node.getClientRects()[0];
    return { x: x + width / 2, y: y + height / 2 };
  });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });
  await page.getByTestId('sheet').waitFor();
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devtools.detach();
}

/** Moves a finger up or down the middle of a phone's screen. */
export async function dragFinger(page, fromY, toY) {
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 200, y: fromY });
  for (let step = 1; step <= 10; step++) {
    await touch('touchMove', { x: 200, y: fromY + ((toY - fromY) * step) / 10 });
  }
  await page.waitForTimeout(200);
  await touch('touchEnd');
  await devtools.detach();
}
