import 'fake-indexeddb/auto';
import { createDatabase } from '@/services/storage/database.web';
import { createDraft } from '@/store/library/drafts';
import { commit } from '@/store/library/commit';
import { selectAccess, selectTagIndex } from '@/store/library/selectors';
import { createTag } from '@/store/library/tags';
import { rateRecipe, removeRecipes } from '@/store/library/write';
import { changeSetting } from '@/store/settings/thunks';
import { joinLibrary } from '@/store/sync/libraryKey';
import { startSync } from '@/store/sync/start';
import { at } from '../../support/syncRecords';
import { deliver, newSecret, openBackend, openDevice, wipe } from '../../support/testBackend';

const MINUTE = 60_000;
let backend, requests, interfere;

const adapter = async request => {
  requests.push(request);
  return (await interfere?.(request)) ?? deliver(backend.app, request);
};
const newDevice = (services = {}) => openDevice({ adapter, now: () => backend.clock.now, ...services });
const titles = recipes => recipes.map(recipe => recipe.title);
const pushes = () => requests.filter(request => request.url === '/sync/push');
const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};

async function twoDevices(fields = {}) {
  const [laptop, phone] = [await newDevice(), await newDevice()];
  const id = await laptop.add({ ingredients: ['1 tsp salt'], ...fields });
  await laptop.sync();
  await phone.join(laptop);
  return { laptop, phone, id };
}

beforeEach(async () => {
  backend = await openBackend({ quotaBytes: 2_000_000 });
  requests = [];
  interfere = undefined;
});
afterEach(async () => {
  jest.useRealTimers();
  await backend.close();
});

describe('crossing edits', () => {
  test('a later rating beats an edit that was already pushed, and the edit stays as a draft, once', async () => {
    const { laptop, phone, id } = await twoDevices();
    backend.clock.now += MINUTE;
    await laptop.edit(id, { ingredients: ['2 tsp salt'] });
    await laptop.sync();
    backend.clock.now += 5 * MINUTE;
    await phone.dispatch(rateRecipe(id, 4));
    await syncAll(phone, laptop);

    expect(await laptop.stored(id)).toMatchObject({ rating: 4, ingredients: [{ text: '1 tsp salt' }] });
    expect(await laptop.stored(laptop.drafts()[0]!.id)).toMatchObject({
      copyOf: id,
      ingredients: [{ text: '2 tsp salt' }],
    });
    expect(laptop.getState().notices).toMatchObject([{ text: expect.stringContaining('“Soup”') }]);

    await phone.dispatch(rateRecipe(id, 5));
    await syncAll(phone, laptop, phone);
    expect([laptop.drafts().length, phone.drafts().length]).toEqual([1, 0]);
  });

  test('an edit that loses to a deletion is kept with its photo', async () => {
    const { laptop, phone, id } = await twoDevices();
    await phone.services.photos.write([['dish.jpg', 'AAAA']]);
    await phone.edit(id, { title: 'Better soup', photoPath: 'dish.jpg' });
    backend.clock.now += MINUTE;
    await laptop.dispatch(removeRecipes([id]));
    await syncAll(laptop, phone);
    expect([phone.saved(), titles(phone.drafts())]).toEqual([[], ['Better soup']]);
    expect(phone.services.photos.files.get('dish.jpg')).toBe('AAAA');
  });

  test('one recipe that two devices got from a file leaves no copy, and its tags merge by name', async () => {
    const [laptop, phone] = [await newDevice(), await newDevice()];
    const fieldsOn = async (device, photoPath) => {
      await device.services.photos.write([[photoPath, 'AAAA']]);
      return { photoPath, tagIds: [await device.dispatch(createTag('Dinner', '#C62F2F'))] };
    };
    const id = await phone.add(await fieldsOn(phone, 'a.jpg'));
    const imported = {
      ...(await phone.stored(id)),
      ...(await fieldsOn(laptop, 'b.jpg')),
      saves: {},
      updatedAt: at('10:01'),
    };
    await laptop.dispatch(commit(writer => writer.putRecipe(imported)));
    await laptop.sync();
    await phone.join(laptop);
    expect(phone.drafts()).toEqual([]);
    expect([...phone.services.photos.files.keys()]).toEqual(['b.jpg']);
    expect(selectTagIndex(phone.getState()).list).toHaveLength(1);
  });
});

