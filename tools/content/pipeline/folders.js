import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true });

/** Fills a folder out of sight and then moves it into place, so that it is whole or absent. */
export async function ensureFolder(folder, fill) {
  if (existsSync(folder)) return;
  const draft = `${folder}.draft-${process.pid}`;
  await removeFolder(draft);
  await mkdir(draft, { recursive: true });
  try {
    await fill(draft);
    if (!existsSync(folder)) await rename(draft, folder);
  } finally {
    await removeFolder(draft);
  }
}
