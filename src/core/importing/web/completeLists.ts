import { isSectionHeading } from '@/core/sectionHeading';
import { INGREDIENT_REMARKS } from '../text/vocabulary/kitchenWords';
import { wordsOf } from '../text/words';
import type { ImportedLine } from '../types';
import { entriesOf } from './lists';
import { splitBlob } from './markup/splitBlob';
import { withoutRepeat } from './page/repeats';

// Throughout, `marked` is a list from the markup and `seen` the same list from the visible page.
type List = readonly ImportedLine[];

const LONGEST_INGREDIENT = 500;
const LONGEST_STEP = 400;
/** Shares of words that two lists have in common. */
const SAME_TEXT = 0.85;
const SAME_RECIPE = 0.6;
/** The page must add this many amounts before it is trusted over markup that looks sound. */
const CLEAR_GAIN = 3;

const amountsIn = (list: List): number => list.filter(line => /\p{N}/u.test(line.text)).length;
const allWords = (list: List): string[] =>
  list.flatMap(line => line.text.toLowerCase().match(/\p{L}{3,}/gu) ?? []);

/** The share of the words of `part` that `whole` has too. */
function coverage(part: List, whole: List): number {
  const [words, known] = [allWords(part), new Set(allWords(whole))];
  return words.length === 0 ? 1 : words.filter(word => known.has(word)).length / words.length;
}

/** "2 leeks, sliced" and "1,5 l stock" leave "sliced" and "1". */
function isCutAtCommas(list: List): boolean {
  return list.some(({ text }) => INGREDIENT_REMARKS.has(text) || !/\p{L}/u.test(text));
}

/** Missing, in one lump, without amounts, or cut apart. */
export function areIngredientsFaulty(list: List): boolean {
  const hasLump = list.some(line => line.text.length > LONGEST_INGREDIENT);
  return list.length <= 2 || hasLump || amountsIn(list) * 4 < list.length || isCutAtCommas(list);
}

/** Missing, or so few that they may be one lump or a teaser. */
export function areStepsFaulty(list: List): boolean {
  return entriesOf(list).length <= 2;
}

/** The markup's lines, with the page's section headings. */
function withHeadings(marked: List, seen: List): ImportedLine[] {
  const isUnheaded = entriesOf(marked).length === marked.length;
  if (isUnheaded && entriesOf(seen).length === marked.length && coverage(marked, seen) > SAME_RECIPE) {
    let next = 0;
    return seen.flatMap(line => (isSectionHeading(line.text) ? line : (marked[next++] ?? [])));
  }
  // Some sites list their headings as ingredients.
  return marked.map((line, i) => {
    const twin = seen[i];
    const isHeading =
      twin && isSectionHeading(twin.text) && String(wordsOf(twin.text)) === String(wordsOf(line.text));
    return isHeading ? twin : line;
  });
}

function arePageIngredientsBetter(marked: List, seen: List): boolean {
  const [ours, theirs] = [entriesOf(marked), entriesOf(seen)];
  const gained = amountsIn(theirs) - amountsIn(ours);
  const covered = coverage(ours, seen);
  if (!areIngredientsFaulty(ours))
    return covered >= SAME_TEXT && gained >= CLEAR_GAIN && coverage(theirs, ours) < SAME_TEXT;
  // Some sites fill the property with keywords, which the list need not even have.
  if (amountsIn(ours) === 0 && gained >= CLEAR_GAIN) return true;
  return covered >= SAME_RECIPE && (gained > 0 || theirs.length > ours.length || isCutAtCommas(ours));
}

export function completeIngredients(marked: List, seen: List): ImportedLine[] {
  return arePageIngredientsBetter(marked, seen) ? [...seen] : withHeadings(marked, seen);
}

export function completeSteps(marked: List, seen: List): ImportedLine[] {
  const [ours, theirs] = [entriesOf(marked), entriesOf(seen)];
  const [onPage, inMarkup] = [coverage(ours, seen), coverage(theirs, marked)];
  if (!areStepsFaulty(marked)) return withHeadings(marked, seen);

  const isBetterSplit = theirs.length > ours.length && inMarkup >= SAME_TEXT;
  const isCutShort = theirs.length > ours.length * 2 && allWords(theirs).length > allWords(ours).length * 2;
  if (onPage >= SAME_TEXT && (isBetterSplit || isCutShort)) return [...seen];
  const isMeantSo = ours.length > 1 || (onPage >= SAME_TEXT && theirs.length === 1);
  return marked.flatMap(line =>
    isMeantSo && line.text.length < LONGEST_STEP ? line : splitBlob(line.text).map(text => ({ text })),
  );
}

/**
 * Microdata marks the page's own elements, and often too much (a whole box with its buttons, both copies of a list)
 * or too little (a food without its amount). Where the page's list has the same words, it is the cleaner reading.
 */
export function refineInline(marked: List, seen: List): ImportedLine[] {
  const ours = withoutRepeat(marked, line => line.text);
  const theirs = entriesOf(seen);
  const isWithin =
    coverage(theirs, ours) > 0.95 && coverage(ours, seen) > 0.7 && amountsIn(seen) >= amountsIn(ours) - 1;
  const isFuller =
    theirs.length === ours.length && coverage(ours, seen) >= SAME_TEXT && amountsIn(theirs) > amountsIn(ours);
  return theirs.length > 1 && (isWithin || isFuller) ? [...seen] : ours;
}
