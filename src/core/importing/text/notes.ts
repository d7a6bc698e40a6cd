import type { Layout } from './places';
import type { PlacedLine } from './roles';

/** How many lines of a page's opening prose count as the recipe's description. */
const DESCRIPTION_LINES = 3;
/** A link with at most a label, which says no more than the draft's source does. */
const BARE_SOURCE = /^(?:[\p{L}[\] ]{1,20}:? \(?)?https?:\S+$/u;

/** The recipe's text that is in neither list: its description, tips, equipment and remarks. */
export function collectNotes(lines: readonly PlacedLine[], title: number, { isPage }: Layout): string {
  const notes: string[] = [];
  let keeps: 'all' | 'prose' | 'nothing' = isPage ? 'nothing' : 'all';
  let [isPastLists, hasLeftRecipe] = [false, false];
  lines.forEach((line, i) => {
    const { heading, text } = line;
    if (i === title || (line.list && line.role !== 'skipped')) {
      keeps = isPage ? 'prose' : 'all';
      isPastLists ||= i !== title;
      hasLeftRecipe = false;
    } else if (heading?.kind === 'notes') {
      if (!hasLeftRecipe && (isPastLists || !isPage)) keeps = 'all';
      if (keeps === 'all' && !/^(?:recipe )?notes?:?$/i.test(text)) notes.push(text);
    } else if (heading?.kind === 'page') {
      keeps = 'nothing';
      hasLeftRecipe ||= isPastLists && /comment|review|reply/i.test(text);
    } else if (line.isFurniture || BARE_SOURCE.test(text)) {
      if (isPage && isPastLists) keeps = 'nothing';
    } else if (!heading?.exact && !(line.facts && Object.values(line.facts).some(value => value !== null))) {
      const isProse =
        line.words.length > (line.isSentence ? 5 : 10) && (isPastLists || notes.length < DESCRIPTION_LINES);
      if (keeps === 'all' || (keeps === 'prose' && isProse)) notes.push(text);
      else if (isPastLists) keeps = 'nothing';
    }
  });
  return notes.join('\n');
}
