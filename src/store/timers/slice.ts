import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Timer } from '@/core/timers';
import type { RootState } from '../types';

interface TimersState {
  /** In the order in which they were started. */
  list: Timer[];
  /** Android does not tell the app whether exact alarms are allowed, only the cook can say. */
  exactAlarms: 'not needed' | 'to offer' | 'offered';
}

const initialState: TimersState = { list: [], exactAlarms: 'not needed' };

export const timersSlice = createSlice({
  name: 'timers',
  initialState,
  reducers: {
    timersChanged: (state, { payload }: PayloadAction<Timer[]>) => ({ ...state, list: payload }),
    exactAlarmsChanged: (state, { payload }: PayloadAction<TimersState['exactAlarms']>) => ({
      ...state,
      exactAlarms: payload,
    }),
  },
});

export const { timersChanged, exactAlarmsChanged } = timersSlice.actions;

export const selectTimers = (state: RootState): Timer[] => state.timers.list;
