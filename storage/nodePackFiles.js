import { hash } from 'node:crypto';
import { statSync } from 'node:fs';
import { appendFile, readdir, readFile, rm, statfs } from 'node:fs/promises';
import path from 'node:path';

/** Packs on their way in, in a folder under Node. */
export function openNodePackFiles(folder) {
  const pathOf = (name) => path.join(folder, name);
  return {
    freeBytes: () => statfs(folder).then(({ bavail, bsize }) => bavail * bsize),
    names: () => readdir(folder),
    size: async (name) => statSync(pathOf(name), { throwIfNoEntry: false })?.size ?? 0,
    sha256: async (name) => hash('sha256', await readFile(pathOf(name))),
    write: (name, _offset, blob) => appendFile(pathOf(name), blob.stream()),
    remove: (name) => rm(pathOf(name), { force: true }),
    attach: (name, database) => database.run('ATTACH ? AS pack', [pathOf(name)]),
  };
}
