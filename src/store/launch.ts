import { startEntitlement } from './entitlement/start';
import { loadSearchText, openLibrary } from './library/open';
import { startSettings } from './settings/thunks';
import { startSync } from './sync/start';
import { startTimers } from './timers/thunks';
import type { AsyncThunk, Thunk } from './types';

/** What the first paint depends on. None of it needs the network. */
export function launch(): AsyncThunk {
  return async dispatch => {
    await Promise.all([dispatch(openLibrary()), dispatch(startSettings()), dispatch(startTimers())]);
    await dispatch(startEntitlement());
    void dispatch(loadSearchText());
  };
}

/** What can wait until the first screen is up. */
export function finishLaunch(): Thunk {
  return dispatch => {
    dispatch(startSync());
  };
}
