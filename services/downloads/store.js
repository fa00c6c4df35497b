// The database of downloads: each pack's saved state, and the rows of those installed.
import { migrate } from '../../storage/migrate.js';
import { createQueue } from '../../storage/queue.js';
import { DOWNLOAD_MIGRATIONS, PACK_TABLES } from '../../storage/schema/downloads.js';

// SQLite's own words, which every platform passes on.
const DAMAGED = /malformed|not a database|unsupported file format/;

async function openMigrated(databaseFile) {
  const database = await databaseFile.open();
  try {
    // The file shrinks as rows go. A file with tables already has the setting, which costs a write.
    const { page_count: pages } = await database.get('PRAGMA page_count');
    if (pages === 0) await database.exec('PRAGMA auto_vacuum = FULL');
    return await migrate(database, DOWNLOAD_MIGRATIONS);
  } catch (error) {
    await database.close();
    throw error;
  }
}

/**
 * `databaseFile` is { open, remove }. All that it holds can be downloaded again, so a damaged file
 * is replaced by an empty one, and `onLoss` hears of it.
 */
export function createPackStore({ databaseFile, files, onLoss }) {
  let database = null;
  let replacements = 0;

  // Any write made during an import would join its transaction, and any open read would stop a
  // pack from being attached or detached.
  const asOnlyWriter = createQueue();
  const asOnlyReader = createQueue();

  async function replaceFile() {
    await database?.close();
    database = null;
    await databaseFile.remove();
    database = await openMigrated(databaseFile);
    replacements++;
    onLoss();
  }

  /** Work that meets damage is done again on a new file. */
  async function recovering(work) {
    const before = replacements;
    try {
      return await work();
    } catch (error) {
      if (!DAMAGED.test(error.message)) throw error;
      await asOnlyWriter(() => asOnlyReader(() => replacements === before && replaceFile()));
      return work();
    }
  }

  const reading = (work) => recovering(() => asOnlyReader(work));
  const writing = (work) => recovering(() => asOnlyWriter(work));
  const read = (sql, parameters) => reading(() => database.all(sql, parameters));

  const writeState = ({ id, sha256 }, status, problem = null) =>
    database.run('REPLACE INTO download VALUES (?, ?, ?, ?)', [id, sha256, status, problem]);

  // In batches, so that searches are answered between them.
  async function copyTable(packId, { name, key, values, batch }, signal) {
    const rowsFrom = `FROM pack.${name} WHERE ${key} >= ? ORDER BY ${key}`;
    let next = await database.get(`SELECT ${key} AS key FROM pack.${name} ORDER BY ${key} LIMIT 1`);
    while (next) {
      await database.run(
        `INSERT INTO main.${name} SELECT ?, ${key}, ${values} ${rowsFrom} LIMIT ${batch}`,
        [packId, next.key],
      );
      if (signal.aborted) throw new Error('The import was cancelled.');
      next = await database.get(`SELECT ${key} AS key ${rowsFrom} LIMIT 1 OFFSET ${batch}`, [
        next.key,
      ]);
    }
  }

  async function copyPack(pack, signal) {
    const present = await database.all('SELECT name FROM pack.sqlite_schema');
    for (const table of PACK_TABLES) {
      if (present.some(({ name }) => name === table.name)) await copyTable(pack.id, table, signal);
    }
    await writeState(pack, 'installed');
  }

  return {
    open: () => writing(async () => (database ??= await openMigrated(databaseFile))),

    /** Sees the rows of an unfinished import too: ask only about packs that are installed. */
    read,

    savedStates: () => read('SELECT pack_id AS id, sha256, status, problem FROM download'),

    saveState: (pack, status, problem) => writing(() => writeState(pack, status, problem)),

    /** Copies a downloaded pack's rows and marks it installed, in one transaction. */
    install: (pack, signal) =>
      writing(async () => {
        try {
          await asOnlyReader(() => files.attach(pack.remotePath, database));
          await database.transaction(() => copyPack(pack, signal));
        } finally {
          // It may never have been attached.
          await asOnlyReader(() => database.exec('DETACH pack')).catch(() => {});
        }
      }),

    /** A batch to a transaction, so that even a nearly full device has room for the journal. */
    async removeRows(packId) {
      for (const { name, key, batch } of PACK_TABLES) {
        const sql = `DELETE FROM main.${name} WHERE pack_id = ?1
          AND ${key} IN (SELECT ${key} FROM main.${name} WHERE pack_id = ?1 LIMIT ${batch})`;
        while ((await writing(() => database.run(sql, [packId]))).changes === batch);
      }
    },
  };
}
