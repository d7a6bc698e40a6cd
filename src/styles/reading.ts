import type { TextStyle, ViewStyle } from 'react-native';
import { serif } from './fonts';
import { corner, space } from './metrics';

/** Nothing that is tapped with wet hands is smaller, whatever the text size. */
export const KITCHEN_TARGET = 48;

/** Turns a measure at the normal text size into one at the chosen size. */
interface Scaling {
  /** For type, to which the system then applies its own font scale. */
  font(points: number): number;
  /** For everything else, with the system's font scale applied. */
  box(points: number, least?: number): number;
}

type TextName = 'title' | 'heading' | 'subheading' | 'body' | 'small' | 'numeral' | 'glyph';
type BoxName = 'line' | 'row' | 'rowText' | 'checkbox' | 'stepMark' | 'underStep' | 'button' | 'section';
export type ReadingStyles = Record<TextName, TextStyle> & Record<BoxName, ViewStyle>;

const LINE = 27;
const CHECKBOX = 23;
const STEP_MARK = 29;

/** Every measure of the Recipe screen that follows the text size. */
export function createReadingStyles({ font, box }: Scaling): ReadingStyles {
  const type = (size: number, line: number): TextStyle => ({ fontSize: font(size), lineHeight: font(line) });
  const mark = (size: number): ViewStyle => ({
    width: box(size),
    height: box(size),
    marginTop: box((LINE - size) / 2),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
  });
  return {
    title: { ...serif.semibold, ...type(27, 34) },
    heading: { ...serif.semibold, ...type(21, 28) },
    subheading: { ...serif.semibold, ...type(18, LINE), paddingTop: box(14), paddingBottom: box(2) },
    body: { ...serif.regular, ...type(18, LINE) },
    small: { ...serif.regular, ...type(15, 21) },
    numeral: { ...serif.semibold, ...type(14, 18) },
    glyph: { fontSize: box(18), lineHeight: box(18), minWidth: box(18) },
    line: {},
    rowText: { flex: 1 },
    row: { flexDirection: 'row', gap: space.m, minHeight: KITCHEN_TARGET, paddingVertical: box(10.5, 10.5) },
    checkbox: { ...mark(CHECKBOX), borderRadius: box(6) },
    stepMark: { ...mark(STEP_MARK), borderRadius: corner.pill },
    underStep: { paddingLeft: box(STEP_MARK), marginLeft: space.m, paddingBottom: box(12) },
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: box(6),
      minWidth: box(40, KITCHEN_TARGET),
      maxWidth: '100%',
      minHeight: box(40, KITCHEN_TARGET),
      paddingHorizontal: box(12),
      borderRadius: box(24),
    },
    section: { paddingTop: box(20), paddingBottom: box(6) },
  };
}
