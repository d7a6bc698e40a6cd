import { declaresSection } from '@/core/importing/text/sections';
import { fitsHeading, type ListKind } from '../lists';
import { holds, rankOf } from './page';
import type { Row } from './rows';
import { likeness, meanLikeness, type Run } from './runs';
import type { Survey } from './survey';

/** How many rows of something else may stand before or inside a list. */
const LONGEST_GAP = 4;

/** The mean likeness that a run needs to join the list, by how it stands to the leading run. */
const NEEDED = {
  ingredients: { alike: -0.75, underPeerHeading: 1, unlike: 2, unlikeItems: 0.5, between: 2, loneOpening: 2 },
  steps: { alike: -0.25, underPeerHeading: 2, unlike: 2.5, unlikeItems: 2, between: 0.75, loneOpening: 3.75 },
};

const isListed = ({ isItem, isNumbered }: Row): boolean => isItem || isNumbered;
const depthOf = ({ line }: Row): number => line.element.block?.depth ?? 0;

/** The run that sets the look of the list: an early one that is marked as a list, or else one that reads like it. */
export function leadingRun(runs: readonly Run[], kind: ListKind): Run | undefined {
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

/** A lone short line between two lists heads the second, however it is marked up. */
export function mayHead({ rows: [{ clues, isItem }, second] }: Run): boolean {
  const { text, isSentence, commands } = clues;
  return !second && !isItem && fitsHeading(text) && !isSentence && !commands && !/[,\d]|:./.test(text);
}

function neededBefore({ rows, headings }: Run, first: Row, kind: ListKind): number {
  if (!isListed(first)) return NEEDED[kind].between;
  return rows.length === 1 && headings.length === 0 ? NEEDED[kind].loneOpening : NEEDED[kind].unlikeItems;
}

/** `isInBox`: it shares with the first row an element that is named for the list. */
function neededAfter({ rows, headings }: Run, first: Row, kind: ListKind, isInBox: boolean): number {
  const [[row], needed] = [rows, NEEDED[kind]];
  const isSameShape = row.shape === first.shape;
  if (isSameShape && isInBox) return row.isItem || kind === 'ingredients' ? -Infinity : needed.alike;
  const isLinks = rows.length > 1 && rows.every(({ line, clues }) => line.isLink && !clues.amount);
  if (isLinks && !isInBox) return Infinity;
  if (isSameShape)
    return kind === 'steps' && first.isNumbered && !row.isNumbered ? needed.unlike : needed.alike;
  if (row.isItem && first.isItem) return needed.unlikeItems;
  if (kind === 'ingredients') return needed.unlike;
  // After a numbered method come remarks, which may well give orders too.
  if (isListed(first)) return isInBox || headings.at(-1)?.isNumbered ? needed.unlike : Infinity;
  const goesOn = !row.isItem && headings.length === 0 && Math.abs(depthOf(row) - depthOf(first)) <= 1;
  return goesOn ? needed.between : needed.unlike;
}

/** The runs that make one list with `lead`. `rank` is the level of the list's heading, and one as high may end it. */
export function chooseRuns(
  survey: Survey,
  runs: readonly Run[],
  lead: Run,
  kind: ListKind,
  rank: number,
): Run[] {
  const [first] = lead.rows;
  const box = survey.boxesOf(first.line.element)[kind];
  const isPeer = ({ line, isNumbered, clues }: Row): boolean =>
    (rankOf(line) ?? Infinity) <= rank && !isNumbered && !declaresSection(clues);
  const leadAt = runs.indexOf(lead);
  const chosen = runs
    .slice(0, leadAt)
    .filter(run => meanLikeness(run, kind) >= neededBefore(run, first, kind));
  chosen.push(lead);
  /** Runs that only belong if the list goes on after them. */
  let waiting: Run[] = [];
  let gap = 0;
  for (const run of runs.slice(leadAt + 1)) {
    const points = meanLikeness(run, kind);
    const isInBox = box !== undefined && holds(box, run.rows[0].line.element);
    if (!isInBox && run.headings.some(isPeer) && points < NEEDED[kind].underPeerHeading) break;
    if (points >= neededAfter(run, first, kind, isInBox)) {
      chosen.push(...waiting, run);
      [waiting, gap] = [[], 0];
    } else if (points >= NEEDED[kind].between || mayHead(run)) waiting.push(run);
    else gap += run.rows.length;
    if (Math.max(gap, waiting.length) > LONGEST_GAP) break;
  }
  return chosen;
}
