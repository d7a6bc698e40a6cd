import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Touchable } from '@/components/atomic/Touchable';
import { asPercent, stepTextScale, TEXT_SCALE } from '@/core/textScale';
import { useAdjustTextScale, useTextScale } from '@/hooks/useTextScale';
import { corner, layout } from '@/styles/metrics';
import { KITCHEN_TARGET } from '@/styles/reading';
import { t } from '@/translations';

// The three must fit side by side on the narrowest phone.
const MOST_SYSTEM_SCALE = 1.5;

function StepButton({
  name,
  disabled,
  onPress,
}: {
  name: 'smaller' | 'larger';
  disabled: boolean;
  onPress(): void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t(`cooking:${name}`)}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.target,
        { backgroundColor: disabled ? colors.surfaceDisabled : colors.primaryContainer },
      ]}
    >
      <Text
        variant={name === 'larger' ? 'titleLarge' : 'titleMedium'}
        maxFontSizeMultiplier={MOST_SYSTEM_SCALE}
        style={{ color: disabled ? colors.onSurfaceDisabled : colors.onPrimaryContainer }}
      >
        {t(`cooking:${name}Sign`)}
      </Text>
    </Touchable>
  );
}

/** A−, the size, which resets on a tap, and A+. They keep their own size, so they never move under a finger. */
export function TextSizeButtons(): ReactElement {
  const scale = useTextScale();
  const adjust = useAdjustTextScale();
  const percent = asPercent(scale);
  const change = (next: number): void => {
    adjust(() => next);
    // iOS has no live regions.
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibility(t('cooking:sizeAnnouncement', { percent: asPercent(next) }));
  };
  return (
    <View style={layout.row}>
      <StepButton
        name="smaller"
        disabled={scale <= TEXT_SCALE.min}
        onPress={() => change(stepTextScale(scale, -1))}
      />
      <View aria-live="polite" aria-atomic>
        <Touchable
          aria-label={t('cooking:resetSize', { percent })}
          onPress={() => change(TEXT_SCALE.normal)}
          style={styles.target}
        >
          <Text variant="titleMedium" maxFontSizeMultiplier={MOST_SYSTEM_SCALE}>
            {t('cooking:percent', { percent })}
          </Text>
        </Touchable>
      </View>
      <StepButton
        name="larger"
        disabled={scale >= TEXT_SCALE.max}
        onPress={() => change(stepTextScale(scale, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: 68,
    minHeight: KITCHEN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
