import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { IconAction } from '@/components/atomic/IconAction';
import { ProgressLine } from '@/components/atomic/ProgressLine';
import type { ScanInput } from '@/services/ocr/types';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import type { ImageTray } from './useImageTray';

interface Props {
  image: ScanInput;
  index: number;
  tray: ImageTray;
  /** The share read so far, while reading. */
  progress: number | undefined;
}

export function TrayImage({ image, index, tray, progress }: Props): ReactElement {
  const { colors } = useTheme();
  const number = index + 1;
  return (
    <View style={[styles.card, { borderColor: colors.outlineVariant }]}>
      <View style={{ backgroundColor: colors.surfaceVariant }}>
        <Image
          source={{ uri: image.uri }}
          accessibilityLabel={t('imageImport:image', { number })}
          contentFit="contain"
          style={[styles.thumbnail, { transform: [{ rotate: `${image.quarterTurns * 90}deg` }] }]}
        />
      </View>
      <View style={[layout.fill, styles.side]}>
        <Text variant="titleMedium" style={styles.inset}>
          {t(progress === undefined ? 'imageImport:image' : 'imageImport:reading', { number })}
        </Text>
        {progress === undefined ? (
          <View style={styles.actions}>
            <IconAction
              icon="arrow-up"
              label={t('imageImport:earlier', { number })}
              disabled={index === 0}
              onPress={() => tray.move(index, -1)}
            />
            <IconAction
              icon="arrow-down"
              label={t('imageImport:later', { number })}
              disabled={number === tray.images.length}
              onPress={() => tray.move(index, 1)}
            />
            <IconAction
              icon="rotate-right"
              label={t('imageImport:rotate', { number })}
              onPress={() => tray.rotate(index)}
            />
            <IconAction
              icon="delete-outline"
              label={t('imageImport:remove', { number })}
              onPress={() => tray.remove(index)}
            />
          </View>
        ) : (
          <View style={styles.inset}>
            <ProgressLine share={progress} label={t('imageImport:reading', { number })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: corner.card, overflow: 'hidden' },
  thumbnail: { width: 120, height: 120 },
  side: { justifyContent: 'center', gap: space.s, padding: space.xs },
  inset: { paddingHorizontal: space.m },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
