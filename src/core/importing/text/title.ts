import { LIMITS } from '@/core/model';
import { isFood } from './likeness';
import type { PlacedLine } from './roles';
import { DISHES, JOINING_WORDS } from './vocabulary/kitchenWords';

/** How far above the first list the title is looked for, in lines. */
const REACH = 400;
const MOST_WORDS = 18;

function mayBeTitle(line: PlacedLine): boolean {
  if (line.list || line.text.length > LIMITS.titleLength || line.words.length > MOST_WORDS) return false;
  if (line.heading?.exact || line.facts || line.isRemark || !/\p{L}{2}/u.test(line.text)) return false;
  return line.emphasis === 'title' || !line.isFurniture;
}

const keyWords = ({ words }: PlacedLine): string[] =>
  words.filter(word => word.length > 2 && !JOINING_WORDS.has(word) && word !== 'recipe');

/** The index of the line that names the recipe, or -1. */
export function findTitle(lines: readonly PlacedLine[]): number {
  const listStart = lines.findIndex(line => line.list && line.role === 'item');
  const end = listStart < 0 ? Math.min(lines.length, REACH) : listStart;
  const start = Math.max(0, end - REACH);
  const phrases = lines.slice(start, end + REACH).map(line => ` ${keyWords(line).join(' ')} `);
  const recipeWords = new Set(lines.flatMap(line => (line.list ? line.words : [])));
  const isCard = (line: PlacedLine): boolean => line.facts !== null || line.isFurniture;

  function points(line: PlacedLine, i: number): number {
    const words = keyWords(line);
    const phrase = phrases[i - start] ?? '';
    const mentions = words.length > 0 ? phrases.filter(other => other.includes(phrase)).length - 1 : 0;
    const shared = words.filter(word => recipeWords.has(word)).length;
    const following = lines.slice(i + 1, i + 4);
    return (
      (line.emphasis === 'title' ? 8 : line.emphasis ? 2 : 0) +
      (i === 0 ? (end < 40 ? 3 : 1) : 0) +
      // A page repeats its recipe's name, but single words recur by chance.
      Math.min(mentions, 3) * (words.length > 1 ? 1 : 0.3) +
      (shared > 0 ? 1 + shared / words.length : 0) +
      (words.some(word => DISHES.has(word) || isFood(word)) ? 1 : 0) +
      // A byline, rating, time or description follows a title; another short line follows a menu entry.
      (following.some(isCard) ? 1 : 0) +
      (following.some(other => other.isSentence || other.list) ? 1 : 0) -
      (words.length < 2 ? 1 : 0) -
      (line.isSentence ? 4 : 0) -
      (line.words.length > 10 ? 2 : 0) -
      (/[:|»›>/]/.test(line.text) ? 2 : 0) -
      (line.heading ? 3 : 0) -
      (line.marker ? 1 : 0) -
      Math.log2(end - i + 1) * 0.6
    );
  }

  let [best, most] = [-1, -2];
  lines.forEach((line, i) => {
    if (i < start || i >= end || !mayBeTitle(line)) return;
    const total = points(line, i);
    if (total > most) [best, most] = [i, total];
  });
  return best < 0 ? lines.findIndex(line => line.emphasis === 'title' && mayBeTitle(line)) : best;
}
