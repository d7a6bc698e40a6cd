import { isSectionHeading } from '../sectionHeading';

export interface SheetLine {
  text: string;
  /** A bullet or a step's number. A heading has none. */
  marker: string | null;
}

/** A recipe worded for someone else to read: the one source of its text, printout and image card. */
export interface Sheet {
  title: string;
  /** Servings and times, or empty. */
  facts: string;
  lists: { kind: 'ingredients' | 'steps'; title: string; lines: SheetLine[] }[];
  notes: { title: string; text: string } | null;
  sourceUrl: string | null;
  photoUri: string | null;
}

export function markLines(lines: readonly { text: string }[], kind: 'ingredients' | 'steps'): SheetLine[] {
  let number = 0;
  return lines.map(({ text }) => {
    if (isSectionHeading(text)) return { text, marker: null };
    return { text, marker: kind === 'steps' ? `${++number}.` : '•' };
  });
}

export function sheetAsText({ title, facts, lists, notes, sourceUrl }: Sheet): string {
  const asText = ({ marker, text }: SheetLine): string => (marker ? `${marker} ${text}` : text);
  const blocks = [
    facts ? `${title}\n${facts}` : title,
    ...lists.map(list => [list.title, ...list.lines.map(asText)].join('\n')),
    notes && `${notes.title}\n${notes.text}`,
    sourceUrl,
  ];
  return blocks.filter(Boolean).join('\n\n');
}
