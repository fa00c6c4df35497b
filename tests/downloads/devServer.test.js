import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { readCatalogue } from '../../services/downloads/catalogue.js';
import { openServices } from '../../tools/openServices.js';
import { ROOT } from '../../tools/paths.js';
import { NEEDS_SOURCES } from '../support/content.js';

async function freePort() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const listening = (server) =>
  new Promise((resolve, reject) => {
    server.stdout.on('data', (text) => text.includes('Waiting on') && resolve());
    server.on('exit', () => reject(new Error('The server ended.')));
  });

test(
  'npm start serves the packs, in ranges, where a phone is told to look',
  NEEDS_SOURCES,
  async (t) => {
    const port = await freePort();
    const server = spawn(process.execPath, ['tools/start.js', '--localhost', '--port', port], {
      cwd: ROOT,
      env: { ...process.env, CI: '1', BROWSER: 'none' },
      stdio: ['ignore', 'pipe', 'ignore'],
      detached: true,
    });
    t.after(() => process.kill(-server.pid));
    await listening(server);

    const headers = { 'Expo-Platform': 'android', Accept: 'application/json' };
    const { extra } = await (await fetch(`http://localhost:${port}`, { headers })).json();
    const [pack] = await readCatalogue((await openServices()).content);
    const url = `http://${extra.expoClient.hostUri}/packs/${pack.remotePath}`;
    assert.equal((await (await fetch(`${url}.json`)).json()).sha256, pack.sha256);
    const range = await fetch(url, { headers: { Range: 'bytes=0-5' } });
    assert.equal(range.headers.get('Content-Range'), `bytes 0-5/${pack.sizeBytes}`);
    assert.equal(await range.text(), 'SQLite');
  },
);
