export interface Move {
  from: number;
  to: number;
  points: number;
}

/**
 * Viterbi, run from both ends. Given the points of each state at each position, and the points for changing state
 * there, it returns for each position and state the total of the best whole path through them. The highest is on the
 * best path, and its lead over the others tells how close the call was. Paths start from state 0.
 */
export function bestTotals(
  statePoints: readonly (readonly number[])[],
  moves: readonly Move[],
  changePoints: readonly number[],
): number[][] {
  const stateCount = statePoints[0]?.length ?? 0;
  const filled = (value: number): number[] => Array<number>(stateCount).fill(value);

  /** Carries the best totals across position `at`, in either direction. */
  function cross(totals: readonly number[], at: number, isForward: boolean): number[] {
    const [row, change, next] = [statePoints[at]!, changePoints[at]!, filled(-Infinity)];
    for (const { from, to, points } of moves) {
      const total = totals[isForward ? from : to]! + points + row[to]! + (from === to ? 0 : change);
      const target = isForward ? to : from;
      if (total > next[target]!) next[target] = total;
    }
    return next;
  }

  let behind = filled(-Infinity).fill(0, 0, 1);
  const totals = statePoints.map((_, at) => (behind = cross(behind, at, true)));
  let ahead = filled(0);
  for (let at = totals.length - 1; at >= 0; at -= 1) {
    for (let state = 0; state < stateCount; state += 1) totals[at]![state]! += ahead[state]!;
    ahead = cross(ahead, at, false);
  }
  return totals;
}
