import { numericQuantity } from 'numeric-quantity';
import { addedFractionAt, spelledNumberAt } from './numberWords';
import { endOf, matchAt, startsAt } from './scan';

/** Where an amount stands in its line, and its value. */
export interface AmountSpan {
  start: number;
  end: number;
  /** NaN when the digits have no one reading, as in "11/2" or "80/20". */
  value: number;
}

/** For use inside a character class. */
export const DIGITS = '0-9¼-¾⅐-⅞';

const FRACTION = String.raw`[¼-¾⅐-⅞]|\d{1,3}\s?[/⁄∕]\s?\d{1,3}(?![\d¼-¾⅐-⅞]|[.,]\d)|[¹²³⁴-⁹][/⁄][₁-₉]{1,2}`;
const BEFORE_FRACTION = String.raw`\s{0,3}(?:(?:[-‐‑–+&]|and|et|und|y|en?)\s?)?`;
const NUMBER = new RegExp(
  String.raw`(${FRACTION})|(\d{1,3}\s000(?!\d)|\d*[.,]\d+|\d+)(?:${BEFORE_FRACTION}(${FRACTION}))?`,
  'y',
);
const THOUSANDS = /^[1-9]\d{0,2}[.,\s]\d{3}$/;
const SMALL_METRIC_UNIT = /\s?(?:m?g|gr|gram\p{L}*|ml|cc)(?!\p{L})/iuy;
const MORE_DIGITS = /[.,]?\d/y;
// The Dutch "of" is "or"; the English one is in "half of a lemon".
const RANGE_JOINT =
  /\s{0,2}(?:[-‐‑–—−~]\s{0,2}(?:(?:to|or)\s)?|(?:to|or|à|a|ou|bis|oder|o|tot|até|of(?!\s(?:an?|one)\s))\s{1,2})/iy;
const FINEST_DENOMINATOR = 32;

function fractionValue(written: string): number {
  const plain = written.normalize('NFKC').replace(/\s/g, '').replace(/[⁄∕]/, '/');
  const value = numericQuantity(plain, { round: false });
  return value < 1 && Number(plain.split('/')[1]) <= FINEST_DENOMINATOR ? value : NaN;
}

function decimalValue(written: string, text: string, end: number): number {
  if (Number.isInteger(Number(written)) && !written.includes('.')) return Number(written);
  // "1,250 g" and "1.250 g" are thousands; "1,250 kg" and "1.125 cups" are decimals.
  if (THOUSANDS.test(written) && startsAt(SMALL_METRIC_UNIT, text, end))
    return Number(written.replace(/\D/, ''));
  return /\D000$/.test(written) ? NaN : Number(written.replace(',', '.'));
}

function figuresAt(text: string, start: number): AmountSpan | null {
  const match = matchAt(NUMBER, text, start);
  if (!match) return null;
  const [written, loneFraction, whole = '', fraction] = match;
  const end = start + written.length;
  if (loneFraction) return { start, end, value: fractionValue(loneFraction) };
  const value = decimalValue(whole, text, end);
  if (fraction) return { start, end, value: Number.isInteger(value) ? value + fractionValue(fraction) : NaN };
  return { start, end, value: startsAt(MORE_DIGITS, text, end) ? NaN : value };
}

/** The number that starts exactly at `start`, in figures or words: "1 1/2", "1½", "0,5", "one and a half". */
export function numberAt(text: string, start: number): AmountSpan | null {
  const number = figuresAt(text, start) ?? spelledNumberAt(text, start);
  if (!number) return null;
  const added = Number.isInteger(number.value) ? addedFractionAt(text, number.end) : null;
  return { start, end: (added ?? number).end, value: number.value + (added?.value ?? 0) };
}

/** Where the upper end of a range would start, if a dash, "to" or "or" follows `index`. */
export function afterRangeJoint(text: string, index: number): number | null {
  return endOf(RANGE_JOINT, text, index);
}

/** A number, or both ends of a rising range. */
export function rangeAt(text: string, start: number): [AmountSpan] | [AmountSpan, AmountSpan] | null {
  const low = numberAt(text, start);
  if (!low) return null;
  const next = afterRangeJoint(text, low.end);
  const high = next === null ? null : numberAt(text, next);
  return high && high.value > low.value ? [low, high] : [low];
}
