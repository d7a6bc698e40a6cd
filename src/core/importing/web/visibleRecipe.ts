import type { Clues } from '../text/clues';
import { splitLines } from '../text/splitRecipe';
import type { ImportedRecipe, SourceLine } from '../types';
import { findIngredients, findSteps, type FoundList } from './findLists';
import type { PageLine } from './page';
import { findFacts } from './pageFacts';
import { findNotes } from './pageNotes';
import { findTitle, metaContent } from './pageTitle';
import { enclosing, type Span, type Survey } from './survey';

export interface VisibleRecipe {
  recipe: ImportedRecipe;
  /** Whether the lists show by themselves that the page is a recipe. If not, they can only complete its markup. */
  isConvincing: boolean;
}

const FAIR_SCORE = 2.5;
/** How many lines, such as a heading or a picture's caption, may stand between two parts of a recipe. */
const PART_GAP = 3;

function isConvincing(ingredients?: FoundList, steps?: FoundList): boolean {
  if (!ingredients || ingredients.rows.length < 2 || ingredients.score < FAIR_SCORE) return false;
  const count = (test: (clues: Clues) => boolean): number =>
    ingredients.rows.filter(row => test(row.clues)).length;
  const measured = count(clues => clues.amount === 'measured');
  const foods = count(clues => clues.namesFood);
  if (!steps || steps.score < FAIR_SCORE) return ingredients.isLabelled && measured >= 3;
  if (ingredients.isLabelled && steps.isLabelled)
    return foods + count(clues => /\p{N}/u.test(clues.text)) >= 2;
  if (ingredients.isLabelled) return measured + foods >= 3;
  return measured >= 2 && (foods >= 2 || steps.isLabelled);
}

/** The lines of a recipe that is written part by part: ingredients, their steps, more ingredients, more steps. */
function spanOfParts(survey: Survey, [best, ...others]: readonly FoundList[]): Span | null {
  if (!best) return null;
  const texts = new Set(best.rows.map(row => row.clues.words.join(' ')));
  const parts = others.filter(
    ({ rows, score }) =>
      score > FAIR_SCORE + 1 &&
      rows[0]?.shape === best.rows[0]?.shape &&
      rows.filter(row => texts.has(row.clues.words.join(' '))).length * 2 < rows.length,
  );
  const bridges = (first: Span, second: Span): boolean => {
    const between = second.from - first.to < 40 ? survey.lines.slice(first.to, second.from) : [];
    const steps = between.filter(line => survey.cluesOf(line.text).step >= 1).length;
    return (
      steps > 0 &&
      between.length - steps <= PART_GAP + steps / 2 &&
      !between.some(
        line => /^h[12]$/.test(line.element.heading?.tag ?? '') && !survey.cluesOf(line.text).heading,
      )
    );
  };
  let [first, last]: [Span, Span] = [best, best];
  for (const part of [...parts].sort((a, b) => a.from - b.from)) if (bridges(last, part)) last = part;
  for (const part of [...parts].sort((a, b) => b.from - a.from)) if (bridges(part, first)) first = part;
  if (first === last) return null;
  const closing = findSteps(survey, last).find(({ from }) => from >= last.to && from <= last.to + PART_GAP);
  return closing ? { from: Math.max(0, first.from - 1), to: closing.to } : null;
}

function toSourceLine({ text, element, followsBreak }: PageLine): SourceLine {
  const listItem = element.item ? (element.item.parent?.tag === 'ol' ? 'number' : 'bullet') : undefined;
  return {
    text,
    listItem,
    emphasis: element.heading ? 'heading' : undefined,
    gapBefore: !followsBreak && !listItem,
  };
}

/** The recipe as a reader sees it on the page, whatever its markup says. */
export function visibleRecipe(survey: Survey): VisibleRecipe {
  const candidates = findIngredients(survey);
  const [ingredients] = candidates;
  const [steps] = findSteps(survey, ingredients ?? null);
  const parts = spanOfParts(survey, candidates);
  // Where the tree does not keep the lists apart, the lines are sorted as pasted text is.
  const lines =
    parts &&
    survey.lines
      .slice(parts.from, parts.to)
      .filter(line => (enclosing(survey, line.element, 'clutter')?.firstLine ?? -1) < parts.from);
  const sorted = lines && splitLines(lines.map(toSourceLine));
  const starts = [parts, ingredients, steps].flatMap(list => list?.from ?? []);
  const span = parts ?? {
    from: Math.min(...starts, survey.lines.length),
    to: Math.max(ingredients?.to ?? 0, steps?.to ?? 0),
  };
  const anchor = starts[0] ?? 0;
  return {
    isConvincing: isConvincing(ingredients, steps),
    recipe: {
      title: findTitle(survey, anchor),
      ingredients: sorted?.ingredients ?? ingredients?.lines ?? [],
      steps: sorted?.steps ?? steps?.lines ?? [],
      notes: findNotes(survey, span),
      ...findFacts(survey, span, anchor),
      sourceUrl: null,
      imageUrl: metaContent(survey, 'og:image') ?? metaContent(survey, 'twitter:image') ?? null,
    },
  };
}
