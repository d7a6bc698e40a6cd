import { CONTROL_WORDS, FILLER_WORDS, NUTRIENTS, PAGE_OPENINGS, PAGE_WORDS } from './vocabulary/pageWords';
import { COOKING_VERBS } from './vocabulary/kitchenWords';
import { phraseLength, wordsOf } from './words';

const PAGE_SIGNS =
  /[©»«›★☆]\s*$|^[©«★☆]|(?:[Ff]ollow|[Tt]ag|[Mm]ention)(?: \p{L}+)? @|^(?:[#@][\p{L}_][\p{L}\d_.]* ?)+$| [»›>] .* [»›>] |^(?:By:? ?|(?:by|Por|Von|Par|Door) )\p{Lu}/u;
const isNumber = (word: string): boolean => /^\p{N}/u.test(word);

function isControl(words: readonly string[]): boolean {
  const known = (word: string): boolean =>
    CONTROL_WORDS.has(word) || /metric$/.test(word) || FILLER_WORDS.has(word) || isNumber(word);
  return words.every(known) && words.some(word => !isNumber(word) && !FILLER_WORDS.has(word));
}

/** "Protein: 4 g" and "320 kcal", but not "30 g protein powder". */
function isNutrition(words: readonly string[]): boolean {
  const nutrients = words.filter(word => NUTRIENTS.has(word)).length;
  const numbers = words.filter(isNumber).length;
  if (nutrients === 0 || numbers === 0) return false;
  const isLabelled =
    !isNumber(words[0] ?? '') &&
    words.slice(0, 2).some((word, i) => NUTRIENTS.has(word) && isNumber(words[i + 1] ?? ''));
  return isLabelled || (nutrients >= 3 && numbers >= 3) || /^(?:\d+ )+(?:k?cal|kj)/.test(words.join(' '));
}

/** Whether a line belongs to the page or message around the recipe: a button, rating, byline, hashtag or nutrient. */
export function isFurniture(text: string, words: readonly string[] = wordsOf(text)): boolean {
  if (!/\p{L}/u.test(text) || isControl(words) || isNutrition(words)) return true;
  if (phraseLength(words, PAGE_OPENINGS) > 0) return true;
  if (text.length < 300 && PAGE_SIGNS.test(text)) return true;
  const first = words[0] ?? '';
  return words.some(word => PAGE_WORDS.has(word)) && !isNumber(first) && !COOKING_VERBS.has(first);
}
