import type { ReactElement } from 'react';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePlan } from '@/hooks/usePlan';
import { t } from '@/translations';
import { planMeasure, planName } from '@/translations/planText';

export function PremiumSection(): ReactElement {
  const navigation = useAppNavigation();
  const plan = usePlan();
  return (
    <ListRow
      icon="crown-outline"
      title={t('premium:title')}
      detail={`${planName(plan)} · ${planMeasure(plan)}`}
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
