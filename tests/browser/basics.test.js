import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { button, byTestId, byText, openEntry, openTab } from '../../tools/browser/actions.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

const cellsOf = (table) => table.getByRole('cell').allInnerTexts();

async function findSchemes(page, query) {
  await openTab(page, 'Basics');
  await page.getByRole('textbox').fill(query);
  await byTestId(page, `schemes for ${query}`).waitFor();
  return byTestId(page, 'scheme-row');
}

describe('the declension reference, on a narrow phone', NEEDS_BROWSER, () => {
  const app = useFreshInstall({ viewport: { width: 320, height: 640 } });

  test('check 10: Basics counts 68 schemes, and the first shows an 8×3 table', async () => {
    await openTab(app.page, 'Basics');
    await byText(app.page, '68 schemes').waitFor();
    await byTestId(app.page, 'scheme-row').first().click();
    const table = byTestId(app.page, 'paradigm');
    await table.waitFor();
    assert.equal(await table.getByRole('rowheader').count(), 8);
    const cells = await cellsOf(table);
    assert.equal(cells.length, 24);
    assert.deepEqual(cells.slice(0, 3), ['devaḥ', 'devau', 'devāḥ']);
    const boxes = await Promise.all(
      (await table.getByRole('cell').all()).map((cell) => cell.boundingBox()),
    );
    assert.ok(
      boxes.every(({ height }) => height < 30),
      'each form takes one line',
    );
    assert.equal(new Set(boxes.map(({ y }) => y)).size, 8);
    await byText(app.page, /The commonest declension/).waitFor();
  });

  test('an example opens its own declension', async () => {
    await byTestId(app.page, 'example').first().click();
    await byText(app.page, 'Scheme 1: deva').waitFor();
    assert.ok((await cellsOf(byTestId(app.page, 'paradigm').first())).includes('rāmeṇa'));
  });

  test('search finds a scheme in Devanagari, and says when nothing matches', async () => {
    assert.match(await (await findSchemes(app.page, 'राजन्')).first().innerText(), /^rājan/);
    await findSchemes(app.page, 'qqq');
    await byText(app.page, 'No scheme matches').waitFor();
  });

  test("Entry's Declension link declines the word in each of its genders", async () => {
    await openEntry(app.page, 'sundara');
    await app.page.getByRole('link', { name: 'Declension' }).click();
    const tables = byTestId(app.page, 'paradigm');
    await tables.first().waitFor();
    // The word is too long for this phone's grid, which gives its start once.
    await tables.first().getByText('sunda-').waitFor();
    const nominatives = await Promise.all((await tables.all()).map(cellsOf));
    assert.deepEqual(
      nominatives.map(([first]) => first),
      ['-raḥ', '-rī', '-ram'],
    );
  });

  test('the script setting applies to the table', async () => {
    await app.page.getByRole('button', { name: /Devanagari/ }).click();
    assert.equal((await cellsOf(byTestId(app.page, 'paradigm').first()))[0], '-रः');
    await app.page.getByRole('button', { name: /IAST/ }).click();
  });

  test('at 200% every form stays whole and on the screen', async () => {
    await openTab(app.page, 'More');
    await app.page.getByRole('button', { name: /^Settings/ }).click();
    for (let step = 0; step < 10; step++) await button(app.page, 'Larger text').click();
    await (await findSchemes(app.page, 'bhagavat')).first().click();
    const table = byTestId(app.page, 'paradigm').first();
    await table.waitFor();
    const boxes = await table.getByText(/^bhagav/).evaluateAll((forms) =>
      forms.map((form) => {
        const { right, height } = form.getBoundingClientRect();
        const { fontSize, lineHeight } = form.ownerDocument.defaultView.getComputedStyle(form);
        return { right, fontSize, lines: Math.round(height / parseFloat(lineHeight)) };
      }),
    );
    assert.equal(boxes.length, 24);
    for (const { right, ...text } of boxes) {
      assert.deepEqual(text, { fontSize: '30px', lines: 1 });
      assert.ok(right <= 320);
    }
    const title = byTestId(app.page, 'scheme').getByText('bhagavat', { exact: true }).first();
    const { height } = await title.boundingBox();
    assert.ok(height < 80, `the title is ${height} points high`);
  });
});
