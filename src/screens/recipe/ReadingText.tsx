import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { GlyphName } from '@/components/atomic/Glyph';
import { useReadingStyles } from '@/hooks/useReadingStyles';

const HEADING_LEVELS = { title: 1, heading: 2, subheading: 3 } as const;

interface Props extends TextProps {
  kind?: keyof typeof HEADING_LEVELS | 'body' | 'small' | 'numeral';
  color?: string;
}

/** Text at the recipe text size. */
export function ReadingText({ kind = 'body', color, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const reading = useReadingStyles();
  const level = (HEADING_LEVELS as Record<string, number | undefined>)[kind];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[reading[kind], { color: color ?? colors.onSurface }, style]}
    />
  );
}

/** A decorative icon at the recipe text size. */
export function ReadingGlyph({ name, color }: { name: GlyphName; color: string }): ReactElement {
  const reading = useReadingStyles();
  return <MaterialCommunityIcons aria-hidden name={name} color={color} style={reading.glyph} />;
}
