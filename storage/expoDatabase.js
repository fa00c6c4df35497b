import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './database.js';

/** For databases that can be made again. See tools/withoutContentBackup.cjs. */
export const REPLACEABLE_FOLDER = `${defaultDatabaseDirectory}/replaceable`;

/**
 * Preparing and finalizing are two of a query's five round trips, so statements are kept for their
 * next use. One serves a single query at a time; closing the database finalizes them all.
 */
function withPreparedStatements(sqlite) {
  const idle = new Map();
  return async (sql, parameters) => {
    if (!idle.has(sql)) idle.set(sql, []);
    const statement = idle.get(sql).pop() ?? (await sqlite.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync(parameters)).getAllAsync();
      idle.get(sql).push(statement);
      return rows;
    } catch (error) {
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  };
}

export async function openExpoDatabase(name, folder) {
  const sqlite = await openDatabaseAsync(name, {}, folder);
  const query = withPreparedStatements(sqlite);
  return createDatabase({
    sqlite,
    all: (sql, parameters = []) => query(sql, parameters),
    run: (sql, parameters = []) => sqlite.runAsync(sql, parameters),
    exec: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  });
}

/** A database that may be deleted and made again, as the user's records never are. */
export const replaceableFile = (name) => ({
  open: () => openExpoDatabase(name, REPLACEABLE_FOLDER),
  remove: () => deleteDatabaseAsync(name, REPLACEABLE_FOLDER),
});
