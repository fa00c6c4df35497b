import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import pLimit from 'p-limit';
import { CONTENT_DATABASE, CONTENT_MANIFEST } from '../paths.js';
import { assemble } from './pipeline/assemble.js';
import { codeFingerprint, planStages } from './pipeline/plan.js';
import { startProgress } from './pipeline/progress.js';
import { runStages } from './pipeline/runStages.js';
import { ensureSource, PINS, sourceFolder, SourceUnreachable } from './pipeline/sources.js';
import { readResult } from './pipeline/stageOutput.js';

const ASSEMBLER = path.join(import.meta.dirname, 'pipeline', 'assemble.js');

export const readManifest = () =>
  existsSync(CONTENT_MANIFEST) && existsSync(CONTENT_DATABASE)
    ? JSON.parse(readFileSync(CONTENT_MANIFEST, 'utf8'))
    : null;

async function withProgress(title, total, work) {
  const progress = startProgress(title, total);
  try {
    return await work(progress);
  } finally {
    progress.stop();
  }
}

/** Fetches the sources that are not in the cache, and tells whether all are there now. */
async function fetchSources() {
  const missing = PINS.filter(({ id }) => !existsSync(sourceFolder(id)));
  if (missing.length === 0) return true;
  let failure;
  await withProgress('Sources', missing.length, (progress) =>
    pLimit(2).map(missing, async (pin) => {
      if (failure) return;
      progress.begin(pin.id);
      await ensureSource(pin, sourceFolder(pin.id)).catch((error) => (failure ??= error));
      progress.end();
    }),
  );
  if (!failure) return true;
  if (!(failure instanceof SourceUnreachable)) throw failure;
  console.error(`The sources cannot be reached: ${failure.message}`);
  console.error('Using the starter content. The next start tries the sources again.');
  return false;
}

const runWithProgress = (stages, names) =>
  withProgress('Content', stages.size, (progress) => runStages(stages, names, progress));

/** Brings the generated folder up to date and returns its manifest. */
export async function buildContent() {
  const starter = !(await fetchSources());
  const stages = await planStages({ starter });
  const keys = [...stages.values()].map(({ key }) => key);
  const version = hash('sha256', [codeFingerprint(ASSEMBLER), ...keys].join()).slice(0, 16);
  const built = readManifest();
  if (built?.version === version) return built;
  await runWithProgress(stages, [...stages.keys()]);
  return assemble(stages.values(), { version, starter });
}

/** One stage's result, built if need be: for reports, benchmarks and tests. */
export async function stageResult(name) {
  const stages = await planStages({ starter: !(await fetchSources()) });
  await runWithProgress(stages, [name]);
  return readResult(stages.get(name).folder);
}
