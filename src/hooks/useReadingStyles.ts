import { useWindowDimensions, type ViewStyle } from 'react-native';
import { createReadingStyles, type ReadingStyles } from '@/styles/reading';
import { useAppSelector } from './useStore';

export interface ReadingScale {
  /** The recipe text size times the system's font scale. */
  scale: number;
  /** Goes on a view around everything that uses the reading styles. */
  rootStyle: ViewStyle | null;
}

// All the rows of a recipe share one sheet.
const sheets = new Map<string, ReadingStyles>();

function sheetFor(textScale: number, fontScale: number): ReadingStyles {
  const key = `${textScale} ${fontScale}`;
  const sheet =
    sheets.get(key) ??
    createReadingStyles({
      font: points => points * textScale,
      box: (points, least = -Infinity) => Math.max(least, points * textScale * fontScale),
    });
  sheets.set(key, sheet);
  return sheet;
}

export function useReadingStyles(): ReadingStyles {
  return sheetFor(
    useAppSelector(state => state.settings.textScale),
    useWindowDimensions().fontScale,
  );
}

export function useReadingScale(): ReadingScale {
  const textScale = useAppSelector(state => state.settings.textScale);
  return { scale: textScale * useWindowDimensions().fontScale, rootStyle: null };
}
