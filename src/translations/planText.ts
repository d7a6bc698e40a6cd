import { FREE_RECIPE_LIMIT } from '@/core/access';
import type { Standing } from '@/core/entitlement';
import { t } from '.';

export function planName({ phase, source }: Standing): string {
  if (phase === 'ended') return t('premium:free');
  return t(source === 'trial' ? 'premium:trial' : 'premium:subscribed');
}

/** "38 of 40" on the free plan, and otherwise the days left. */
export function planMeasure({ phase, daysLeft, savedCount }: Standing & { savedCount: number }): string {
  if (phase === 'ended')
    return t('premium:usage', { used: Math.min(savedCount, FREE_RECIPE_LIMIT), limit: FREE_RECIPE_LIMIT });
  return daysLeft === Infinity ? t('premium:noEnd') : t('premium:daysLeft', { count: daysLeft });
}

export function planEnd({ phase, source, endsAt }: Standing): string | null {
  if (endsAt === Infinity) return null;
  const date = new Date(endsAt).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
  return t(`premium:${phase === 'ended' ? 'endedOn' : 'endsOn'}.${source}`, { date });
}
