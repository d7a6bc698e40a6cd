import type { Layout } from './places';
import type { PlacedLine } from './roles';

/** How many lines of a page's opening prose count as the recipe's description. */
const DESCRIPTION_LINES = 3;
/** Tips or equipment this near to a list are on the recipe's card. Further off, "About" and "Tools" are menus. */
const CARD_LINES = 12;
/** A link with at most a label, which says no more than the draft's source does. */
const BARE_SOURCE = /^(?:[\p{L}[\] ]{1,20}:? \(?)?https?:\S+$/u;
const MORE_RECIPES = /^(?:more|other|related|similar)\b[^.]{0,60}$/i;

const isListed = (line: PlacedLine): boolean => line.list !== null && line.role !== 'skipped';

/** Whether a line says something that the draft has no field for. */
function isWorthKeeping({ text, heading, facts, isFurniture }: PlacedLine): boolean {
  if (heading?.exact)
    return heading.kind === 'notes' && !/^(?:(?:recipe )?notes?|description):?$/i.test(text);
  const isRead = facts !== null && Object.values(facts).some(value => value !== null);
  return !isFurniture && !isRead && !BARE_SOURCE.test(text);
}

/** A text that is all recipe: everything is kept, but for what stands under "Nutrition" and the like. */
function notesOfText(lines: readonly PlacedLine[], title: number): PlacedLine[] {
  let isAside = false;
  return lines.filter((line, i) => {
    if (line.heading || isListed(line))
      isAside = !line.list && line.heading?.kind === 'page' && line.heading.exact;
    return !isAside && i !== title && !isListed(line);
  });
}

/** A page: only the prose that follows the title or a list is kept, and what the card puts under a heading. */
function notesOfPage(lines: readonly PlacedLine[], title: number): PlacedLine[] {
  const listStart = lines.findIndex(isListed);
  const notes: PlacedLine[] = [];
  let keeps: 'all' | 'prose' | 'nothing' = 'nothing';
  let lastOfRecipe = listStart;
  lines.forEach((line, i) => {
    const isPastStart = i > listStart;
    const isProse = line.words.length > (line.isSentence ? 5 : 10) && !line.isFurniture;
    if (i === title || isListed(line)) {
      keeps = 'prose';
    } else if (line.heading?.kind === 'notes' && Math.abs(i - lastOfRecipe) < CARD_LINES) {
      keeps = 'all';
      notes.push(line);
    } else if (line.heading?.kind === 'page' || MORE_RECIPES.test(line.text)) {
      keeps = 'nothing';
    } else if (keeps === 'all' ? !line.isFurniture : keeps === 'prose' && isProse) {
      if (keeps === 'all' || isPastStart || notes.length < DESCRIPTION_LINES) notes.push(line);
    } else if (isPastStart || keeps === 'all') {
      keeps = 'nothing';
    }
    if (isPastStart && keeps !== 'nothing') lastOfRecipe = i;
  });
  return notes;
}

/** The recipe's text that is in neither list: its description, tips, equipment and remarks. */
export function collectNotes(lines: readonly PlacedLine[], title: number, { isPage }: Layout): string[] {
  return (isPage ? notesOfPage : notesOfText)(lines, title)
    .filter(isWorthKeeping)
    .map(line => line.text);
}
