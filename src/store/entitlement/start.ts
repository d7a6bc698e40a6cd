import { addListener } from '@reduxjs/toolkit';
import { beginTrial } from '@/core/entitlementTrial';
import { syncSucceeded } from '../sync/slice';
import type { AsyncThunk, Thunk } from '../types';
import { checkBilling } from './billing';
import { evaluatePremium, markTime } from './evaluate';
import { startLockNotices } from './lockNotices';
import { selectMark, selectStanding } from './selectors';
import { checkServer } from './server';
import { entitlementChanged } from './slice';
import { loadPart, PARTS, storageKey } from './storage';

/** Timers stand still while a device sleeps, and know nothing of a changed date. */
const LONGEST_WAIT_MS = 60_000;

/** Looks at the clock now, every minute, and at the very moment when premium ends. */
function watchClock(): Thunk {
  return (dispatch, getState) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const schedule = (): void => {
      const left = selectStanding(getState()).endsAt - selectMark(getState());
      clearTimeout(timer);
      timer = setTimeout(() => dispatch(markTime()), Math.min(left > 0 ? left : Infinity, LONGEST_WAIT_MS));
    };
    dispatch(addListener({ actionCreator: entitlementChanged, effect: schedule }));
    dispatch(markTime());
  };
}

function checkSources(): Thunk {
  return dispatch => {
    dispatch(markTime());
    void Promise.allSettled([dispatch(checkBilling()), dispatch(checkServer())]);
  };
}

/** Resolves once premium is judged from what this device has stored. The network follows later. */
export function startEntitlement(): AsyncThunk {
  return async (dispatch, getState, { preferences, now, onForeground, onReconnect }) => {
    await Promise.all(PARTS.map(part => dispatch(loadPart(part))));
    if (!getState().entitlement.trial) dispatch(entitlementChanged({ trial: beginTrial(now()) }));
    dispatch(watchClock());
    dispatch(startLockNotices());

    for (const part of PARTS) {
      const follow = (): void => void dispatch(loadPart(part)).then(() => dispatch(evaluatePremium()));
      preferences.onOutsideChange(storageKey(part), follow);
    }
    const check = (): void => dispatch(checkSources());
    dispatch(addListener({ actionCreator: syncSucceeded, effect: check }));
    onForeground(check);
    onReconnect(check);
    check();
  };
}
