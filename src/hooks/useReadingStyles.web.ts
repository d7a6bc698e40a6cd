import { useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { createReadingStyles, type ReadingStyles } from '@/styles/reading';
import type { ReadingScale } from './useReadingStyles';
import { useAppSelector } from './useStore';

const SCALE = '--reading-scale';
const DEFAULT_BROWSER_FONT = 16;

function scaled(points: number, least?: number): number {
  const length = `calc(var(${SCALE}) * ${points}px)`;
  // react-native-web passes any CSS length through, although the types know only numbers.
  return (least === undefined ? length : `max(${least}px, ${length})`) as unknown as number;
}

// The size is one CSS variable, so changing it renders no row again.
const sheet = createReadingStyles({ font: scaled, box: scaled });
// react-native-web makes every element a paint layer, and a long recipe has a thousand of them.
for (const style of Object.values(sheet)) Object.assign(style, { position: 'static', zIndex: 'auto' });
const compiled = StyleSheet.create(sheet);

const browserFontScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT;

export function useReadingStyles(): ReadingStyles {
  return compiled;
}

export function useReadingScale(): ReadingScale {
  const [fontScale] = useState(browserFontScale);
  const scale = useAppSelector(state => state.settings.textScale) * fontScale;
  return { scale, rootStyle: { [SCALE]: String(scale) } as ViewStyle };
}
