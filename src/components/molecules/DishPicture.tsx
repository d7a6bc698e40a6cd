import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { serif } from '@/styles/fonts';
import { corner } from '@/styles/metrics';
import { PLATE_COLORS } from '@/styles/themes';
import { Glyph } from '../atomic/Glyph';

interface Props {
  title: string;
  photoPath: string | null;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A recipe's photo, or else a laid plate with its initial. */
export function DishPicture({ title, photoPath, height, style }: Props): ReactElement {
  const uri = usePhotoUri(photoPath);
  const { dark, colors } = useTheme();
  const palette = PLATE_COLORS[dark ? 'dark' : 'light'];
  const hash = [...title].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { ground, ink } = palette[hash % palette.length] ?? palette[0];
  const plate = height * 0.66;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { height, backgroundColor: uri === null ? ground : colors.surfaceVariant },
        style,
      ]}
    >
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          recyclingKey={uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <>
          {height > 80 && <Glyph name="silverware-fork" size={plate * 0.3} color={`${ink}66`} />}
          <View
            style={[styles.plate, { width: plate, height: plate, backgroundColor: `${colors.surface}99` }]}
          >
            <View style={[styles.plate, styles.well, { borderColor: `${ink}40` }]}>
              <Text allowFontScaling={false} style={[serif.semibold, { color: ink, fontSize: plate * 0.42 }]}>
                {/[\p{L}\p{N}]/u.exec(title)?.[0].toUpperCase()}
              </Text>
            </View>
          </View>
          {height > 80 && <Glyph name="silverware-spoon" size={plate * 0.3} color={`${ink}66`} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  plate: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  well: { width: '78%', height: '78%', borderWidth: 1 },
});
