import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { premium: true },
  reducers: {
    premiumEvaluated: (_state, { payload }: PayloadAction<boolean>) => ({ premium: payload }),
  },
});
