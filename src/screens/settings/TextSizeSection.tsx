import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Hint } from '@/components/atomic/Hint';
import { Section } from '@/components/molecules/Section';
import { scaleLine } from '@/core/quantities/scale';
import { asPercent, stepTextScale, TEXT_SCALE } from '@/core/textScale';
import { useReadingScale, useReadingStyles } from '@/hooks/useReadingStyles';
import { useAdjustTextScale, useTextScale } from '@/hooks/useTextScale';
import { corner, layout, space } from '@/styles/metrics';
import { KITCHEN_TARGET } from '@/styles/reading';
import { t } from '@/translations';
import { TickMark } from '../recipe/TickMark';
import { LineText } from '../recipe/TickRow';

const larger = (scale: number): number => stepTextScale(scale, 1);
const smaller = (scale: number): number => stepTextScale(scale, -1);

// The web slider has no keys of its own.
const KEYS: Record<string, ((scale: number) => number) | undefined> = {
  ArrowRight: larger,
  ArrowUp: larger,
  ArrowLeft: smaller,
  ArrowDown: smaller,
  Home: () => TEXT_SCALE.min,
  End: () => TEXT_SCALE.max,
};

function SizeSlider(): ReactElement {
  const { colors } = useTheme();
  const scale = useTextScale();
  const adjust = useAdjustTextScale();
  const percent = t('cooking:percent', { percent: asPercent(scale) });
  const onKeyDown = (event: KeyboardEvent): void => {
    const change = KEYS[event.key];
    if (!change) return;
    event.preventDefault();
    adjust(change);
  };
  const forBrowsers = {
    onKeyDown,
    tabIndex: 0 as const,
    'aria-valuemin': TEXT_SCALE.min,
    'aria-valuemax': TEXT_SCALE.max,
    'aria-valuenow': scale,
    'aria-valuetext': percent,
  };
  return (
    <View style={layout.row}>
      <Slider
        {...(Platform.OS === 'web' ? forBrowsers : { accessibilityValue: { text: percent } })}
        accessibilityLabel={t('cooking:textSize')}
        // Whole percentages, because tenths do not divide the range exactly in floating point.
        minimumValue={asPercent(TEXT_SCALE.min)}
        maximumValue={asPercent(TEXT_SCALE.max)}
        step={asPercent(TEXT_SCALE.step)}
        value={asPercent(scale)}
        onValueChange={value => adjust(() => value / 100)}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text variant="titleMedium" style={styles.percent}>
        {percent}
      </Text>
    </View>
  );
}

function Preview(): ReactElement {
  const { colors } = useTheme();
  const { rootStyle } = useReadingScale();
  const reading = useReadingStyles();
  return (
    <View style={[styles.preview, rootStyle, { borderColor: colors.outlineVariant }]}>
      {[t('cooking:previewIngredient'), t('cooking:previewStep')].map((text, index) => (
        <View key={text} style={reading.row}>
          <TickMark isTicked={false} number={index || undefined} />
          <View style={reading.rowText}>
            <LineText parts={scaleLine(text, 1).parts} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function TextSizeSection(): ReactElement {
  return (
    <Section title={t('cooking:textSize')}>
      <SizeSlider />
      <Preview />
      <Hint>{t('cooking:sizeHint')}</Hint>
    </Section>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: KITCHEN_TARGET },
  percent: { minWidth: 52, textAlign: 'right' },
  preview: {
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corner.card,
  },
});
