import { DatabaseSync } from 'node:sqlite';
import { createDatabase } from './database.js';

export function openNodeDatabase(path, { readOnly = false } = {}) {
  const sqlite = new DatabaseSync(path, { readOnly });
  return createDatabase({
    all: async (sql, parameters = []) => sqlite.prepare(sql).all(...parameters),
    run: async (sql, parameters = []) => sqlite.prepare(sql).run(...parameters),
    exec: async (sql) => sqlite.exec(sql),
    close: async () => sqlite.close(),
  });
}
