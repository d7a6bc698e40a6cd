import type { ImportedLine } from '@/core/importing/types';
import { fitsHeading, headingLine, type ListKind } from '../lists';
import { chooseRuns, leadingRun, mayHead } from './chooseRuns';
import type { Span } from './page';
import { withoutRepeat } from './repeats';
import { type Row, rowsIn } from './rows';
import { likeness, runsOf } from './runs';
import type { Survey } from './survey';

/** A list read from the page. `rows` are its entries, without the headings that `lines` also has. */
export interface PageList extends Span {
  lines: ImportedLine[];
  rows: Row[];
}

/** Loose paragraphs go on into whatever follows the list, so the unlikely ones at the edges are left out. */
function withoutLooseEnds(rows: readonly Row[], kind: ListKind): Row[] {
  const belongs = (row: Row): boolean =>
    row.isItem || row.isNumbered || likeness(row, kind) > (kind === 'ingredients' ? -1.75 : -0.5);
  if (kind === 'ingredients') return rows.filter(belongs);
  const marks = rows.map((row, i) => belongs(row) && (i === 0 || row.isItem || !row.clues.isRemark));
  return rows.slice(Math.max(0, marks.indexOf(true)), marks.lastIndexOf(true) + 1);
}

function entryLine(row: Row, lead: Row, kind: ListKind): ImportedLine {
  // "2. dl milk" is an amount, as lists of ingredients are not numbered.
  const text = kind === 'ingredients' && row.clues.marker === 'number' ? row.text : row.clues.text;
  const isOutsideList = lead.isItem && !row.isItem;
  const isGuess = isOutsideList || likeness(row, kind) < (row.shape !== lead.shape ? 2 : row.isItem ? -2 : 0);
  return isGuess ? { text, doubt: { reason: 'role' } } : { text };
}

/** The list that a span opens with. `rank` is the level of its heading, or 0. */
export function readList(survey: Survey, span: Span, kind: ListKind, rank: number): PageList | null {
  const runs = runsOf(rowsIn(survey, span, kind), kind);
  const lead = leadingRun(runs, kind);
  if (!lead) return null;
  const chosen = chooseRuns(survey, runs, lead, kind, rank);
  const taken = chosen.flatMap((run, i) => {
    const isHeading = run.rows[0].shape !== lead.rows[0].shape && mayHead(run) && i < chosen.length - 1;
    const heading = isHeading ? run.rows[0] : run.headings.at(-1);
    const rows = isHeading ? [] : withoutRepeat(withoutLooseEnds(run.rows, kind), row => row.text);
    const namesSection =
      heading &&
      (isHeading || rows.length > 0) &&
      fitsHeading(heading.clues.text) &&
      (i > 0 || !heading.clues.heading);
    return [
      ...(namesSection ? [{ row: heading, line: headingLine(heading.clues.text), isEntry: false }] : []),
      ...rows.map(row => ({ row, line: entryLine(row, lead.rows[0], kind), isEntry: true })),
    ];
  });
  const kept = withoutRepeat(taken, ({ line }) => line.text);
  const rows = kept.filter(({ isEntry }) => isEntry).map(({ row }) => row);
  const [from, to] = [kept[0]?.row.from, taken.at(-1)?.row.to];
  return from === undefined || to === undefined || rows.length === 0
    ? null
    : { from, to, rows, lines: kept.map(({ line }) => line) };
}
