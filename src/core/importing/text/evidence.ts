/** Each row is something that may hold of a line, and what it is worth if it does. */
type Evidence = readonly (readonly [holds: unknown, points: number])[];

export function weigh(evidence: Evidence): number {
  let sum = 0;
  for (const row of evidence) if (row[0]) sum += row[1];
  return sum;
}
