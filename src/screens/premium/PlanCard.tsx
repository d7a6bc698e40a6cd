import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { Heading } from '@/components/atomic/Heading';
import { Hint } from '@/components/atomic/Hint';
import { ProgressLine } from '@/components/atomic/ProgressLine';
import { ListRow } from '@/components/molecules/ListRow';
import { FREE_RECIPE_LIMIT } from '@/core/access';
import { TRIAL_DAYS } from '@/core/entitlementTrial';
import { useGoToLibrary } from '@/hooks/useAppNavigation';
import type { Plan } from '@/hooks/usePlan';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { planEnd, planMeasure, planName } from '@/translations/planText';

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const { colors } = useTheme();
  const goToLibrary = useGoToLibrary();
  const isFree = plan.phase === 'ended';
  const share = isFree ? plan.savedCount / FREE_RECIPE_LIMIT : plan.daysLeft / TRIAL_DAYS;
  const end = planEnd(plan);
  return (
    <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <View style={layout.row}>
        <Glyph name={isFree ? 'book-open-variant' : 'crown-outline'} size={22} color={colors.secondary} />
        <Text variant="titleMedium" style={[layout.fill, { color: colors.secondary }]}>
          {planName(plan)}
        </Text>
      </View>
      <Heading level={2} style={styles.measure}>
        {planMeasure(plan)}
      </Heading>
      {(isFree || plan.source === 'trial') && (
        <ProgressLine share={Math.min(1, share)} label={planName(plan)} />
      )}
      {end && <Hint>{end}</Hint>}
      {isFree && plan.overLimitCount > 0 && (
        <ListRow
          icon="lock-outline"
          title={t('premium:lockedCount', { count: plan.overLimitCount })}
          detail={t('premium:lockedDetail')}
          onPress={() => goToLibrary({ show: 'locked' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.l, borderWidth: 1, borderRadius: corner.card },
  measure: { fontSize: 26, lineHeight: 34 },
});
