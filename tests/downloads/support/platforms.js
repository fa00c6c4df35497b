// Each gives the pack files and PackSource of a device whose files are in `folder`.
import { registerHooks } from 'node:module';
import path from 'node:path';
import { createHttpPackSource } from '../../../api/httpPackSource.js';
import { createLocalPackSource } from '../../../api/localPackSource.js';
import { openNodePackFiles } from '../../../storage/nodePackFiles.js';
import { Directory, Paths } from './expoFileSystem.js';
import { PUBLISHED } from './packs.js';

const STAND_IN = import.meta.resolve('./expoFileSystem.js');
registerHooks({
  resolve: (name, context, next) => next(name === 'expo-file-system' ? STAND_IN : name, context),
});
const { createPackSource } = await import('../../../api/packSource.js');
const { packFiles } = await import('../../../storage/packFiles.js');

export function local(folder) {
  const files = openNodePackFiles(path.join(folder, 'packs'));
  return { files, source: createLocalPackSource({ folder: PUBLISHED, files }) };
}

export const web = (baseUrl) => (folder) => {
  const files = openNodePackFiles(path.join(folder, 'packs'));
  return { files, source: createHttpPackSource({ baseUrl, files }) };
};

export const phone = (baseUrl) => (folder) => {
  Paths.cache = new Directory(folder);
  const files = { ...packFiles };
  return { files, source: createPackSource({ baseUrl, files }) };
};
