import { type PageLine, rankOf, type Span } from './page';
import { strayBox, type Survey } from './survey';

/** How soon after the lists the notes start, in lines. */
const FARTHEST = 12;
const MOST_LINES = 40;

/** The notes that start at this line: a box that is named so, a remark, or the text under a heading such as "Tips". */
function notesAt(survey: Survey, opening: PageLine, lists: Span): string[] {
  const { heading, isRemark } = survey.cluesOf(opening.text);
  const isHeading = heading?.kind === 'notes' && (heading.exact || opening.element.heading !== null);
  const boxes = survey.boxesOf(opening.element);
  if ((!boxes.notes && !isHeading && !isRemark) || boxes.elsewhere) return [];
  let box = boxes.notes ?? opening.element;
  while (isHeading && box.parent && box.endLine <= opening.index + 1) box = box.parent;

  const notes: string[] = [];
  const end = Math.min(box.endLine, opening.index + MOST_LINES);
  for (const line of survey.lines.slice(opening.index + Number(isHeading), end)) {
    const clues = survey.cluesOf(line.text);
    const opensPart = clues.heading?.exact || (rankOf(line) ?? Infinity) <= (rankOf(opening) ?? 0);
    if (opensPart && clues.heading?.kind !== 'notes') break;
    const isStray = (strayBox(survey, line.element)?.firstLine ?? -1) >= lists.to;
    if (!line.isLink && !clues.isFurniture && !isStray) notes.push(line.text);
  }
  return notes;
}

/** The notes that follow the recipe's lists. */
export function findNotes(survey: Survey, lists: Span): string {
  for (const opening of survey.lines.slice(lists.to, lists.to + FARTHEST)) {
    const notes = notesAt(survey, opening, lists);
    if (notes.length > 0) return notes.join('\n');
  }
  return '';
}

export function joinNotes(description: string, notes: string): string {
  return description && notes ? `${description}\n\n${notes}` : description || notes;
}
