import { rangeAt } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import { weigh } from './evidence';
import {
  COOKING_VERBS,
  FOODS,
  INGREDIENT_REMARKS,
  METHOD_WORDS,
  PERSONAL_WORDS,
  STEP_OPENERS,
} from './vocabulary/kitchenWords';
import { endsSentence, withoutAsides, wordsOf } from './words';

/** What a line shows by itself, whatever stands around it. */
export interface Traits {
  words: string[];
  /** It opens with a number: `measured` with a unit ("2 cups rice"), `counted` without ("2 eggs"). */
  amount: 'measured' | 'counted' | null;
  /** It opens with a verb of cooking, or ends with one as German does. */
  commands: boolean;
  namesFood: boolean;
  isSentence: boolean;
  /** Evidence in points. Below 0 speaks against, 2 is fair, and 4 is hard to overrule. */
  ingredient: number;
  step: number;
}

const MEASURE_INSIDE = /[\d¼-¾⅐-⅞] ?(?=\p{L})/gu;
const SEVERAL_SENTENCES = /[.!?](?<=\p{L}{4}.) \p{Lu}/u;
const TEMPERATURE = /\d ?[°º℃℉]|\d{3} ?[CF]\b/;

/** "180C for an hour" and "20 mins" open with a number that measures no food. */
const OPENS_WITH_SETTING =
  /^\d{3} ?[°º℃℉cf](?!\p{L}{2})|^[\d -]{1,8}(?:min(?:s|ute[ns]?)?|hours?|hrs?)\b(?! steak| rice| oats)/iu;

export function isFood(word: string): boolean {
  return FOODS.has(word) || (word.endsWith('s') && FOODS.has(word.slice(0, -1)));
}

export function openingAmount(text: string): Traits['amount'] {
  const end = rangeAt(text, 0)?.at(-1)?.end;
  if (end === undefined || OPENS_WITH_SETTING.test(text)) return null;
  if (unitAt(text, end + Number(text[end] === ' '))) return 'measured';
  if (/^-\p{L}/u.test(text.slice(end, end + 2))) return null;
  // "A" and "un" open more sentences than ingredients.
  return end > 2 || !/^\p{L}/u.test(text) ? 'counted' : null;
}

function hasMeasureInside(text: string): boolean {
  if (!/\p{N}/u.test(text)) return false;
  return [...text.matchAll(MEASURE_INSIDE)].some(match => unitAt(text, match.index + match[0].length));
}

/** Weighs a line, its marker already stripped, as an ingredient and as a step. */
export function readTraits(line: string): Traits {
  const text = line.slice(0, 400);
  const words = wordsOf(text);
  // Brackets hold asides of any length and tone, so they say little about the line.
  const bare = withoutAsides(text);
  const main = bare === text || !bare ? words : wordsOf(bare);
  const [first = '', last = ''] = [main[0], main.at(-1)];
  const amount = openingAmount(text);
  const verbs = main.filter(word => COOKING_VERBS.has(word)).length;
  const commands =
    !amount &&
    !(last === 'taste' && main.length < 5 && !endsSentence(line)) &&
    main[1] !== 'of' &&
    (COOKING_VERBS.has(first) || (last.endsWith('en') && COOKING_VERBS.has(last)));
  const namesFood = words.some(isFood);
  const isSentence = endsSentence(line) || endsSentence(bare);
  const speaksOfMethod = main.some(word => METHOD_WORDS.has(word)) || TEMPERATURE.test(bare);
  const isPersonal = main.some(word => PERSONAL_WORDS.has(word)) || /\bI\b['’ ]/.test(bare);
  const isQuestion = text.endsWith('?');
  const isShort = main.length <= 7;

  const ingredient = weigh([
    [true, -0.5],
    [amount === 'measured', 4],
    [amount === 'counted', 2.5],
    [!amount && !commands && main.length <= 12 && hasMeasureInside(text), 2],
    [namesFood && (isShort || amount !== null), 1.25],
    [words.some(word => INGREDIENT_REMARKS.has(word)), 0.75],
    [commands, -2.5],
    [speaksOfMethod, -1.5],
    [isSentence, -1],
    [SEVERAL_SENTENCES.test(bare), -2],
    [main.length > 12, -1],
    [main.length > 24, -2],
    [isPersonal || isQuestion, -1.5],
  ]);
  const step = weigh([
    [true, -1],
    [commands, 2.5],
    [!commands && STEP_OPENERS.has(first) && !isShort, 1],
    [!commands && verbs > 0, 1],
    [speaksOfMethod, 1],
    [isSentence, 1],
    [!isShort, 0.75],
    [amount !== null && !(isSentence && !isShort), -2],
    [isPersonal, -1.75],
    [isQuestion, -3],
  ]);
  // A line that opens with a measure is an ingredient, however long its advice runs.
  const floor = amount === 'measured' ? 1 : -Infinity;
  return { words, amount, commands, namesFood, isSentence, ingredient: Math.max(ingredient, floor), step };
}
