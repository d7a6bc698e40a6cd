import { LIMITS } from '@/core/model';
import { weigh } from './evidence';
import { isFood } from './likeness';
import type { Layout } from './places';
import type { PlacedLine } from './roles';
import { nameInPassing } from './titleText';
import { DISHES, JOINING_WORDS, METHOD_WORDS, TOOLS } from './vocabulary/kitchenWords';
import { isTitleCase, startsLowerCase } from './words';

/** How far above and below the first list the title is looked for, in lines. */
const REACH = 400;
const MOST_WORDS = 24;
const GREETING =
  /^(?:hi|hey|hello|dear|hiya|ok|sure|bonjour|salut|hallo|liebe|hola|ciao|olá|hoi)\b(?:[,!]|.{0,20}[,!]$|$)/i;
/** With less evidence than this, no title is better than a wrong one. */
const LEAST_POINTS = 0;

function mayBeTitle(line: PlacedLine): boolean {
  if (line.list || line.text.length > LIMITS.titleLength || line.words.length > MOST_WORDS) return false;
  if (nameInPassing(line.text)) return true;
  if (
    line.heading?.exact ||
    GREETING.test(line.text) ||
    line.facts ||
    line.isRemark ||
    !/\p{L}{2}/u.test(line.text)
  )
    return false;
  return line.emphasis === 'title' || !line.isFurniture;
}

const keyWords = ({ words }: PlacedLine): string[] =>
  words.filter(word => word.length > 2 && !JOINING_WORDS.has(word) && word !== 'recipe');

/** What the line's own wording says. */
function shapePoints(line: PlacedLine, words: readonly string[]): number {
  if (nameInPassing(line.text)) return 0;
  const last = words.at(-1) ?? '';
  return weigh([
    [line.emphasis === 'title', 12],
    [line.emphasis === 'heading', 4],
    [words.some(word => DISHES.has(word) || isFood(word)), 2],
    [words.length > 1 && isTitleCase(line.text), 1],
    [words.length < 2, -1],
    [line.words.length > 10, -2.5],
    [line.isSentence && line.words.length > 8, -8],
    [startsLowerCase(line.text), -1.5],
    [line.isSentence || line.text.endsWith(','), -4],
    [/[:|»›>/]./.test(line.text), -2],
    [/\d/.test(line.text), -1.5],
    [line.heading, -3.5],
    [line.marker, -1],
    [TOOLS.has(last) || METHOD_WORDS.has(last), -2],
  ]);
}

/** A byline, rating, time or description follows a title. Equipment and links follow a heading of their own. */
function neighbourPoints(lines: readonly PlacedLine[], at: number): number {
  const [above, below] = [lines.slice(Math.max(0, at - 4), at), lines.slice(at + 1, at + 5)];
  const [next] = below;
  return weigh([
    [below.some(line => line.facts), 2],
    [below.some(line => line.isFurniture), 1],
    [below.some(line => line.isSentence), 1],
    [next && (next.isFurniture || next.isSentence || next.facts || next.list), 0.5],
    [above.some(line => line.heading && line.heading.kind !== 'steps'), -1.5],
    [above.some(line => line.facts), -1.5],
    [/^(?:by|von|par|por|door)$/i.test(above.at(-1)?.text ?? ''), -2],
  ]);
}

/** The index of the line that names the recipe, or -1. */
export function findTitle(lines: readonly PlacedLine[], { isPage }: Layout): number {
  const listStart = lines.findIndex(line => line.list && line.role === 'item');
  const end = listStart < 0 ? Math.min(lines.length, REACH) : listStart;
  const start = Math.max(0, end - REACH);
  const outside = lines.slice(start, end + REACH).filter(line => !line.list);
  const phrases = outside.map(line => ` ${keyWords(line).join(' ')} `);
  const recipeWords = new Set<string>();
  for (const line of lines) if (line.list) for (const word of line.words) recipeWords.add(word);

  function points(line: PlacedLine, at: number): number {
    const words = keyWords(line);
    const phrase = ` ${words.join(' ')} `;
    const mentions = words.length > 0 ? phrases.filter(other => other.includes(phrase)) : [];
    const shared = words.filter(word => recipeWords.has(word)).length;
    return (
      shapePoints(line, words) +
      neighbourPoints(lines, at) +
      weigh([
        [at === 0 && end < 40, isPage ? 2.5 : 6],
        // A page repeats its recipe's name, but single words recur by chance.
        [mentions.length > 1 && words.length > 1, 1],
        [mentions.length > 2, words.length > 1 ? 1.5 : 0.5],
        [mentions.filter(other => other === phrase).length > 1, 1],
        // A dish is named after what is in it.
        [shared > 0, 2.5],
        [shared > 1, 2],
        [end - at > 30, -2],
        [end - at > 100, -1],
      ])
    );
  }

  let [best, most] = [-1, LEAST_POINTS];
  lines.slice(start, end).forEach((line, i) => {
    const total = mayBeTitle(line) ? points(line, start + i) : -Infinity;
    if (total > most) [best, most] = [start + i, total];
  });
  // In a picture's reading order, the largest type may come after a list.
  return best < 0 ? lines.findIndex(line => line.emphasis === 'title' && mayBeTitle(line)) : best;
}
