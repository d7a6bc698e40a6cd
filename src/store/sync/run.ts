import { SyncError } from '@/services/api/types';
import { changeSetting } from '../settings/thunks';
import type { AsyncThunk } from '../types';
import { nextBatch, selectWaitingNames } from './outbox';
import { readProgress } from './progress';
import { pullPage } from './pull';
import { pushBatch } from './push';
import { syncStarted, syncStopped, syncSucceeded } from './slice';

/** More than this in one sync means servers that do not share a database, and would never end. */
const MAX_EPOCH_CHANGES = 5;

/** Pulls and pushes until neither side has news. Resolves to null when sync is turned off on the way. */
function exchange(): AsyncThunk<{ leftBehind: string[] } | null> {
  return async (dispatch, getState, { database }) => {
    const isOn = (): boolean => getState().settings.syncEnabled;
    const refused = new Set<string>();
    let lastEpoch: string | null = null;
    let epochChanges = 0;
    let shouldPull = true;

    while (isOn()) {
      const { epoch, since } = await readProgress(database);
      if (epoch !== lastEpoch) {
        if (++epochChanges > MAX_EPOCH_CHANGES) throw new SyncError('unreachable');
        lastEpoch = epoch;
        refused.clear();
      }
      if (shouldPull) {
        shouldPull = await dispatch(pullPage(since));
        continue;
      }
      const batch = await dispatch(nextBatch(refused));
      if (batch.length === 0) {
        const left = selectWaitingNames(getState()).filter(([version]) => refused.has(version));
        return { leftBehind: left.map(([, name]) => name) };
      }
      if (isOn()) shouldPull = await dispatch(pushBatch(batch, since, refused));
    }
    return null;
  };
}

function syncOnce(): AsyncThunk {
  return async (dispatch, getState, { now }) => {
    if (!getState().settings.syncEnabled) return;
    dispatch(syncStarted());
    try {
      const done = await dispatch(exchange());
      if (done) await dispatch(changeSetting('lastSyncAt', new Date(now()).toISOString()));
      dispatch(done ? syncSucceeded(done.leftBehind) : syncStopped(null));
    } catch (error) {
      dispatch(syncStopped(error instanceof SyncError ? error.failure : 'storage'));
    }
  };
}

// For each store: the sync that finishes last, and whether it has yet to start.
const queues = new WeakMap<object, { last: Promise<void>; isWaiting: boolean }>();

/** Resolves after a sync that began no earlier than this call. Never rejects: the slice has the outcome. */
export function syncNow(): AsyncThunk {
  return (dispatch, _getState, services) => {
    const queue = queues.get(services) ?? { last: Promise.resolve(), isWaiting: false };
    queues.set(services, queue);
    if (!queue.isWaiting) {
      queue.isWaiting = true;
      queue.last = queue.last.then(() => {
        queue.isWaiting = false;
        return dispatch(syncOnce());
      });
    }
    return queue.last;
  };
}
