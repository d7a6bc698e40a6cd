import { parseIngredient } from './parseIngredient';
import { startsAt } from './scan';

export const MULTIPLIER = { min: 0.25, max: 10, step: 0.25, presets: [0.5, 2, 3] } as const;

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];
const WHOLE_NUMBERS_FROM = 10;
// Wide enough that 0.33 × 3 still counts as inexact, and ⅓ × 3 as exact.
const TOLERANCE = 1e-6;
const FRACTION_NEXT = /\s+(?:[¼-¾⅐-⅞]|\d+[/⁄])/y;

/** Eighths under 10 and whole numbers above. An inexact result is marked, and nothing is rounded away to 0. */
export function formatAmount(value: number): string {
  const eighths = value < WHOLE_NUMBERS_FROM ? Math.round(value * 8) : Math.round(value) * 8;
  if (eighths === 0) return '<⅛';
  const mark = Math.abs(eighths / 8 - value) > TOLERANCE ? '≈' : '';
  return `${mark}${Math.floor(eighths / 8) || ''}${EIGHTHS[eighths % 8]}`;
}

export interface LinePart {
  text: string;
  isAmount: boolean;
}

interface ScaledLine {
  parts: LinePart[];
  /** The line is shown as written although the multiplier is not 1. */
  isUnscaled: boolean;
}

/** An ingredient line as the cook sees it, cut at its amounts. Only the amounts ever differ from the text. */
export function scaleLine(text: string, multiplier: number): ScaledLine {
  const { parsed, amounts } = parseIngredient(text);
  const parts: LinePart[] = [];
  let from = 0;
  for (const { start, end, value } of amounts) {
    // "One ½-inch piece", doubled, must not read as "2 ½-inch piece".
    const times = startsAt(FRACTION_NEXT, text, end) ? ' ×' : '';
    const amount = multiplier === 1 ? text.slice(start, end) : formatAmount(value * multiplier) + times;
    parts.push({ text: text.slice(from, start), isAmount: false }, { text: amount, isAmount: true });
    from = end;
  }
  parts.push({ text: text.slice(from), isAmount: false });
  return { parts: parts.filter(part => part.text), isUnscaled: !parsed && multiplier !== 1 };
}

export function shownText({ parts }: ScaledLine): string {
  return parts.map(part => part.text).join('');
}
