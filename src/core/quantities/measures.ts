import { type AmountSpan, DIGITS, rangeAt } from './numbers';
import { endOf, matchAt, startsAt, wordAt } from './scan';
import { type Unit, unitAt } from './units';

/** A number or range in an ingredient line, with its unit. Whether it is an amount is decided later. */
export interface Measure {
  start: number;
  end: number;
  numbers: [AmountSpan, ...AmountSpan[]];
  unit: Unit | null;
  /** Joined to the next word by a hyphen, as in "9-inch" and "6-bone", which makes it a size. */
  isHyphenated: boolean;
}

// Far more than any ingredient has. Past it a line is a table, and is left unread.
const MOST_MEASURES = 100;
const LEADS_TO_NUMBER_WORD = 'of|from|or|plus|about|scant|ou|de|oder|von|di|van';
// Figures anywhere; words only at the start, or where they cannot be mere prose.
const CANDIDATE = new RegExp(
  String.raw`[${DIGITS}¹²³]|\B\.\d|[\s(](?:(?:${LEADS_TO_NUMBER_WORD})\s(?=[a-z])|d['’](?=un))`,
  'gi',
);
// The "1." of "1. 2 cups flour" counts lines, not food.
const LIST_NUMBER = /\s*\d{1,2}[.)]\s/y;
const FIRST_WORD = /[^\p{L}\p{N}]{0,6}(?=\p{L})/uy;
const BEFORE_UNIT =
  /\s{0,3}([-‐‑–]\s?)?(?:(?:heap(?:ed|ing)|level|rounded|scant|generous|good|big|large|small|medium|geh\.|gestr\.|petite?s?|grosses?|kleine?|große)\s)?/iy;
const HYPHENATED_WORD = /[-‐‑]\p{L}/uy;
const ARTICLE_AFTER_FRACTION = /\s(?:of\s)?an?(?=\s)/iy;
const ENGLISH_ARTICLE = /^an?$/;
// Words after which a number is part of a name, or vague.
const NOT_A_COUNT =
  /[\s-](?:spice|[ée]pices|grain|fromages|formaggi|up\b|(?:and|&|n|'n')[\s-]half|(?<=half.)fat\b|glace|sel\b|hundred|thousand|cents?\b|peu\b|paar|wenig|bisschen|poco|po['’]|pouco|beetje|par\b|of\s(?:the|each|these))/iy;

function measureAt(text: string, start: number): Measure | null {
  const numbers = rangeAt(text, start);
  if (!numbers) return null;
  const last = numbers[1] ?? numbers[0];
  const word = wordAt(text, start);
  if (startsAt(NOT_A_COUNT, text, last.end) && (word || last.value > 3)) {
    return word ? null : { start, end: last.end, numbers, unit: null, isHyphenated: true };
  }
  // "Half a lemon", doubled, is "1 lemon".
  if (last.value < 1) last.end = endOf(ARTICLE_AFTER_FRACTION, text, last.end) ?? last.end;
  const gap = matchAt(BEFORE_UNIT, text, last.end);
  const unit = unitAt(text, last.end + (gap?.[0].length ?? 0));
  if (ENGLISH_ARTICLE.test(word) && last.value === 1 && !unit) return null;
  const isHyphenated = unit
    ? gap?.[1] !== undefined && !/^\s/.test(gap[0])
    : startsAt(HYPHENATED_WORD, text, last.end);
  return { start, end: unit?.end ?? last.end, numbers, unit, isHyphenated };
}

/** Inside a line, "or a cup" and "of half a lemon" are amounts, but "or half milk" and "from a can" are not. */
function isProse(text: string, { start, numbers: [number], unit }: Measure): boolean {
  if (unit?.kind === 'package') return ENGLISH_ARTICLE.test(text.slice(start, number.end));
  return number.value < 1 && !unit && /^\p{L}+$/u.test(text.slice(start, number.end));
}

/** Every number of a line with its unit, in order. */
export function findMeasures(text: string): Measure[] {
  const firstWord = endOf(FIRST_WORD, text, 0);
  const opening = firstWord === null ? null : measureAt(text, firstWord);
  const measures = opening ? [opening] : [];
  let from = opening?.end ?? endOf(LIST_NUMBER, text, 0) ?? 0;
  for (let found = matchAt(CANDIDATE, text, from); found; found = matchAt(CANDIDATE, text, from)) {
    const leadsToWord = found[0].length > 2;
    from = found.index + found[0].length;
    const measure = measureAt(text, leadsToWord ? from : found.index);
    if (!measure || (leadsToWord && isProse(text, measure))) continue;
    measures.push(measure);
    from = measure.end;
    if (measures.length > MOST_MEASURES) return [];
  }
  return measures;
}
