import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { type Dialect, Kysely, Migrator, PostgresDialect, SqliteAdapter, SqliteDialect } from 'kysely';
import pg from 'pg';
import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

/** A SQLite file (or `:memory:`), or a PostgreSQL URL. */
export type DatabaseLocation = { file: string } | { url: string };

// Kysely migrates SQLite outside a transaction, so a crash would leave half a schema behind.
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function sqliteDialect(file: string): Dialect {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // What a push acknowledges has to outlive a power cut.
  database.pragma('synchronous = FULL');
  return Object.assign(new SqliteDialect({ database }), { createAdapter: () => new AtomicSqliteAdapter() });
}

function postgresDialect(connectionString: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The query on it fails, and the pool opens another.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (!error) return;
  await database.destroy();
  const isNewer = String(error).includes('previously executed migration');
  throw isNewer ? new Error('it was written by a newer release') : error;
}

export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  try {
    const dialect = 'url' in location ? postgresDialect(location.url) : sqliteDialect(location.file);
    const database: Database = new Kysely({ dialect });
    await migrate(database);
    return database;
  } catch (cause) {
    // The URL may hold a password.
    const name = 'url' in location ? 'at DATABASE_URL' : location.file;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`the database ${name} cannot be opened: ${message || code}`, { cause });
  }
}
