import { execFile } from 'node:child_process';
import { readdir, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { ensureFolder, removeFolder } from './folders.js';
import { RUNNER } from './plan.js';

// Two at a time, with this heap each, keeps the build under 4 GB.
const PARALLEL_STAGES = 2;
const HEAP_MEGABYTES = 1700;
const OUTPUTS_KEPT = 12;

/** Keeps a stage's most recently used outputs, so that switching branches rebuilds little. */
async function pruneOutputs(current) {
  await utimes(current, new Date(), new Date());
  const parent = path.dirname(current);
  const outputs = await Promise.all(
    (await readdir(parent)).map(async (name) => {
      const folder = path.join(parent, name);
      return { folder, usedAt: (await stat(folder).catch(() => null))?.mtimeMs ?? 0 };
    }),
  );
  outputs.sort((a, b) => b.usedAt - a.usedAt);
  await Promise.all(outputs.slice(OUTPUTS_KEPT).map(({ folder }) => removeFolder(folder)));
}

/** Runs the named stages and those that they need, passing over any whose output is cached. */
export function runStages(stages, names, progress) {
  const limit = pLimit(PARALLEL_STAGES);
  const started = new Map();

  async function execute(stage, output) {
    const flags = [`--max-old-space-size=${HEAP_MEGABYTES}`, '--no-warnings'];
    const words = [...flags, RUNNER, JSON.stringify({ ...stage, output })];
    const start = performance.now();
    progress.begin(stage.name);
    const { stdout } = await promisify(execFile)(process.execPath, words).catch((error) => {
      throw new Error(`Stage ${stage.name} failed:\n${error.stdout}${error.stderr}`);
    });
    const seconds = ((performance.now() - start) / 1000).toFixed(1);
    progress.log(`${stage.name}: ${seconds} s\n${stdout}`.trimEnd());
  }

  async function run(stage) {
    await Promise.all(Object.keys(stage.needed).map(runOnce));
    await limit(() => ensureFolder(stage.folder, (output) => execute(stage, output)));
    await pruneOutputs(stage.folder);
    progress.end();
  }

  function runOnce(name) {
    if (!stages.has(name)) throw new Error(`There is no stage called ${name}.`);
    if (!started.has(name)) started.set(name, run(stages.get(name)));
    return started.get(name);
  }

  return Promise.all(names.map(runOnce));
}
