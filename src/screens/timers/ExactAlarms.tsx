import type { ReactElement } from 'react';
import { PillButton } from '@/components/atomic/PillButton';
import { QuestionDialog } from '@/components/dialogs/QuestionDialog';
import { Callout } from '@/components/molecules/Callout';
import { useExactAlarms } from '@/hooks/useTimers';
import { t } from '@/translations';

/** Shown once, with the first timer. */
export function ExactAlarmsDialog(): ReactElement {
  const { answer } = useExactAlarms();
  return (
    <QuestionDialog
      title={t('timers:exactAlarmsTitle')}
      body={t('timers:exactAlarmsBody')}
      confirmLabel={t('timers:openAlarmSettings')}
      cancelLabel={t('timers:notNow')}
      onClose={() => answer(false)}
      onConfirm={() => answer(true)}
    />
  );
}

/** Always on the Timers screen, because the app cannot see what the cook chose. */
export function ExactAlarmsCallout(): ReactElement | null {
  const { isNeeded, answer } = useExactAlarms();
  if (!isNeeded) return null;
  return (
    <Callout icon="alarm" title={t('timers:exactAlarmsTitle')} body={t('timers:exactAlarmsBody')}>
      <PillButton label={t('timers:openAlarmSettings')} onPress={() => answer(true)} />
    </Callout>
  );
}
