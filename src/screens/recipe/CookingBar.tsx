import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import { byUrgency } from '@/core/timers';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExactAlarms, useTimers } from '@/hooks/useTimers';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import { ExactAlarmsDialog } from '../timers/ExactAlarms';
import { TimerRow } from '../timers/TimerRow';
import { TextSizeButtons } from './TextSizeButtons';

// A low window shows fewer timers, and leaves the room to the recipe.
const HEIGHT_PER_TIMER = 330;

/** What stays in reach at the foot of a recipe: the next timers to end, and the text size. */
export function CookingBar(): ReactElement {
  const navigation = useAppNavigation();
  const timers = useTimers();
  const { isNew } = useExactAlarms();
  const room = Math.max(1, Math.floor(useWindowDimensions().height / HEIGHT_PER_TIMER));
  const urgent = [...timers].sort(byUrgency).slice(0, room);
  // In the order of starting, so that a row does not jump away when it is paused.
  const shown = timers.filter(timer => urgent.includes(timer));
  return (
    <View style={layout.wrap}>
      {shown.map(timer => (
        <View key={timer.id} style={styles.cell}>
          <TimerRow timer={timer} isCompact />
        </View>
      ))}
      <View style={[layout.row, styles.cell, timers.length > 0 ? styles.apart : styles.centred]}>
        <TextSizeButtons />
        {timers.length > 0 && (
          <ChoicePill
            icon="timer-outline"
            label={String(timers.length)}
            accessibleName={t('timers:showAll', { count: timers.length })}
            onPress={() => navigation.navigate('Timers')}
          />
        )}
      </View>
      {isNew && timers.length > 0 && <ExactAlarmsDialog />}
    </View>
  );
}

const styles = StyleSheet.create({
  // One to a row on a phone, two on anything wider.
  cell: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  centred: { justifyContent: 'center' },
  apart: { justifyContent: 'space-between', gap: 0 },
});
