import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { ROOT } from './paths.js';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without its telemetry or hosted services, and returns its status. */
export function runExpo(...words) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
  const options = { cwd: ROOT, env, stdio: 'inherit' };
  return spawnSync(process.execPath, [EXPO_CLI, ...words], options).status ?? 1;
}
