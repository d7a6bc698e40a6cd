import { DAY_MS } from '@/core/entitlementTrial';
import { subscribe } from '@/store/entitlement/billing';
import { selectIsPremium, selectStanding } from '@/store/entitlement/selectors';
import { startEntitlement } from '@/store/entitlement/start';
import { rateRecipe } from '@/store/library/write';
import { syncSucceeded } from '@/store/sync/slice';
import { memoryPreferences } from '../../../support/memoryServices';
import { openTestStore } from '../../../support/testStore';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-01T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function launch(services = {}) {
  const app = await openTestStore({ now: () => Date.now(), ...services });
  await app.dispatch(startEntitlement());
  await jest.advanceTimersByTimeAsync(0);
  return { ...app, isPremium: () => selectIsPremium(app.getState()) };
}

test('the first launch does not wait for the server', async () => {
  const { getState } = await launch({ api: { getEntitlement: () => new Promise(() => undefined) } });
  expect(selectStanding(getState()).daysLeft).toBe(60);
});

test('premium ends at the very moment', async () => {
  const { services } = await launch();
  jest.setSystemTime(Date.now() + 60 * DAY_MS - 1500);
  const { isPremium } = await launch({ preferences: services.preferences });
  await jest.advanceTimersByTimeAsync(1499);
  expect(isPremium()).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(isPremium()).toBe(false);
});

test('premium is judged again on foreground and after a sync', async () => {
  let comeForward;
  let reply: any = null;
  const { dispatch, isPremium } = await launch({
    onForeground: listener => (comeForward = listener),
    api: { getEntitlement: async () => reply },
  });
  jest.setSystemTime(Date.now() + 61 * DAY_MS);
  comeForward();
  expect(isPremium()).toBe(false);

  const now = new Date().toISOString();
  reply = { installDate: now, serverTime: now, premiumActive: true, expiresAt: '2030-01-01T00:00:00.000Z' };
  dispatch(syncSucceeded([]));
  await jest.advanceTimersByTimeAsync(0);
  expect(isPremium()).toBe(true);
});

test('a subscription holds offline, and when the server knows of none', async () => {
  const { dispatch, services } = await launch();
  await Promise.all([dispatch(subscribe()), jest.advanceTimersByTimeAsync(1000)]);
  jest.setSystemTime(Date.now() + 100 * DAY_MS);
  const now = new Date().toISOString();
  const getEntitlement = async () => ({
    installDate: now,
    serverTime: now,
    premiumActive: false,
    expiresAt: null,
  });
  const { preferences } = services;
  expect((await launch({ preferences, isOnline: async () => false })).isPremium()).toBe(true);
  expect((await launch({ preferences, api: { getEntitlement } })).isPremium()).toBe(true);
});

test('damaged values and a full disk do not stop the launch', async () => {
  const preferences = { ...memoryPreferences(), write: () => Promise.reject(new Error('disk is full')) };
  preferences.values.set('entitlement.trial', { installDate: 'soon' });
  expect((await launch({ preferences })).isPremium()).toBe(true);
});

test('a save past the limit names the recipe that locked, and an edit of an open one says nothing', async () => {
  const { add, dispatch, getState } = await launch();
  jest.setSystemTime(Date.now() + 61 * DAY_MS);
  await jest.advanceTimersByTimeAsync(60_000);
  const ids: string[] = [];
  for (let number = 1; number <= 41; number++) ids.push(await add({ title: `Dish ${number}` }));
  await dispatch(rateRecipe(ids[1]!, 5));
  expect(getState().notices).toMatchObject([{ text: expect.stringContaining('“Dish 1” is now locked') }]);
});
