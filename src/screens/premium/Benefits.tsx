import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { Glyph } from '@/components/atomic/Glyph';
import { Hint } from '@/components/atomic/Hint';
import { Section } from '@/components/molecules/Section';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';

const BENEFITS = [
  ['recipes', 'bookshelf'],
  ['multiplier', 'scale-balance'],
  ['timers', 'timer-outline'],
] as const;

export function Benefits(): ReactElement {
  const { colors } = useTheme();
  return (
    <Section title={t('premium:benefitsTitle')}>
      {BENEFITS.map(([name, icon]) => (
        <View key={name} style={[layout.row, styles.benefit]}>
          <View style={[styles.disc, { backgroundColor: colors.primaryContainer }]}>
            <Glyph name={icon} size={24} color={colors.onPrimaryContainer} />
          </View>
          <View style={layout.fill}>
            <Text variant="titleMedium">{t(`premium:benefits.${name}.title`)}</Text>
            <Hint>{t(`premium:benefits.${name}.detail`)}</Hint>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  benefit: { gap: space.l, paddingVertical: space.xs },
  disc: { padding: space.m, borderRadius: corner.pill },
});
