import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImageRegion } from '@/core/importing/types';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { space } from '@/styles/metrics';

const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

interface Props {
  photoPath: string;
  region?: Omit<ImageRegion, 'image'>;
  tallest?: number;
  label?: string;
}

/** A scan, or one region of it, as wide as there is room for. */
export function ScanPart({ photoPath, region = WHOLE, tallest, label = '' }: Props): ReactElement {
  const uri = usePhotoUri(photoPath);
  const [imageAspect, setImageAspect] = useState(0.75);
  const { x, y, width, height } = region;
  const aspectRatio = (imageAspect * width) / height;
  const percent = (share: number): `${number}%` => `${share * 100}%`;
  return (
    <View
      testID="scan-part"
      style={[styles.window, { aspectRatio, maxWidth: tallest && tallest * aspectRatio }]}
    >
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit="fill"
          onLoad={({ source }) => setImageAspect(source.width / source.height)}
          style={{
            position: 'absolute',
            left: percent(-x / width),
            top: percent(-y / height),
            width: percent(1 / width),
            height: percent(1 / height),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { width: '100%', overflow: 'hidden', borderRadius: space.xs },
});
