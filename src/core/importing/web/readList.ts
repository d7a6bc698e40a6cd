import { declaresSection } from '../text/sections';
import type { ImportedLine } from '../types';
import { fitsHeading, headingLine, type ListKind } from './lists';
import { holds } from './page';
import { withoutRepeat } from './repeats';
import { type Row, rowsIn } from './rows';
import { likeness, meanLikeness, type Run, runsOf } from './runs';
import { enclosing, type Span, type Survey } from './survey';

/** A list read from the page. `rows` are its entries, without the headings that `lines` also has. */
export interface PageList extends Span {
  lines: ImportedLine[];
  rows: Row[];
}

/** How many rows of something else may stand before or inside a list. */
const LONGEST_GAP = 4;

/** The mean likeness that a run needs to join the list. */
const NEEDED = {
  ingredients: { alike: -0.75, underPeerHeading: 1, unlike: 2, unlikeItems: 0.5, between: 2, loneOpening: 2 },
  steps: { alike: -0.25, underPeerHeading: 2, unlike: 2.5, unlikeItems: 2, between: 0.75, loneOpening: 3.75 },
};

/** The run that sets the look of the list: an early one that is marked as a list, or else one that reads like it. */
function leadingRun(runs: readonly Run[], kind: ListKind): Run | undefined {
  let rowsBefore = 0;
  const early = runs.filter(({ rows }) => (rowsBefore += rows.length) - rows.length <= LONGEST_GAP);
  const convinces = (run: Run): boolean => run.rows.some(row => likeness(row, kind) >= 2);
  const isItems = ({ rows }: Run): boolean => rows[0].isItem;
  const marked =
    kind === 'steps'
      ? (early.find(({ rows }) => rows[0].isNumbered) ?? early.slice(0, 2).find(isItems))
      : (early.find(run => convinces(run) && run.rows.length > 1) ?? early.find(isItems));
  return marked ?? early.find(convinces) ?? early[0];
}

const depthOf = ({ line }: Row): number => line.element.block?.depth ?? 0;
const rankOf = ({ line }: Row): number => Number(line.element.heading?.tag.slice(1) ?? Infinity);

function chooseRuns(survey: Survey, runs: readonly Run[], lead: Run, kind: ListKind, rank: number): Run[] {
  const needed = NEEDED[kind];
  const [first] = lead.rows;
  const isListed = first.isItem || first.isNumbered;
  const list = enclosing(survey, first.line.element, kind);
  const leadAt = runs.indexOf(lead);
  const earlier = runs.slice(0, leadAt).filter(run => {
    const isLone = run.rows.length === 1 && run.headings.length === 0;
    return (
      meanLikeness(run, kind) >=
      (!isListed ? needed.between : isLone ? needed.loneOpening : needed.unlikeItems)
    );
  });
  const chosen = [...earlier, lead];
  let waiting: Run[] = [];
  let gap = 0;
  for (const run of runs.slice(leadAt + 1)) {
    const [row] = run.rows;
    const points = meanLikeness(run, kind);
    const isInList = list !== null && holds(list, row.line.element);
    const isProse =
      kind === 'steps' &&
      !isListed &&
      !row.isItem &&
      points >= needed.between &&
      run.headings.length === 0 &&
      gap === 0 &&
      Math.abs(depthOf(row) - depthOf(first)) <= 1;
    const isAlike =
      (row.shape === first.shape || isProse) &&
      (kind === 'ingredients' || isInList || row.isNumbered || !first.isNumbered);
    const isLinks = run.rows.length > 1 && run.rows.every(({ line, clues }) => line.isLink && !clues.amount);
    const isUnderPeer =
      !isInList &&
      run.headings.some(
        heading => rankOf(heading) <= rank && !heading.isNumbered && !declaresSection(heading.clues),
      );
    const mayDiffer =
      kind === 'ingredients' ||
      !isListed ||
      isInList ||
      row.shape === first.shape ||
      run.headings.at(-1)?.isNumbered;
    const bar = isAlike
      ? needed.alike
      : row.isItem && first.isItem
        ? needed.unlikeItems
        : mayDiffer
          ? needed.unlike
          : Infinity;
    if (isUnderPeer && points < needed.underPeerHeading) break;
    if (
      points >= (isAlike && (row.isItem || kind === 'ingredients') && isInList ? -Infinity : bar) &&
      (!isLinks || isInList)
    ) {
      chosen.push(...waiting, run);
      [waiting, gap] = [[], 0];
    } else if (points >= needed.between || mayHead(run)) waiting.push(run);
    else if ((gap += run.rows.length) > LONGEST_GAP) break;
    if (waiting.length > LONGEST_GAP) break;
  }
  return chosen;
}

/** A lone short line between two lists heads the second, however it is marked up. */
function mayHead({ rows: [{ clues, isItem }, second] }: Run): boolean {
  return (
    !second &&
    !isItem &&
    fitsHeading(clues.text) &&
    !clues.isSentence &&
    !clues.commands &&
    !/[,\d]|:./.test(clues.text)
  );
}

/** Loose paragraphs go on into whatever follows the list, so the unlikely ones at the edges are left out. */
function withoutLooseEnds(rows: readonly Row[], kind: ListKind): Row[] {
  const belongs = (row: Row): boolean =>
    row.isItem || row.isNumbered || likeness(row, kind) > (kind === 'ingredients' ? -1.5 : -0.5);
  if (kind === 'ingredients') return rows.filter(belongs);
  const marks = rows.map((row, i) => belongs(row) && (i === 0 || row.isItem || !row.clues.isRemark));
  return rows.slice(Math.max(0, marks.indexOf(true)), marks.lastIndexOf(true) + 1);
}

function entryLine(row: Row, lead: Row, kind: ListKind): ImportedLine {
  // "2. dl milk" is an amount, as lists of ingredients are not numbered.
  const text = kind === 'ingredients' && row.clues.marker === 'number' ? row.text : row.clues.text;
  const isGuess = likeness(row, kind) < (row.shape !== lead.shape ? 2 : row.isItem ? -2 : 0);
  return isGuess ? { text, doubt: { reason: 'role' } } : { text };
}

/** The list that a span opens with. `rank` is the level of its own heading, which a heading as high may end. */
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
