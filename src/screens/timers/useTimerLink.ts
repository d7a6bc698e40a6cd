import { useEffect, useRef } from 'react';
import { useAppNavigation, useRouteParams } from '@/hooks/useAppNavigation';
import { useHasCookingTools } from '@/hooks/useCooking';
import { useBeginTimer } from '@/hooks/useTimers';
import { t } from '@/translations';

/** Starts the timer that `/timers?minutes=N&label=…` asks for, once. Without premium the link leads to Premium. */
export function useTimerLink(): void {
  const params = useRouteParams<'Timers'>();
  const navigation = useAppNavigation();
  const hasTools = useHasCookingTools();
  const begin = useBeginTimer();
  const handled = useRef<typeof params>(undefined);

  useEffect(() => {
    if (params?.minutes === undefined || handled.current === params) return;
    handled.current = params;
    if (!hasTools) return navigation.replace('Premium');
    // Taken out of the address, so that a reload or Back does not start it again.
    navigation.replaceParams({});
    // A repeated parameter arrives as a list.
    const minutes = Number(String(params.minutes).replace(',', '.'));
    const label = String(params.label ?? '').trim() || t('timers:plainLabel');
    begin({ recipeId: null, stepId: null, label, durationSec: Math.round(minutes * 60) });
  }, [params, navigation, hasTools, begin]);
}
