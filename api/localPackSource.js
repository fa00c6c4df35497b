import { openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** A PackSource over a folder of packs, under Node. */
export const createLocalPackSource = ({ folder, files }) => ({
  head: async (remotePath) => JSON.parse(await readFile(path.join(folder, `${remotePath}.json`))),

  async get(remotePath, onProgress) {
    const saved = await files.size(remotePath);
    const pack = await openAsBlob(path.join(folder, remotePath));
    await files.write(remotePath, saved, pack.slice(saved));
    onProgress(pack.size);
  },
});
