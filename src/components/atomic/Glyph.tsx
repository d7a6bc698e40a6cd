import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** A decorative icon; the control around it has the name. Its font loads at launch, so it is one plain Text. */
export function Glyph({ name, size, color }: { name: string; size: number; color?: string }): ReactElement {
  const code = MaterialCommunityIcons.glyphMap[name as GlyphName];
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, lineHeight: size, width: size, color }]}
    >
      {code ? String.fromCodePoint(Number(code)) : ''}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily(), flexShrink: 0, pointerEvents: 'none' },
});
