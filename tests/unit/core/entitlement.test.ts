import fc from 'fast-check';
import { countNewlyLocked } from '@/core/access';
import { judgeStanding, NO_GRANT } from '@/core/entitlement';
import { advanceTrial, beginTrial, DAY_MS, reconcileTrial } from '@/core/entitlementTrial';

const START = Date.parse('2027-01-01T10:00:00Z');
const day = days => START + days * DAY_MS;
const trialAfter = (...days) => days.map(day).reduce(advanceTrial, beginTrial(START));
const standing = (trial, grants = {}) =>
  judgeStanding({ trial, billing: NO_GRANT, server: NO_GRANT, ...grants });
const until = days => ({ premiumActive: true, expiresAt: new Date(day(days)).toISOString() });

test.each([
  [0, 60, 'premium'],
  [52.9, 8, 'premium'],
  [53, 7, 'endingSoon'],
  [60 - 1 / DAY_MS, 1, 'endingSoon'],
  [60, 0, 'ended'],
])('after %d days, %d are left', (days, daysLeft, phase) => {
  expect(standing(trialAfter(days))).toMatchObject({ daysLeft, phase, source: 'trial' });
});

test('the trial keeps running while the clock is set back', () => {
  expect(standing(trialAfter(50, -300, -296)).daysLeft).toBe(6);
});

test('putting a slow clock right costs nothing', () => {
  expect(standing(trialAfter(10, -300, 10)).daysLeft).toBe(50);
});

test('no run of clock readings brings a day back', () => {
  const readings = fc.array(fc.integer({ min: -400, max: 70 }));
  const property = fc.property(readings, days => {
    expect(trialAfter(...days).mark).toBeGreaterThanOrEqual(
      Math.max(trialAfter(...days.slice(0, -1)).mark, ...days.map(day)),
    );
  });
  fc.assert(property, { seed: 60 });
});

test.each([
  ['an earlier start on the server wins', [0], { installDate: day(-20), time: day(0) }, 40],
  ['a later start on the server loses', [5], { installDate: day(5), time: day(5) }, 55],
  ['the server undoes a wrong date that was put right', [400, 3], { installDate: START, time: day(3) }, 57],
  ['the server overrules a slow clock', [0], { installDate: START, time: day(30) }, 30],
  ['a clock that is still ahead counts', [61], { installDate: START, time: START }, 0],
])('%s', (_, days, server, daysLeft) => {
  const trial = trialAfter(...days);
  expect(standing(reconcileTrial(trial, server, trial.clock)).daysLeft).toBe(daysLeft);
});

test('the source that lasts longest decides', () => {
  expect(standing(trialAfter(1), { billing: until(10) })).toMatchObject({ source: 'trial', daysLeft: 59 });
  expect(standing(trialAfter(70), { billing: until(65), server: until(100) }).daysLeft).toBe(30);
  expect(standing(trialAfter(70), { billing: { ...until(100), premiumActive: false } }).phase).toBe('ended');
  expect(standing(trialAfter(900), { server: { premiumActive: true, expiresAt: null } }).phase).toBe(
    'premium',
  );
});

test.each([
  [38, 2, 0],
  [38, 5, 3],
  [200, 5, 5],
  [0, 100, 60],
])('with %d saved, adding %d locks %d', (saved, adding, locked) => {
  expect(countNewlyLocked(saved, adding)).toBe(locked);
});
