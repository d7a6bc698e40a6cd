import { findMeasures } from './measures';
import type { AmountSpan } from './numbers';
import {
  addsIngredient,
  type Group,
  groupMeasures,
  isReadable,
  isUncountedPackage,
  laterRole,
  openingRole,
  opensLine,
} from './roles';
import { endOf } from './scan';
import { unitAt } from './units';

interface ParsedIngredient {
  /** A range's lower end. It can be known although the line as a whole is not `parsed`. */
  quantity: number | null;
  /** As the line spells it. */
  unit: string | null;
  item: string | null;
  /** Whether the whole line can be scaled by replacing `amounts`. */
  parsed: boolean;
  amounts: AmountSpan[];
}

const BEFORE_ITEM = /[\s.,:)\]]*(?:[x×]\s)?(?:(?:of|de|di)\s|d['’])?/iy;
const ONLY_PUNCTUATION = /^[\s.([x×-]*$/i;

/** The unit and the food that go with the line's first amount. */
function describe(text: string, lead: Group, next?: Group): Pick<ParsedIngredient, 'unit' | 'item'> {
  const skip = (index: number): number => endOf(BEFORE_ITEM, text, index) ?? index;
  const hasSize = next && ONLY_PUNCTUATION.test(text.slice(lead.last.end, next.first.start));
  const afterNumbers = skip((hasSize && next.first.unit ? next : lead).last.end);
  const unit = lead.first.unit ?? (hasSize ? unitAt(text, afterNumbers) : null);
  const after = text.slice(unit && unit.end > afterNumbers ? skip(unit.end) : afterNumbers).trim();
  const isAmountLast = !after && !opensLine(text, lead.first);
  const item = isAmountLast
    ? text
        .slice(0, lead.first.start)
        .trim()
        .replace(/\s?[:,(–-]$/, '')
    : after;
  return { unit: unit && text.slice(unit.start, unit.end), item: item || null };
}

/** The groups from the first amount on. There are none if a doubtful number comes first. */
function fromFirstAmount(text: string, groups: Group[]): Group[] {
  for (const [index, group] of groups.entries()) {
    const role = openingRole(text, group);
    if (role !== 'size') return role === 'amount' ? groups.slice(index) : [];
  }
  return [];
}

export function parseIngredient(text: string): ParsedIngredient {
  const [opening, ...later] = fromFirstAmount(text, groupMeasures(text, findMeasures(text)));
  if (!opening) return { quantity: null, unit: null, item: null, parsed: false, amounts: [] };

  const scaled = [opening];
  let parsed = isReadable(text, opening) && !isUncountedPackage(text, opening);
  let lead = opening;
  for (const group of later) {
    const role = laterRole(text, lead, group);
    if (role === 'unsure') parsed = false;
    if (role !== 'amount') continue;
    scaled.push(group);
    if (addsIngredient(text, group)) lead = group;
  }

  const amounts: AmountSpan[] = [];
  if (parsed) for (const group of scaled) for (const { numbers } of group.measures) amounts.push(...numbers);
  const { unit, item } = describe(text, opening, later[0]);
  return { quantity: opening.first.numbers[0].value, unit, item, parsed, amounts };
}