test('joining merges both libraries, and a wrong key changes nothing', async () => {
  const [laptop, phone] = [await newDevice(), await newDevice()];
  await laptop.add({ title: 'Stew' });
  await phone.add({ title: 'Flan' });
  await syncAll(laptop, phone);
  const ownKey = await phone.api.libraryKey();
  expect(await phone.dispatch(joinLibrary(newSecret()))).toBe('unknownKey');
  expect(await phone.dispatch(joinLibrary(ownKey))).toBe('ownKey');

  await phone.join(laptop);
  await laptop.sync();
  expect(titles(laptop.saved()).sort()).toEqual(['Flan', 'Stew']);
  expect(phone.saved()).toEqual(laptop.saved());
  expect(await phone.api.libraryKey()).toBe(await laptop.api.libraryKey());
});

test('locked recipes sync with their stamps, and drafts stay at home', async () => {
  const laptop = await newDevice();
  for (let number = 0; number < 45; number++) await laptop.add({ title: `Dish ${number}` });
  const imported: any = { title: 'Secret draft', ingredients: [], steps: [] };
  await laptop.dispatch(createDraft(imported, { kind: 'text' } as any));
  const before = laptop.saved().map(recipe => recipe.updatedAt);
  laptop.dispatch({ type: 'entitlement/premiumEvaluated', payload: false });
  expect(selectAccess(laptop.getState()).lockedCount).toBe(5);
  await laptop.sync();

  const phone = await newDevice();
  await phone.join(laptop);
  expect(phone.saved().map(recipe => recipe.updatedAt)).toEqual(before);
  expect(JSON.stringify(pushes().map(request => request.data))).not.toContain('Secret draft');
});

test('a clock that is a day ahead is restamped, in the same order', async () => {
  const laptop = await newDevice({ now: () => backend.clock.now + 24 * 60 * MINUTE });
  for (const title of ['First', 'Second', 'Third']) await laptop.add({ title });
  await laptop.sync();
  expect(laptop.saved()).toMatchObject([
    { title: 'Third', syncState: 'synced', updatedAt: at('10:00:00.002') },
    { title: 'Second', syncState: 'synced' },
    { title: 'First', syncState: 'synced', updatedAt: at('10:00') },
  ]);
});

test('after the server has lost everything, the devices refill one library by themselves', async () => {
  const { laptop, phone } = await twoDevices();
  await wipe(backend.database);
  await phone.add({ title: 'Flan' });
  await syncAll(phone, laptop);
  const tablet = await newDevice();
  await tablet.join(laptop);
  expect(titles(tablet.saved())).toEqual(['Flan', 'Soup']);
});

test('a record that cannot be sent is named, and holds no other back', async () => {
  const laptop = await newDevice();
  await laptop.add({ title: 'Too many steps', steps: Array(1001).fill('Stir.') });
  await laptop.add({ title: 'Too long', notes: 'x'.repeat(4_000_000) });
  const id = await laptop.add({ title: 'Fine' });
  expect(await laptop.sync()).toMatchObject({ failure: null, leftBehind: ['Too many steps', 'Too long'] });
  expect((await laptop.stored(id)).syncState).toBe('synced');
});

test('a full library stops sync until a deletion makes room', async () => {
  const laptop = await newDevice();
  const ids: string[] = [];
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) {
    await laptop.services.photos.write([[name, 'A'.repeat(900_000)]]);
    ids.push(await laptop.add({ photoPath: name }));
  }
  expect((await laptop.sync()).failure).toBe('quota');
  await laptop.dispatch(removeRecipes([ids[0]!]));
  expect((await laptop.sync()).failure).toBeNull();
  expect(laptop.saved().map(recipe => recipe.syncState)).toEqual(['synced', 'synced']);
});

test.each([
  [401, 'refused'],
  [403, 'refused'],
  [500, 'unreachable'],
  [200, 'unreachable'],
])('a %i that is not our reply stops sync as %s, and the next one catches up', async (status, failure) => {
  const laptop = await newDevice();
  await laptop.sync();
  interfere = () => ({ status, headers: {}, data: '<html>' });
  expect((await laptop.sync()).failure).toBe(failure);
  await laptop.add({});
  interfere = undefined;
  expect((await laptop.sync()).failure).toBeNull();
  expect(laptop.saved()).toMatchObject([{ syncState: 'synced' }]);
});

