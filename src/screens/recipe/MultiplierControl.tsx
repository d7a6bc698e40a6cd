import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatAmount, MULTIPLIER } from '@/core/quantities/scale';
import { useHasCookingTools, useMultiplier } from '@/hooks/useCooking';
import { serif } from '@/styles/fonts';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { ReadingButton } from './ReadingButton';
import { PaneLine } from './ReadingPane';
import { ReadingText } from './ReadingText';

const times = (multiplier: number): string => t('cooking:times', { amount: formatAmount(multiplier) });

function MultiplierButtons({ recipeId }: { recipeId: string }): ReactElement {
  const [multiplier, change] = useMultiplier(recipeId);
  return (
    <View role="group" aria-label={t('cooking:multiplier')} style={[layout.wrap, styles.groups]}>
      <View style={[layout.wrap, styles.group]}>
        <ReadingButton
          icon="minus"
          aria-label={t('cooking:decreaseMultiplier')}
          disabled={multiplier <= MULTIPLIER.min}
          onPress={() => change(multiplier - MULTIPLIER.step)}
        />
        <ReadingText aria-live="polite" style={styles.value}>
          {times(multiplier)}
        </ReadingText>
        <ReadingButton
          icon="plus"
          aria-label={t('cooking:increaseMultiplier')}
          disabled={multiplier >= MULTIPLIER.max}
          onPress={() => change(multiplier + MULTIPLIER.step)}
        />
      </View>
      <View style={[layout.wrap, styles.group]}>
        {MULTIPLIER.presets.map(preset => (
          <ReadingButton
            key={preset}
            text={times(preset)}
            isTinted={preset === multiplier}
            aria-pressed={preset === multiplier}
            accessibilityState={{ selected: preset === multiplier }}
            onPress={() => change(preset === multiplier ? 1 : preset)}
          />
        ))}
      </View>
    </View>
  );
}

export function MultiplierControl({ recipeId }: { recipeId: string }): ReactElement | null {
  const { colors } = useTheme();
  const [multiplier] = useMultiplier(recipeId);
  const hasTools = useHasCookingTools();
  if (!hasTools && multiplier === 1) return null;
  return (
    <PaneLine id="multiplier" style={styles.control}>
      {hasTools && <MultiplierButtons recipeId={recipeId} />}
      {multiplier !== 1 && (
        <View role="alert" style={[styles.banner, { backgroundColor: colors.secondaryContainer }]}>
          <ReadingText kind="small" color={colors.onSecondaryContainer} style={serif.semibold}>
            {t('cooking:checkScaled')}
          </ReadingText>
          <ReadingText kind="small" color={colors.onSecondaryContainer}>
            {hasTools
              ? t('cooking:stepsNotScaled')
              : t('cooking:keptUntilClosed', { times: times(multiplier) })}
          </ReadingText>
        </View>
      )}
    </PaneLine>
  );
}

const styles = StyleSheet.create({
  control: { gap: space.s, paddingVertical: space.xs },
  groups: { justifyContent: 'space-between' },
  group: { gap: space.xs, flexShrink: 1 },
  value: { ...serif.semibold, minWidth: 52, textAlign: 'center' },
  banner: { padding: space.m, borderRadius: corner.field },
});
