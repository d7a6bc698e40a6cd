import { readFacts } from '@/core/importing/text/facts';
import { isFood } from '@/core/importing/text/likeness';
import { dangles } from '@/core/importing/text/rewrap';
import { endsSentence, startsLowerCase, wordsOf } from '@/core/importing/text/words';
import type { Row } from './rows';

/** In capitals. A smaller shift is noise. */
const INDENT = 0.6;
/** Type this much larger than the running text is a title or heading. */
export const LARGE = 1.22;

export type Paragraph = [Row, ...Row[]];

/** What the whole recipe shows of its typesetting. */
interface Style {
  body: number;
  /** Paragraphs are parted by space, numbers or an indent, so a row without those runs on. */
  marksParagraphs: boolean;
}

const isBroken = (row: Row): boolean => /\p{L}-$/u.test(row.text);
const textOf = (paragraph: Paragraph): string => paragraph.map(row => row.text).join(' ');

function isProse(paragraph: Paragraph, next: Row): boolean {
  const words = textOf(paragraph).split(' ').length;
  if (paragraph[0].marker === 'number') return true;
  if (paragraph[0].opensWithAmount) return words > 16;
  return (
    words > 6 ||
    (words > 2 && !next.opensWithAmount && startsLowerCase(next.text) && !startsLowerCase(paragraph[0].text))
  );
}

/** For rows that start flush, where only the words can tell. */
function readsOn(paragraph: Paragraph, next: Row, style: Style): boolean {
  const last = paragraph.at(-1)!;
  if (endsSentence(last.text) && !startsLowerCase(next.text)) {
    return (
      style.marksParagraphs && isProse(paragraph, next) && !(next.opensWithAmount && paragraph.length === 1)
    );
  }
  if (dangles(textOf(paragraph)) || next.text.startsWith('(')) return true;
  if (isProse(paragraph, next))
    return startsLowerCase(next.text) || style.marksParagraphs
      ? !(
          next.opensWithAmount &&
          paragraph.length === 1 &&
          last.words.length < 9 &&
          !startsLowerCase(next.text)
        )
      : false;
  return startsLowerCase(next.text) && !next.opensWithAmount && !wordsOf(next.text).some(isFood);
}

function continuesInNextColumn(paragraph: Paragraph, next: Row): boolean {
  const [first, last] = [paragraph[0], paragraph.at(-1)!];
  if (isBroken(last)) return true;
  if (!last.isFull || !isProse(paragraph, next)) return false;
  const hangs =
    first.marker &&
    paragraph.length > 1 &&
    Math.abs(next.indent - last.indent) < INDENT &&
    last.indent > INDENT;
  return (
    Boolean(hangs) ||
    (!endsSentence(last.text) &&
      (startsLowerCase(next.text) || (paragraph.length > 1 && !first.opensWithAmount)))
  );
}

function continues(paragraph: Paragraph, next: Row, style: Style): boolean {
  const [first, last] = [paragraph[0], paragraph.at(-1)!];
  if (first.isHeading || next.isHeading || next.marker === 'bullet') return false;
  const ratio = Math.max(first.size, next.size) / Math.min(first.size, next.size);
  const [isLarge, isNextLarge] = [first, next].map(
    row => row.size > LARGE * style.body && !startsLowerCase(first.text),
  );
  if (isLarge && isNextLarge && !next.opensColumn && !next.marker && !first.marker && !next.opensWithAmount)
    return (
      ratio < 1.15 &&
      next.pitch < 2.15 * next.size &&
      last.right - last.left > 5 * last.size &&
      !readFacts(next.text)
    );
  if (ratio > (startsLowerCase(next.text) ? 1.6 : LARGE) && (isLarge || isNextLarge)) return false;
  const shift = next.opensColumn ? 0 : next.indent - last.indent;
  if (next.marker) {
    // "…bake for\n20. Leave…" only looks like a numbered step.
    return (
      !next.opensColumn &&
      !next.hasGap &&
      last.isFull &&
      paragraph.length > 1 &&
      Math.abs(shift) < INDENT &&
      dangles(last.text)
    );
  }
  if (next.opensColumn) return continuesInNextColumn(paragraph, next);
  if (next.hasGap) return isBroken(last) && startsLowerCase(next.text);
  if (isBroken(last) && startsLowerCase(next.text)) return true;
  if (last.text.endsWith(':') && !(last.isFull && isProse(paragraph, next))) return false;

  const isOpening = paragraph.length === 1;
  // A bullet that went unread leaves its item looking indented.
  const mayRunOn =
    (last.isFull && !(next.words[0]!.doubtful && first.opensWithAmount)) ||
    !(next.opensWithAmount || /^\p{Lu}/u.test(next.text));
  if (
    first.marker &&
    mayRunOn &&
    (isOpening ? shift > INDENT : last.indent > first.indent + INDENT && Math.abs(shift) < INDENT)
  )
    return true;
  const isNewItem = next.opensWithAmount && !isProse(paragraph, next) && !dangles(textOf(paragraph));
  if (!last.isFull) return startsLowerCase(next.text) && !isNewItem && dangles(last.text);
  if (isOpening && shift > INDENT)
    return (
      !(endsSentence(last.text) && !startsLowerCase(next.text) && next.words.length > 4) &&
      !(isNewItem && first.opensWithAmount && shift < 1.1)
    );
  if (isOpening && shift < -INDENT)
    return !first.opensWithAmount && last.words.length > 3 && !(isNewItem && shift > -1.3);
  if (Math.abs(shift) > INDENT) return false;
  const isShaped =
    !isOpening &&
    !paragraph.some((row, i) => i > 0 && row.opensColumn) &&
    Math.abs(last.indent - first.indent) > INDENT;
  return isShaped ? !isNewItem : readsOn(paragraph, next, style);
}

/** Joins the rows that the typesetter wrapped into paragraphs and list items. */
export function findParagraphs(rows: Row[], body: number): Paragraph[] {
  const marked = rows.filter((row, i) => {
    const above = rows[i - 1];
    return (
      above &&
      endsSentence(above.text) &&
      !row.isHeading &&
      (row.hasGap || row.marker || row.indent > above.indent + INDENT)
    );
  });
  const unmarked = rows.filter(
    (row, i) =>
      i > 0 &&
      endsSentence(rows[i - 1]!.text) &&
      !rows[i - 1]!.isFull &&
      !marked.includes(row) &&
      row.words.length > 4,
  );
  const style = { body, marksParagraphs: marked.length >= unmarked.length };
  const paragraphs: Paragraph[] = [];
  for (const row of rows) {
    const open = paragraphs.at(-1);
    if (open && continues(open, row, style)) open.push(row);
    else paragraphs.push([row]);
  }
  return paragraphs;
}
