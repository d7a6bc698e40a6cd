import { Platform, StyleSheet } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const corner = { field: 10, card: 14, dialog: 24, pill: 999 } as const;

export const TAP_TARGET = 44;
export const RAIL_WIDTH = 92;
export const READING_WIDTH = 720;
/** From this window width the tabs become a side rail, and panes sit side by side. */
export const WIDE_WINDOW = 840;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: space.s },
  stack: { gap: space.m },
  /** Takes a screen in the background out of the keyboard's reach on web, and keeps its layout. */
  covered: Platform.OS === 'web' ? ({ contentVisibility: 'hidden' } as object) : {},
  readingColumn: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
});
