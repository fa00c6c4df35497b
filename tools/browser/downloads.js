// What a user does under More, in the app's English wording.
import { byTestId, openTab } from './actions.js';

export async function openFromMore(page, title) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: title }).click();
}

/** A dictionary's block on the Volumes screen. */
export function volume(page, id) {
  const block = byTestId(page, `volume-${id}`);
  return {
    block,
    press: (name) => block.getByRole('button', { name, exact: true }).click(),
    shows: (text) => block.getByText(text, { exact: true }).waitFor(),
  };
}

export async function installVolume(page, id) {
  await openFromMore(page, 'Volumes');
  await volume(page, id).press('Download');
  await volume(page, id).shows('Installed');
}

export async function deleteVolume(page, id) {
  await openFromMore(page, 'Volumes');
  await volume(page, id).press('Delete');
  await page.getByTestId('sheet').getByRole('button', { name: 'Delete' }).click();
  await volume(page, id).shows('Not installed');
}

/** The bytes in the app's files. The browser's own estimate lags while they are open. */
export const bytesStored = (page) =>
  page.evaluate(async function sizeOf(entry) {
    entry ??= await navigator.storage.getDirectory();
    if (entry.kind === 'file') return (await entry.getFile()).size;
    const sizes = await Array.fromAsync(entry.values(), sizeOf);
    return sizes.reduce((sum, size) => sum + size, 0);
  });
