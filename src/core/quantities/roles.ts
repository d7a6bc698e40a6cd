import type { Measure } from './measures';
import { addedFractionAt } from './numberWords';
import { endOf, endsAt, startsAt, wordAt } from './scan';
import { unitAt } from './units';

/** An `amount` scales with the recipe, a `size` stays as it is, and one `unsure` number stops the line from scaling. */
type Role = 'amount' | 'size' | 'unsure';

const ABOUT = String.raw`(?:about|around|approx(?:imately|\.)?|roughly|scant|generous|heap(?:ed|ing)|up to|at least|ca\.?|circa|etwa|environ|env\.|aprox\.?|unos|unas|cerca de|ongeveer|[~≈])`;
const endingIn = (words: string): RegExp => new RegExp(String.raw`(?:^|[^\p{L}])(?:${words})\s*$`, 'iu');

const APPROXIMATELY = endingIn(ABOUT);
const OPENS_AMOUNT = endingIn(`${ABOUT}|of|from|de|d['’]|von|di|van|x`);
const ADDS_INGREDIENT = endingIn(
  String.raw`(?:or|plus|and|with|use|substitute|ou|et|oder|und|o|y|e|of|en|más|più|mais|[+&]),?(?:\s${ABOUT})?`,
);
const NAMES_A_NUMBER = endingIn(
  String.raw`into|in|en|pages?|pg?\.|step|notes?|tip|no\.?|nr\.?|n°|number|size|grade|type?|tipo|mark|by|serves|makes`,
);
const SAYS_EACH_BEFORE = endingIn(String.raw`(?:each|je|à|per)(?:\sweighing)?(?:\s${ABOUT})?`);
const SAYS_EACH =
  /\.?\)?\s?(?:each|apiece|(?:\p{L}+\s)?per\b|a piece|chacune?|pièce|pro\b|cada|c\/u|ciascun|l['’]un|elk)/iuy;
const SAYS_TOTAL = /\.?\s(?:in\s)?(?:total|all\b|altogether|en tout|insgesamt)/iy;
const TIME =
  /\s?(?:min(?:ute\p{L}*|s)?|hours?|hrs?|days?|weeks?|months?|years?|seconds?|heures?|stunden?)(?!\p{L})/iuy;
const SAME_MEASURE_AGAIN = /^\.?(?:\s*[/|=([]\s*|[,;]?\s(?:or\s)?|\s?[-–]\s?|\sto\s)$/i;
const BEFORE_SIZE = /^\.?\s*(?:[x×*-]\s*|(?:(?:small|medium|large)\s)?[([]\s*|(?:de|da|van)\s)?$/i;
const BEFORE_PACKAGE = /\.?[)\]]{0,2}\s?/y;
const TIMES = /\s?[x×]\s?\d/iy;
const BY_A_LENGTH = /-?\s?(?:by|[x×])\s?[\d./¼-¾]{1,5}[\s-]?(?:[cm]m|in|["”″])/iy;
const BAKEWARE = /[^,;(]{0,20}\b(?:pan|dish|tin|tray|sheet|mou?ld|baking|moule|form)(?:e?s)?\b/iy;
const WIDEST_WEIGHT_RANGE = 3.5;
const CUT_LENGTH = /\.?\)?\s(?:long\s)?(?:piece|knob|chunk|length|stick|of\b|fresh|ginger|root)/iy;
const LARGEST_TRAILING_COUNT = 12;

const isWeighed = ({ unit }: Measure): boolean => unit?.kind === 'weight' || unit?.kind === 'volume';
export const opensLine = (text: string, { start }: Measure): boolean =>
  !/[\p{L}\p{N}]/u.test(text.slice(0, start));

/** "1 cup (240 ml)", "450 g/1 lb" and "1 lb 2 oz" each say one thing twice, or in two parts. */
function continues(text: string, previous: Measure, measure: Measure): boolean {
  const isAlike = isWeighed(previous)
    ? isWeighed(measure)
    : previous.unit?.kind === 'length' && measure.unit?.kind === 'length';
  return isAlike && SAME_MEASURE_AGAIN.test(text.slice(previous.end, measure.start));
}

/** Measures that stand or fall together, as runs of the line's measures. */
export function groupMeasures(text: string, measures: Measure[]): Group[] {
  const groups: Group[] = [];
  for (const measure of measures) {
    const group = groups.at(-1);
    if (group && continues(text, group.last, measure)) {
      group.measures.push(measure);
      group.last = measure;
    } else groups.push({ first: measure, last: measure, measures: [measure] });
  }
  return groups;
}

export interface Group {
  first: Measure;
  last: Measure;
  measures: Measure[];
}

function unitAfter(text: string, { last }: Group): string | undefined {
  return unitAt(text, endOf(BEFORE_PACKAGE, text, last.end) ?? last.end)?.kind;
}

/** Numbers that never scale, wherever they stand: "2%", "9-inch", "page 40", "T55", "00 flour", "6 oz each". */
function isDescription(text: string, { first, last }: Group): boolean {
  const { start, unit, isHyphenated } = first;
  if (isHyphenated || unit?.kind === 'condition' || unit?.kind === 'length') return true;
  if (
    !unit &&
    (startsAt(TIME, text, first.end) || startsAt(/0+(?![.,]?\d)|\d+(?:st|nd|rd|th)\b/y, text, start))
  )
    return true;
  const dimensionsEnd = unit ? null : endOf(BY_A_LENGTH, text, first.end);
  // "4 x 20cm wraps" opens with a count; "9 x 13 inch pan" does not.
  if (dimensionsEnd !== null && (start > 0 || startsAt(BAKEWARE, text, dimensionsEnd))) return true;
  if (start === 0) return false;
  if (!isWeighed(first) && (endsAt(NAMES_A_NUMBER, text, start) || endsAt(/[#$€£a-wyz]$/i, text, start)))
    return true;
  return startsAt(SAYS_EACH, text, last.end) || endsAt(SAYS_EACH_BEFORE, text, start);
}

function isPlain({ numbers: [low, high = low], unit }: Measure): boolean {
  // "2 - 8 oz steaks" is more likely two steaks than a range.
  return low.value > 0 && (unit?.kind !== 'weight' || high.value <= low.value * WIDEST_WEIGHT_RANGE);
}

/** Whether the numbers can be replaced one by one: not in "11/2 cups", nor in "a cup and a half". */
export function isReadable(text: string, { measures, last }: Group): boolean {
  return measures.every(isPlain) && !addedFractionAt(text, last.end);
}

/** The role of a number that no amount comes before. */
export function openingRole(text: string, group: Group): Role {
  const { first, last } = group;
  const isNumber = first.numbers[0].value > 0 && !addedFractionAt(text, first.end);
  // By far the commonest line: "2 cups …".
  if (isNumber && first.start === 0 && isWeighed(first) && !first.isHyphenated) return 'amount';
  if (!isNumber) return isDescription(text, group) ? 'size' : 'unsure';
  if (first.unit?.kind === 'length' && !first.isHyphenated && opensLine(text, first)) {
    // "2 cm ginger" is an amount; "9 inch pie shell" is not.
    return startsAt(CUT_LENGTH, text, last.end) ? 'amount' : 'unsure';
  }
  if (isDescription(text, group))
    return opensLine(text, first) && first.unit?.kind !== 'condition' ? 'unsure' : 'size';
  if (first.unit || opensLine(text, first) || endsAt(OPENS_AMOUNT, text, first.start)) return 'amount';
  if (endsAt(/(?:[:×]|\s[-–])\s*$/, text, first.start)) return 'amount';
  return first.end === text.length && first.numbers[0].value <= LARGEST_TRAILING_COUNT ? 'amount' : 'unsure';
}

/** "400 g tin tomatoes" gives the size of a tin and leaves out the count, which is what would scale. */
export function isUncountedPackage(text: string, group: Group): boolean {
  return isWeighed(group.first) && unitAfter(text, group) === 'package';
}

/** The role of a weight or volume that follows a count, as in "2 (400 g) tins" and "2 leeks (about 300 g)". */
function roleAfterCount(text: string, count: Measure, group: Group): Role {
  const { first, last } = group;
  if (startsAt(SAYS_TOTAL, text, last.end)) return 'amount';
  const following = unitAfter(text, group);
  if (count.unit?.kind === 'package' || following === 'package') return 'size';
  const between = text.slice(count.end, first.start);
  if (!count.unit && BEFORE_SIZE.test(between)) {
    if (following === 'volume')
      return between.includes('(') && wordAt(text, last.end + 2).startsWith('stick') ? 'size' : 'amount';
    // "1 500 g" may be fifteen hundred grams, and "3 large (12 oz)" may be the weight of one or of all.
    return /[a-z]{3}/i.test(between) || startsAt(/\d\s\d{3}\s/y, text, count.start) ? 'unsure' : 'size';
  }
  const isOfAll =
    first.unit?.kind === 'volume' || count.numbers[0].value <= 1 || endsAt(APPROXIMATELY, text, first.start);
  return isOfAll ? 'amount' : 'unsure';
}

/** Whether the group starts a further ingredient or an alternative: "plus 2 tbsp", "or 1 tsp dried". */
export function addsIngredient(text: string, { first }: Group): boolean {
  return endsAt(ADDS_INGREDIENT, text, first.start);
}

/** The role of a number that follows the amount `lead`. */
export function laterRole(text: string, lead: Group, group: Group): Role {
  const { first } = group;
  if (isDescription(text, group)) return 'size';
  if (!isReadable(text, group)) return 'unsure';
  if (addsIngredient(text, group)) return isUncountedPackage(text, group) ? 'unsure' : 'amount';
  if (isWeighed(first)) {
    if (!isWeighed(lead.first)) return roleAfterCount(text, lead.last, group);
    return isUncountedPackage(text, group) ? 'size' : 'amount';
  }
  if (startsAt(TIMES, text, first.end)) return 'unsure';
  const restates = endsAt(OPENS_AMOUNT, text, first.start) || endsAt(/[(/]\s?$/, text, first.start);
  return restates && lead.first.unit?.kind !== 'package' && (first.unit || startsAt(/\s/y, text, first.end))
    ? 'amount'
    : 'unsure';
}
