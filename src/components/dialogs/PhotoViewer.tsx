import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { layout, space } from '@/styles/metrics';
import { t } from '@/translations';
import { IconAction } from '../atomic/IconAction';

const MOST_ZOOM = 6;
const ZOOM_STEP = 1.5;
// The browser keeps scrolling and leaves the pinch to us. The library types only single keywords.
const PAN_ONLY = 'pan-x pan-y' as 'pan-x';

/** A stored photo on the whole screen, to pinch or zoom by button. Render it only while it is open. */
export function PhotoViewer({ photoPath, onClose }: { photoPath: string; onClose(): void }): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const uri = usePhotoUri(photoPath);
  const [zoom, setZoom] = useState(1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [aspect, setAspect] = useState(1);
  const zoomBy = (factor: number): void =>
    setZoom(current => Math.min(MOST_ZOOM, Math.max(1, current * factor)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(event => zoomBy(event.scaleChange));
  const width = Math.min(frame.width, frame.height * aspect) * zoom;

  return (
    <Modal
      statusBarTranslucent
      aria-label={t('common:photo')}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <GestureHandlerRootView
        style={[layout.fill, { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom }]}
      >
        <View style={[layout.row, styles.bar]}>
          <IconAction icon="close" label={t('common:close')} onPress={onClose} />
          <View style={layout.fill} />
          <IconAction
            icon="magnify-minus-outline"
            label={t('common:zoomOut')}
            disabled={zoom === 1}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconAction
            icon="magnify-plus-outline"
            label={t('common:zoomIn')}
            disabled={zoom === MOST_ZOOM}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </View>
        <GestureDetector gesture={pinch} touchAction={PAN_ONLY}>
          <View
            collapsable={false}
            style={layout.fill}
            onLayout={event => setFrame(event.nativeEvent.layout)}
          >
            <ScrollView tabIndex={0} contentContainerStyle={styles.grow}>
              <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.grow, styles.centre]}>
                {uri && (
                  <Image
                    source={{ uri }}
                    accessibilityLabel={t('common:photo')}
                    allowDownscaling={false}
                    onLoad={({ source }) => setAspect(source.width / source.height)}
                    style={{ width, height: width / aspect }}
                  />
                )}
              </ScrollView>
            </ScrollView>
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.s },
  grow: { flexGrow: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
