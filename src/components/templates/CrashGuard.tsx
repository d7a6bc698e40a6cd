import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { reasonOf } from '@/store/failureText';
import { t } from '@/translations';
import { PillButton } from '../atomic/PillButton';
import { EmptyState } from '../molecules/EmptyState';

/** Keeps a crash to the part of the app that it happened in. `onLeave` offers a way out. */
export function CrashGuard({ children, onLeave }: { children: ReactNode; onLeave?(): void }): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <EmptyState
          icon="pot-steam-outline"
          title={t('common:crashTitle')}
          body={t('common:crashBody', { reason: reasonOf(error) })}
        >
          {onLeave && <PillButton label={t('common:back')} mode="outlined" onPress={onLeave} />}
          <PillButton label={t('common:tryAgain')} mode="contained" onPress={resetErrorBoundary} />
        </EmptyState>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
