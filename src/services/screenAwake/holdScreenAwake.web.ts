import type { HoldScreenAwake } from './holdScreenAwake';

// A browser drops the lock when the tab is hidden, and Safari may grant it only after a tap.
const CHANCES_TO_RETAKE = ['visibilitychange', 'click'];

export const holdScreenAwake: HoldScreenAwake = () => {
  // Missing on plain http.
  if (!('wakeLock' in navigator)) return () => undefined;

  let held: Promise<WakeLockSentinel | null> = Promise.resolve(null);
  const take = (): void => {
    held = held.then(lock =>
      document.hidden || (lock && !lock.released)
        ? lock
        : navigator.wakeLock.request('screen').catch(() => null),
    );
  };
  take();
  for (const event of CHANCES_TO_RETAKE) document.addEventListener(event, take, true);
  return () => {
    for (const event of CHANCES_TO_RETAKE) document.removeEventListener(event, take, true);
    void held.then(lock => lock?.release());
  };
};
