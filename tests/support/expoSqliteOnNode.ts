import Sqlite from 'better-sqlite3';

/** The part of expo-sqlite that the app calls, on a real SQLite. Opening a name again gives the same data. */
const databases = new Map();

export function provideDatabase(name, bytes) {
  databases.set(name, new Sqlite(bytes));
}

export async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new Sqlite(':memory:'));
  const sqlite = databases.get(name);
  return {
    execAsync: async sql => void sqlite.exec(sql),
    runAsync: async (sql, values = []) => sqlite.prepare(sql).run(values),
    getAllAsync: async (sql, values = []) => sqlite.prepare(sql).all(values),
    getFirstAsync: async (sql, values = []) => sqlite.prepare(sql).get(values) ?? null,
    async withTransactionAsync(task) {
      try {
        sqlite.exec('BEGIN');
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
