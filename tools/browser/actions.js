// What a user does in the app, in its English wording. Screens below the top one stay in the page,
// hidden, so locators keep to what is visible.

const SHOWN = ':not([aria-hidden="true"] *)';

const shown = (page, locator) => locator.and(page.locator(SHOWN)).filter({ visible: true });

export const byText = (page, text, options) => shown(page, page.getByText(text, options));
export const byTestId = (page, id) => shown(page, page.getByTestId(id));
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const TABS = ['Dictionary', 'Texts', 'Analyzer', 'Basics', 'More'];

/** Opens a bottom tab at its first screen, in either language. */
export async function openTab(page, name) {
  const tab = page.getByRole('tablist').last().getByRole('tab').nth(TABS.indexOf(name));
  await tab.click();
  await tab.click();
  await page.getByRole('button', { name: /^(Back|Назад)$/ }).waitFor({ state: 'hidden' });
}

/** Types a query and waits for its answer. Returns the result rows. */
export async function search(page, query) {
  await openTab(page, 'Dictionary');
  await page.getByRole('textbox').fill(query);
  await byTestId(page, `results for ${query.trim()}`).waitFor();
  return byTestId(page, 'headword-row');
}

export async function openEntry(page, query) {
  await (await search(page, query)).first().click();
  await byTestId(page, 'word-card').waitFor();
}

/** Analyses a text and returns its segments. */
export async function analyze(page, text) {
  await openTab(page, 'Analyzer');
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: /^(Analyze|Разобрать)$/ }).click();
  await byTestId(page, `analysis of ${text}`).waitFor();
  return byTestId(page, 'segment');
}

/** Drags a row to the left. */
export async function swipeAway(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width * 0.7, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 5, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
