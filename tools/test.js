// Builds what the tests need, then runs them: logic and content, phone renders, and the browser.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { CHROMIUM } from './browser/chromium.js';
import './content/build.js';
import { readManifest } from './content/buildContent.js';
import { exportApp } from './exportApp.js';
import { ROOT } from './paths.js';

const JEST = createRequire(import.meta.url).resolve('jest/bin/jest');
const RUN_APART = ['screens', 'browser'];

const passes = (...words) =>
  spawnSync(process.execPath, words, { cwd: ROOT, stdio: 'inherit' }).status === 0;

const nodeTests = (areas, ...flags) =>
  passes(
    '--test',
    '--test-reporter=spec',
    ...flags,
    ...areas.map((area) => `tests/${area}/**/*.test.js`),
  );

function obstacleToBrowserTests() {
  if (readManifest().starter) return 'the sources cannot be reached';
  return CHROMIUM ? null : 'Chromium is not on PATH or at CHROMIUM_PATH';
}

const obstacle = obstacleToBrowserTests();
if (obstacle && process.env.CI) {
  console.error(`CI runs every test on the full content, but ${obstacle}.`);
  process.exit(1);
}

const areas = readdirSync(path.join(ROOT, 'tests')).filter((area) => !RUN_APART.includes(area));
const results = [nodeTests(areas), passes(JEST)];
if (obstacle) {
  console.log(`The browser tests were skipped: ${obstacle}.`);
} else {
  exportApp('web');
  results.push(nodeTests(['browser'], '--test-concurrency=2'));
}
process.exitCode = results.every(Boolean) ? 0 : 1;
