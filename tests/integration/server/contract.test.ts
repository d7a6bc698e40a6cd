import { DATABASES } from '../../support/serverDatabases';
import { at, recipeRecord, tagRecord } from '../../support/syncRecords';
import { backUp, callsAs, newSecret, openBackend } from '../../support/testBackend';

const outcomes = reply => reply.results.map(result => result.outcome);
const titles = reply => reply.recipes.map(recipe => recipe.title);
const photoOf = length => ({ photoPath: 'dish.jpg', photo: 'A'.repeat(length) });

describe.each(DATABASES)('on %s', (_name, createDatabase) => {
  let storage, backend, cook;
  beforeAll(async () => {
    storage = await createDatabase();
    backend = await openBackend({ location: storage.location, quotaBytes: 5_000_000 });
  });
  beforeEach(async () => {
    backend.clock.now = Date.parse(at('10:00'));
    cook = await backend.register();
  });
  afterAll(async () => {
    await backend.close();
    await storage.remove();
  });

  describe('sync', () => {
    test('a pull returns recipes, tags, lines and tombstones, and then only what is new', async () => {
      const text = "Crème 🍲 '); DROP TABLE records; -- \u0000 \ud800";
      const soup = recipeRecord({ title: text, ingredients: ['a', 'b'], ...photoOf(8) });
      const gone = recipeRecord({ deleted: true, title: '' });
      await cook.push([soup, tagRecord(), gone]);

      const first = await cook.pull();
      expect(first).toMatchObject({
        more: false,
        recipes: [{ id: soup.id, title: text, photo: 'AAAAAAAA' }],
        tags: [{ name: 'Dinner' }],
        ingredientLines: [
          { recipeId: soup.id, order: 0, text: 'a' },
          { recipeId: soup.id, order: 1, text: 'b' },
        ],
        stepLines: [{ recipeId: soup.id, text: 'Simmer.' }],
        tombstones: [{ kind: 'recipe', id: gone.id, deleted: true }],
      });
      expect(await cook.pull(first.since)).toMatchObject({ since: first.since, recipes: [], tombstones: [] });
      await cook.push([recipeRecord({ title: 'Old but new here', updatedAt: '2020-01-01T00:00:00Z' })]);
      expect(titles(await cook.pull(first.since))).toEqual(['Old but new here']);
    });

    test('the later version wins whole, in whichever order they arrive', async () => {
      const early = recipeRecord({ ingredients: ['a', 'b', 'c'], ...photoOf(8) });
      const late = recipeRecord({ id: early.id, title: 'Late', updatedAt: at('09:30'), ingredients: ['z'] });
      expect(outcomes(await cook.push([early, late, early, late]))).toEqual([
        'accepted',
        'accepted',
        'stale',
        'accepted',
      ]);
      expect(outcomes(await cook.push([early]))).toEqual(['stale']);
      expect(await cook.pull()).toMatchObject({
        recipes: [{ title: 'Late', photo: null }],
        ingredientLines: [{ text: 'z' }],
      });
    });

    test('equal stamps have the same winner in either order', async () => {
      const one = recipeRecord({ title: 'One' });
      const two = { ...one, title: 'Two' };
      const other = await backend.register();
      await cook.push([one, two]);
      await other.push([two, one]);
      expect(titles(await cook.pull())).toEqual(titles(await other.pull()));
    });

    test('a tombstone holds against an older edit', async () => {
      const soup = recipeRecord();
      await cook.push([{ ...soup, deleted: true, updatedAt: at('09:30') }]);
      expect(outcomes(await cook.push([soup]))).toEqual(['stale']);
      expect(await cook.pull()).toMatchObject({
        recipes: [],
        ingredientLines: [],
        tombstones: [{ id: soup.id }],
      });
    });

    test('a push without the bytes of an unchanged photo keeps them', async () => {
      const soup = recipeRecord(photoOf(8));
      await cook.push([soup]);
      await cook.push([{ ...soup, photo: null, rating: 4, updatedAt: at('09:30') }]);
      expect((await cook.pull()).recipes).toMatchObject([{ rating: 4, photo: soup.photo }]);
    });

    test('a stamp more than five minutes ahead is refused, and the one offered is taken', async () => {
      const records = [recipeRecord({ updatedAt: at('10:05') }), recipeRecord({ updatedAt: at('10:05:01') })];
      const reply = await cook.push(records);
      expect(outcomes(reply)).toEqual(['accepted', 'ahead']);
      expect(reply.nextStamp).toBe(at('10:05:00.001'));
      expect(outcomes(await cook.push([{ ...records[1], updatedAt: reply.nextStamp }]))).toEqual([
        'accepted',
      ]);
    });

    test.each([
      ['photoPath', { photoPath: '../../recipes.db' }],
      ['photo', photoOf(1_000_004)],
      ['photo', { photoPath: 'dish.jpg', photo: '<svg onload>' }],
      ['title', { title: '' }],
      ['title', { title: 'x'.repeat(201) }],
      ['id', { id: '__proto__' }],
      ['updatedAt', { updatedAt: 'yesterday' }],
      ['rating', { rating: 6 }],
      ['steps', { steps: Array(1001).fill('Stir.') }],
      ['kind', { kind: 'menu' }],
    ])('a bad %s refuses that record and no other', async (field, fields) => {
      const { results } = await cook.push([recipeRecord(fields), null, recipeRecord({ title: 'Good' })]);
      expect(results).toMatchObject([
        { outcome: 'invalid', message: expect.stringContaining(`${field}: `) },
        { outcome: 'invalid' },
        { outcome: 'accepted' },
      ]);
      expect(titles(await cook.pull())).toEqual(['Good']);
    });

    test('a source that is not a web link is dropped', async () => {
      await cook.push([recipeRecord({ sourceUrl: 'javascript:alert(1)' })]);
      expect((await cook.pull()).recipes).toMatchObject([{ sourceUrl: null }]);
    });

    test('malformed and oversized requests are refused with the reason', async () => {
      const refused = await cook.post('/sync/push', { records: Array(501).fill({}) });
      expect([refused.statusCode, refused.json().message]).toEqual([
        400,
        'records: expected a list of at most 500',
      ]);
      expect((await cook.post('/sync/push', {})).statusCode).toBe(400);
      expect((await cook.post('/sync/pull', { since: {} })).statusCode).toBe(400);
      expect((await cook.post('/sync/push', { records: ['x'.repeat(11_000_000)] })).statusCode).toBe(413);
    });

    test('pages stay near 2 MB and together hold everything', async () => {
      await cook.push(['a', 'b', 'c', 'd', 'e'].map(title => recipeRecord({ title, ...photoOf(900_000) })));
      const pages: string[][] = [];
      for (let page: any = { more: true }; page.more;)
        pages.push(titles((page = await cook.pull(page.since))));
      expect(pages).toEqual([['a', 'b'], ['c', 'd'], ['e']]);
    });

    test('a full library answers 507, and a deletion makes room', async () => {
      const records = Array.from({ length: 6 }, () => recipeRecord(photoOf(900_000)));
      const full = await cook.post('/sync/push', { records });
      expect([full.statusCode, outcomes(full.json()).slice(4)]).toEqual([507, ['accepted', 'overQuota']]);
      const tombstone = { ...records[0], deleted: true, updatedAt: at('09:30') };
      expect(outcomes(await cook.push([tombstone, records[5]]))).toEqual(['accepted', 'accepted']);
    });

    test('a push moves the cursor only for a device that had everything', async () => {
      const { since } = await cook.pull();
      const current = await cook.push([recipeRecord({ title: 'First' })], since);
      const behind = await cook.push([recipeRecord({ title: 'Second' })], since);
      expect([current.more, behind.more]).toEqual([false, true]);
      expect(titles(await cook.pull(current.since))).toEqual(['Second']);
      expect(titles(await cook.pull(behind.since))).toEqual(['First', 'Second']);
    });

    test('a reader skips nothing while pushes of all sizes race', async () => {
      // On PostgreSQL, a second server with connections of its own.
      const second = storage.location.url ? await openBackend({ location: storage.location }) : null;
      const writers = [cook, second ? callsAs(second.app, cook.credential) : cook];
      const batches = Array.from({ length: 40 }, (_, n) =>
        Array.from({ length: n % 4 ? 1 : 150 }, () => recipeRecord()),
      );
      let isPushing = true;
      const pushing = Promise.all(batches.map((batch, n) => writers[n % 2].push(batch))).finally(
        () => (isPushing = false),
      );

      const received: string[] = [];
      for (let page: any = {}, isLast = false; !isLast || page.more;) {
        isLast = !isPushing;
        page = await cook.pull(page.since);
        received.push(...page.recipes.map(recipe => recipe.id));
      }
      await pushing;
      await second?.close();
      expect(received.sort()).toEqual(
        batches
          .flat()
          .map(record => record.id)
          .sort(),
      );
    });

    test('a restored backup gets a new epoch, even after newer pushes have reused its numbers', async () => {
      const restore = await backUp(backend.database);
      const before = await cook.push([recipeRecord({ title: 'Lost' })]);
      await restore();
      await cook.push([recipeRecord({ title: 'After' })]);
      const after = await cook.pull(before.since);
      expect(after.epoch).not.toBe(before.epoch);
      expect(titles(after)).toEqual(['After']);
    });
  });

  describe('identity', () => {
    test('every call needs a registered credential, and the library key is not one', async () => {
      for (const { post, get } of ['', newSecret(), cook.libraryKey].map(secret =>
        callsAs(backend.app, secret),
      )) {
        const replies = await Promise.all([
          ...['/sync/pull', '/sync/push', '/library/join'].map(url => post(url, {})),
          ...['/entitlement', '/import/fetch', '/import/fetch-photo'].map(url => get(url)),
        ]);
        expect(replies.map(reply => reply.statusCode)).toEqual(Array(6).fill(401));
      }
    });

    test('no install reads or writes another library, even with its ids and cursor', async () => {
      const { since } = await cook.pull();
      const soup = recipeRecord();
      await cook.push([soup]);
      const stranger = await backend.register();
      expect(titles(await stranger.pull(since))).toEqual([]);
      await stranger.push([{ ...soup, deleted: true, updatedAt: at('09:59') }], since);
      expect(titles(await cook.pull())).toEqual(['Barley soup']);
    });

    test('secrets are stored only as hashes', async () => {
      const { credential, libraryKey, deviceHash } = await backend.register({ deviceHash: newSecret() });
      const read = table => backend.database.selectFrom(table).selectAll().execute();
      const stored = JSON.stringify([await read('installs'), await read('libraries')]);
      expect([credential, libraryKey, deviceHash].filter(secret => stored.includes(secret))).toEqual([]);
    });

    test('registering again changes nothing', async () => {
      await cook.push([recipeRecord()]);
      backend.clock.now += 1000;
      await backend.register({ credential: cook.credential, libraryKey: cook.libraryKey });
      expect(titles(await cook.pull())).toEqual(['Barley soup']);
      expect((await cook.get('/entitlement')).json().installDate).toBe(at('10:00'));
    });

    test('joining opens the library and keeps the earlier install date', async () => {
      await cook.push([recipeRecord()]);
      const older = await backend.register();
      await older.get('/entitlement', { installDate: at('01:00') });
      const credential = newSecret();
      expect((await older.post('/library/join', { credential, libraryKey: newSecret() })).statusCode).toBe(
        404,
      );
      expect(
        (await older.post('/library/join', { credential, libraryKey: cook.libraryKey })).statusCode,
      ).toBe(204);
      expect(titles(await callsAs(backend.app, credential).pull())).toEqual(['Barley soup']);
      expect((await cook.get('/entitlement')).json().installDate).toBe(at('01:00'));
    });
  });

  describe('entitlement', () => {
    const entitlement = async (install, installDate?) =>
      (await install.get('/entitlement', installDate && { installDate })).json();

    test('the trial runs 60 days from the earlier install date', async () => {
      expect(await entitlement(cook, at('11:00'))).toEqual({
        installDate: at('10:00'),
        trialEnd: '2027-03-02T10:00:00.000Z',
        premiumActive: false,
        expiresAt: null,
        serverTime: at('10:00'),
      });
      await entitlement(cook, '2026-12-01T00:00:00Z');
      expect((await entitlement(cook)).trialEnd).toBe('2027-01-30T00:00:00.000Z');
      expect((await entitlement(cook, 'soon')).error).toBe('badRequest');
    });

    test('a reinstall on the same Android device gets the old trial date and none of the recipes', async () => {
      const deviceHash = newSecret();
      await (await backend.register({ deviceHash })).push([recipeRecord()]);
      backend.clock.now += 90 * 86_400_000;
      const again = await backend.register({ deviceHash });
      expect((await entitlement(again)).installDate).toBe(at('10:00'));
      expect(titles(await again.pull())).toEqual([]);
    });

    test('premium in the record holds until it expires', async () => {
      await backend.database
        .updateTable('libraries')
        .set({ premium_until: at('12:00') })
        .execute();
      expect(await entitlement(cook)).toMatchObject({ premiumActive: true, expiresAt: at('12:00') });
      backend.clock.now = Date.parse(at('12:00'));
      expect((await entitlement(cook)).premiumActive).toBe(false);
    });
  });
});

test('an address gets ten wrong library keys, and right ones cost nothing', async () => {
  const backend = await openBackend();
  const [cook, guesser] = [await backend.register(), await backend.register()];
  const join = async libraryKey =>
    (await guesser.post('/library/join', { credential: newSecret(), libraryKey })).statusCode;
  for (let count = 0; count < 12; count++) expect(await join(cook.libraryKey)).toBe(204);
  for (let count = 0; count < 10; count++) expect(await join(newSecret())).toBe(404);
  expect(await join(cook.libraryKey)).toBe(429);
  expect((await guesser.post('/sync/pull', {})).statusCode).toBe(200);
  await backend.close();
});
