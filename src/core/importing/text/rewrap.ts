import { readFacts } from './facts';
import { readHeading } from './headings';
import { isFood, openingAmount } from './likeness';
import { joined, type Line } from './line';
import { SECTION_OPENINGS } from './vocabulary/headingPhrases';
import { COOKING_VERBS, INGREDIENT_REMARKS, JOINING_WORDS } from './vocabulary/kitchenWords';
import { endsSentence, phraseLength, startsLowerCase, wordSet, wordsOf } from './words';

/** No column is narrower or wider than this, in characters. */
const NARROWEST = 24;
const WIDEST = 125;
/** Letters differ in width, so a line of print that is nearly as long as the longest may be full. */
const FULL = 0.88;
/** A hyphen after one of these belongs to the word; after anything else a printer broke the word there. */
const COMPOUND_STARTS = wordSet(`
  all bite deep extra flat full gluten half high low medium non oven pre re room self semi stir sugar sun well whole
  one two three four five`);

const isProse = (text: string): boolean => /^\p{Lu}/u.test(text) && openingAmount(text) !== 'measured';

function dangles(text: string): boolean {
  const tail = text.slice(-80);
  const lastWord = / (\p{Ll}+)$/u.exec(tail.slice(-10))?.[1] ?? '';
  return (
    /\p{L}-$|[,&]$/u.test(tail.slice(-2)) ||
    tail.lastIndexOf('(') > tail.lastIndexOf(')') ||
    JOINING_WORDS.has(lastWord)
  );
}

const mayFollow = (next: Line): boolean => !next.gapBefore && !next.marker && !next.emphasis;

/** A sentence that plainly runs on into the next line. */
function breaksMidSentence(line: Line, next: Line): boolean {
  if (!mayFollow(next) || line.width < NARROWEST || line.width > WIDEST || !startsLowerCase(next.text))
    return false;
  if (endsSentence(line.text) || line.text.endsWith(':')) return false;
  return dangles(line.text) || (endsSentence(next.text) && openingAmount(line.text) === null);
}

/** For each line, the width that its text was wrapped at, or Infinity. Columns differ, so each block is measured alone. */
function wrapWidths(lines: readonly Line[]): number[] {
  const blocks: { size: number; widest: number; isWrapped: boolean }[] = [];
  lines.forEach((line, i) => {
    const last = blocks.at(-1);
    const block = last && !line.gapBefore ? last : { size: 0, widest: 0, isWrapped: false };
    if (block !== last) blocks.push(block);
    const next = lines[i + 1];
    block.size += 1;
    if (!line.text.includes('://')) block.widest = Math.max(block.widest, line.width);
    block.isWrapped ||= next !== undefined && breaksMidSentence(line, next);
  });
  const widest = (some: typeof blocks): number =>
    some.reduce((most, block) => Math.max(most, block.widest), 0);
  const pageWidth = widest(blocks.filter(block => block.isWrapped));
  const isPageWrapped = pageWidth > 0 && pageWidth <= WIDEST && pageWidth >= widest(blocks) * FULL;
  return blocks.flatMap(({ size, widest, isWrapped }) => {
    const width = isWrapped && widest <= WIDEST ? widest : isPageWrapped ? pageWidth : Infinity;
    return Array<number>(size).fill(width);
  });
}

/** Whether `next` goes on from `last`, the latest line of a paragraph that opened with `first`. */
function continues(first: Line, last: Line, next: Line, width: number): boolean {
  if (!mayFollow(next) || first.emphasis) return false;
  const isFull = last.width + 1 + `${next.text} `.indexOf(' ') > width * FULL;
  const isLower = startsLowerCase(next.text);
  const isOpen = dangles(last.text);
  if (!isFull && !isOpen && !isLower && !next.text.startsWith('(')) return false;
  const words = wordsOf(next.text);
  const isLabel = !isLower && (next.text.endsWith(':') || readFacts(next.text) !== null);
  if (readHeading(next.text, words)?.exact && !endsSentence(next.text)) return false;
  if (isLabel && !isOpen) return false;

  if (openingAmount(first.text) && first.marker !== 'number' && !first.marker) {
    if (openingAmount(next.text)) return isOpen && !last.text.endsWith(',');
    const opening = words[0] ?? '';
    const addsRemark = !words.some(isFood) && (INGREDIENT_REMARKS.has(opening) || opening.endsWith('ed'));
    if (isOpen) return !last.text.endsWith(',') || !isFood(opening);
    return /^\(.*\)$/.test(next.text) || (isFull && isLower && (addsRemark || !words.some(isFood)));
  }
  if (isFull) return first.marker !== null || !endsSentence(last.text) || width > 0;
  if (endsSentence(last.text) || last.text.endsWith(':')) return false;
  if (isOpen) return isLower || (last.width >= NARROWEST && !openingAmount(next.text));
  const opensAnew = phraseLength(words, SECTION_OPENINGS) > 0 || COOKING_VERBS.has(words[0] ?? '');
  return isLower && last.width >= NARROWEST && isProse(first.text) && endsSentence(next.text) && !opensAnew;
}

function joinText(before: string, after: string): string {
  const broken = /([\p{L}\d]+)-$/u.exec(before.slice(-20))?.[1];
  if (!broken) return `${before} ${after}`;
  const isCompound =
    /\d/.test(broken) || !startsLowerCase(after) || COMPOUND_STARTS.has(broken.toLowerCase());
  return (isCompound ? before : before.slice(0, -1)) + after;
}

/** Rejoins lines that a mail program, a printer or a narrow column broke. */
export function rejoinWrapped(lines: readonly Line[]): Line[] {
  const widths = wrapWidths(lines);
  const paragraphs: [Line, ...Line[]][] = [];
  lines.forEach((line, i) => {
    const [open, last] = [paragraphs.at(-1), lines[i - 1]];
    if (open && last && continues(open[0], last, line, widths[i] ?? Infinity)) open.push(line);
    else paragraphs.push([line]);
  });
  return paragraphs.map(parts =>
    parts.reduce((line, next) => joined(line, next, joinText(line.text, next.text))),
  );
}
