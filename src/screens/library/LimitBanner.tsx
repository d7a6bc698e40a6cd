import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { PillButton } from '@/components/atomic/PillButton';
import { Touchable } from '@/components/atomic/Touchable';
import { Callout } from '@/components/molecules/Callout';
import { WillLockActions } from '@/components/molecules/WillLockActions';
import { FREE_RECIPE_LIMIT } from '@/core/access';
import { useAppNavigation, useGoToLibrary } from '@/hooks/useAppNavigation';
import { usePhaseBanner } from '@/hooks/usePhaseBanner';
import { type Plan, usePlan } from '@/hooks/usePlan';
import { corner, layout, space, TAP_TARGET } from '@/styles/metrics';
import { t } from '@/translations';
import { planMeasure } from '@/translations/planText';

function FreePlanLine({ plan, onPress }: { plan: Plan; onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const count = plan.overLimitCount;
  return (
    <Touchable
      role="button"
      onPress={onPress}
      style={[layout.row, styles.line, { backgroundColor: colors.elevation.level2 }]}
    >
      <Glyph
        name={count > 0 ? 'lock-outline' : 'lock-open-variant-outline'}
        size={20}
        color={colors.secondary}
      />
      <Text variant="bodyMedium" style={layout.fill}>
        {planMeasure(plan)}
        {count > 0 && ` · ${t('premium:overLimit', { count })}`}
      </Text>
      <Glyph name="chevron-right" size={24} color={colors.onSurfaceVariant} />
    </Touchable>
  );
}

/** Before premium ends, what will lock; when it ends, what has; afterwards, how full the free plan is. */
export function LimitBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();
  const plan = usePlan();
  const { phase, source, daysLeft, overLimitCount: count } = plan;
  const { isDue, dismiss } = usePhaseBanner(phase);
  const openPremium = (): void => navigation.navigate('Premium');
  const choices = (
    <>
      <PillButton label={t('common:dismiss')} onPress={dismiss} />
      <PillButton mode="contained" label={t('premium:aboutPremium')} onPress={openPremium} />
    </>
  );

  if (phase === 'endingSoon' && isDue && count > 0) {
    return (
      <Callout
        icon="lock-clock"
        tone="problem"
        title={t('premium:endingTitle', { count: daysLeft })}
        body={t('premium:endingBody', { count })}
      >
        <WillLockActions />
        {choices}
      </Callout>
    );
  }
  if (phase !== 'ended') return null;
  if (!isDue) return <FreePlanLine plan={plan} onPress={openPremium} />;
  return (
    <Callout
      icon="lock-outline"
      tone="problem"
      title={t(`premium:endedTitle.${source}`)}
      body={t('premium:endedBody', { count, used: plan.savedCount, limit: FREE_RECIPE_LIMIT })}
    >
      {count > 0 && (
        <PillButton label={t('premium:seeWhich')} onPress={() => goToLibrary({ show: 'locked' })} />
      )}
      {choices}
    </Callout>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TAP_TARGET, paddingHorizontal: space.m, borderRadius: corner.card },
});
