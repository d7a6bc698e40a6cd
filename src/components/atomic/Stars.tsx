import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { LIMITS } from '@/core/model';
import { corner, TAP_TARGET } from '@/styles/metrics';
import { t } from '@/translations';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

const STEPS = Array.from({ length: LIMITS.rating }, (_, index) => index + 1);

function Star({ isLit, size }: { isLit: boolean; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph
      name={isLit ? 'star' : 'star-outline'}
      size={size}
      color={isLit ? colors.secondary : colors.outline}
    />
  );
}

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <View style={styles.row}>
      {STEPS.map(step => (
        <Star key={step} isLit={step <= rating} size={14} />
      ))}
    </View>
  );
}

/** Pressing the current rating clears it. */
export function StarPicker({
  rating,
  onChange,
}: {
  rating: number;
  onChange(rating: number): void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('common:rating')} style={styles.row}>
      {STEPS.map(step => (
        <Touchable
          key={step}
          role="radio"
          aria-checked={step === rating}
          aria-label={t('common:stars', { count: step })}
          onPress={() => onChange(step === rating ? 0 : step)}
          style={styles.target}
        >
          <Star isLit={step <= rating} size={28} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  target: {
    width: TAP_TARGET + 4,
    height: TAP_TARGET + 4,
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
