import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  button,
  byTestId,
  byText,
  openEntry,
  openTab,
  search,
} from '../../tools/browser/actions.js';
import { NEEDS_BROWSER, useFreshInstall } from '../support/browser.js';

const textOf = (locator) => locator.first().innerText();

describe('looking a word up, offline', NEEDS_BROWSER, () => {
  const app = useFreshInstall();

  test('a fresh install invites a search', async () => {
    await app.device.context.setOffline(true);
    assert.equal(await textOf(byText(app.page, 'Start typing')), 'Start typing a word');
  });

  test('check 1: धर्म gives dharma with its part of speech, gender and frequency', async () => {
    const row = (await search(app.page, 'धर्म')).first();
    assert.match(await row.innerText(), /^dharma\s[^]*noun · m\.[^]*MW/);
    const bar = row.getByRole('progressbar');
    assert.match(await bar.getAttribute('aria-label'), /^Frequency [67]\d out of 100$/);
  });

  test('check 2: dharam shows close matches, with dharma in the top three', async () => {
    const rows = await (await search(app.page, 'dharam')).allInnerTexts();
    assert.equal(await byText(app.page, 'Showing close matches').count(), 1);
    assert.ok(
      rows.slice(0, 3).some((row) => /^dharma\s/.test(row)),
      rows.join('\n'),
    );
  });

  test('typing leaves no history', async () => {
    await button(app.page, 'Clear').click();
    assert.equal(await textOf(byText(app.page, 'Start typing')), 'Start typing a word');
  });

  test('check 3: gam is marked as a root, and its entry opens', async () => {
    assert.match(await textOf(await search(app.page, 'gam')), /^√gam\s/);
    await openEntry(app.page, 'gam');
    assert.match(await textOf(byTestId(app.page, 'word-card')), /^√gam\s/);
    assert.match(await textOf(byTestId(app.page, 'usage-panel')), /class 1/);
    await byTestId(app.page, 'sense').filter({ hasText: 'to go' }).first().waitFor();
  });

  test('opened and submitted searches are kept, newest first', async () => {
    await search(app.page, 'yoga');
    await app.page.getByRole('textbox').press('Enter');
    await button(app.page, 'Clear').click();
    const recent = byTestId(app.page, 'recent-search');
    await recent.nth(1).waitFor();
    assert.match((await recent.allInnerTexts()).join(' '), /yoga[^]*gam/);
  });

  test('an inflected form says which form it is', async () => {
    assert.match(
      await textOf(await search(app.page, 'gacchati')),
      /gacchati: 3 sg\. present of √gam/,
    );
  });

  test('markup and junk are plain text, and get a helpful empty state', async () => {
    assert.equal(await (await search(app.page, '<b>%_\'"😀qqqqqq')).count(), 0);
    assert.equal(await byText(app.page, 'Check the spelling').count(), 1);
  });

  test('scrolling reaches the last of 100 results, and a new search starts at the top', async () => {
    const rows = await search(app.page, 'k');
    for (let turn = 0; turn < 50 && (await rows.count()) < 100; turn++) {
      await rows.last().scrollIntoViewIfNeeded();
      await app.page.waitForTimeout(300);
    }
    assert.equal(await rows.count(), 100);
    const texts = await (await search(app.page, 'deva')).allInnerTexts();
    assert.deepEqual(
      texts.filter((text) => /^√?k/.test(text)),
      [],
    );
    await app.page.waitForTimeout(300);
    assert.ok((await rows.first().boundingBox()).y > 0);
  });

  test('a phrase opens in the Analyzer', async () => {
    await search(app.page, 'rāmo vanaṃ gacchati');
    await button(app.page, 'Open in the Analyzer').click();
    assert.match(await textOf(byTestId(app.page, 'segment')), /^rāmaḥ → rāma/);
  });

  test('a cited work is explained, and a cross-reference leads on', async () => {
    await openEntry(app.page, 'dharma');
    const sense = byTestId(app.page, 'sense').first();
    await sense.getByRole('link', { name: 'RV.' }).first().click();
    assert.match(await textOf(byTestId(app.page, 'sheet')), /g-?veda/i);
    await button(app.page, 'Close').click();
    await sense.getByRole('link', { name: /^dh[aá]rman$/ }).click();
    await byTestId(app.page, 'word-card').filter({ hasText: 'dharman' }).waitFor();
  });

  test('the usage panel gives the figures, and links to homonyms', async () => {
    await openEntry(app.page, 'brahman');
    const panel = byTestId(app.page, 'usage-panel');
    await panel.getByRole('button').click();
    const text = await panel.innerText();
    assert.match(text, /Among the \d+ commonest words\s+[\d,]+ uses · rank \d+/);
    assert.match(text, /Commonest forms\s+brahm[^]*Most at home in[^]*Digital Corpus of Sanskrit/);
    const before = await textOf(byTestId(app.page, 'word-card'));
    await panel.getByRole('link', { disabled: false }).first().click();
    await byTestId(app.page, 'word-card')
      .filter({ hasNotText: before.match(/noun · .*/)[0] })
      .waitFor();
  });

  test('in Devanagari, rows and the panel use Sanskrit terms and numerals', async () => {
    await openTab(app.page, 'Dictionary');
    await button(app.page, 'Switch to Devanagari').click();
    assert.match(
      await textOf(await search(app.page, 'dharma')),
      /^धर्म\s[^]*[०-९]{2}[^]*संज्ञा · पुं\./,
    );
    assert.match(await textOf(await search(app.page, 'gam')), /^√गम्\s[^]*धातु/);
    await openEntry(app.page, 'kṛṣṇa');
    const panel = await textOf(byTestId(app.page, 'usage-panel'));
    assert.match(panel, /विशेषण\s+[०-९]+%/);
    assert.doesNotMatch(panel, /\d/);
  });
});
