import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Grant, NO_GRANT, type Phase } from '@/core/entitlement';
import type { Trial } from '@/core/entitlementTrial';

/** What outlives a restart. */
export interface StoredEntitlement {
  /** Null until the entitlement has started. */
  trial: Trial | null;
  billing: Grant;
  server: Grant;
  /** The phase whose banner the cook has had. */
  acknowledged: Phase;
  lastCheckedAt: string | null;
}

interface EntitlementState extends StoredEntitlement {
  /** The verdict on the three sources, which is all that the gate looks at. */
  premium: boolean;
  /** How far this device's clock was ahead of the server's when they last spoke. */
  clockLeadMs: number;
}

const initialState: EntitlementState = {
  trial: null,
  billing: NO_GRANT,
  server: NO_GRANT,
  acknowledged: 'premium',
  lastCheckedAt: null,
  premium: true,
  clockLeadMs: 0,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged: (state, { payload }: PayloadAction<Partial<EntitlementState>>) => ({
      ...state,
      ...payload,
    }),
    premiumEvaluated(state, { payload }: PayloadAction<boolean>) {
      state.premium = payload;
    },
  },
});

export const { entitlementChanged, premiumEvaluated } = entitlementSlice.actions;
