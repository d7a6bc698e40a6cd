export const TIMER_LIMITS = { count: 50, labelLength: 240, minutes: 7 * 24 * 60 } as const;

/** A cancelled timer is removed, so it has no state of its own. */
export interface Timer {
  id: string;
  recipeId: string | null;
  stepId: string | null;
  /** Never a recipe's content beyond its title: labels show in notifications, and outlast the recipe's access. */
  label: string;
  durationSec: number;
  endsAt: string | null;
  pausedRemainingSec: number | null;
  state: 'running' | 'paused' | 'done';
}

export type TimerRequest = Pick<Timer, 'recipeId' | 'stepId' | 'label' | 'durationSec'>;

export function isTimerLength(seconds: number): boolean {
  return seconds >= 1 && seconds <= TIMER_LIMITS.minutes * 60;
}

export function endTime({ endsAt }: Timer): number {
  return endsAt ? Date.parse(endsAt) : Infinity;
}

export function secondsLeft(timer: Timer, now: number): number {
  if (timer.state !== 'running') return timer.pausedRemainingSec ?? 0;
  return Math.min(timer.durationSec, Math.max(0, Math.ceil((endTime(timer) - now) / 1000)));
}

export function asRunning(timer: TimerRequest & Pick<Timer, 'id'>, seconds: number, now: number): Timer {
  const endsAt = new Date(now + seconds * 1000).toISOString();
  return { ...timer, state: 'running', endsAt, pausedRemainingSec: null };
}

export function asPaused(timer: Timer, now: number): Timer {
  return { ...timer, state: 'paused', endsAt: null, pausedRemainingSec: secondsLeft(timer, now) };
}

export function isDue(timer: Timer, now: number): boolean {
  return timer.state === 'running' && endTime(timer) <= now;
}

/** Timers that are done, then those about to be, then the paused. */
export function byUrgency(a: Timer, b: Timer): number {
  return endTime(a) - endTime(b) || 0;
}

export function splitSeconds(total: number): { hours: number; minutes: number; seconds: number } {
  return { hours: Math.floor(total / 3600), minutes: Math.floor(total / 60) % 60, seconds: total % 60 };
}

/** "25:00", "2:10:00". */
export function asClock(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const pad = (value: number): string => String(value).padStart(2, '0');
  return hours > 0 ? `${hours}:${pad(minutes)}:${pad(seconds)}` : `${minutes}:${pad(seconds)}`;
}
