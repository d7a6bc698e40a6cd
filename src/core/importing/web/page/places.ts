import { readMinutes } from '@/core/importing/text/facts';
import { readHeading } from '@/core/importing/text/headings';
import { openingAmount } from '@/core/importing/text/likeness';
import type { ListKind } from '../lists';
import { lineCount, type Page, type PageElement, type PageLine, rankOf, type Span } from './page';
import type { Survey } from './survey';

/** A span that may open with a list. */
interface Place extends Span {
  /** The level of the heading that it stands under, or 0. */
  rank: number;
}

const LONGEST_SPAN = 300;
const LONGEST_HEADING = 90;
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

/** Elements that are named for the list, each alone and together with its neighbours. */
export function namedPlaces(survey: Survey, kind: ListKind): Place[] {
  const boxes = survey.elements.filter(element => survey.boxesOf(element)[kind] === element);
  const runs: Span[] = [];
  for (const { firstLine, endLine } of boxes) {
    const run = runs.at(-1);
    if (run && firstLine <= run.to + 3) run.to = Math.max(run.to, endLine);
    else runs.push({ from: firstLine, to: endLine });
  }
  const wholes = boxes.filter(box => lineCount(box) > 3);
  return [
    ...runs.slice(0, MOST_PLACES).map(({ from, to }) => place(from, to)),
    ...wholes.slice(0, MOST_PLACES).map(box => place(box.firstLine, box.endLine)),
  ];
}

export function headedPlaces(headings: readonly PageLine[]): Place[] {
  return headings.flatMap(line => {
    const rank = rankOf(line) ?? 0;
    return [1, 3, 8, 20].map(least => place(line.index + 1, endOfBox(line, least), rank));
  });
}

/** Where several lines close together open with an amount. */
export function measuredPlaces({ lines }: Survey): Place[] {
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
export function methodPlaces(survey: Survey, ingredients?: Span): Place[] {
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

/** The lines that head each list, in any known language. */
export function listHeadings({ lines }: Page): Record<ListKind, PageLine[]> {
  const headings: Record<ListKind, PageLine[]> = { ingredients: [], steps: [] };
  for (const line of lines) {
    const kind = line.text.length <= LONGEST_HEADING ? readHeading(line.text)?.kind : undefined;
    if ((kind !== 'ingredients' && kind !== 'steps') || headings[kind].length === MOST_PLACES) continue;
    // "Preparation" above "10 min" is a label.
    const next = lines[line.index + 1]?.text ?? '';
    if (next.length > 12 || readMinutes(next) === null) headings[kind].push(line);
  }
  return headings;
}
