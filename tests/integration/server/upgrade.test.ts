import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '@server/database/open';
import { fromPullReply } from '@/core/sync/protocol';
import { newSqlite } from '../../support/serverDatabases';
import { at, recipeRecord } from '../../support/syncRecords';
import { callsAs, newSecret, openBackend } from '../../support/testBackend';

// Written by release 1, for a device that holds these. Never write the file again: add another beside it.
const FIXTURE = path.join(__dirname, '../../data/v1/server.sqlite');
const CREDENTIAL = '1'.repeat(32);
const LIBRARY_KEY = '2'.repeat(32);
const CURSOR = 'a986c4c9-b093-443e-bdd4-5eb6a6f014d5.3.2YXSnJWibldY';

let storage;
beforeEach(() => {
  storage = newSqlite();
  copyFileSync(FIXTURE, storage.location.file);
});
afterEach(() => storage.remove());

test('a database of release 1 keeps its records, credential, key, cursor and trial date', async () => {
  const backend = await openBackend({ location: storage.location });
  backend.clock.now += 86_400_000;
  const cook = callsAs(backend.app, CREDENTIAL);
  const [tag, recipe, tombstone] = fromPullReply(await cook.pull()).records;
  expect([tag, recipe, tombstone]).toMatchObject([
    { name: 'Dinner' },
    {
      title: 'Crème brûlée',
      rating: 4,
      tagIds: [tag!.id],
      photo: '/9j/2Q==',
      ingredients: [{ text: '4 egg yolks' }, { text: '500 ml cream' }],
    },
    { deleted: true },
  ]);
  expect((await cook.get('/entitlement')).json().installDate).toBe(at('10:00'));
  expect(
    (await cook.post('/library/join', { credential: newSecret(), libraryKey: LIBRARY_KEY })).statusCode,
  ).toBe(204);

  await cook.push([recipeRecord({ title: 'New' })]);
  expect(await cook.pull(CURSOR)).toMatchObject({ recipes: [{ title: 'New' }], tags: [] });
  await backend.close();
});

test('a database of a later release is refused', async () => {
  const database: any = await openDatabase(storage.location);
  await database
    .insertInto('kysely_migration')
    .values({ name: '9999-later', timestamp: '2099-01-01' })
    .execute();
  await database.destroy();
  await expect(openDatabase(storage.location)).rejects.toThrow('written by a newer release');
});
