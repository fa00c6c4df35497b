import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { analyze, button, byTestId, byText, openTab } from '../../tools/browser/actions.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

describe('analysing a phrase, offline', NEEDS_BROWSER, () => {
  const app = useFreshInstall();

  test("check 8: rāmo'pi is rāma and api", async () => {
    await app.device.context.setOffline(true);
    const segments = await (await analyze(app.page, "rāmo'pi")).allInnerTexts();
    assert.equal(segments.length, 2);
    assert.match(segments[0], /^rāmaḥ → rāma\s[^]*masculine, singular, nominative/);
    assert.match(segments[1], /^api → api\s[^]*indeclinable/);
  });

  test('check 9: a lemma opens its entry', async () => {
    await byTestId(app.page, 'lemma').first().click();
    assert.match(await byTestId(app.page, 'word-card').innerText(), /^rāma\s/);
  });

  test('an unknown token is not recognised, and the rest still shows', async () => {
    const segments = await analyze(app.page, 'qwxzq gacchati');
    assert.match(await byTestId(app.page, 'unrecognised').innerText(), /qwxzq\s+Not recognised/);
    assert.match(
      await segments.first().innerText(),
      /√gam[^]*3rd person, singular, present, active/,
    );
  });

  test('a lemma that no dictionary has is shown, with no link', async () => {
    const segment = (await analyze(app.page, 'amṛtatvāya')).last();
    assert.match(await segment.innerText(), /^tvāya → tva\s[^]*dative/);
    assert.equal(await segment.getByTestId('lemma').isDisabled(), true);
  });

  test('another split can be chosen', async () => {
    const segments = await analyze(app.page, 'nāsam');
    await app.page.getByRole('radio', { name: 'na + āsam' }).click();
    assert.match(await segments.first().innerText(), /^na → na\s/);
  });

  test('more than 500 characters are blocked by a counter, and kept', async () => {
    await openTab(app.page, 'Analyzer');
    await app.page.getByRole('textbox').fill('a'.repeat(501));
    assert.equal(await byText(app.page, '501 / 500').count(), 1);
    assert.equal(await button(app.page, 'Analyze').isDisabled(), true);
    assert.equal((await app.page.getByRole('textbox').inputValue()).length, 501);
  });
});
