import { formatLibraryKey } from '@/core/sync/secrets';
import { SyncError, type SyncFailure } from '@/services/api/types';
import type { AsyncThunk } from '../types';
import { syncNow } from './run';

export function readLibraryKey(): AsyncThunk<string> {
  return async (_dispatch, _getState, { api }) => formatLibraryKey(await api.libraryKey());
}

/** Resolves to why it failed, or to null once joined. The next sync meets a new epoch, and so merges both ways. */
export function joinLibrary(key: string): AsyncThunk<SyncFailure | 'ownKey' | 'storage' | null> {
  return async (dispatch, _getState, { api }) => {
    try {
      if (key === (await api.libraryKey())) return 'ownKey';
      await api.joinLibrary(key);
    } catch (error) {
      return error instanceof SyncError ? error.failure : 'storage';
    }
    void dispatch(syncNow());
    return null;
  };
}
