import { bestTotals, type Move } from './bestPath';
import type { Clues } from './clues';
import { type Layout, type List, type Place, toPlaces } from './places';
import {
  breakPoints,
  readAsInterlude,
  readAsListHeading,
  readAsOpening,
  type Reading,
  readInList,
  skipped,
  STYLES,
} from './weights';

export interface PlacedLine extends Clues {
  /** Null outside both lists. */
  list: List | null;
  role: Reading['role'];
  /** The text would read almost as well with this line out of its list. */
  isCloseCall: boolean;
}

interface Part {
  list: List | null;
  /** A list has a state for each style, and any other part has one. */
  states: number;
  /** A list has one heading, but any other part may last. */
  lasts: boolean;
  read: (place: Place) => Reading[];
}

const outside = (read: (place: Place) => Reading): Part => ({
  list: null,
  states: 1,
  lasts: true,
  read: place => [read(place)],
});
const headingOf = (list: List): Part => ({
  list,
  states: 1,
  lasts: false,
  read: place => [readAsListHeading(list, place)],
});
const itemsOf = (list: List): Part => ({
  list,
  states: STYLES.length,
  lasts: true,
  read: place => readInList(list, place),
});

/** The parts that a text runs through. A few texts put their steps ahead of their ingredients. */
const PARTS = {
  before: outside(readAsOpening),
  earlyHeading: headingOf('steps'),
  earlySteps: itemsOf('steps'),
  ingredientsHeading: headingOf('ingredients'),
  ingredients: itemsOf('ingredients'),
  between: outside(readAsInterlude),
  stepsHeading: headingOf('steps'),
  steps: itemsOf('steps'),
  after: outside(() => skipped(0)),
};
type PartName = keyof typeof PARTS;
type Order = readonly (readonly [from: PartName, to: PartName, points: number])[];

/** What it costs to go from one part to another, or to another style within a list. No other move is allowed. */
const USUAL_ORDER: Order = [
  ['before', 'ingredientsHeading', 0],
  ['before', 'ingredients', 0],
  ['before', 'stepsHeading', -1],
  ['before', 'steps', -1],
  ['ingredientsHeading', 'ingredients', 0],
  ['ingredients', 'ingredients', -5],
  ['ingredients', 'stepsHeading', 0],
  ['ingredients', 'steps', 0],
  ['ingredients', 'between', -1],
  ['ingredients', 'after', -1],
  ['between', 'stepsHeading', 0],
  ['between', 'steps', -0.5],
  ['stepsHeading', 'steps', 0],

  ['steps', 'after', -0.5],
];
/** A writer may give each component its own two lists. On a page, a second list is another recipe or a menu. */
const FREE_ORDER: Order = [
  ['steps', 'steps', -6],
  ['before', 'earlyHeading', -6],
  ['before', 'earlySteps', -6],
  ['earlyHeading', 'earlySteps', 0],
  ['earlySteps', 'ingredientsHeading', 0],
  ['earlySteps', 'ingredients', 0],
  ['between', 'ingredientsHeading', -6],
  ['between', 'ingredients', -10],
  ['steps', 'ingredientsHeading', -6],
  ['steps', 'ingredients', -5],
];
/** A lead smaller than this is a close call. It marks few lines, so that a mark is worth a look. */
const CLOSE_CALL = 1.5;

const STATES = Object.values(PARTS).flatMap(part => Array<Part>(part.states).fill(part));

function movesOf(order: Order): Move[] {
  return STATES.flatMap((source, from) =>
    STATES.flatMap((target, to) => {
      const listed = order.find(
        ([earlier, later]) => PARTS[earlier] === source && PARTS[later] === target,
      )?.[2];
      const points = from === to && source.lasts ? 0 : listed;
      return points === undefined ? [] : [{ from, to, points }];
    }),
  );
}

const PAGE_MOVES = movesOf(USUAL_ORDER);
const FREE_MOVES = movesOf([...USUAL_ORDER, ...FREE_ORDER]);

/** Adds to the lines the roles that make the best reading of the whole text. */
export function placeLines(lines: readonly Clues[], layout: Layout): PlacedLine[] {
  const places = toPlaces(lines, layout);
  const parts = Object.values(PARTS);
  const readings = places.map(place => {
    const row: Reading[] = [];
    for (const part of parts) row.push(...part.read(place));
    return row;
  });
  const totals = bestTotals(
    readings.map(row => row.map(reading => reading.points)),
    layout.isPage ? PAGE_MOVES : FREE_MOVES,
    places.map(breakPoints),
  );
  return lines.map((line, i) => {
    const row = totals[i]!;
    const best = row.indexOf(Math.max(...row));
    const { list } = STATES[best]!;
    const isCloseCall = row.some(
      (total, state) => STATES[state]!.list !== list && row[best]! - total < CLOSE_CALL,
    );
    const reading = readings[i]![best]!;
    return Object.assign(line, {
      list,
      role: reading.role,
      isCloseCall: isCloseCall || reading.isCloseCall === true,
    });
  });
}
