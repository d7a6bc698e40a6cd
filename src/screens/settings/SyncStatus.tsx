import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { Callout } from '@/components/molecules/Callout';
import { useSync } from '@/hooks/useSync';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';

function formatTime(stamp: string): string {
  return new Date(stamp).toLocaleString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

export function SyncStatus(): ReactElement {
  const { isOn, isRunning, failure, leftBehind, lastSyncAt, run } = useSync();
  const restingStatus = failure ? 'unavailable' : lastSyncAt ? 'synced' : 'notYet';
  const status = !isOn ? 'off' : isRunning ? 'running' : restingStatus;
  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text role="status" aria-live="polite" variant="titleMedium">
            {t(`sync:${status}`)}
          </Text>
          {lastSyncAt && <Hint>{t('sync:last', { time: formatTime(lastSyncAt) })}</Hint>}
          {!isOn && <Hint>{t('sync:offBody')}</Hint>}
        </View>
        <PillButton mode="contained-tonal" label={t('sync:now')} disabled={!isOn} onPress={run} />
      </View>
      {isOn && failure && (
        <Callout
          tone="problem"
          icon="cloud-off-outline"
          title={t(`sync:failures.${failure}`)}
          body={t('sync:stillUsable')}
        />
      )}
      {isOn && leftBehind.length > 0 && (
        <Callout
          tone="problem"
          icon="alert-outline"
          title={t('sync:leftBehind', {
            count: leftBehind.length,
            name: leftBehind[0] || t('common:untitled'),
          })}
          body={t('sync:leftBehindBody')}
        />
      )}
    </>
  );
}
