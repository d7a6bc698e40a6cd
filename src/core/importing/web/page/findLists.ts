import type { ListKind } from '../lists';
import { lineCount, type PageLine, type Span } from './page';
import { headedPlaces, measuredPlaces, methodPlaces, namedPlaces } from './places';
import { type PageList, readList } from './readList';
import type { Row } from './rows';
import { likeness } from './runs';
import type { Boxes, Survey } from './survey';

export interface FoundList extends PageList {
  /** A heading, or the name of an element around it, says what the list is. */
  isLabelled: boolean;
  score: number;
}

/** Lists that are at most this many lines apart are neighbours. */
const NEAR = 6;

const shareOf = (rows: readonly Row[], test: (row: Row) => unknown): number =>
  rows.filter(test).length / rows.length;

/** How well the rows read as such a list. Twice as many good rows earn one point more. */
function wordingScore(rows: readonly Row[], kind: ListKind): number {
  const evidence = rows.reduce((sum, row) => sum + Math.max(-1, Math.min(3, likeness(row, kind) + 0.75)), 0);
  // Shop tiles and nutrient tables say the same thing row after row.
  const variety = new Set(rows.map(row => row.text.replace(/\d/g, ''))).size / rows.length;
  return Math.log2(1 + Math.max(0, evidence * variety ** 2)) + shareOf(rows, row => likeness(row, kind) >= 0);
}

/** Steps follow their ingredients closely, above all in a recipe card. */
function nearnessScore(steps: Span, ingredients: Span, isNamed: boolean): number {
  if (steps.from < ingredients.to && steps.to > ingredients.from) return -2;
  const gap = Math.max(steps.from - ingredients.to, (ingredients.from - steps.to) * 2 + 4);
  return gap <= NEAR ? Number(isNamed) : -0.75 * Math.log2(1 + (gap - NEAR) / 10);
}

function judge(
  survey: Survey,
  list: PageList,
  kind: ListKind,
  isHeaded: boolean,
  ingredients?: Span,
): FoundList {
  const { rows } = list;
  const inBoxes = (test: (boxes: Boxes) => unknown): number =>
    shareOf(rows, ({ line }) => test(survey.boxesOf(line.element)));
  const named = inBoxes(boxes => boxes[kind]);
  const score =
    wordingScore(rows, kind) +
    (ingredients ? nearnessScore(list, ingredients, named > 0.5) : 0) +
    Number(isHeaded) +
    1.25 * named -
    4 * inBoxes(({ elsewhere }) => elsewhere && lineCount(elsewhere) * 1.5 < survey.lines.length) -
    1.5 * inBoxes(({ notes }) => notes) -
    2 * shareOf(rows, ({ line }) => line.isLink);
  return { ...list, isLabelled: isHeaded || named > 0.5, score };
}

/** Every list on the page that may be of this kind, the likeliest first. Steps are sought near their `ingredients`. */
export function findLists(
  survey: Survey,
  kind: ListKind,
  headings: readonly PageLine[],
  ingredients?: Span,
): FoundList[] {
  const shaped = kind === 'ingredients' ? measuredPlaces(survey) : methodPlaces(survey, ingredients);
  const tried = new Set<string>();
  const lists: FoundList[] = [];
  for (const place of [...headedPlaces(headings), ...namedPlaces(survey, kind), ...shaped]) {
    const { from } = place;
    const to = ingredients && from < ingredients.from ? Math.min(place.to, ingredients.from) : place.to;
    const list = tried.has(`${from} ${to}`) ? null : readList(survey, { from, to }, kind, place.rank);
    tried.add(`${from} ${to}`);
    if (!list) continue;
    const isHeaded = headings.some(
      ({ index }) => index >= Math.min(from - 1, list.from - 2) && index < list.from,
    );
    lists.push(judge(survey, list, kind, isHeaded, ingredients));
  }
  return lists.sort((a, b) => b.score - a.score);
}
