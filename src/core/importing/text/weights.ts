import { weigh } from './evidence';
import { isFood } from './likeness';
import type { List, Place } from './places';
import { declaresSection, leadsItems, sectionPoints } from './sections';
import { nameInPassing } from './titleText';
import { isTitleCase, startsLowerCase } from './words';

// A line outside both lists scores 0, so each figure here is what a line gains or loses by joining a list.

/** A list keeps one style: its items are numbered, bulleted, on consecutive lines, or parted by blank lines. */
export const STYLES = ['number', 'bullet', 'tight', 'spaced'] as const;
type Style = (typeof STYLES)[number];

/** `skipped` lines are in no list of the draft, though they may stand within one, as a button does. */
export interface Reading {
  role: 'item' | 'section' | 'skipped';
  points: number;
  /** It is nearly as likely to be an item as a section. */
  isCloseCall?: boolean;
}

export const skipped = (points: number): Reading => ({ role: 'skipped', points });

/** Most texts open with their title, which may well look like an ingredient or a section. */
export function readAsOpening({ line, previous, following: [next], layout }: Place): Reading {
  if (previous || line.heading?.exact || line.amount === 'measured' || line.marker === 'number')
    return skipped(0);
  const runsOn = next !== undefined && !next.gapBefore;
  const opensList =
    (line.marker && next?.marker && runsOn) ||
    (line.amount &&
      (line.words.length < 3 || (runsOn && (layout.capitalisesItems || !isTitleCase(line.text))))) ||
    (runsOn && !next.amount && line.words.every(isFood) && next.words.every(isFood)) ||
    (line.commands && (line.isSentence || line.step > 2)) ||
    (line.text.endsWith(':') && layout.hasSections);
  return skipped(opensList ? 0 : 7);
}

/** The lists stand near each other, and another recipe's heading seldom parts them. */
export function readAsInterlude({ line }: Place): Reading {
  const { exact, kind } = line.heading ?? {};
  return skipped(exact && (kind === 'ingredients' || kind === 'steps') ? -4 : -0.1);
}

/** What it costs to start a new part at this line: a list seldom ends between two lines that look alike. */
export function breakPoints({ line, previous, under, layout }: Place): number {
  if (!previous || line.gapBefore || line.isFurniture || line.facts || previous.facts || line.heading)
    return 0;
  if (line.marker) return line.marker === previous.marker ? -2 : 0;
  if (line.isSentence || previous.isSentence || previous.heading || previous.emphasis) return 0;
  return !layout.isPage || (under === 'ingredients' && previous.ingredient > 0) ? -0.75 : 0;
}

export function readAsListHeading(list: List, { line, layout }: Place): Reading {
  if (line.heading?.kind !== list) return skipped(-Infinity);
  if (line.heading.exact) return skipped(6);
  // "Dry ingredients" names a section. "Ingredients for my very best scones" names only the list.
  const isSection = !line.facts && line.words.length <= (layout.isPage ? 3 : 5);
  return { role: isSection ? 'section' : 'skipped', points: 3 };
}

function stylePoints(style: Style, { line, previous, following: [next], layout }: Place): number {
  if (line.marker) return line.marker === style ? 1.5 : -2;
  if (style === 'number' || style === 'bullet') return -3.5;
  // The first item may follow its heading at any distance.
  if (!previous || previous.heading || previous.isFurniture || declaresSection(previous)) return 0.5;
  const opensBlock = !layout.isPage && next && !next.gapBefore;
  return (style === 'spaced' ? line.gapBefore : !line.gapBefore || opensBlock) ? 0.5 : -1.5;
}

/** Where a text has headings, they are believed. Where it is a page, a line must earn its place. */
function contextPoints(list: List, { under, layout }: Place): number {
  if (under === list) return layout.isPage ? -0.25 : 0.5;
  if (layout.headings.has(list)) return -3.5;
  if (under === 'notes' || under === 'page') return -3;
  return layout.isPage ? -1 : 0;
}

function itemPoints(list: List, { line, layout }: Place): number {
  const isBare = !line.amount && !line.namesFood && !line.marker;
  return (
    (list === 'steps' ? line.step : line.ingredient) +
    weigh([
      [line.marker === 'number', list === 'steps' ? 1.5 : -1],
      [line.isRemark, -3],
      [line.emphasis, -2],
      [list === 'ingredients' && isBare && startsLowerCase(line.text), 0.5],
      // A button in a language whose words are not known.
      [
        layout.isPage && isBare && !line.isSentence && line.words.length < 6 && !startsLowerCase(line.text),
        -1,
      ],
    ])
  );
}

/** What a list passes over, and at what cost. */
function readAsIntruder(list: List, { line, previous, under, layout }: Place, item: number): Reading | null {
  const { heading, marker } = line;
  if (heading?.exact) return skipped(heading.kind === list ? -1 : -12);
  if (under === null && !previous?.amount && nameInPassing(line.text) && !layout.hasSections)
    return skipped(-3);
  // "Cook 10 minutes" is a fact above the lists, and a step among the steps.
  const isStep = list === 'steps' && line.commands && !/:|time/i.test(line.text);
  if (line.facts && !isStep) return skipped(list === 'steps' ? -2 : -0.5);
  if (line.isFurniture && item < (marker ? 2.5 : 3.5)) return skipped(-1);
  if (marker) return null;
  // A tip between two steps stays where it is of use. After the last, it is cheaper as a note.
  if (line.isRemark)
    return list === 'steps' ? { role: 'item', points: -1.5 } : line.namesFood ? null : skipped(-2);
  if (heading && heading.kind !== list && item < 2 && !declaresSection(line)) return skipped(-4);
  if (list !== 'steps' || !layout.isPage) return null;
  // Cards repeat a photo's credit, or the step's ingredients, under each step.
  const isCredit = !line.commands && (layout.repeats.get(line.text.toLowerCase()) ?? 0) > 2;
  return isCredit || (line.amount && !line.isSentence && line.ingredient > line.step + 2)
    ? skipped(-1.25)
    : null;
}

/** The best that a line can do within a list, for each of the `STYLES`. */
export function readInList(list: List, place: Place): Reading[] {
  const { line } = place;
  const asItem = itemPoints(list, place);
  const intruder = readAsIntruder(list, place, asItem);
  if (intruder) return STYLES.map(() => intruder);
  const [section, context] = [sectionPoints(list, place), contextPoints(list, place)];
  // A section's name says little about whether a list is there at all.
  const sectionGain = Math.min(section, leadsItems(list, place) ? 0.5 : -1.5);
  return STYLES.map(style => {
    const item = asItem + stylePoints(style, place);
    const isCloseCall = Math.abs(section - item) < (line.marker ? 2 : 0.5);

    if (section > item) return { role: 'section', points: sectionGain + context, isCloseCall };
    return item < -3 ? skipped(-3) : { role: 'item', points: item + context, isCloseCall };
  });
}
