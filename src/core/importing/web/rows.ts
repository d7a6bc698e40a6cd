import { parseIngredient } from '@/core/quantities/parseIngredient';
import type { Clues } from '../text/clues';
import { NUTRIENTS } from '../text/vocabulary/pageWords';
import { endsSentence, startsLowerCase } from '../text/words';
import type { ListKind } from './lists';
import { lineCount, linesOf, type PageElement, type PageLine } from './page';
import { enclosing, type Span, type Survey } from './survey';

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

/** Buttons, captions, adverts and the like. A box that holds most of the span, or a list of amounts, is misnamed, not clutter. */
function isClutter(survey: Survey, { element }: PageLine, { from, to }: Span): boolean {
  const box = enclosing(survey, element, 'clutter', 'elsewhere');
  if (!box || box.firstLine < from - 1 || (box.firstLine <= from + 1 && lineCount(box) * 2 > to - from))
    return false;
  const opening = survey.lines.slice(box.firstLine, Math.min(box.endLine, box.firstLine + 3));
  const isMeasured = ({ text }: PageLine): boolean => {
    const { amount, isFurniture, words } = survey.cluesOf(text);
    return amount !== null && !isFurniture && words.length > 2 && !words.some(word => NUTRIENTS.has(word));
  };
  return opening.length < 2 || survey.purposeOf(box) === 'elsewhere' || !opening.every(isMeasured);
}

/** What some sites show inside a step: a tip, or the ingredients that it uses. */
function isAside(survey: Survey, { element, text }: PageLine, span: Span): boolean {
  const box = survey.namedAt(element);
  if (!box || box.firstLine <= span.from - 1 || (box.firstLine === span.from && box.endLine >= span.to))
    return false;
  const purpose = survey.purposeOf(box);
  const step = enclosing(survey, box, 'steps') ?? box.parent?.item;
  if (!step || step.endLine <= span.from) return false;
  return purpose === 'notes' || (purpose === 'ingredients' && !endsSentence(text));
}

function isSetApart({ element, isBold }: PageLine): boolean {
  const block = element.block ?? element;
  return (
    isBold ||
    element.heading !== null ||
    HEADING_TAG.test(block.tag) ||
    HEADING_NAME.test(element.names + block.names)
  );
}

/** "600 g" or "2", with nothing measured. */
function isBareAmount(text: string): boolean {
  if (text.length > LONGEST_AMOUNT || !/^\p{N}/u.test(text)) return false;
  const { quantity, item } = parseIngredient(text);
  return quantity !== null && !/\p{L}{2}/u.test(item ?? '');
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
      cell => cell !== line && cell.text.length > 2 && !isBareAmount(cell.text),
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
  const entries = new Map<PageLine, PageElement>();
  for (const line of lines) {
    const box = entries.has(line) ? null : entryAround(survey, line);
    if (box) for (const cell of linesOf(survey, box)) entries.set(cell, box);
  }
  return groupLines(lines, (last, line) => {
    if (entries.has(last) || entries.has(line)) return entries.get(last) === entries.get(line);
    // Cells that no element groups, as in a definition list.
    const isTorn = isBareAmount(last.text) && !survey.cluesOf(line.text).amount;
    return isTorn && line.element.block?.parent === last.element.block?.parent;
  });
}

function stepGroups(lines: readonly PageLine[]): Group[] {
  const items = new Set(lines.flatMap(line => line.element.item ?? []));
  return groupLines(lines, (last, line) => {
    const { item } = line.element;
    const isOpen = !endsSentence(last.text);
    if (isOpen && isSetApart(last)) return false;
    if (item && item === last.element.item && items.size > 1) return !line.element.heading;
    return line.followsBreak && isOpen && !last.text.endsWith(':') && startsLowerCase(line.text);
  });
}

export function rowsIn(survey: Survey, span: Span, kind: ListKind): Row[] {
  const lines = survey.lines.slice(span.from, span.to).filter(line => !isClutter(survey, line, span));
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
