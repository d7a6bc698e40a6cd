import { secondsLeft, TIMER_LIMITS } from '@/core/timers';
import { premiumEvaluated } from '@/store/entitlement/slice';
import { answerExactAlarmOffer } from '@/store/timers/alerts';
import { selectTimers } from '@/store/timers/slice';
import { beginTimer, pauseTimer, removeTimer, resumeTimer, startTimers } from '@/store/timers/thunks';
import { memoryPreferences } from '../../../support/memoryServices';
import { openTestStore } from '../../../support/testStore';

const MINUTE = 60_000;
const EGGS = { recipeId: null, stepId: null, label: 'Eggs', durationSec: 360 };

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => jest.clearAllTimers());

async function launch({ preferences = memoryPreferences(), ...alertOverrides }: any = {}) {
  const scheduled = new Map();
  const alerts = {
    prepare: async () => true,
    schedule: jest.fn(async ({ id }, time) => void scheduled.set(id, time)),
    cancel: async id => void scheduled.delete(id),
    ring: jest.fn(async () => undefined),
    openExactAlarmSettings: null,
    ...alertOverrides,
  };
  const { dispatch, getState } = await openTestStore({ alerts, preferences, now: Date.now });
  await dispatch(startTimers());
  return {
    dispatch,
    getState,
    alerts,
    preferences,
    timers: () => selectTimers(getState()),
    dueIn: () => [...scheduled.values()].map(time => time - Date.now()),
    notices: () => getState().notices.map(({ text }) => text),
  };
}

test('a timer is scheduled when it starts, and rings once at zero even if premium has ended', async () => {
  const app = await launch();
  await app.dispatch(beginTimer(EGGS));
  expect(app.dueIn()).toEqual([6 * MINUTE]);
  app.dispatch(premiumEvaluated(false));
  jest.advanceTimersByTime(6 * MINUTE - 1);
  expect(app.alerts.ring).not.toHaveBeenCalled();
  jest.advanceTimersByTime(10 * MINUTE);
  expect(app.alerts.ring).toHaveBeenCalledTimes(1);
  expect(app.timers()).toMatchObject([{ state: 'done' }]);
  expect(jest.getTimerCount()).toBe(0);
});

test('no timer starts without premium', async () => {
  const app = await launch();
  app.dispatch(premiumEvaluated(false));
  await app.dispatch(beginTimer(EGGS));
  expect([app.timers(), app.dueIn()]).toEqual([[], []]);
});

test('pausing withdraws the alert, resuming moves it, and cancelling removes both', async () => {
  const app = await launch();
  await app.dispatch(beginTimer(EGGS));
  const [{ id }] = app.timers();
  jest.advanceTimersByTime(MINUTE);
  await app.dispatch(pauseTimer(id));
  jest.advanceTimersByTime(30 * MINUTE);
  expect(app.dueIn()).toEqual([]);
  await app.dispatch(resumeTimer(id));
  expect(app.dueIn()).toEqual([5 * MINUTE]);
  await app.dispatch(removeTimer(id));
  expect([app.timers(), app.dueIn()]).toEqual([[], []]);
});

test('after restarts at 4 and at 9 minutes: 2:00 left, then done, with one alert', async () => {
  const { preferences, dispatch } = await launch();
  await dispatch(beginTimer(EGGS));
  const restartAfter = async minutes => {
    const time = Date.now() + minutes * MINUTE;
    jest.clearAllTimers();
    jest.setSystemTime(time);
    return launch({ preferences });
  };
  expect(secondsLeft((await restartAfter(4)).timers()[0], Date.now())).toBe(120);
  const late = await restartAfter(5);
  expect(late.timers()).toMatchObject([{ state: 'done' }]);
  expect(late.alerts.ring).toHaveBeenCalledTimes(1);
  expect((await restartAfter(1)).alerts.ring).not.toHaveBeenCalled();
});

test('a timer cancelled while the permission prompt is up is never scheduled', async () => {
  let answer;
  const app = await launch({ prepare: () => new Promise(resolve => (answer = resolve)) });
  const starting = app.dispatch(beginTimer(EGGS));
  await app.dispatch(removeTimer(app.timers()[0].id));
  answer(true);
  await starting;
  expect(app.dueIn()).toEqual([]);
});

const refuse = () => Promise.reject(new Error('refused'));

test.each([
  ['permission is denied', { prepare: async () => false }, /notifications are off/],
  ['scheduling fails', { schedule: refuse }, /notifications are off/],
  ['storage fails', { preferences: { ...memoryPreferences(), write: refuse } }, /could not be stored/],
])('when %s the timer runs, and the cook is told', async (_, overrides, notice) => {
  const app = await launch(overrides);
  await app.dispatch(beginTimer(EGGS));
  expect(app.timers()).toMatchObject([{ state: 'running' }]);
  expect(app.notices()).toEqual([expect.stringMatching(notice)]);
});

test.each([0, -60, NaN, Infinity, TIMER_LIMITS.minutes * 60 + 1])(
  '%d seconds are refused',
  async durationSec => {
    const app = await launch();
    await app.dispatch(beginTimer({ ...EGGS, durationSec }));
    expect([app.timers(), app.notices()]).toEqual([[], [expect.stringMatching(/No timer was started/)]]);
  },
);

test('timers beyond the limit are refused', async () => {
  const app = await launch();
  for (let count = 0; count <= TIMER_LIMITS.count; count++) await app.dispatch(beginTimer(EGGS));
  expect(app.timers()).toHaveLength(TIMER_LIMITS.count);
  expect(app.notices()).toEqual([expect.stringMatching(/Clear one/)]);
});

test('exact alarms are offered once, and running timers are scheduled again afterwards', async () => {
  const openExactAlarmSettings = jest.fn(async () => undefined);
  const app = await launch({ openExactAlarmSettings });
  expect(app.getState().timers.exactAlarms).toBe('to offer');
  await app.dispatch(beginTimer(EGGS));
  await app.dispatch(answerExactAlarmOffer(true));
  expect(openExactAlarmSettings).toHaveBeenCalledTimes(1);
  expect(app.alerts.schedule).toHaveBeenCalledTimes(2);
  const restarted = await launch({ openExactAlarmSettings, preferences: app.preferences });
  expect(restarted.getState().timers.exactAlarms).toBe('offered');
});
