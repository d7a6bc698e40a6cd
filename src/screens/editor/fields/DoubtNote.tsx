import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Hint } from '@/components/atomic/Hint';
import { IconAction } from '@/components/atomic/IconAction';
import type { Doubt } from '@/core/importing/types';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { ScanPart } from '../ScanPart';

interface Props {
  doubt: Doubt;
  images: readonly string[];
  onChecked(): void;
}

/** Why a line is marked, with its crop when it was read from an image. */
export function DoubtNote({ doubt: { reason, region }, images, onChecked }: Props): ReactElement {
  const { colors } = useTheme();
  const scan = region && images[region.image];
  return (
    <View style={styles.note}>
      <View style={[layout.fill, styles.why]}>
        {scan && <ScanPart photoPath={scan} region={region} tallest={56} label={t('editor:doubtCrop')} />}
        <Hint style={{ color: colors.secondary }}>{t(`editor:doubt.${reason}`)}</Hint>
      </View>
      <IconAction icon="check" label={t('editor:looksRight')} color={colors.secondary} onPress={onChecked} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', marginLeft: 36 },
  why: { gap: space.xs, paddingTop: space.xs },
});
