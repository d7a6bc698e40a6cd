import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page } from '@/components/templates/Page';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasCookingTools } from '@/hooks/useCooking';
import { useTimers } from '@/hooks/useTimers';
import { t } from '@/translations';
import { ExactAlarmsCallout } from './ExactAlarms';
import { TimerRow } from './TimerRow';
import { useTimerLink } from './useTimerLink';

function NoTimers(): ReactElement {
  const navigation = useAppNavigation();
  const hasTools = useHasCookingTools();
  return (
    <EmptyState
      icon="timer-outline"
      title={t('timers:emptyTitle')}
      body={t(hasTools ? 'timers:emptyBody' : 'timers:needsPremium')}
    >
      {!hasTools && (
        <PillButton
          label={t('timers:seePremium')}
          mode="contained"
          onPress={() => navigation.navigate('Premium')}
        />
      )}
    </EmptyState>
  );
}

export function TimersScreen(): ReactElement {
  const timers = useTimers();
  useTimerLink();
  return (
    <Page title={t('timers:title')}>
      {timers.map(timer => (
        <TimerRow key={timer.id} timer={timer} />
      ))}
      {timers.length === 0 ? <NoTimers /> : <ExactAlarmsCallout />}
      {timers.length > 0 && Platform.OS === 'web' && <Hint>{t('timers:keepTabOpen')}</Hint>}
    </Page>
  );
}
