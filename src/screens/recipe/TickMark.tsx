import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReadingStyles } from '@/hooks/useReadingStyles';
import { ReadingGlyph, ReadingText } from './ReadingText';

/** An ingredient's checkbox or, given a number, a step's. */
export function TickMark({ isTicked, number }: { isTicked: boolean; number?: number }): ReactElement {
  const { colors } = useTheme();
  const reading = useReadingStyles();
  const idle = number
    ? { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.outline };
  const ticked = { borderColor: colors.primary, backgroundColor: colors.primary };
  return (
    <View aria-hidden style={[number ? reading.stepMark : reading.checkbox, isTicked ? ticked : idle]}>
      {isTicked && <ReadingGlyph name="check-bold" color={colors.onPrimary} />}
      {!isTicked && number !== undefined && (
        <ReadingText kind="numeral" color={colors.onPrimaryContainer}>
          {number}
        </ReadingText>
      )}
    </View>
  );
}
