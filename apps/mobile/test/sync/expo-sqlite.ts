import Database from 'better-sqlite3';

/** The calls of expo-sqlite that the outbox makes, over a real SQLite file. Each one yields, as on a phone. */
export async function openDatabaseAsync(path) {
  const db = new Database(path);
  const later =
    (call) =>
    (sql, ...values) =>
      Promise.resolve().then(() => call(sql, values));
  const execAsync = later((sql) => db.exec(sql));
  return {
    execAsync,
    closeAsync: later(() => db.close()),
    runAsync: later((sql, values) => db.prepare(sql).run(values)),
    getFirstAsync: later((sql, values) => db.prepare(sql).get(values)),
    getAllAsync: later((sql, values) => db.prepare(sql).all(values)),
    async withTransactionAsync(task) {
      await execAsync('begin');
      try {
        await task();
        await execAsync('commit');
      } catch (error) {
        await execAsync('rollback');
        throw error;
      }
    },
  };
}
