import { wordsOf } from '@/core/importing/text/words';
import { unitAt } from '@/core/quantities/units';

const SHORTEST_REPEAT = 2;
const SAME_SHARE = 0.7;

/** What stays the same when a line is shown in other units or for more people. */
function gist(text: string): string {
  return wordsOf(text)
    .filter(word => word.length > 2 && !/\d/.test(word) && !unitAt(word, 0))
    .join(' ');
}

/** Another country's copy also renames a food here and there. */
function isAlike(one: string, other = ''): boolean {
  const [words, others] = [one.split(' '), other.split(' ')];
  return words.filter(word => others.includes(word)).length > Math.max(words.length, others.length) * 0.6;
}

/** Pages hold a list again for other units, servings or screen sizes, and hide all copies but one. */
export function withoutRepeat<Entry>(entries: readonly Entry[], textOf: (entry: Entry) => string): Entry[] {
  const gists = entries.map(entry => gist(textOf(entry)));
  for (let length = SHORTEST_REPEAT; length * 2 <= entries.length + 1; length += 1) {
    if (gists[length] !== gists[0] && gists[length + 1] !== gists[1]) continue;
    const same = gists.slice(0, length).filter((text, i) => isAlike(text, gists[length + i])).length;
    if (same >= length * SAME_SHARE && (length > 4 || same === length)) return entries.slice(0, length);
  }
  return [...entries];
}
