import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './database.js';

/** For databases that can be made again. See tools/withoutContentBackup.cjs. */
export const REPLACEABLE_FOLDER = `${defaultDatabaseDirectory}/replaceable`;

export async function openExpoDatabase(name, folder) {
  const sqlite = await openDatabaseAsync(name, {}, folder);
  return createDatabase({
    sqlite,
    all: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    run: (sql, parameters = []) => sqlite.runAsync(sql, parameters),
    exec: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  });
}
