import { isSectionHeading } from '@/core/sectionHeading';
import { wordsOf } from '../text/words';
import type { ImportedLine, ImportedRecipe } from '../types';
import { entriesOf } from './lists';
import { joinNotes } from './pageNotes';
import { splitBlob } from './splitBlob';

type List = readonly ImportedLine[];

const LONGEST_INGREDIENT = 500;
const LONGEST_STEP = 400;
const SAME_TEXT = 0.85;
const amountsIn = (list: List): number => list.filter(line => /\p{N}/u.test(line.text)).length;
const allWords = (list: List): string[] =>
  list.flatMap(line => line.text.toLowerCase().match(/\p{L}{3,}/gu) ?? []);

/** The share of the words of `part` that `whole` has too. */
function coverage(part: List, whole: List): number {
  const [words, known] = [allWords(part), new Set(allWords(whole))];
  return words.length === 0 ? 1 : words.filter(word => known.has(word)).length / words.length;
}

/** Missing, in one lump, without amounts, or cut apart at every comma. */
function areIngredientsFaulty(list: List): boolean {
  const amounts = amountsIn(list);
  const isCutAtCommas = list.some(line => !/\p{L}/u.test(line.text));
  return (
    list.length <= 2 ||
    amounts * 4 < list.length ||
    isCutAtCommas ||
    list.some(line => line.text.length > LONGEST_INGREDIENT)
  );
}

/** Whether the markup leaves out so much that parsing the whole page is worth its time. */
export function needsPage({ title, ingredients, steps, servings }: ImportedRecipe): boolean {
  return !title || !servings || areIngredientsFaulty(ingredients) || entriesOf(steps).length <= 2;
}

/** The markup's lines, with the page's section headings above them. */
function withHeadings(marked: List, seen: List): ImportedLine[] {
  const keyOf = (line: ImportedLine): string => wordsOf(line.text).join(' ');
  const headings = new Map(seen.filter(line => isSectionHeading(line.text)).map(line => [keyOf(line), line]));
  if (headings.size === 0) return [...marked];
  if (
    entriesOf(seen).length === marked.length &&
    entriesOf(marked).length === marked.length &&
    coverage(marked, seen) > 0.7
  ) {
    let next = 0;
    return seen.flatMap(line => (isSectionHeading(line.text) ? line : (marked[next++] ?? [])));
  }
  // Markup has no place for headings, so some sites list them as ingredients.
  return marked.length === seen.length
    ? marked.map(
        (line, i) => (seen[i] && isSectionHeading(seen[i].text) && headings.get(keyOf(line))) || line,
      )
    : [...marked];
}

export function completeIngredients(marked: List, seen: List): ImportedLine[] {
  const [ours, theirs] = [entriesOf(marked), entriesOf(seen)];
  const gained = amountsIn(theirs) - amountsIn(ours);
  const covered = coverage(ours, seen);
  const isBetter = areIngredientsFaulty(ours)
    ? (covered >= 0.6 &&
        (gained > 0 || theirs.length > ours.length || ours.some(line => !/\p{L}/u.test(line.text)))) ||
      (amountsIn(ours) === 0 && gained >= 3)
    : covered >= 0.9 && gained >= 3 && coverage(theirs, ours) < 0.8;
  return isBetter ? [...seen] : withHeadings(marked, seen);
}

function completeSteps(marked: List, seen: List, isInline: boolean): ImportedLine[] {
  const [ours, theirs] = [entriesOf(marked), entriesOf(seen)];
  // Attributes often mark the whole box of the method, with its buttons and captions.
  if (isInline && coverage(theirs, marked) > 0.95 && coverage(ours, seen) > 0.7 && theirs.length > 1)
    return [...seen];
  if (ours.length > 2) return withHeadings(marked, seen);
  const isOnPage = coverage(ours, seen) >= SAME_TEXT;
  const isBetterSplit = theirs.length > ours.length && coverage(theirs, marked) >= SAME_TEXT;
  const isCutShort = theirs.length > ours.length * 2 && allWords(theirs).length > allWords(ours).length * 2;
  if (isOnPage && (isBetterSplit || isCutShort)) return [...seen];
  const isOneStep = (text: string): boolean =>
    isOnPage && theirs.length === ours.length && text.length < LONGEST_STEP;
  return marked.flatMap(line =>
    isOneStep(line.text) || (ours.length > 1 && line.text.length < LONGEST_STEP)
      ? line
      : splitBlob(line.text).map(text => ({ text })),
  );
}

/** The recipe of the markup, with what it lacks or garbles taken from the visible page. */
export function completeRecipe(
  marked: ImportedRecipe,
  seen: ImportedRecipe,
  isInline: boolean,
): ImportedRecipe {
  const hasSuffix =
    seen.title &&
    marked.title.startsWith(seen.title) &&
    / \| | [–-] \S+\.\p{L}{2,}/u.test(marked.title.slice(seen.title.length));
  return {
    title: marked.title && !hasSuffix ? marked.title : seen.title,
    ingredients: completeIngredients(marked.ingredients, seen.ingredients),
    steps: completeSteps(marked.steps, seen.steps, isInline),
    notes: joinNotes(marked.notes, seen.notes),
    servings: marked.servings ?? seen.servings,
    prepMin: marked.prepMin ?? seen.prepMin,
    cookMin: marked.cookMin ?? seen.cookMin,
    sourceUrl: null,
    imageUrl: marked.imageUrl ?? seen.imageUrl,
  };
}
