import { numericQuantity } from 'numeric-quantity';

/** Where an amount stands in its line, and its value. */
export interface AmountSpan {
  start: number;
  end: number;
  value: number;
}

export interface ParsedIngredient {
  /** A range's lower end. */
  quantity: number | null;
  unit: string | null;
  item: string | null;
  /** Whether the whole line can be scaled by replacing `amounts`. */
  parsed: boolean;
  amounts: AmountSpan[];
}

const LEADING_AMOUNT = /^(?:\d+ )?(?:\d+\/\d+|\d+(?:\.\d+)?)(?= )/;

export function parseIngredient(text: string): ParsedIngredient {
  const amount = LEADING_AMOUNT.exec(text)?.[0];
  if (!amount) return { quantity: null, unit: null, item: null, parsed: false, amounts: [] };
  const value = numericQuantity(amount);
  const amounts = [{ start: 0, end: amount.length, value }];
  return { quantity: value, unit: null, item: text.slice(amount.length).trim(), parsed: true, amounts };
}
