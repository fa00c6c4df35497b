import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { openDownloads } from '../../../services/downloads/index.js';
import { openUserRecords } from '../../../services/userRecords.js';
import { createDatabase } from '../../../storage/database.js';
import { openNodeDatabase } from '../../../storage/nodeDatabase.js';
import { PACK_TABLES } from '../../../storage/schema/downloads.js';
import { PACK_SCHEMA } from '../../../storage/schema/packs.js';
import { APTE, FRIS, headwordId, PICTURES, scratchFolder } from './packs.js';
import { local } from './platforms.js';

const TRANSITIONS = {
  notInstalled: ['downloading'],
  downloading: ['installed', 'failed', 'notInstalled'],
  failed: ['downloading'],
  installed: ['notInstalled'],
};
const FAVOURITE = { id: headwordId(3), key: 'Darma' };

async function contentWith(packs) {
  const content = openNodeDatabase(':memory:');
  await content.exec(PACK_SCHEMA);
  for (const { id, remotePath, sizeBytes, sha256 } of packs) {
    await content.run('INSERT INTO pack VALUES (?, ?, ?, ?)', [id, remotePath, sizeBytes, sha256]);
  }
  return content;
}

async function newDevice() {
  const folder = scratchFolder();
  mkdirSync(path.join(folder, 'packs'));
  await (await recordsIn(folder)).favourites.add(FAVOURITE);
  return folder;
}

const recordsIn = (folder) =>
  openUserRecords({ user: openNodeDatabase(path.join(folder, 'user.db')) });

/** Calls `app.afterWrite(sql)` after each statement that is not a query. */
function watchedDatabase(app, file) {
  const connection = openNodeDatabase(file);
  const watched = (method) => async (sql, parameters) => {
    const result = await connection[method](sql, parameters);
    await app.afterWrite?.(sql);
    return result;
  };
  return createDatabase({ ...connection, run: watched('run'), exec: watched('exec') });
}

/** Starts the downloads on a new device, or on the one whose files are in `folder`. */
export async function launch({
  folder,
  platform = local,
  packs = [APTE, FRIS, PICTURES],
  online = true,
  tickMs = 1,
} = {}) {
  folder ??= await newDevice();
  const app = { folder, online, states: {}, changes: [], ...platform(folder) };
  const file = path.join(folder, 'downloads.db');
  const downloads = await openDownloads({
    content: await contentWith(packs),
    databaseFile: {
      open: async () => (app.database = watchedDatabase(app, file)),
      remove: async () => rmSync(file),
    },
    files: app.files,
    source: app.source,
    isOnline: async () => app.online,
    tickMs,
    onChange(id, state) {
      app.changes.push({ id, from: app.states[id]?.status, ...state });
      app.states[id] = state;
    },
  });

  return Object.assign(app, downloads, {
    async install(pack) {
      assert.equal(await downloads.download(pack.id), null);
      await downloads.idle();
    },

    /** The files as a force-quit at this moment would leave them, journals included. */
    filesAtQuit() {
      const copy = scratchFolder();
      cpSync(folder, copy, { recursive: true });
      return copy;
    },

    /** The pack ends in this state by legal steps, with all of its rows or none, and nothing else. */
    async assertEndsAs(pack, status, problem = null) {
      await downloads.idle();
      const state = app.states[pack.id];
      assert.deepEqual([state.status, state.problem], [status, problem]);
      for (const { from, status: to } of app.changes) {
        assert.ok(!from || from === to || TRANSITIONS[from].includes(to), `${from} to ${to}`);
      }
      const counts = PACK_TABLES.map(
        ({ name }) => `(SELECT count(*) FROM ${name} WHERE pack_id = ?1)`,
      );
      const { rows } = await app.database.get(`SELECT ${counts.join(' + ')} AS rows`, [pack.id]);
      assert.equal(rows, status === 'installed' ? pack.rowCount : 0);
      assert.deepEqual(readdirSync(path.join(folder, 'packs')), []);
      const [favourite] = await (await recordsIn(folder)).favourites.list();
      assert.equal(favourite.headwordId, FAVOURITE.id);
    },
  });
}

export async function until(isSo) {
  for (let waited = 0; !(await isSo()); waited += 5) {
    assert.ok(waited < 30_000, `Never so: ${isSo}`);
    await sleep(5);
  }
}
