import { createSelector } from '@reduxjs/toolkit';
import { judgeStanding, type Standing } from '@/core/entitlement';
import { beginTrial } from '@/core/entitlementTrial';
import type { RootState } from '../types';

export const selectIsPremium = (state: RootState): boolean => state.entitlement.premium;

export const selectStanding = createSelector(
  [(state: RootState) => state.entitlement],
  ({ trial, billing, server }): Standing => judgeStanding({ trial: trial ?? beginTrial(0), billing, server }),
);

/** The time that premium was last judged by. */
export const selectMark = (state: RootState): number => state.entitlement.trial?.mark ?? 0;
