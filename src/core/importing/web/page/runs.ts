import { isFactLabel } from '@/core/importing/text/facts';
import { declaresSection } from '@/core/importing/text/sections';
import { DISH_PARTS } from '@/core/importing/text/vocabulary/kitchenWords';
import { fitsHeading, type ListKind } from '../lists';
import { rankOf } from './page';
import type { Row } from './rows';

/** Rows that follow each other and look alike. A list takes or leaves them together. */
export interface Run {
  /** The headings between the run before and this one. */
  headings: Row[];
  rows: [Row, ...Row[]];
}

const LONGEST_HEADLINE = 90;
/** Links to a printable copy give its size. */
const FILE_SIZE = /\d ?[KM]B\b/;

/** Evidence in points that the row is an entry of such a list: below 0 speaks against, and 2 is fair. */
export function likeness({ clues, isNumbered }: Row, kind: ListKind): number {
  return kind === 'ingredients' ? clues.ingredient : clues.step + (isNumbered ? 1.5 : 0);
}

export function meanLikeness({ rows }: Run, kind: ListKind): number {
  return rows.reduce((sum, row) => sum + likeness(row, kind), 0) / rows.length;
}

function isHeading(row: Row, kind: ListKind): boolean {
  const { text, amount, isSentence, namesFood, words } = row.clues;
  if (text.length > LONGEST_HEADLINE || (amount && kind === 'ingredients')) return false;
  if (row.line.element.heading && (kind === 'steps' || !row.isItem)) return true;
  if (declaresSection(row.clues)) return true;
  const isBoldFood = kind === 'ingredients' && row.isItem && namesFood && !DISH_PARTS.has(words.at(-1) ?? '');
  return row.isSetApart && fitsHeading(text) && !isSentence && !isBoldFood;
}

/** Whether the row opens another part of the recipe or of the page. */
function opensOtherPart(row: Row, kind: ListKind): boolean {
  const { heading } = row.clues;
  if (!heading || heading.kind === kind) return false;
  // "To serve with" heads more ingredients.
  if (kind === 'ingredients' && heading.kind === 'notes' && /serv/i.test(row.text)) return false;
  const isMarked = row.isSetApart || row.text.endsWith(':');
  if (heading.exact) return isMarked || !row.isItem;
  return isMarked && !row.isItem && (heading.kind !== 'steps' || row.line.element.heading !== null);
}

function isNoise({ clues, line, isItem }: Row, kind: ListKind): boolean {
  if (
    (clues.heading?.exact && clues.heading.kind !== 'notes') ||
    (kind === 'ingredients' && clues.isRemark && !isItem && !clues.amount)
  )
    return true;
  if (kind === 'steps') {
    const isFact = clues.facts !== null && clues.text.length < 50 && !clues.commands;
    return (
      isFact ||
      (line.isLink && !clues.commands) ||
      (clues.isFurniture && clues.step < 2 && !(isItem && clues.isSentence))
    );
  }
  const isFact = (clues.facts !== null || FILE_SIZE.test(clues.text)) && !clues.namesFood;
  return isFact || !/\p{L}/u.test(clues.text) || (clues.isFurniture && !(clues.namesFood && isItem));
}

/** Equipment may be listed first, and a label such as "Yield" has its value under it. */
function isOtherMatter({ headings }: Run, kind: ListKind): boolean {
  const heading = headings.at(-1);
  if (!heading) return false;
  if (heading.clues.heading) return heading.clues.heading.kind === 'notes' && opensOtherPart(heading, kind);
  return kind === 'ingredients' && isFactLabel(heading.text) && !/serv[ei]\b/i.test(heading.text);
}

/** The rows up to the next part of the page, in runs. */
export function runsOf(rows: readonly Row[], kind: ListKind): Run[] {
  // What stands just above the list's own heading is the page's.
  const start = rows.slice(0, 3).findIndex(({ clues }) => clues.heading?.kind === kind && !clues.namesFood);
  const isPreceded = rows.slice(0, Math.max(0, start)).some(row => likeness(row, kind) >= 3);
  const runs: Run[] = [];
  let headings: Row[] = [];
  for (const row of isPreceded ? rows : rows.slice(start + 1)) {
    if (runs.length > 0 && opensOtherPart(row, kind)) break;
    if (isNoise(row, kind) || (runs.length === 0 && rankOf(row.line) === 1)) continue;
    const run = headings.length === 0 ? runs.at(-1) : undefined;
    const last = run?.rows.at(-1);
    const isAlike =
      last?.shape === row.shape && (kind === 'ingredients' || last.isNumbered === row.isNumbered);
    if (isHeading(row, kind)) headings.push(row);
    else if (run && isAlike) run.rows.push(row);
    else {
      runs.push({ headings, rows: [row] });
      headings = [];
    }
  }
  return runs.filter(run => !isOtherMatter(run, kind));
}
