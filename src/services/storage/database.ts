import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database, Reader, Table } from './database.types';

// Numbered by position, which `user_version` counts. Append only.
const MIGRATIONS = [
  ['recipes', 'summaries', 'searchText', 'tags', 'meta']
    .map(table => `CREATE TABLE ${table} (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`)
    .join('\n'),
];

interface Row {
  key: string;
  value: string;
}

async function openAndMigrate(name: string): Promise<SQLiteDatabase> {
  const sqlite = await openDatabaseAsync(`${name}.db`);
  await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  const version =
    (await sqlite.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('This library was saved by a newer version of the app.');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await sqlite.withTransactionAsync(() =>
      sqlite.execAsync(`${migration} PRAGMA user_version = ${index + 1};`),
    );
  }
  return sqlite;
}

function readerOf(sqlite: SQLiteDatabase): Reader {
  const pairs = (rows: Row[]): [string, string][] => rows.map(row => [row.key, row.value]);
  return {
    async get(table, keys) {
      const query = `SELECT key, value FROM ${table} WHERE key IN (SELECT value FROM json_each(?))`;
      const found = new Map(pairs(await sqlite.getAllAsync<Row>(query, [JSON.stringify(keys)])));
      return keys.map(key => found.get(key));
    },
    values: async table =>
      (await sqlite.getAllAsync<Row>(`SELECT value FROM ${table}`, [])).map(row => row.value),
    entries: async table => pairs(await sqlite.getAllAsync<Row>(`SELECT key, value FROM ${table}`, [])),
  };
}

async function runTransaction<T>(
  sqlite: SQLiteDatabase,
  work: Parameters<Database['transact']>[0],
): Promise<T> {
  const reader = readerOf(sqlite);
  const writes: [sql: string, values: string[]][] = [];
  const flush = async (): Promise<void> => {
    for (const [sql, values] of writes.splice(0)) await sqlite.runAsync(sql, values);
  };
  let result: unknown;
  await sqlite.withTransactionAsync(async () => {
    result = await work({
      get: (table, keys) => flush().then(() => reader.get(table, keys)),
      entries: table => flush().then(() => reader.entries(table)),
      values: table => flush().then(() => reader.values(table)),
      put: (table, key, value) =>
        writes.push([`INSERT OR REPLACE INTO ${table} VALUES (?, ?)`, [key, value]]),
      remove: (table, key) => writes.push([`DELETE FROM ${table} WHERE key = ?`, [key]]),
    });
    await flush();
  });
  return result as T;
}

export function createDatabase(name: string): Database {
  let connection: SQLiteDatabase | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  // expo-sqlite lets any query slip into an open transaction, so tasks take turns.
  const inTurn = <T>(task: (sqlite: SQLiteDatabase) => Promise<T>): Promise<T> => {
    const done = queue.then(async () => task((connection ??= await openAndMigrate(name))));
    queue = done.catch(() => undefined);
    return done;
  };
  return {
    get: (table: Table, keys) => inTurn(sqlite => readerOf(sqlite).get(table, keys)),
    entries: table => inTurn(sqlite => readerOf(sqlite).entries(table)),
    values: table => inTurn(sqlite => readerOf(sqlite).values(table)),
    transact: work => inTurn(sqlite => runTransaction(sqlite, work)),
    onOutsideChange: () => () => undefined,
  };
}
