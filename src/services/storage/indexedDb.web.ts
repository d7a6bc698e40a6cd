import { type IDBPDatabase, openDB } from 'idb';

export type Migration = (database: IDBPDatabase) => void;

/** Returns a function that gives the open connection. A database's version counts its migrations. */
export function connectIndexedDb(
  name: string,
  migrations: readonly Migration[],
): () => Promise<IDBPDatabase> {
  let connection: Promise<IDBPDatabase> | undefined;
  const forget = (): void => {
    connection = undefined;
  };
  return () => {
    connection ??= openDB(name, migrations.length, {
      upgrade: (database, version) => migrations.slice(version).forEach(migrate => migrate(database)),
      // A newer release in another tab waits for this one to let go.
      blocking: () => {
        void connection?.then(database => database.close());
        forget();
      },
      terminated: forget,
    });
    connection.catch(forget);
    return connection;
  };
}
