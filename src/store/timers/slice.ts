import { createSlice } from '@reduxjs/toolkit';

export const timersSlice = createSlice({ name: 'timers', initialState: {}, reducers: {} });
