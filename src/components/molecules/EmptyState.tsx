import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { corner, layout, space } from '@/styles/metrics';
import { Glyph, type GlyphName } from '../atomic/Glyph';
import { Heading } from '../atomic/Heading';
import { Hint } from '../atomic/Hint';

interface Props {
  icon: GlyphName;
  title: string;
  body: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.centre}>
      <View style={[styles.rim, { backgroundColor: colors.elevation.level2 }]}>
        <View style={[styles.plate, { backgroundColor: colors.primaryContainer }]}>
          <Glyph name={icon} size={44} color={colors.onPrimaryContainer} />
        </View>
      </View>
      <Heading level={2} style={styles.text}>
        {title}
      </Heading>
      <Hint style={styles.text}>{body}</Hint>
      <View style={[layout.wrap, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.m, padding: space.xl },
  rim: { padding: space.l, borderRadius: corner.pill },
  plate: { padding: space.xl, borderRadius: corner.pill },
  text: { textAlign: 'center', maxWidth: 380 },
  actions: { justifyContent: 'center', marginTop: space.s },
});
