import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A decorative icon; the control around it has the name. It keeps its space while the icon font loads. */
export function Glyph({ name, size, color }: { name: string; size: number; color?: string }): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <MaterialCommunityIcons
        name={name as GlyphName}
        size={size}
        color={color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
