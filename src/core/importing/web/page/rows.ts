import type { Clues } from '@/core/importing/text/clues';
import { isBareAmount } from '@/core/importing/text/tables';
import { endsSentence, startsLowerCase } from '@/core/importing/text/words';
import type { ListKind } from '../lists';
import { isAside, unclutteredLines } from './clutter';
import { lineCount, linesOf, type PageElement, type PageLine, type Span } from './page';
import type { Survey } from './survey';

/** What the eye takes as one entry of a list, though the layout may have spread it over several lines. */
export interface Row extends Span {
  line: PageLine;
  /** As written, with any marker. */
  text: string;
  clues: Clues;
  /** Rows of one list stand in the same kind of element at the same depth. */
  shape: string;
  isItem: boolean;
  /** A list, or a number before it, counts it. */
  isNumbered: boolean;
  /** The markup sets it apart as a heading. */
  isSetApart: boolean;
}

type Group = [PageLine, ...PageLine[]];

const MOST_CELLS = 4;
const LONGEST_AMOUNT = 22;
const HEADING_TAG = /^(?:dt|legend|caption|summary)$/;
const HEADING_NAME = /head(?:ing|er|line)|title|group-?name|subhead/;

function isSetApart({ element, isBold }: PageLine): boolean {
  const block = element.block ?? element;
  return (
    isBold ||
    element.heading !== null ||
    HEADING_TAG.test(block.tag) ||
    HEADING_NAME.test(element.names + block.names)
  );
}

function groupLines(
  lines: readonly PageLine[],
  continues: (last: PageLine, line: PageLine) => boolean,
): Group[] {
  const groups: Group[] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    const last = group?.at(-1);
    if (group && last && continues(last, line)) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** The element that holds this line and the rest of its ingredient, where amount, unit and food have a cell each. */
function entryAround(survey: Survey, line: PageLine): PageElement | null {
  const { item } = line.element;
  const hasAmount = ({ text }: PageLine): boolean => survey.cluesOf(text).amount !== null;
  if (item && lineCount(item) <= MOST_CELLS) {
    const cells = linesOf(survey, item);
    const isOneEntry = cells.filter(hasAmount).length < 2 || cells.some(cell => isBareAmount(cell.text));
    return isOneEntry && cells.every(cell => cell.element.item === item) ? item : null;
  }
  if (line.text.length > LONGEST_AMOUNT || !hasAmount(line)) return null;
  const isBare = isBareAmount(line.text);
  for (let box: PageElement | null = line.element; box && lineCount(box) <= MOST_CELLS; box = box.parent) {
    const foods = linesOf(survey, box).filter(
      cell => cell.index !== line.index && cell.text.length > 2 && !isBareAmount(cell.text),
    );
    // "2 small" needs the next cell and "2 eggs" does not, which only the cells' differing markup can tell.
    const isOtherCell = (cell: PageLine): boolean =>
      !hasAmount(cell) &&
      !cell.element.heading &&
      !cell.text.endsWith(':') &&
      (box?.tag === 'tr' || cell.element.block?.names !== line.element.block?.names);
    if (foods.length > 0)
      return isBare || (!survey.cluesOf(line.text).namesFood && foods.every(isOtherCell)) ? box : null;
  }
  return null;
}

function ingredientGroups(survey: Survey, lines: readonly PageLine[]): Group[] {
  const entries = new Map<number, PageElement>();
  for (const line of lines) {
    const box = entries.has(line.index) ? null : entryAround(survey, line);
    if (box) for (const cell of linesOf(survey, box)) entries.set(cell.index, box);
  }
  return groupLines(lines, (last, line) => {
    if (entries.has(last.index) || entries.has(line.index))
      return entries.get(last.index) === entries.get(line.index);
    // Cells that no element groups, as in a definition list.
    const isTorn = isBareAmount(last.text) && !survey.cluesOf(line.text).amount;
    return isTorn && line.element.block?.parent === last.element.block?.parent;
  });
}

function stepGroups(lines: readonly PageLine[]): Group[] {
  const openings = new Map<PageElement | null, PageLine>();
  for (const line of lines) if (!openings.has(line.element.item)) openings.set(line.element.item, line);
  openings.delete(null);
  const isName = (line: PageLine): boolean => isSetApart(line) && !endsSentence(line.text);
  return groupLines(lines, (last, line) => {
    if (isName(last) || line.element.heading) return false;
    // An item is one step, unless it is the only item or opens with a name, as a section does.
    const opening = openings.get(line.element.item);
    if (opening && line.element.item === last.element.item && openings.size > 1 && !isName(opening))
      return true;
    const isWrapped = line.element.block?.tag === last.element.block?.tag && startsLowerCase(line.text);
    return (
      isWrapped &&
      (line.followsBreak || last.text.length > 40) &&
      !endsSentence(last.text) &&
      !last.text.endsWith(':')
    );
  });
}

export function rowsIn(survey: Survey, span: Span, kind: ListKind): Row[] {
  const lines = unclutteredLines(survey, span);
  const hasWords = ({ text }: PageLine): boolean => /\p{L}/u.test(survey.cluesOf(text).text);
  const isLoneNumber = (line?: PageLine): boolean =>
    line !== undefined && /\d/.test(line.text) && !hasWords(line);
  const groups =
    kind === 'ingredients'
      ? ingredientGroups(
          survey,
          lines.filter(line => /[\p{L}\p{N}]/u.test(line.text)),
        )
      : stepGroups(lines.filter(line => hasWords(line) && !isAside(survey, line, span)));
  return groups.map(group => {
    const [line] = group;
    const text = group.map(part => part.text).join(' ');
    const clues = survey.cluesOf(text);
    const { item, block } = line.element;
    // An item that wraps a whole list or column is layout.
    const isItem =
      item !== null && item.firstLine >= span.from && (kind === 'steps' || lineCount(item) <= MOST_CELLS);
    const followsNumber = kind === 'steps' && isLoneNumber(survey.lines[line.index - 1]);
    return {
      line,
      from: line.index,
      to: (group.at(-1) ?? line).index + 1,
      text,
      clues,
      shape: isItem ? `${item.parent?.tag} ${item.depth}` : `${block?.tag} ${block?.depth}`,
      isItem,
      isNumbered: clues.marker === 'number' || followsNumber || (isItem && item.parent?.tag === 'ol'),
      isSetApart: group.length === 1 && isSetApart(line),
    };
  });
}
