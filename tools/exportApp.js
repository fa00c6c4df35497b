import { cpSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './expo.js';
import { EXPORT_DIR, PACKS_DIR } from './paths.js';

export const PLATFORMS = ['web', 'android', 'ios'];

/** Exports a release bundle to dist/<platform>. The web build carries its packs with it. */
export function exportApp(platform) {
  const folder = path.join(EXPORT_DIR, platform);
  if (runExpo('export', '--platform', platform, '--output-dir', folder) !== 0) {
    throw new Error(`The ${platform} export failed.`);
  }
  if (platform === 'web') cpSync(PACKS_DIR, path.join(folder, 'packs'), { recursive: true });
}
