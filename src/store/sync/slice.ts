import { createSlice } from '@reduxjs/toolkit';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: { phase: 'idle' },
  reducers: {
    /** After every completed sync and join. */
    syncSucceeded: () => ({ phase: 'idle' }),
  },
});

export const { syncSucceeded } = syncSlice.actions;
