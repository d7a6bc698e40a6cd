export const DAY_MS = 86_400_000;
export const TRIAL_DAYS = 60;
export const TRIAL_MS = TRIAL_DAYS * DAY_MS;

/** A clock that comes this near the mark has been put right, and its jump is not time that passed. */
const CLOCK_SLACK_MS = 5 * 60_000;

/** Times are in milliseconds since 1970. */
export interface Trial {
  installDate: number;
  /** The time that entitlements are judged by. It never goes back, unless the server says so. */
  mark: number;
  /** What the device's clock read when the mark was set. */
  clock: number;
}

export function beginTrial(clock: number): Trial {
  return { installDate: clock, mark: clock, clock };
}

/** While the clock is behind the mark, the mark moves on at the clock's pace, so the trial does not pause. */
export function advanceTrial(trial: Trial, clock: number): Trial {
  const isBehind = clock < trial.mark - CLOCK_SLACK_MS;
  const mark = isBehind ? trial.mark + Math.max(0, clock - trial.clock) : Math.max(trial.mark, clock);
  return { installDate: trial.installDate, mark, clock };
}

/** The earlier start wins. The server's time replaces the mark, which undoes a wrong date once it is put right. */
export function reconcileTrial(
  trial: Trial,
  server: { installDate: number; time: number },
  clock: number,
): Trial {
  return {
    installDate: Math.min(trial.installDate, server.installDate),
    mark: Math.max(server.time, clock),
    clock,
  };
}
