import { bestTotals, type Move } from './bestPath';
import type { Clues } from './clues';
import { type List, pointsOutside, type Reading, readInList, type Style, STYLES } from './weights';

/** The parts that a text runs through. A few texts put `earlySteps` ahead of their ingredients. */
type Part = 'before' | 'earlySteps' | 'ingredients' | 'between' | 'steps' | 'after';

export interface PlacedLine extends Clues {
  /** Null outside both lists. */
  list: List | null;
  role: Reading['role'];
  /** The text would read almost as well with this line out of its list. */
  isCloseCall: boolean;
}

const LIST_OF: Partial<Record<Part, List>> = {
  earlySteps: 'steps',
  ingredients: 'ingredients',
  steps: 'steps',
};

/** What it costs to go from one part to another. Staying is free, and no other move is allowed. */
const ORDER: Record<Part, Partial<Record<Part, number>>> = {
  before: { ingredients: 0, steps: -1, earlySteps: -6 },
  earlySteps: { ingredients: 0 },
  ingredients: { steps: 0, between: -1, ingredients: -4 },
  between: { steps: -0.5, ingredients: -10 },
  // Some recipes give each component its own ingredients and steps.
  steps: { after: -0.5, steps: -4, ingredients: -7 },
  after: {},
};
const CLOSE_CALL = 0.75;

const STATES = (Object.keys(ORDER) as Part[]).flatMap(
  (part): { part: Part; list?: List; style?: Style }[] => {
    const list = LIST_OF[part];
    return list ? STYLES.map(style => ({ part, list, style })) : [{ part }];
  },
);

const MOVES = STATES.flatMap((source, from) =>
  STATES.flatMap((target, to): Move[] => {
    const points = from === to ? 0 : ORDER[source.part][target.part];
    return points === undefined ? [] : [{ from, to, points }];
  }),
);

/** Chooses the roles that make the best reading of the whole text. */
export function placeLines(lines: readonly Clues[]): PlacedLine[] {
  const readings = lines.map((line, i) => {
    const place = { line, previous: lines[i - 1], next: lines[i + 1] };
    const outside: Reading = { role: 'skipped', points: pointsOutside(place) };
    return STATES.map(({ list, style }) => (list && style ? readInList(list, style, place) : outside));
  });
  const totals = bestTotals(
    readings.map(row => row.map(reading => reading.points)),
    MOVES,
  );
  return lines.map((line, i) => {
    const row = totals[i]!;
    const best = row.indexOf(Math.max(...row));
    const list = STATES[best]?.list;
    const isCloseCall = row.some(
      (total, state) => STATES[state]?.list !== list && row[best]! - total < CLOSE_CALL,
    );
    return { ...line, list: list ?? null, role: readings[i]![best]!.role, isCloseCall };
  });
}
