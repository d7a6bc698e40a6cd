import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTimers } from '@/hooks/useTimers';
import { corner, space } from '@/styles/metrics';
import { t } from '@/translations';

export function TimersBanner(): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const timers = useTimers();
  if (timers.length === 0) return null;
  const done = timers.find(({ state }) => state === 'done');
  return (
    <View
      style={[styles.banner, { backgroundColor: done ? colors.secondaryContainer : colors.elevation.level2 }]}
    >
      <ListRow
        icon="timer-outline"
        title={t('timers:showAll', { count: timers.length })}
        detail={done && t('timers:doneDetail', { label: done.label })}
        onPress={() => navigation.navigate('Timers')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.l, borderRadius: corner.card },
});
