import type { ReactNode } from 'react';
import { useLaunch } from '@/hooks/useLaunch';
import { t } from '@/translations';
import { PillButton } from '../atomic/PillButton';
import { EmptyState } from '../molecules/EmptyState';

/** Holds the screens back until library, settings and lock are known, so that none paints a wrong state first. */
export function LaunchGate({ children }: { children: ReactNode }): ReactNode {
  const { isReady, failure, retry } = useLaunch();
  if (failure === null) return isReady && children;
  return (
    <EmptyState
      icon="database-alert-outline"
      title={t('common:cannotOpenTitle')}
      body={t('common:cannotOpenBody', { reason: failure })}
    >
      <PillButton label={t('common:tryAgain')} mode="contained" onPress={retry} />
    </EmptyState>
  );
}
