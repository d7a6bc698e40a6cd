import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { IconAction } from '@/components/atomic/IconAction';
import { asClock, type Timer } from '@/core/timers';
import { useSecondsLeft, useTimerControls } from '@/hooks/useTimers';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';

/** A compact row has its label beside the time, and cuts it short. */
export function TimerRow({ timer, isCompact }: { timer: Timer; isCompact?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { pause, resume, remove } = useTimerControls(timer.id);
  const left = useSecondsLeft(timer);
  const { label, state } = timer;
  const isDone = state === 'done';
  const color = isDone ? colors.onSecondaryContainer : colors.onSurface;
  return (
    <View
      role="group"
      aria-label={label}
      style={[
        layout.row,
        styles.card,
        { backgroundColor: isDone ? colors.secondaryContainer : colors.elevation.level2 },
      ]}
    >
      <View style={[layout.fill, isCompact ? layout.row : styles.roomy]}>
        <Text
          role="timer"
          variant={isCompact ? 'headlineSmall' : 'displaySmall'}
          style={[styles.clock, { color }]}
        >
          {isDone ? t('timers:done') : asClock(left)}
        </Text>
        <Text
          variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
          numberOfLines={2}
          style={[styles.label, { color }]}
        >
          {state === 'paused' ? t('timers:paused', { label }) : label}
        </Text>
      </View>
      {!isDone && (
        <IconAction
          icon={state === 'paused' ? 'play' : 'pause'}
          label={t(state === 'paused' ? 'timers:resume' : 'timers:pause')}
          onPress={state === 'paused' ? resume : pause}
        />
      )}
      <IconAction
        icon={isDone ? 'check' : 'close'}
        label={t(isDone ? 'timers:dismiss' : 'timers:cancel')}
        color={color}
        onPress={remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.xs, paddingLeft: space.m, borderRadius: corner.card },
  roomy: { padding: space.s },
  clock: { fontVariant: ['tabular-nums'] },
  label: { flexShrink: 1, minWidth: 0 },
});
