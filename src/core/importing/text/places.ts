import type { Clues } from './clues';
import type { Heading } from './headings';

export type List = 'ingredients' | 'steps';

/** What holds for the text as a whole. */
export interface Layout {
  /** It was copied from a web page, so most of its stray lines are not the recipe's. */
  isPage: boolean;
  /** The kinds of heading that it uses. */
  headings: ReadonlySet<Heading['kind']>;
  /** It writes "2 Red Onions", so capitals do not set a line apart. */
  capitalisesItems: boolean;
  /** More than one line ends in a colon, so "Pancakes:" at the top is a section and not the title. */
  hasSections: boolean;
  /** How often each line occurs, in lower case. */
  repeats: ReadonlyMap<string, number>;
}

/** A line among its neighbours. */
export interface Place {
  line: Clues;
  previous: Clues | undefined;
  following: readonly Clues[];
  /** The latest heading above it. */
  under: Heading['kind'] | null;
  layout: Layout;
}

/** So many buttons, bylines and the like, or so many lines, and a text is a page. */
const PAGE_FURNITURE = 3;
const PAGE_LINES = 150;
const LOOK_AHEAD = 4;

export function readLayout(lines: readonly Clues[]): Layout {
  const furniture = lines.filter(line => line.isFurniture).length;
  const measured = lines.filter(line => line.amount === 'measured');
  const headings = new Set<Heading['kind']>();
  const repeats = new Map<string, number>();
  lines.forEach(({ heading, text }, i) => {
    // A heading with nothing under it is a menu entry or a tab.
    if (heading?.exact && !lines[i + 1]?.heading?.exact) headings.add(heading.kind);
    const key = text.toLowerCase();
    repeats.set(key, (repeats.get(key) ?? 0) + 1);
  });
  return {
    isPage: furniture >= PAGE_FURNITURE || (furniture > 0 && lines.length > PAGE_LINES),
    headings,
    hasSections: lines.filter(line => line.text.endsWith(':') && !line.heading).length > 1,
    capitalisesItems:
      measured.filter(line => / \p{Lu}\p{Ll}{2}/u.test(line.text)).length > measured.length / 2,
    repeats,
  };
}

/** A line that only resembles a heading does not end the list that it stands in, if the list plainly goes on. */
function opensPart({ line: { heading, marker }, following: [next], under }: Place): boolean {
  if (!heading || heading.exact) return heading !== null;
  return !marker && !(under === 'ingredients' && next?.amount === 'measured');
}

/** Steps on consecutive lines end at a blank line, unless more instructions follow it. */
function endsTightList({ line, previous, following }: Place): boolean {
  const isTight = !line.gapBefore && line.isSentence && previous?.isSentence === true;
  return isTight && following[0]?.gapBefore === true && !following.slice(0, 2).some(other => other.step > 2);
}

export function toPlaces(lines: readonly Clues[], layout: Layout): Place[] {
  let under: Place['under'] = null;
  let numbered = 0;
  return lines.map((line, i) => {
    const place = {
      line,
      previous: lines[i - 1],
      following: lines.slice(i + 1, i + 1 + LOOK_AHEAD),
      under,
      layout,
    };
    if (line.heading && opensPart(place)) [under, numbered] = [line.heading.kind, 0];
    if (line.marker === 'number') numbered += 1;
    // A page goes on after its steps, often without a heading.
    const isLastNumber = numbered > 1 && !place.following.some(other => other.marker);
    if (layout.isPage && under === 'steps' && (isLastNumber || endsTightList(place))) under = 'notes';
    return place;
  });
}
