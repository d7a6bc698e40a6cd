import { randomBytes } from 'node:crypto';
import { buildApp } from '@server/app';
import { openDatabase } from '@server/database/open';
import { createClient } from '@/services/api/client';
import { createCredentialStore } from '@/services/credentials/credentialStore.web';
import { readRecipes } from '@/services/storage/records';
import { readOneThroughGate } from '@/store/library/read';
import { selectDrafts, selectSavedRecipes } from '@/store/library/selectors';
import { saveEdit } from '@/store/library/write';
import { joinLibrary } from '@/store/sync/libraryKey';
import { syncNow } from '@/store/sync/run';
import { memoryDatabase } from './memoryServices';
import { content, openTestStore } from './testStore';

export const newSecret = () => randomBytes(16).toString('hex');

/** The real server in this process, in memory unless `location` says otherwise. Set `clock.now` to move time. */
export async function openBackend({ location = { file: ':memory:' }, ...options }: Record<string, any> = {}) {
  const clock = { now: Date.parse('2027-01-01T10:00:00Z') };
  const database = await openDatabase(location);
  const app = await buildApp({ database, quotaBytes: 2 ** 30, now: () => clock.now, ...options });
  app.addHook('onClose', () => database.destroy());

  /** Registers an install, and returns a way to call the API as it. */
  const register = async (fields = {}) => {
    const identity = { credential: newSecret(), libraryKey: newSecret(), ...fields };
    await app.inject({ method: 'POST', url: '/installs', payload: identity });
    return { ...identity, ...callsAs(app, identity.credential) };
  };
  return { app, database, clock, register, close: () => app.close() };
}

export function callsAs(app, credential) {
  const headers = { authorization: `Bearer ${credential}` };
  const post = (url, payload) => app.inject({ method: 'POST', url, headers, payload });
  return {
    post,
    get: (url, query = {}) => app.inject({ url, query, headers }),
    pull: async (since = null) => (await post('/sync/pull', { since })).json(),
    push: async (records, since = null) => (await post('/sync/push', { records, since })).json(),
  };
}

/** Carries one of axios's requests to the server without a socket. */
export async function deliver(app, { method, url, params, data, headers }, remoteAddress = '127.0.0.1') {
  const reply = await app.inject({
    method,
    url,
    query: params,
    payload: data,
    headers: { ...headers },
    remoteAddress,
  });
  return { status: reply.statusCode, headers: reply.headers, data: reply.body };
}

/** The app's real API client. Give it a `serverUrl`, or an axios `adapter`. */
export function openClient({ database = memoryDatabase(), ...options }: Record<string, any>) {
  const credentials = createCredentialStore(database);
  return createClient({ serverUrl: '', credentials, newSecret, isOnline: async () => true, ...options });
}

/** The real store on the real client. */
export async function openDevice({ serverUrl = '', adapter, ...services }: Record<string, any>) {
  const { database = memoryDatabase(), isOnline = async () => true } = services;
  const api = openClient({ serverUrl, adapter, database, isOnline });
  const device = await openTestStore({ ...services, database, api });
  const { dispatch, getState } = device;
  const sync = async () => {
    await dispatch(syncNow());
    return getState().sync;
  };
  return {
    ...device,
    api,
    sync,
    saved: () => selectSavedRecipes(getState()),
    drafts: () => selectDrafts(getState()),
    stored: async id => (await readRecipes(database, [id]))[0]!,
    async edit(id, fields) {
      const { recipe } = await dispatch(readOneThroughGate(id, 'edit'));
      await dispatch(saveEdit(recipe!, content(fields)));
    },
    async join(other) {
      const failure = await dispatch(joinLibrary(await other.api.libraryKey()));
      if (failure) throw new Error(`Could not join: ${failure}`);
      await sync();
    },
  };
}

const TABLES = ['libraries', 'installs', 'records', 'marks'];

/** Copies the whole database, and returns a function that puts the copy back. */
export async function backUp(database) {
  const copy: [string, unknown[]][] = [];
  for (const table of TABLES) copy.push([table, await database.selectFrom(table).selectAll().execute()]);
  return async () => {
    await wipe(database);
    for (const [table, rows] of copy)
      if (rows.length > 0) await database.insertInto(table).values(rows).execute();
  };
}

export const wipe = database => database.deleteFrom('libraries').execute();
