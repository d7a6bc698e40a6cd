import { stripMarker } from '@/core/importing/text/markers';
import { rangeAt } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import { sharedWidth } from '../geometry';
import { maxBy } from '../statistics';
import { joinRow, type Phrase } from './phrases';

/** In capitals. An amount with words this close on its right belongs to those. */
const TAB = 7;

/** A marker or an amount alone. A column of those is half of a table, and is read across. */
export function isCell(written: string): boolean {
  const { text } = stripMarker(written);
  const end = rangeAt(text, 0)?.at(-1)?.end ?? 0;
  const unit = unitAt(text, text[end] === ' ' ? end + 1 : end);
  return text.slice(unit?.end ?? end).trim().length < 3;
}

const isAmount = ({ text }: Phrase): boolean =>
  /^\p{N}/u.test(text) && !stripMarker(text).marker && isCell(text);

/** Joins amounts that stand in a column of their own to the foods on their left, however far. */
export function joinAmountColumns(phrases: Phrase[]): Phrase[] {
  const amounts = phrases.filter(isAmount);
  const labels = phrases.filter(phrase => !amounts.includes(phrase) && /\p{L}{3}/u.test(phrase.text));
  const rows = new Map(phrases.map(phrase => [phrase, [phrase]]));
  for (const amount of amounts.sort((a, b) => a.left - b.left)) {
    const { left, right, bottom, size } = amount;
    const stack = amounts.filter(
      other => sharedWidth(amount, other) > -size && Math.abs(other.bottom - bottom) < 9 * size,
    );
    const level = labels.filter(label => Math.abs(label.bottom - bottom) < 0.9 * size);
    const label = maxBy(level, other =>
      other.right < left ? other.right - 10 * Math.abs(other.bottom - bottom) : -Infinity,
    );
    const opensNext = level.some(
      other =>
        other.left > right &&
        other.left - right < TAB * size &&
        stack.filter(cell =>
          labels.some(
            next => Math.abs(next.bottom - cell.bottom) < size / 3 && Math.abs(next.left - other.left) < size,
          ),
        ).length >
          0.7 * stack.length,
    );
    if (!label || opensNext || stack.length < 3) continue;
    rows.get(label)!.push({
      ...amount,
      words: amount.words.map(word => ({ ...word, top: label.top, bottom: label.bottom })),
    });
    rows.delete(amount);
  }
  return [...rows.values()].map(row => {
    const joined = joinRow(row);
    // A table with a column for each number of servings leaves the choice to the cook.
    if (row.length > 2) joined.words[joined.words.length - 1] = { ...joined.words.at(-1)!, doubtful: true };
    return joined;
  });
}
