import type { RootState } from '../types';

export const selectIsPremium = (state: RootState): boolean => state.entitlement.premium;
