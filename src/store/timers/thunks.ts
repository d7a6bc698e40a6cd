import { addListener } from '@reduxjs/toolkit';
import {
  asPaused,
  asRunning,
  endTime,
  isDue,
  isTimerLength,
  secondsLeft,
  type Timer,
  TIMER_LIMITS,
  type TimerRequest,
} from '@/core/timers';
import { t } from '@/translations';
import { selectIsPremium } from '../entitlement/selectors';
import { noticePosted } from '../notices';
import type { AsyncThunk, Thunk } from '../types';
import { alertFor, arrangeAlert, loadExactAlarmOffer } from './alerts';
import { selectTimers, timersChanged } from './slice';
import { loadTimers, saveTimers, TIMERS_KEY } from './storage';

const WATCH_MS = 1000;

function finishDueTimers(): Thunk {
  return (dispatch, getState, { alerts, now }) => {
    const timers = selectTimers(getState());
    const due = timers.filter(timer => isDue(timer, now()));
    if (due.length === 0) return;
    void dispatch(
      saveTimers(timers.map(timer => (due.includes(timer) ? { ...timer, state: 'done' } : timer))),
    );
    for (const timer of due) {
      dispatch(noticePosted(t('timers:finished', { label: timer.label })));
      // The notice stands in when no alert can be given.
      alerts.ring(alertFor(timer)).catch(() => undefined);
    }
  };
}

/** Brings back the stored timers and, from then on, finishes each at its time. */
export function startTimers(): AsyncThunk {
  return async (dispatch, getState, { now, onForeground, preferences }) => {
    const finish = (): void => dispatch(finishDueTimers());
    let stopWatching = (): void => undefined;
    const watch = (): void => {
      stopWatching();
      const running = selectTimers(getState()).filter(({ state }) => state === 'running');
      if (running.length === 0) return;
      // A hidden tab slows an interval to once a minute, and a sleeping computer stops a timeout's clock.
      const timeout = setTimeout(finish, Math.max(0, Math.min(...running.map(endTime)) - now()));
      const interval = setInterval(finish, WATCH_MS);
      stopWatching = () => {
        clearTimeout(timeout);
        clearInterval(interval);
      };
    };
    dispatch(addListener({ actionCreator: timersChanged, effect: watch }));
    onForeground(finish);
    preferences.onOutsideChange(TIMERS_KEY, () => void dispatch(loadTimers()));
    await Promise.all([dispatch(loadTimers()), dispatch(loadExactAlarmOffer())]);
    finish();
  };
}

/** Does nothing without premium. Timers that already run need none. */
export function beginTimer(request: TimerRequest): AsyncThunk {
  return async (dispatch, getState, { newId, now }) => {
    if (!selectIsPremium(getState())) return;
    const timers = selectTimers(getState());
    if (!isTimerLength(request.durationSec))
      return void dispatch(noticePosted(t('timers:badLength', { minutes: TIMER_LIMITS.minutes })));
    if (timers.length >= TIMER_LIMITS.count) {
      return void dispatch(noticePosted(t('timers:tooMany', { most: TIMER_LIMITS.count })));
    }
    const label = request.label.slice(0, TIMER_LIMITS.labelLength);
    const timer = asRunning({ ...request, label, id: newId() }, request.durationSec, now());
    await Promise.all([dispatch(saveTimers([...timers, timer])), dispatch(arrangeAlert(timer.id))]);
  };
}

/** Puts the changed timer in its place, or removes it, and brings its alert into line. */
function changeTimer(id: string, change: (timer: Timer, now: number) => Timer | null): AsyncThunk {
  return async (dispatch, getState, { alerts, now }) => {
    dispatch(finishDueTimers());
    const timers = selectTimers(getState());
    const before = timers.find(timer => timer.id === id);
    const after = before && change(before, now());
    if (after === before) return;
    await Promise.all([
      dispatch(saveTimers(timers.flatMap(timer => (timer === before ? (after ?? []) : timer)))),
      after?.state === 'running' ? dispatch(arrangeAlert(id)) : alerts.cancel(id).catch(() => undefined),
    ]);
  };
}

export function pauseTimer(id: string): AsyncThunk {
  return changeTimer(id, (timer, now) => (timer.state === 'running' ? asPaused(timer, now) : timer));
}

export function resumeTimer(id: string): AsyncThunk {
  return changeTimer(id, (timer, now) =>
    timer.state === 'paused' ? asRunning(timer, secondsLeft(timer, now), now) : timer,
  );
}

/** Cancels a timer, or clears one that is done. */
export function removeTimer(id: string): AsyncThunk {
  return changeTimer(id, () => null);
}
