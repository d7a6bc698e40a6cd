import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Touchable } from '@/components/atomic/Touchable';
import type { LinePart } from '@/core/quantities/scale';
import { useTick } from '@/hooks/useCooking';
import { useReadingStyles } from '@/hooks/useReadingStyles';
import { serif } from '@/styles/fonts';

import { PlaceKeeperContext } from './placeKeeper';
import { ReadingText } from './ReadingText';
import { TickMark } from './TickMark';

// Lora's space is so narrow that "1 1/2" would read as "11/2".
const LOOSE = { letterSpacing: 2 };

interface Props {
  line: { id: string; recipeId: string };
  /** The marked parts stand out. */
  parts: readonly LinePart[];
  number?: number;
  label?: string;
  /** Goes under the text. */
  children?: ReactNode;
}

/** An ingredient or a step. The whole row is its checkbox. */
export function TickRow({ line, parts, number, label, children }: Props): ReactElement {
  const reading = useReadingStyles();
  const keeper = use(PlaceKeeperContext);
  const [isTicked, toggle] = useTick(line.recipeId, line.id);
  const onPress = (): void => {
    toggle();
    keeper?.remember(isTicked ? null : line.id);
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      aria-label={label}
      onPress={onPress}
      style={reading.row}
    >
      <TickMark isTicked={isTicked} number={number} />
      <View style={reading.rowText}>
        <LineText parts={parts} isDimmed={isTicked} />
        {children}
      </View>
    </Touchable>
  );
}

export function LineText({
  parts,
  isDimmed,
}: {
  parts: readonly LinePart[];
  isDimmed?: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const dim = isDimmed ? dimmedInk(colors.onSurface) : undefined;
  return (
    <ReadingText color={dim}>
      {parts.map(({ text, isAmount }, index) =>
        isAmount ? (
          <ReadingText
            key={index}
            color={dim ?? colors.primary}
            style={[serif.semibold, /\s/.test(text) && LOOSE]}
          >
            {text}
          </ReadingText>
        ) : (
          text
        ),
      )}
    </ReadingText>
  );
}

/** As faint as text can be while it keeps a contrast of 4.5 on either pane. */
const dimmedInk = (ink: string): string => `${ink}A3`;
