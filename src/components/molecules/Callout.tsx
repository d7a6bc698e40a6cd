import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { corner, layout, space } from '@/styles/metrics';
import { Glyph, type GlyphName } from '../atomic/Glyph';

interface Props {
  icon: GlyphName;
  title: string;
  body?: string;
  /** A `problem` is announced as soon as it shows. */
  tone?: 'info' | 'problem';
  /** Buttons for what to do next. */
  children?: ReactNode;
}

/** A tinted message within a screen. */
export function Callout({ icon, title, body, tone = 'info', children }: Props): ReactElement {
  const { colors } = useTheme();
  const isProblem = tone === 'problem';
  const color = isProblem ? colors.onSecondaryContainer : colors.onSurface;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: isProblem ? colors.secondaryContainer : colors.elevation.level2 },
      ]}
    >
      <View role={isProblem ? 'alert' : undefined} style={styles.message}>
        <Glyph name={icon} size={24} color={color} />
        <View style={layout.fill}>
          <Text variant="titleMedium" style={{ color }}>
            {title}
          </Text>
          {body && (
            <Text variant="bodyMedium" style={{ color }}>
              {body}
            </Text>
          )}
        </View>
      </View>
      {children && <View style={[layout.wrap, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.s, padding: space.l, borderRadius: corner.card },
  message: { flexDirection: 'row', gap: space.m },
  actions: { justifyContent: 'flex-end' },
});
