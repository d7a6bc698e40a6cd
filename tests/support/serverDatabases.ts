import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function onPostgres(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function newSqlite() {
  const folder = mkdtempSync(path.join(tmpdir(), 'recipe-server-'));
  return {
    location: { file: path.join(folder, 'recipe-library.sqlite') },
    settings: { DATA_DIR: folder },
    remove: async () => rmSync(folder, { recursive: true, force: true }),
  };
}

async function newPostgres() {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await onPostgres(`CREATE DATABASE ${name}`);
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL!), { pathname: name }).href;
  return {
    location: { url },
    settings: { DATABASE_URL: url },
    remove: () => onPostgres(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** `[name, create]` for each kind of database at hand: PostgreSQL only when TEST_DATABASE_URL is set. */
export const DATABASES: [string, () => any][] = [['SQLite', newSqlite]];
if (process.env.TEST_DATABASE_URL) DATABASES.push(['PostgreSQL', newPostgres]);
