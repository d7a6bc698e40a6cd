import { addListener } from '@reduxjs/toolkit';
import { libraryChanged } from '../library/slice';
import type { AppDispatch, RootState, Thunk } from '../types';
import { isWaiting } from './outbox';
import { syncNow } from './run';

/** Long enough to send a burst of changes together. */
const DELAY_AFTER_CHANGE_MS = 1000;

const listen = addListener.withTypes<RootState, AppDispatch>();

/** Syncs now, and again on reconnect, on return to the app, when turned on, and shortly after a change. */
export function startSync(): Thunk {
  return (dispatch, _getState, { onReconnect, onForeground }) => {
    const sync = (): void => void dispatch(syncNow());
    let timer: ReturnType<typeof setTimeout> | undefined;

    dispatch(
      listen({
        actionCreator: libraryChanged,
        effect({ payload }) {
          if (!payload.summaries.some(isWaiting) && !payload.tags.some(isWaiting)) return;
          clearTimeout(timer);
          timer = setTimeout(sync, DELAY_AFTER_CHANGE_MS);
        },
      }),
    );
    dispatch(
      listen({
        predicate: (_action, state, before) => state.settings.syncEnabled && !before.settings.syncEnabled,
        effect: sync,
      }),
    );
    onReconnect(sync);
    onForeground(sync);
    sync();
  };
}
