import { createQueue } from './queue.js';

/**
 * Completes a platform's connection ({ all, run, exec, close }, all asynchronous, with parameters
 * as an array) into the database that services are handed. Transactions run one after another.
 */
export function createDatabase(connection) {
  const inTurn = createQueue();

  async function transact(work) {
    await connection.exec('BEGIN');
    try {
      const result = await work();
      await connection.exec('COMMIT');
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back.
      await connection.exec('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    ...connection,
    get: async (sql, parameters) => (await connection.all(sql, parameters))[0] ?? null,
    transaction: (work) => inTurn(() => transact(work)),
  };
}
