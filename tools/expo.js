import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ROOT } from './paths.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Headless, Expo neither downloads its debugger nor announces itself on the network. It also shows
// no code to scan, so a terminal does without.
const IS_HEADLESS = Boolean(process.env.CI) || !process.stdout.isTTY;

const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: String(IS_HEADLESS),
};

/** Runs Expo's command line without its telemetry or hosted services, and returns its status. */
export function runExpo(...words) {
  const env = { ...QUIET, ...process.env };
  const options = { cwd: ROOT, env, stdio: 'inherit' };
  return spawnSync(process.execPath, [EXPO_CLI, ...words], options).status ?? 1;
}
