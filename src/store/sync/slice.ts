import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncFailure } from '@/services/api/types';

interface SyncStatus {
  isRunning: boolean;
  /** Why the last sync stopped. `storage` is this device's own. */
  failure: SyncFailure | 'storage' | null;
  /** Titles of the recipes, and names of the tags, that the last sync could not send. */
  leftBehind: string[];
}

const initialState: SyncStatus = { isRunning: false, failure: null, leftBehind: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: status => ({ ...status, isRunning: true }),
    /** After every completed sync, which includes the one that follows a join. */
    syncSucceeded: (_status, { payload = [] }: PayloadAction<string[] | undefined>) => ({
      ...initialState,
      leftBehind: payload,
    }),
    syncStopped: (_status, { payload }: PayloadAction<SyncStatus['failure']>) => ({
      ...initialState,
      failure: payload,
    }),
  },
});

export const { syncStarted, syncSucceeded, syncStopped } = syncSlice.actions;
