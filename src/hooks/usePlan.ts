import { FREE_RECIPE_LIMIT } from '@/core/access';
import type { Standing } from '@/core/entitlement';
import { DAY_MS } from '@/core/entitlementTrial';
import { selectStanding } from '@/store/entitlement/selectors';
import { useLibraryCounts } from './useLibraryList';
import { useAppSelector } from './useStore';

export interface Plan extends Standing {
  savedCount: number;
  /** Recipes past the free limit: locked if premium has ended, and otherwise due to lock. */
  overLimitCount: number;
}

export function usePlan(): Plan {
  const savedCount = useLibraryCounts().saved;
  return {
    ...useAppSelector(selectStanding),
    savedCount,
    overLimitCount: Math.max(0, savedCount - FREE_RECIPE_LIMIT),
  };
}

/** Whether this device's date is so far ahead of the server's that it costs the cook days. */
export function useIsClockAhead(): boolean {
  return useAppSelector(state => state.entitlement.clockLeadMs > DAY_MS);
}
