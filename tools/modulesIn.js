import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** The scripts directly in a folder, by name: how stages, query verbs and benchmarks are found. */
export const modulesIn = (folder) =>
  new Map(
    readdirSync(folder)
      .filter((file) => file.endsWith('.js'))
      .sort()
      .map((file) => [path.basename(file, '.js'), path.join(folder, file)]),
  );

export const importFile = (file) => import(pathToFileURL(file));
