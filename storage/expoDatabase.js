import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './database.js';

export async function openExpoDatabase(name) {
  const sqlite = await openDatabaseAsync(name);
  return createDatabase({
    all: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
    run: (sql, parameters = []) => sqlite.runAsync(sql, parameters),
    exec: (sql) => sqlite.execAsync(sql),
    close: () => sqlite.closeAsync(),
  });
}
