import { stripMarker } from './importing/text/markers';
import type { LineContent, RecipeContent } from './recipes';
import { isSectionHeading } from './sectionHeading';

export type ListName = 'ingredients' | 'steps';

/** The parts of a recipe between which Review moves text. */
export type Sheet = Pick<RecipeContent, 'title' | 'notes' | ListName>;

export interface LineAddress {
  list: ListName;
  id: string;
}

export const otherList = (list: ListName): ListName => (list === 'steps' ? 'ingredients' : 'steps');

/** Replaces the line, and `following` lines after it, with whatever `replace` makes of them. */
function spliced(
  sheet: Sheet,
  { list, id }: LineAddress,
  replace: (lines: LineContent[]) => LineContent[],
  following = 0,
): Sheet {
  const lines = sheet[list];
  const index = lines.findIndex(line => line.id === id);
  if (index < 0) return sheet;
  const end = index + 1 + following;
  return {
    ...sheet,
    [list]: [...lines.slice(0, index), ...replace(lines.slice(index, end)), ...lines.slice(end)],
  };
}

function textAt(sheet: Sheet, { list, id }: LineAddress): string {
  return sheet[list].find(line => line.id === id)?.text ?? '';
}

const joinParagraphs = (...texts: string[]): string => texts.filter(text => text.trim()).join('\n');

export function appendLine(sheet: Sheet, list: ListName, line: LineContent): Sheet {
  return { ...sheet, [list]: [...sheet[list], line] };
}

export function removeLine(sheet: Sheet, address: LineAddress): Sheet {
  return spliced(sheet, address, () => []);
}

/** One row for each line of `text`. The first keeps the row's id; a blank last one is kept, to type in. */
export function setLineText(sheet: Sheet, address: LineAddress, text: string, newId: () => string): Sheet {
  const parts = text.split(/\r\n?|[\n\u2028\u2029]/);
  const isPastedList = parts.length > 2 || parts.every(part => /^\s*([-•*]|\d+[.)])\s/.test(part));
  const texts =
    parts.length === 1
      ? parts
      : parts
          .filter((part, index) => part.trim() || parts.length === 2 || index === parts.length - 1)
          .map(part => (isPastedList ? stripMarker(part.trim()).text : part.trim()));
  return spliced(sheet, address, () =>
    texts.map((part, index) => ({ id: index ? newId() : address.id, text: part })),
  );
}

/** Splits at the cursor; when that is at either end, after the first sentence or else the first comma. */
export function splitLine(sheet: Sheet, address: LineAddress, cursor: number, newId: () => string): Sheet {
  const text = textAt(sheet, address);
  const pause = /[.!?;]\s+(?=\S)/.exec(text) ?? /,\s+(?=\S)/.exec(text);
  const at = cursor > 0 && cursor < text.length ? cursor : pause ? pause.index + 1 : text.length;
  return spliced(sheet, address, () => [
    { id: address.id, text: text.slice(0, at).trim().replace(/,$/, '') },
    { id: newId(), text: text.slice(at).trim() },
  ]);
}

export function mergeWithNext(sheet: Sheet, address: LineAddress): Sheet {
  const merge = (lines: LineContent[]): string =>
    lines
      .map(line => line.text.trim())
      .join(' ')
      .trim();
  return spliced(sheet, address, lines => [{ id: address.id, text: merge(lines) }], 1);
}

export function moveLineTo(sheet: Sheet, address: LineAddress, position: number): Sheet {
  const lines = [...removeLine(sheet, address)[address.list]];
  lines.splice(Math.max(0, position), 0, ...sheet[address.list].filter(line => line.id === address.id));
  return { ...sheet, [address.list]: lines };
}

/** A misplaced line usually sat where the lists meet, so it joins the end of one or the start of the other. */
export function moveToOtherList(sheet: Sheet, address: LineAddress): Sheet {
  const list = otherList(address.list);
  const line = { id: address.id, text: textAt(sheet, address) };
  const moved = appendLine(removeLine(sheet, address), list, line);
  return list === 'steps' ? moveLineTo(moved, { list, id: line.id }, 0) : moved;
}

export function moveToNotes(sheet: Sheet, address: LineAddress): Sheet {
  return { ...removeLine(sheet, address), notes: joinParagraphs(sheet.notes, textAt(sheet, address)) };
}

export function moveFromNotes(sheet: Sheet, paragraph: number, list: ListName, id: string): Sheet {
  const paragraphs = sheet.notes.split('\n');
  const [text = ''] = paragraphs.splice(paragraph, 1);
  return { ...appendLine(sheet, list, { id, text: text.trim() }), notes: paragraphs.join('\n').trim() };
}

export function toggleHeading(sheet: Sheet, address: LineAddress): Sheet {
  const text = textAt(sheet, address).trim();
  const bare = text.replace(/[:：.]$/, '').trimEnd();
  return spliced(sheet, address, () => [
    { id: address.id, text: isSectionHeading(text) ? bare : `${bare}:` },
  ]);
}

/** The title that it replaces goes to the notes, so that no text is lost. */
export function makeTitle(sheet: Sheet, address: LineAddress): Sheet {
  const title = textAt(sheet, address)
    .trim()
    .replace(/[:：]$/, '');
  return { ...removeLine(sheet, address), title, notes: joinParagraphs(sheet.title, sheet.notes) };
}
