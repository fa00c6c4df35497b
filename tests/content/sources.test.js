import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import {
  existsSync,
  globSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { create } from 'tar';
import { ensureFolder } from '../../tools/content/pipeline/folders.js';
import { ensureSource, SourceUnreachable } from '../../tools/content/pipeline/sources.js';

const scratch = mkdtempSync(path.join(os.tmpdir(), 'sources-'));
const inScratch = (...parts) => path.join(scratch, ...parts);
after(() => rmSync(scratch, { recursive: true }));

const upstream = inScratch('git', 'owner', 'words');
const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.org'];
const git = (...words) =>
  execFileSync('git', [...identity, ...words], { cwd: upstream, encoding: 'utf8' }).trim();

function commit(files) {
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(upstream, name), text);
  git('add', '.');
  git('commit', '--quiet', '--no-gpg-sign', '--message=Change');
  return git('rev-parse', 'HEAD');
}

mkdirSync(path.join(upstream, 'data'), { recursive: true });
mkdirSync(inScratch('mirror'));
git('init', '--quiet');
const pinned = commit({ 'data/1.txt': 'dharma', 'data/notes.md': 'unwanted', README: 'unwanted' });
const archive = inScratch('mirror', 'words.tar.br');
create({ file: archive, cwd: upstream, brotli: true, sync: true }, ['data/1.txt']);
commit({ 'data/1.txt': 'changed since' });

const PIN = {
  id: 'words',
  repo: 'owner/words',
  commit: pinned,
  paths: ['data/[0-9]*.txt'],
  mirror: { file: 'words.tar.br', sha256: hash('sha256', readFileSync(archive)) },
};
const NOWHERE = { mirror: inScratch('absent'), gitBase: inScratch('absent') };

for (const [origin, origins] of Object.entries({
  'the mirror': { ...NOWHERE, mirror: inScratch('mirror') },
  git: { ...NOWHERE, gitBase: inScratch('git') },
})) {
  test(`${origin} gives the pinned paths at the pinned commit, and nothing else`, async () => {
    const folder = inScratch(`from ${origin}`);
    await ensureSource(PIN, folder, origins);
    assert.deepEqual(globSync(['**', '.*'], { cwd: folder }).sort(), ['.', 'data', 'data/1.txt']);
    assert.equal(readFileSync(path.join(folder, 'data/1.txt'), 'utf8'), 'dharma');
    await ensureSource(PIN, folder, NOWHERE);
  });
}

test('an archive with another checksum is refused', async () => {
  const pin = { ...PIN, mirror: { ...PIN.mirror, sha256: '0'.repeat(64) } };
  const origins = { ...NOWHERE, mirror: inScratch('mirror') };
  await assert.rejects(ensureSource(pin, inScratch('altered'), origins), /pinned checksum/);
  assert.equal(existsSync(inScratch('altered')), false);
});

test('a source that is nowhere is reported as unreachable, with the cause', async () => {
  await assert.rejects(ensureSource(PIN, inScratch('missing'), NOWHERE), (error) => {
    assert.ok(error instanceof SourceUnreachable);
    assert.match(error.message, /words is not in .*absent, and git failed: .+/);
    return true;
  });
});

test('an interrupted step leaves nothing that passes for finished, and runs again', async () => {
  const folder = inScratch('step');
  const write = (name) => (draft) => writeFileSync(path.join(draft, name), '');
  await assert.rejects(
    ensureFolder(folder, (draft) => {
      write('half')(draft);
      throw new Error('interrupted');
    }),
    /interrupted/,
  );
  await ensureFolder(folder, write('whole'));
  assert.deepEqual(globSync('*', { cwd: folder }), ['whole']);
});
