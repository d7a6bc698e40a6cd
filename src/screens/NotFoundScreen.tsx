import type { ReactElement } from 'react';
import { PillButton } from '@/components/atomic/PillButton';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Page } from '@/components/templates/Page';
import { useGoToLibrary } from '@/hooks/useAppNavigation';
import { t } from '@/translations';

export function NotFoundScreen(): ReactElement {
  const goToLibrary = useGoToLibrary();
  return (
    <Page title={t('common:appName')}>
      <EmptyState icon="link-off" title={t('common:notFoundTitle')} body={t('common:notFoundBody')}>
        <PillButton label={t('common:toLibrary')} mode="contained" onPress={() => goToLibrary()} />
      </EmptyState>
    </Page>
  );
}
