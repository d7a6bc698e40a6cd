export interface Move {
  from: number;
  to: number;
  points: number;
}

/**
 * Viterbi, run from both ends. Given the points of each state at each position, it returns for each position and
 * state the total of the best whole path through them. The highest is on the best path, and its lead over the others
 * tells how close the call was. Paths start from state 0.
 */
export function bestTotals(points: readonly (readonly number[])[], moves: readonly Move[]): number[][] {
  const stateCount = points[0]?.length ?? 0;
  const unreached = (): number[] => Array<number>(stateCount).fill(-Infinity);

  let reached = unreached().fill(0, 0, 1);
  const totals = points.map(row => {
    const next = unreached();
    for (const { from, to, points } of moves)
      next[to] = Math.max(next[to]!, reached[from]! + points + row[to]!);
    return (reached = next);
  });

  let ahead = unreached().fill(0);
  for (let i = points.length - 1; i >= 0; i -= 1) {
    const [row, total, earlier] = [points[i]!, totals[i]!, unreached()];
    for (const { from, to, points } of moves)
      earlier[from] = Math.max(earlier[from]!, ahead[to]! + points + row[to]!);
    for (let state = 0; state < stateCount; state += 1) total[state]! += ahead[state]!;
    ahead = earlier;
  }
  return totals;
}
