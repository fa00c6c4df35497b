// Finds the stages and gives each a cache key made of all that it reads. A file in stages/ exports:
//   sources     ids of the pinned sources that it reads
//   needs       names of the stages whose results it reads
//   files       files or folders under content/ that it reads
//   run         does the work (see runStage.js for its argument) and returns the stage's result
//   runStarter  stands in for `run` when there are no sources; without it, a stage that has
//               sources is passed over and its result is null
//   starterFiles  like `files`, for what only `runStarter` reads
import { hash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { importFile, modulesIn } from '../../modulesIn.js';
import { CACHE_DIR, CONTENT_DIR } from '../../paths.js';
import { pinOf } from './sources.js';

export const STAGES_CACHE = path.join(CACHE_DIR, 'stages');
export const RUNNER = path.join(import.meta.dirname, 'runStage.js');

const RELATIVE_IMPORT = /^(?:import|export|\}).* from '(\.[^']+)'/gm;

function codeOf(file, found = new Map()) {
  if (found.has(file)) return found;
  const code = readFileSync(file, 'utf8');
  found.set(file, code);
  for (const [, target] of code.matchAll(RELATIVE_IMPORT)) {
    codeOf(path.resolve(path.dirname(file), target), found);
  }
  return found;
}

/** Changes with a module's code or that of anything it imports. */
export const codeFingerprint = (file) => hash('sha256', [...codeOf(file).values()].join('\0'));

function contentFingerprint(entry) {
  if (!existsSync(entry)) return null;
  if (statSync(entry).isFile()) return hash('sha256', readFileSync(entry));
  const names = readdirSync(entry).sort();
  return names.map((name) => [name, contentFingerprint(path.join(entry, name))]);
}

/** The stages by name, each after those that it needs. */
export async function planStages({ starter }) {
  const files = modulesIn(path.join(import.meta.dirname, '..', 'stages'));
  const runner = codeFingerprint(RUNNER);
  const stages = new Map();

  async function plan(name) {
    if (stages.has(name)) return stages.get(name);
    if (!files.has(name)) throw new Error(`There is no stage called ${name}.`);
    const file = files.get(name);
    const stage = await importFile(file);
    const { sources = [], needs = [] } = stage;
    const contentFiles = [stage.files, starter && stage.starterFiles].flat().filter(Boolean);
    const needed = {};
    for (const need of needs) needed[need] = (await plan(need)).folder;
    const inputs = [
      starter,
      runner,
      codeFingerprint(file),
      sources.map(pinOf).map(({ commit, paths }) => [commit, paths]),
      Object.values(needed).map((folder) => path.basename(folder)),
      contentFiles.map((entry) => contentFingerprint(path.join(CONTENT_DIR, entry))),
    ];
    const key = hash('sha256', JSON.stringify(inputs)).slice(0, 16);
    const folder = path.join(STAGES_CACHE, name, key);
    stages.set(name, { name, file, key, folder, sources, needed, starter });
    return stages.get(name);
  }

  for (const name of files.keys()) await plan(name);
  return stages;
}
