// Brings each pinned source into the cache, from the mirror folder or by a shallow, sparse git fetch.
import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { extract } from 'tar';
import { CACHE_DIR, CONTENT_DIR, ROOT } from '../../paths.js';
import { ensureFolder, removeFolder } from './folders.js';

export const PINS = JSON.parse(readFileSync(path.join(CONTENT_DIR, 'sources.json'), 'utf8'));

const DEFAULT_ORIGINS = {
  mirror: path.resolve(ROOT, process.env.SOURCES_MIRROR || '../shared/sources'),
  gitBase: process.env.SOURCES_GIT_BASE || 'https://github.com',
};

export class SourceUnreachable extends Error {}

export const pinOf = (id) => PINS.find((pin) => pin.id === id);

/** Where a source's files lie once the content has been built. */
export const sourceFolder = (id) => path.join(CACHE_DIR, 'sources', `${id}-${pinOf(id).commit}`);

async function unpackArchive(pin, archive, folder) {
  if (hash('sha256', await readFile(archive)) !== pin.mirror.sha256) {
    throw new Error(`${archive} does not match its pinned checksum.`);
  }
  await extract({ file: archive, cwd: folder, brotli: true, preserveOwner: false });
}

async function fetchByGit(pin, gitBase, folder) {
  const env = { ...process.env, GIT_TERMINAL_PROMPT: '0' };
  const git = (...words) => promisify(execFile)('git', words, { cwd: folder, env });
  const base = existsSync(gitBase) ? path.resolve(gitBase) : gitBase.replace(/\/$/, '');
  await git('init', '--quiet');
  await git('config', 'core.autocrlf', 'false');
  await git('remote', 'add', 'origin', `${base}/${pin.repo}`);
  await git('sparse-checkout', 'set', '--no-cone', ...pin.paths.map((pattern) => `/${pattern}`));
  await git('fetch', '--quiet', '--depth=1', '--filter=blob:none', 'origin', pin.commit);
  await git('checkout', '--quiet', pin.commit);
  await removeFolder(path.join(folder, '.git'));
}

export function ensureSource(pin, folder, { mirror, gitBase } = DEFAULT_ORIGINS) {
  return ensureFolder(folder, async (draft) => {
    const archive = path.join(mirror, pin.mirror.file);
    if (existsSync(archive)) return unpackArchive(pin, archive, draft);
    return fetchByGit(pin, gitBase, draft).catch((error) => {
      const cause = (error.stderr || error.message).trim().split('\n')[0];
      throw new SourceUnreachable(`${pin.id} is not in ${mirror}, and git failed: ${cause}`);
    });
  });
}
