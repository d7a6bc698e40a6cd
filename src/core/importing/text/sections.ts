import { isSectionHeading } from '@/core/sectionHeading';
import type { Clues } from './clues';
import { weigh } from './evidence';
import { isFood } from './likeness';
import type { List, Place } from './places';
import { SECTION_OPENINGS } from './vocabulary/headingPhrases';
import { DISH_PARTS, DISHES, INGREDIENT_REMARKS, STAPLES } from './vocabulary/kitchenWords';
import { isTitleCase, phraseLength } from './words';

const MOST_WORDS = 8;
const LONGEST_NAME = 58;

/** Whether the way that a line is written settles that it names a section, as with "For the sauce" or "Sauce:". */
export function declaresSection({ text, emphasis, words, amount, isSentence }: Clues): boolean {
  if (isSectionHeading(text)) return !amount;
  if (text.length > LONGEST_NAME) return false;
  return (
    Boolean(emphasis) || (phraseLength(words, SECTION_OPENINGS) > 0 && !isSentence && !/[,:\d]/.test(text))
  );
}

/** "Lemon glaze" may be an ingredient or a section, and only its neighbours tell. */
function ingredientSection({ line, previous, following, layout }: Place): number {
  const { words, text } = line;
  const [next] = following;
  const last = words.at(-1) ?? '';
  const recurs = (word: string): boolean =>
    isFood(word) && following.some(item => item.amount && item.words.includes(word));
  return weigh([
    [true, -0.5],
    [!next?.amount, -2.5],
    [text.endsWith(')'), -1],
    [DISH_PARTS.has(last) || DISHES.has(last), 1.5],
    [words.length > 1 && DISH_PARTS.has(words[0] ?? ''), 1.5],
    [words.length > 1 && isTitleCase(text) && !layout.capitalisesItems, 1.5],
    [previous?.heading?.kind === 'ingredients', 1.5],
    [words.some(recurs), 1.25],
    [(layout.repeats.get(text.toLowerCase()) ?? 0) > 1 && !words.some(word => STAPLES.has(word)), 1],
    [words.length > 1 && words.some(word => INGREDIENT_REMARKS.has(word)), -0.5],
    [STAPLES.has(last), -2],
  ]);
}

/** Among sentences, a few words without a full stop name a section. */
function stepSection({ line, previous, following: [next] }: Place): number {
  const isAmongSentences = next?.isSentence && (previous?.isSentence || previous?.heading);
  return weigh([
    [isAmongSentences && line.words.length <= 5, 1.5],
    [line.words.length > 1 && isTitleCase(line.text), 2],
    [DISH_PARTS.has(line.words.at(-1) ?? ''), 1],
  ]);
}

export function leadsItems(list: List, { following: [next] }: Place): boolean {
  if (!next) return false;
  return list === 'steps'
    ? next.step > 0.5 || next.marker === 'number'
    : next.ingredient > (next.marker === 'bullet' ? -1 : 0);
}

/** Evidence that a line names a section of a list, to set against the evidence that it is an item. */
export function sectionPoints(list: List, place: Place): number {
  const { line, previous } = place;
  const [next] = place.following;
  if (!next || next.heading?.exact || next.isFurniture) return -Infinity;
  const isDeclared = declaresSection(line) || line.heading?.kind === list;
  const isName =
    !line.amount && !line.isSentence && line.words.length <= MOST_WORDS && line.text.length <= LONGEST_NAME;
  if (!isDeclared && (!isName || /[,:\d]/.test(line.text))) return -Infinity;
  const undeclared = list === 'steps' ? stepSection : ingredientSection;
  return (
    (isDeclared ? 3.5 : undeclared(place)) +
    weigh([
      [!leadsItems(list, place), -2],
      [line.marker, -1.5],
      // A heading is written unlike the items around it.
      [!line.marker && next.marker, 1],
      [line.gapBefore && !next.gapBefore && previous?.amount, 1],
      [/[-–]$/.test(line.text) || (!/\p{Ll}/u.test(line.text) && /\p{Ll}/u.test(next.text)), 1.5],
    ])
  );
}
