import { DatabaseSync } from 'node:sqlite';

/** Writes a new SQLite file as fast as it can: an interrupted file is thrown away, not repaired. */
export function openTableWriter(file) {
  const sqlite = new DatabaseSync(file);
  sqlite.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; BEGIN');
  return {
    /** Creates tables and indexes from SQL. */
    create: (schema) => sqlite.exec(schema),

    /** Inserts rows: objects that share their keys, which are the column names. */
    insert(table, rows) {
      let columns;
      let statement;
      for (const row of rows) {
        columns ??= Object.keys(row);
        statement ??= sqlite.prepare(
          `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
        );
        statement.run(...columns.map((column) => row[column] ?? null));
      }
    },

    close() {
      sqlite.exec('COMMIT; VACUUM');
      sqlite.close();
    },
  };
}
