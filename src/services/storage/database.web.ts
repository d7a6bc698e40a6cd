import type { IDBPTransaction } from 'idb';
import { type Database, type Reader, type Table, TABLES, type TouchedKeys } from './database.types';
import { connectIndexedDb, type Migration } from './indexedDb.web';

// Numbered by position. Append only.
const MIGRATIONS: Migration[] = [
  database => {
    for (const table of ['recipes', 'summaries', 'searchText', 'tags', 'meta'])
      database.createObjectStore(table);
  },
];

function readerOf(transaction: IDBPTransaction<unknown, Table[], IDBTransactionMode>): Reader {
  return {
    get(table, keys) {
      const store = transaction.objectStore(table);
      return Promise.all(keys.map(key => store.get(key) as Promise<string | undefined>));
    },
    values: table => transaction.objectStore(table).getAll() as Promise<string[]>,
    async entries(table) {
      const store = transaction.objectStore(table);
      const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return keys.map((key, index) => [key as string, values[index] as string]);
    },
  };
}

export function createDatabase(name: string): Database {
  const connect = connectIndexedDb(name, MIGRATIONS);
  const read = async (table: Table): Promise<Reader> => readerOf((await connect()).transaction([table]));
  const otherTabs = new BroadcastChannel(name);

  return {
    get: async (table, keys) => (await read(table)).get(table, keys),
    entries: async table => (await read(table)).entries(table),
    values: async table => (await read(table)).values(table),

    async transact(work) {
      const transaction = (await connect()).transaction([...TABLES], 'readwrite', { durability: 'strict' });
      const touched: TouchedKeys = {};
      const track = (table: Table, key: string, request: Promise<unknown>): void => {
        (touched[table] ??= []).push(key);
        // A failed request aborts the transaction, which reports it.
        request.catch(() => undefined);
      };
      const run = async (): Promise<Awaited<ReturnType<typeof work>>> => {
        try {
          return await work({
            ...readerOf(transaction),
            put: (table, key, value) => track(table, key, transaction.objectStore(table).put(value, key)),
            remove: (table, key) => track(table, key, transaction.objectStore(table).delete(key)),
          });
        } catch (error) {
          transaction.done.catch(() => undefined);
          if (!transaction.error) transaction.abort();
          throw error;
        }
      };
      const result = await run();
      await transaction.done;
      if (Object.keys(touched).length > 0) otherTabs.postMessage(touched);
      return result;
    },

    onOutsideChange(listener) {
      const relay = (event: MessageEvent<TouchedKeys>): void => listener(event.data);
      otherTabs.addEventListener('message', relay);
      return () => otherTabs.removeEventListener('message', relay);
    },
  };
}
