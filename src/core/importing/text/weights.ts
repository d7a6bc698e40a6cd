import type { Clues } from './clues';

export type List = 'ingredients' | 'steps';
/** A list keeps one style: its items are numbered, bulleted, on consecutive lines, or parted by blank lines. */
export const STYLES = ['number', 'bullet', 'tight', 'spaced'] as const;
export type Style = (typeof STYLES)[number];

/** `skipped` lines stand within a list without being part of it, as its main heading or a button does. */
export interface Reading {
  role: 'item' | 'section' | 'skipped';
  points: number;
}

export interface Place {
  line: Clues;
  previous: Clues | undefined;
  next: Clues | undefined;
}

const reading = (role: Reading['role'], points: number): Reading => ({ role, points });

/** A line outside both lists scores 0, so every other figure is a line's gain or loss from joining a list. */
export function pointsOutside({ line, previous, next }: Place): number {
  // Most texts open with their title, which may well look like an ingredient or a section.
  if (previous || line.marker || line.amount === 'measured' || line.text.endsWith(':') || line.heading?.exact)
    return 0;
  if (line.amount) return next?.gapBefore ? 4 : 0;
  return line.isSentence && line.commands ? 0 : 5;
}

function readAsHeading(list: List, { line, next }: Place): Reading | null {
  const { heading } = line;
  if (!heading) return null;
  const leadsOn = next && !next.heading?.exact;
  if (heading.kind === list) {
    if (heading.exact) return reading('skipped', leadsOn ? 5 : 0);
    return reading(line.facts ? 'skipped' : 'section', 3);
  }
  if (line.marker && !heading.exact) return null;
  return reading('skipped', heading.exact ? -12 : -4);
}

function stylePoints(style: Style, { line, previous }: Place): number {
  if (line.marker) return line.marker === style ? 1.5 : -2;
  if (style === 'number' || style === 'bullet') return -2.5;
  // The first item may follow its heading at any distance.
  if (!previous || previous.heading || previous.section > 0 || previous.isFurniture) return 0.5;
  return Boolean(line.gapBefore) === (style === 'spaced') ? 0.5 : -1.5;
}

function itemPoints(list: List, style: Style, place: Place): number {
  const { line } = place;
  const isNumbered = line.marker === 'number';
  const own = list === 'steps' ? line.step + (isNumbered ? 1.5 : 0) : line.ingredient - (isNumbered ? 1 : 0);
  return own + stylePoints(style, place) - (line.isRemark ? 4 : 0) - (line.emphasis ? 2 : 0);
}

function sectionPoints(list: List, style: Style, { line, previous, next }: Place): number {
  if (!next || next.heading?.exact || next.isFurniture) return -Infinity;
  const leadsItems = list === 'steps' ? next.step > 0.5 || next.marker === 'number' : next.ingredient > 0;
  // A heading is written unlike the items around it.
  const standsOut =
    (!line.marker && next.marker === style) || (style === 'tight' && line.gapBefore && !next.gapBefore);
  const opensList =
    list === 'ingredients' && previous?.heading?.kind === list && next.amount && !line.namesFood;
  return line.section + (leadsItems ? 0 : -2.5) + (standsOut || opensList ? 1 : 0) - (line.marker ? 1.5 : 0);
}

/** The best that a line can do as part of a list in the given style. */
export function readInList(list: List, style: Style, place: Place): Reading {
  const { line } = place;
  const asHeading = readAsHeading(list, place);
  if (asHeading && (line.heading?.exact || asHeading.points > 0)) return asHeading;
  const item = itemPoints(list, style, place);
  // "Cook 10 minutes" is a fact above the lists, and a step among the steps.
  const isStep = list === 'steps' && line.commands && !/:|time/i.test(line.text);
  if (line.facts && !isStep) return reading('skipped', list === 'steps' ? -2 : -0.25);
  if (line.isFurniture && item < 4) return reading('skipped', -0.75);
  if (asHeading && item < 2) return asHeading;

  const section = sectionPoints(list, style, place);
  // A section's name says little about whether a list is there at all.
  if (section > item) return reading('section', Math.min(section, 1));
  return item < -3 ? reading('skipped', -3) : reading('item', item);
}
