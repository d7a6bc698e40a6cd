import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Tag } from '@/core/model';
import { corner, space } from '@/styles/metrics';

export function TagPill({ tag, isSmall }: { tag: Tag; isSmall?: boolean }): ReactElement {
  return (
    <View style={[styles.pill, isSmall && styles.small, { backgroundColor: `${tag.color}29` }]}>
      <View style={[styles.dot, { backgroundColor: tag.color }]} />
      <Text variant={isSmall ? 'bodySmall' : 'bodyMedium'} numberOfLines={1} style={styles.name}>
        {tag.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: corner.pill,
  },
  small: { gap: space.xs, paddingHorizontal: space.s, paddingVertical: 2 },
  dot: { width: 8, height: 8, borderRadius: corner.pill },
  name: { flexShrink: 1 },
});
