import { openingAmount } from '../text/likeness';
import type { ListKind } from './lists';
import type { PageElement, PageLine } from './page';
import { type PageList, readList } from './readList';
import { likeness } from './runs';
import { enclosing, type Span, type Survey } from './survey';

export interface FoundList extends PageList {
  /** A heading, or the name of an element around it, says what the list is. */
  isLabelled: boolean;
  score: number;
}

interface Place extends Span {
  /** The level of the heading that it stands under, or 0. */
  rank: number;
}

const LONGEST_SPAN = 300;
/** Of each sort of place, so that a huge page costs no more to search than a long one. */
const MOST_PLACES = 40;

const place = (from: number, to: number, rank = 0): Place => ({
  from,
  to: Math.min(to, from + LONGEST_SPAN),
  rank,
});

/** Where the lines after this one end, if they stay in the nearest box with at least `least` of them. */
function endOfBox({ element, index }: PageLine, least: number): number {
  let box: PageElement = element;
  while (box.parent && box.endLine - index - 1 < least) box = box.parent;
  return box.endLine;
}

function namedPlaces(survey: Survey, kind: ListKind): Place[] {
  const boxes = survey.elements.filter(
    element => survey.namedAt(element) === element && survey.purposeOf(element) === kind,
  );
  const runs: Span[] = [];
  for (const { firstLine, endLine } of boxes) {
    const run = runs.at(-1);
    if (run && firstLine <= run.to + 3) run.to = Math.max(run.to, endLine);
    else runs.push({ from: firstLine, to: endLine });
  }
  const wholes = boxes.filter(box => box.endLine - box.firstLine > 3);
  return [
    ...runs.slice(0, MOST_PLACES).map(({ from, to }) => place(from, to)),
    ...wholes.slice(0, MOST_PLACES).map(box => place(box.firstLine, box.endLine)),
  ];
}

function headedPlaces(headings: readonly PageLine[]): Place[] {
  return headings.slice(0, MOST_PLACES).flatMap(line => {
    const rank = Number(line.element.heading?.tag.slice(1) ?? 0);
    return [1, 3, 8, 20].map(least => place(line.index + 1, endOfBox(line, least), rank));
  });
}

/** Where three lines in five open with an amount. */
function measuredPlaces({ lines }: Survey): Place[] {
  const measured = lines.filter(
    line =>
      line.text.length < 150 &&
      !line.isLink &&
      /^\W{0,3}\p{N}/u.test(line.text) &&
      openingAmount(line.text.replace(/^[^\p{N}]+/u, '')),
  );
  const places: Place[] = [];
  let last = -Infinity;
  for (const [i, line] of measured.entries()) {
    const isDense = (measured[i + 2]?.index ?? Infinity) - line.index <= 6;
    if (isDense && line.index > last + 6 && places.length < MOST_PLACES) {
      const list = line.element.item?.parent ?? line.element.block;
      const from = Math.max(list?.firstLine ?? line.index, line.index - 6);
      places.push(...[3, 12].map(least => place(from, endOfBox(line, least))));
    }
    if (isDense) last = line.index;
  }
  return places;
}

/** Numbered lists, and whatever follows the ingredients. */
function methodPlaces(survey: Survey, ingredients: Span | null): Place[] {
  const firsts = survey.lines.filter(({ text, element, index }) => {
    const list = element.item?.parent;
    return (list?.tag === 'ol' && list.firstLine === index) || /^(?:\p{L}{3,9} )?0?1(?:[.):]|$)/u.test(text);
  });
  const after = ingredients
    ? survey.lines
        .slice(ingredients.to, ingredients.to + 40)
        .filter(line => survey.cluesOf(line.text).step >= 2)
    : [];
  return [...after.slice(0, 1), ...firsts.slice(0, MOST_PLACES)].flatMap(line =>
    [1, 4].map(least => place(line.index, endOfBox(line, least))),
  );
}

function judge(
  survey: Survey,
  list: PageList,
  kind: ListKind,
  isHeaded: boolean,
  ingredients: Span | null,
): FoundList {
  const { rows } = list;
  const share = (test: (line: PageLine) => unknown): number =>
    rows.filter(row => test(row.line)).length / rows.length;
  const named = share(line => enclosing(survey, line.element, kind));
  const elsewhere = share(line => {
    const box = enclosing(survey, line.element, 'elsewhere');
    return box && (box.endLine - box.firstLine) * 1.5 < survey.lines.length;
  });
  // Shop tiles and nutrient tables say the same thing row after row.
  const variety = new Set(rows.map(row => row.text.replace(/\d/g, ''))).size / rows.length;
  const evidence = rows.reduce((sum, row) => sum + Math.max(-1, Math.min(3, likeness(row, kind) + 0.75)), 0);
  const gap = ingredients && Math.max(list.from - ingredients.to, (ingredients.from - list.to) * 2 + 4);
  const overlaps = ingredients && list.from < ingredients.to && list.to > ingredients.from;
  const score =
    Math.log2(1 + Math.max(0, evidence * variety ** 2)) +
    rows.filter(row => likeness(row, kind) >= 0).length / rows.length +
    named * 1.25 +
    Number(isHeaded) +
    Number(named > 0.5 && gap !== null && gap <= 6) -
    elsewhere * 4 -
    share(line => line.isLink) * 2 -
    share(line => enclosing(survey, line.element, 'notes')) * 1.5 -
    (overlaps ? 2 : Math.log2(1 + Math.max(0, (gap ?? 0) - 6) / 10) * 0.75);
  return { ...list, isLabelled: isHeaded || named > 0.5, score };
}

function rankedLists(survey: Survey, kind: ListKind, places: Place[], ingredients: Span | null): FoundList[] {
  const headings = survey.headings.filter(({ text }) => survey.cluesOf(text).heading?.kind === kind);
  const seen = new Set<string>();
  const lists: FoundList[] = [];
  for (const { from, to, rank } of [...headedPlaces(headings), ...namedPlaces(survey, kind), ...places]) {
    if (seen.has(`${from} ${to}`)) continue;
    seen.add(`${from} ${to}`);
    const list = readList(
      survey,
      { from, to: ingredients && from < ingredients.from ? Math.min(to, ingredients.from) : to },
      kind,
      rank,
    );
    if (!list) continue;
    const followsHeading = headings.some(
      ({ index }) => index >= Math.min(from - 1, list.from - 2) && index < list.from,
    );
    const found = judge(survey, list, kind, followsHeading, ingredients);
    lists.push(found);
  }
  return lists.sort((a, b) => b.score - a.score);
}

/** Every list that may be the ingredients, the likeliest first. */
export function findIngredients(survey: Survey): FoundList[] {
  return rankedLists(survey, 'ingredients', measuredPlaces(survey), null);
}

export function findSteps(survey: Survey, ingredients: Span | null): FoundList[] {
  return rankedLists(survey, 'steps', methodPlaces(survey, ingredients), ingredients);
}
