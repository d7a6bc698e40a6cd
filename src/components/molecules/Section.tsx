import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { space } from '@/styles/metrics';
import { Heading } from '../atomic/Heading';

/** A titled group in a form or in Settings. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      <Heading level={2} style={[styles.title, { color: colors.primary }]}>
        {title}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, marginTop: space.s },
  title: { fontSize: 19 },
});
