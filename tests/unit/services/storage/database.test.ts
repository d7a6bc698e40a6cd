import 'fake-indexeddb/auto';
import { openDB } from 'idb';
import { createDatabase as onSqlite } from '@/services/storage/database';
import { createDatabase as onIndexedDb } from '@/services/storage/database.web';
import { openDatabaseAsync } from '../../../support/expoSqliteOnNode';
import { memoryDatabase } from '../../../support/memoryServices';

jest.mock('expo-sqlite', () => require('../../../support/expoSqliteOnNode'));

// An open channel would keep Node running.
const NodeChannel = BroadcastChannel;
const channels = [];
global.BroadcastChannel = class extends NodeChannel {
  constructor(name) {
    super(name);
    channels.push(this);
  }
};
afterAll(() => channels.forEach(channel => channel.close()));

let count = 0;
const freshName = () => `library-${++count}`;

describe.each([
  ['SQLite', onSqlite],
  ['IndexedDB', onIndexedDb],
  ['the in-memory double', memoryDatabase],
])('the storage contract on %s', (_name, create) => {
  it('reads back what was written, in the order asked', async () => {
    const database = create(freshName());
    await database.transact(tx => {
      tx.put('recipes', 'a', `it's "Œufs" 🍳`);
      tx.put('recipes', `b'; --`, '2');
      tx.put('tags', 'a', 'tag');
    });
    expect(await database.get('recipes', [`b'; --`, 'none', 'a'])).toEqual([
      '2',
      undefined,
      `it's "Œufs" 🍳`,
    ]);
    expect(await database.entries('tags')).toEqual([['a', 'tag']]);
    expect(await database.values('tags')).toEqual(['tag']);
  });

  it('replaces and removes, and a transaction sees its own writes', async () => {
    const database = create(freshName());
    const seen = await database.transact(tx => {
      ['a', 'b'].forEach(key => tx.put('meta', key, 'old'));
      tx.put('meta', 'a', 'new');
      tx.remove('meta', 'b');
      return tx.entries('meta');
    });
    expect(seen).toEqual([['a', 'new']]);
  });

  it('writes nothing when the work fails', async () => {
    const database = create(freshName());
    const failing = database.transact(async tx => {
      tx.put('meta', 'a', '1');
      await tx.get('meta', ['a']);
      throw new Error('halfway');
    });
    await expect(failing).rejects.toThrow('halfway');
    expect(await database.entries('meta')).toEqual([]);
  });

  it('loses no update when transactions overlap', async () => {
    const database = create(freshName());
    const increment = () =>
      database.transact(async tx =>
        tx.put('meta', 'n', String(Number((await tx.get('meta', ['n']))[0] ?? 0) + 1)),
      );
    await Promise.all(Array.from({ length: 20 }, increment));
    expect(await database.get('meta', ['n'])).toEqual(['20']);
  });
});

describe.each([
  [
    'SQLite',
    onSqlite,
    async name => (await openDatabaseAsync(`${name}.db`)).execAsync('PRAGMA user_version = 99'),
  ],
  ['IndexedDB', onIndexedDb, async name => (await openDB(name, 99)).close()],
])('opening %s', (_name, create, markAsNewer) => {
  it('finds earlier data', async () => {
    const name = freshName();
    await create(name).transact(tx => tx.put('meta', 'a', '1'));
    expect(await create(name).get('meta', ['a'])).toEqual(['1']);
  });

  it('refuses a store from a newer release', async () => {
    const name = freshName();
    await markAsNewer(name);
    await expect(create(name).entries('meta')).rejects.toBeDefined();
  });
});

it('tells another tab which keys changed', async () => {
  const name = freshName();
  const heard = new Promise(resolve => onIndexedDb(name).onOutsideChange(resolve));
  await onIndexedDb(name).transact(tx => tx.put('tags', 'a', '1'));
  expect(await heard).toEqual({ tags: ['a'] });
});
