import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { corner, space } from '@/styles/metrics';
import { t } from '@/translations';

export function ProgressLine({ share, label }: { share: number; label: string }): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={{ height: '100%', width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

export function Spinner({ label = t('common:loading') }: { label?: string }): ReactElement {
  return <ActivityIndicator aria-label={label} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: corner.pill, overflow: 'hidden' },
  spinner: { padding: space.l },
});
