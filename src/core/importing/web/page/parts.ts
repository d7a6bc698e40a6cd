import { splitLines } from '@/core/importing/text/splitRecipe';
import type { ImportedRecipe, SourceLine } from '@/core/importing/types';
import { unclutteredLines } from './clutter';
import { findLists, type FoundList } from './findLists';
import { type PageLine, rankOf, type Span } from './page';
import type { Survey } from './survey';

/** How many lines, such as a heading or a picture's caption, may stand between two parts of a recipe. */
const PART_GAP = 3;
const LONGEST_METHOD = 40;
const GOOD_SCORE = 3.5;

/** Whether little but steps stands between two lists. The title of another recipe must not. */
function areJoinedBySteps(survey: Survey, first: Span, second: Span): boolean {
  const between = second.from - first.to < LONGEST_METHOD ? survey.lines.slice(first.to, second.from) : [];
  const steps = between.filter(line => survey.cluesOf(line.text).step >= 1).length;
  const isTitle = (line: PageLine): boolean => (rankOf(line) ?? 6) <= 2 && !survey.cluesOf(line.text).heading;
  return steps > 0 && between.length - steps <= PART_GAP + steps / 2 && !between.some(isTitle);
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

/**
 * A recipe that is written part by part: ingredients, their steps, more ingredients, more steps. No element holds
 * either whole list, so its lines are sorted as pasted text is.
 */
export function readParts(
  survey: Survey,
  [best, ...others]: readonly FoundList[],
  stepHeadings: readonly PageLine[],
): (Span & Pick<ImportedRecipe, 'ingredients' | 'steps'>) | null {
  if (!best) return null;
  const texts = new Set(best.rows.map(row => row.clues.words.join(' ')));
  const isNew = ({ rows }: FoundList): boolean =>
    rows.filter(row => texts.has(row.clues.words.join(' '))).length * 2 < rows.length;
  const parts = others
    .filter(list => list.score > GOOD_SCORE && list.rows[0]?.shape === best.rows[0]?.shape && isNew(list))
    .sort((a, b) => a.from - b.from);
  const last = parts.reduce((last, part) => (areJoinedBySteps(survey, last, part) ? part : last), best);
  const first = parts.reduceRight(
    (first, part) => (areJoinedBySteps(survey, part, first) ? part : first),
    best,
  );
  if (first === last) return null;
  const closing = findLists(survey, 'steps', stepHeadings, last).find(
    ({ from }) => from >= last.to && from <= last.to + PART_GAP,
  );
  if (!closing) return null;
  const span = { from: Math.max(0, first.from - 1), to: closing.to };
  const { ingredients, steps } = splitLines(unclutteredLines(survey, span).map(toSourceLine));
  return { ...span, ingredients, steps };
}