test('a page with a photo name that could leave the photo folder is not applied', async () => {
  const { laptop, phone, id } = await twoDevices();
  await laptop.edit(id, { title: 'Changed', photoPath: 'dish.jpg' });
  await laptop.sync();
  interfere = async request => {
    const reply = await deliver(backend.app, request);
    return { ...reply, data: reply.data.replace('dish.jpg', '../dish.jpg') };
  };
  expect([(await phone.sync()).failure, titles(phone.saved())]).toEqual(['unreachable', ['Soup']]);
});

test('a page that cannot be stored is fetched again', async () => {
  const { laptop, phone } = await twoDevices();
  await laptop.add({ title: 'Flan' });
  await laptop.sync();
  jest.spyOn(phone.services.database, 'transact').mockRejectedValueOnce(new Error('The disk is full'));
  expect((await phone.sync()).failure).toBe('storage');
  await phone.sync();
  expect(titles(phone.saved())).toEqual(['Flan', 'Soup']);
});

test('two tabs that start and sync at once share one credential and keep one conflicted copy', async () => {
  const channels: BroadcastChannel[] = [];
  const RealChannel = BroadcastChannel;
  jest
    .spyOn(globalThis, 'BroadcastChannel')
    .mockImplementation(name => channels[channels.push(new RealChannel(name)) - 1]!);
  const tabs = await Promise.all([0, 1].map(() => newDevice({ database: createDatabase('two-tabs') })));
  const syncTabs = () => Promise.all(tabs.map(tab => tab.sync()));
  try {
    const id = await tabs[0]!.add({});
    await syncTabs();
    expect(await backend.database.selectFrom('installs').selectAll().execute()).toHaveLength(1);

    const phone = await newDevice();
    await phone.join(tabs[1]);
    await tabs[0]!.edit(id, { title: 'From the tab' });
    backend.clock.now += MINUTE;
    await phone.edit(id, { title: 'From the phone' });
    await phone.sync();
    expect(await syncTabs()).toMatchObject([{ failure: null }, { failure: null }]);
    const stored = await tabs[1]!.services.database.entries('summaries');
    expect(titles(stored.map(([, json]) => JSON.parse(json))).sort()).toEqual([
      'From the phone',
      'From the tab',
    ]);
  } finally {
    for (const channel of channels) channel.close();
  }
});

describe('when it runs', () => {
  const settle = async (ms = 0) => {
    await jest.advanceTimersByTimeAsync(ms);
    for (let turn = 0; turn < 100; turn++) await new Promise(setImmediate);
  };
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));

  test('at launch, once after a burst of changes, and on reconnect', async () => {
    let isOnline = true;
    let reconnect;
    const laptop = await newDevice({
      isOnline: async () => isOnline,
      onReconnect: listener => (reconnect = listener),
    });
    laptop.dispatch(startSync());
    await settle();
    expect(laptop.getState().settings.lastSyncAt).toBe(at('10:00'));

    await laptop.add({});
    await laptop.add({});
    await settle(1000);
    await settle(60_000);
    expect(pushes()).toHaveLength(1);

    isOnline = false;
    await laptop.add({});
    await settle(1000);
    expect(laptop.getState().sync.failure).toBe('offline');
    isOnline = true;
    reconnect();
    await settle();
    expect(pushes()).toHaveLength(2);
  });

  test('never while it is off, and at once when turned on', async () => {
    const laptop = await newDevice();
    await laptop.dispatch(changeSetting('syncEnabled', false));
    laptop.dispatch(startSync());
    await laptop.add({});
    await laptop.sync();
    await settle(60_000);
    expect(requests).toEqual([]);
    await laptop.dispatch(changeSetting('syncEnabled', true));
    await settle();
    expect(pushes()).toHaveLength(1);
  });

  test('turning it off during a pull stops the push', async () => {
    const laptop = await newDevice();
    await laptop.add({});
    interfere = () => void laptop.dispatch(changeSetting('syncEnabled', false));
    expect(await laptop.sync()).toMatchObject({ isRunning: false, failure: null });
    expect(pushes()).toEqual([]);
  });

  test('a silent server is given 15 s, and saving goes on meanwhile', async () => {
    const laptop = await newDevice();
    interfere = ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    laptop.dispatch(startSync());
    await settle(14_999);
    await laptop.add({});
    expect(laptop.getState().sync.isRunning).toBe(true);
    await settle(1);
    expect(laptop.getState().sync).toMatchObject({ isRunning: false, failure: 'unreachable' });
  });
});
