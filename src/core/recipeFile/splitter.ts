import { FILE_LIMITS, RecipeFileError } from './format';

/** What stands in the envelope where a recipe was cut out. */
export const PLACEHOLDER = 0;

const LIST_OPENING = /"recipes"\s*:\s*$/;
const RECIPE_DEPTH = 3;

interface Splitter {
  /** Takes the next piece of the file, and returns the JSON of each recipe that ended in it. */
  push(text: string): string[];
  /** The JSON around the recipes. */
  envelope(): string;
}

/**
 * Cuts the recipes out of a file as it streams by: a library with photos is longer than a string can be.
 * It only follows brackets and quotes, and leaves the syntax to `JSON.parse`.
 */
export function createSplitter(): Splitter {
  const sign = /["\\{}[\]]/g;
  let envelope = '';
  let recipe: string | null = null;
  let depth = 0;
  let isInString = false;
  let isInList = false;
  let escapedCount = 0;

  return {
    envelope: () => envelope,
    push(text) {
      const finished: string[] = [];
      let start = 0;
      const keepUpTo = (end: number): void => {
        if (recipe === null) envelope += text.slice(start, end);
        else recipe += text.slice(start, end);
        start = end;
        if ((recipe ?? envelope).length > FILE_LIMITS.partLength)
          throw new RecipeFileError({ kind: 'tooLarge' });
      };

      sign.lastIndex = escapedCount;
      let next = escapedCount;
      while (sign.test(text)) {
        const at = sign.lastIndex - 1;
        const found = text[at];
        if (found === '\\') next = ++sign.lastIndex;
        else if (found === '"') isInString = !isInString;
        else if (isInString) continue;
        else if (found === '{' || found === '[') {
          if (++depth > FILE_LIMITS.nesting) throw new RecipeFileError({ kind: 'foreign' });
          if (depth === RECIPE_DEPTH - 1) {
            isInList = LIST_OPENING.test(envelope.slice(-100) + text.slice(Math.max(start, at - 100), at));
          } else if (depth === RECIPE_DEPTH && isInList) {
            keepUpTo(at);
            envelope += ` ${PLACEHOLDER} `;
            recipe = '';
          }
        } else if (depth-- === RECIPE_DEPTH && recipe !== null) {
          keepUpTo(at + 1);
          finished.push(recipe);
          recipe = null;
        }
      }
      // A backslash at the very end escapes the first character of the next piece.
      escapedCount = Math.max(0, next - text.length);
      keepUpTo(text.length);
      return finished;
    },
  };
}
