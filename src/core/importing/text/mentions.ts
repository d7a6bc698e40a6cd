import { findMeasures } from '@/core/quantities/measures';
import { numberAt } from '@/core/quantities/numbers';
import type { ImportedLine } from '../types';
import { isFood } from './likeness';
import { COOKING_VERBS, JOINING_WORDS, METHOD_WORDS } from './vocabulary/kitchenWords';
import { wordSet, wordsOf } from './words';

const WORD_START = /(?<![\p{L}\p{N}/.,-])[\p{L}\p{N}]/gu;
const LONGEST_NAME = 5;
const LEADS_TO_NAME = wordSet('of de d di van');
const ENDS_NAME = wordSet('in on over then when it them till through as so but that which if at each is are');
/** Fewer amounts than this are no list. */
const FEWEST = 2;

/** The words from `start` up to the next verb, joining word or punctuation. */
function nameAt(text: string, start: number): string {
  const name: string[] = [];
  const clause = /^\.? ?([^,;:.!?()]*)/.exec(text.slice(start, start + 80))?.[1] ?? '';
  for (const written of clause.split(' ', LONGEST_NAME)) {
    const [word = ''] = wordsOf(written);
    const stops =
      JOINING_WORDS.has(word) || ENDS_NAME.has(word) || COOKING_VERBS.has(word) || /^\p{N}/u.test(word);
    if (stops && !(name.length === 0 && LEADS_TO_NAME.has(word))) break;
    name.push(written);
  }
  return name.join(' ');
}

function mentionAt(text: string, start: number): string | null {
  const rest = numberAt(text, start) ? text.slice(start, start + 120) : '';
  const [measure] = findMeasures(rest);
  if (measure?.start !== 0 || measure.isHyphenated) return null;
  const { unit, end } = measure;
  if (unit?.kind === 'length' || unit?.kind === 'condition') return null;
  const name = nameAt(rest, end);
  const words = wordsOf(name).filter(word => !LEADS_TO_NAME.has(word));
  const isIngredient = unit ? words.length > 0 : words.some(isFood);
  if (!isIngredient || words.some(word => METHOD_WORDS.has(word))) return null;
  return rest.slice(0, rest.indexOf(name, end) + name.length);
}

/** For a recipe told in prose: the amounts that its steps name. They are a guess, so each is marked for review. */
export function mentionedIngredients(steps: readonly ImportedLine[]): ImportedLine[] {
  const mentions: ImportedLine[] = [];
  for (const { text } of steps) {
    let from = 0;
    for (const { index } of text.matchAll(WORD_START)) {
      const mention = index < from ? null : mentionAt(text, index);
      if (!mention) continue;
      mentions.push({ text: mention, doubt: { reason: 'role' } });
      from = index + mention.length;
    }
  }
  return mentions.length >= FEWEST ? mentions : [];
}
