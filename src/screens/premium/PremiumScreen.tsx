import type { ReactElement } from 'react';
import { Hint } from '@/components/atomic/Hint';
import { Callout } from '@/components/molecules/Callout';
import { Section } from '@/components/molecules/Section';
import { WillLockActions } from '@/components/molecules/WillLockActions';
import { Page } from '@/components/templates/Page';
import { FREE_RECIPE_LIMIT } from '@/core/access';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useIsClockAhead, usePlan } from '@/hooks/usePlan';
import { t } from '@/translations';
import { Benefits } from './Benefits';
import { LockMessage } from './LockMessage';
import { PlanCard } from './PlanCard';
import { PurchaseBar } from './PurchaseBar';

export function PremiumScreen(): ReactElement {
  const recipeId = useRouteParams<'Premium'>()?.recipeId;
  const plan = usePlan();
  const isClockAhead = useIsClockAhead();
  const isSettled = plan.source === 'subscription' && plan.phase === 'premium';
  return (
    <Page title={t('premium:title')} footer={<PurchaseBar canSubscribe={!isSettled} />}>
      {recipeId && <LockMessage recipeId={String(recipeId)} />}
      <PlanCard plan={plan} />
      {!isSettled && plan.phase !== 'ended' && plan.overLimitCount > 0 && (
        <Callout
          icon="lock-clock"
          title={t('premium:willLockTitle', { count: plan.overLimitCount })}
          body={t('premium:willLockBody')}
        >
          <WillLockActions />
        </Callout>
      )}
      {isClockAhead && (
        <Callout
          icon="calendar-alert"
          title={t('premium:clockAheadTitle')}
          body={t('premium:clockAheadBody')}
        />
      )}
      <Benefits />
      <Section title={t('premium:rulesTitle')}>
        <Hint>{t('premium:rulesBody', { limit: FREE_RECIPE_LIMIT })}</Hint>
      </Section>
    </Page>
  );
}
