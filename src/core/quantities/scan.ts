const WORD = /\p{L}+/uy;
const LOOK_BACK = 24;

/** The match of a sticky pattern that starts exactly at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Where a sticky pattern ends when it starts at `index`, or null if it does not match there. */
export function endOf(pattern: RegExp, text: string, index: number): number | null {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : null;
}

export function startsAt(pattern: RegExp, text: string, index: number): boolean {
  return endOf(pattern, text, index) !== null;
}

/** Whether a pattern anchored with `$` ends at `index`. Only a few words are read, so long lines stay linear. */
export function endsAt(pattern: RegExp, text: string, index: number): boolean {
  return pattern.test(text.slice(Math.max(0, index - LOOK_BACK), index));
}

export function wordAt(text: string, index: number): string {
  return matchAt(WORD, text, index)?.[0].toLowerCase() ?? '';
}

/** A table from each space-separated word, with and without its accents, to the value of its group. */
export function wordTable<Value>(groups: readonly (readonly [Value, string])[]): ReadonlyMap<string, Value> {
  const table = new Map<string, Value>();
  for (const [value, words] of groups) {
    const plain = words.normalize('NFD').replace(/\p{M}/gu, '');
    for (const word of `${words} ${plain}`.trim().split(/\s+/)) table.set(word, value);
  }
  return table;
}
