import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { GlyphName } from '@/components/atomic/Glyph';
import { Touchable } from '@/components/atomic/Touchable';
import { useReadingStyles } from '@/hooks/useReadingStyles';
import { serif } from '@/styles/fonts';
import { ReadingGlyph, ReadingText } from './ReadingText';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  icon?: GlyphName;
  text?: string;
  isTinted?: boolean;
}

/** A pill that grows with the recipe text size. */
export function ReadingButton({ icon, text, isTinted, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const reading = useReadingStyles();
  const enabledInk = isTinted ? colors.onSecondaryContainer : colors.onSurface;
  const ink = props.disabled ? colors.onSurfaceDisabled : enabledInk;
  const look = isTinted
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
    : { borderColor: colors.outlineVariant };
  return (
    <Touchable {...props} style={[reading.button, styles.outlined, look]}>
      {icon && <ReadingGlyph name={icon} color={ink} />}
      {text && (
        <ReadingText kind="small" color={ink} style={styles.text}>
          {text}
        </ReadingText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outlined: { borderWidth: 1 },
  text: { ...serif.semibold, flexShrink: 1, minWidth: 0 },
});
