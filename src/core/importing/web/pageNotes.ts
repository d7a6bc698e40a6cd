import { enclosing, type Span, type Survey } from './survey';

/** How soon after the lists the notes start, in lines. */
const FARTHEST = 12;
const MOST_LINES = 40;

/** The notes that follow the recipe's lists: a box that is named so, or the text under a heading such as "Tips". */
export function findNotes(survey: Survey, { to }: Span): string {
  for (const opening of survey.lines.slice(to, to + FARTHEST)) {
    const { heading, isRemark } = survey.cluesOf(opening.text);
    const isHeading = heading?.kind === 'notes' && (heading.exact || opening.element.heading !== null);
    let box = enclosing(survey, opening.element, 'notes');
    if ((!box && !isHeading && !isRemark) || enclosing(survey, opening.element, 'elsewhere')) continue;
    box ??= opening.element;
    while (isHeading && box.parent && box.endLine <= opening.index + 1) box = box.parent;

    const notes: string[] = [];
    for (const line of survey.lines.slice(
      opening.index + Number(isHeading),
      Math.min(box.endLine, opening.index + MOST_LINES),
    )) {
      const clues = survey.cluesOf(line.text);
      const isOtherPart =
        clues.heading?.exact ||
        (line.element.heading && line.element.heading.tag <= (opening.element.heading?.tag ?? ''));
      if (isOtherPart && clues.heading?.kind !== 'notes') break;
      const clutter = enclosing(survey, line.element, 'clutter', 'elsewhere');
      if (!line.isLink && !clues.isFurniture && !(clutter && clutter.firstLine >= to)) notes.push(line.text);
    }
    if (notes.length > 0) return notes.join('\n');
  }
  return '';
}

export function joinNotes(description: string, notes: string): string {
  return description && notes ? `${description}\n\n${notes}` : description || notes;
}
