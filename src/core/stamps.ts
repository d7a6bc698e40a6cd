/** The `updatedAt` of a new save: later than every known one, even when the clock is behind. */
export function nextStamp(now: number, newestKnown: string | null): string {
  return new Date(newestKnown ? Math.max(now, Date.parse(newestKnown) + 1) : now).toISOString();
}

export function newestStamp(records: Iterable<{ updatedAt: string }>): string | null {
  let newest: string | null = null;
  for (const { updatedAt } of records) {
    if (newest === null || updatedAt > newest) newest = updatedAt;
  }
  return newest;
}
