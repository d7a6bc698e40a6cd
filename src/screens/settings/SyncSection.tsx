import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Hint } from '@/components/atomic/Hint';
import { IconAction } from '@/components/atomic/IconAction';
import { PillButton } from '@/components/atomic/PillButton';
import { JoinLibraryDialog } from '@/components/dialogs/JoinLibraryDialog';
import { Field } from '@/components/molecules/Field';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { useLibraryKey } from '@/hooks/useLibraryKey';
import { useSync } from '@/hooks/useSync';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { SyncStatus } from './SyncStatus';

export function SyncSection(): ReactElement {
  const { isOn, toggle } = useSync();
  const key = useLibraryKey();
  const [isJoining, setIsJoining] = useState(false);
  const startJoining = (): void => {
    // Joining changes the key.
    key.hide();
    setIsJoining(true);
  };

  return (
    <Section title={t('sync:title')}>
      <ListRow
        role="switch"
        icon="cloud-sync-outline"
        title={t('sync:switch')}
        checked={isOn}
        onPress={toggle}
      />
      <SyncStatus />
      <Hint style={{ marginTop: space.s }}>{t('sync:keyHint')}</Hint>
      <View style={layout.wrap}>
        <PillButton
          mode="outlined"
          label={t(key.shown ? 'sync:hideKey' : 'sync:showKey')}
          onPress={key.shown ? key.hide : key.show}
        />
        <PillButton mode="outlined" label={t('sync:joinLibrary')} disabled={!isOn} onPress={startJoining} />
      </View>
      {key.shown && (
        <>
          <View style={layout.row}>
            <Field readOnly multiline label={t('sync:key')} value={key.shown} containerStyle={layout.fill} />
            <IconAction icon="content-copy" label={t('sync:copyKey')} onPress={() => void key.copy()} />
          </View>
          <Hint>{t('sync:keyAdvice')}</Hint>
        </>
      )}
      {isJoining && <JoinLibraryDialog onClose={() => setIsJoining(false)} />}
    </Section>
  );
}
