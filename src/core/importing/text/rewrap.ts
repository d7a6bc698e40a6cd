import { readFacts } from './facts';
import { readHeading } from './headings';
import { isFood, openingAmount, readTraits } from './likeness';
import { joined, type Line } from './line';
import { SECTION_OPENINGS } from './vocabulary/headingPhrases';
import { COOKING_VERBS, INGREDIENT_REMARKS, JOINING_WORDS } from './vocabulary/kitchenWords';
import { endsSentence, phraseLength, startsLowerCase, withoutAsides, wordSet, wordsOf } from './words';

/** No column is narrower or wider than this, in characters. */
const NARROWEST = 24;
const WIDEST = 125;
/** Letters differ in width, so a line of print that is nearly as long as the longest may be full. */
const FULL = 0.88;
const FULL_AT_SENTENCE_END = 0.97;
/** A line this much longer than its column was not wrapped at all. */
const OVERRUN = 1.3;
/** A hyphen after one of these belongs to the word; after anything else a printer broke the word there. */
const COMPOUND_STARTS = wordSet(`
  all bite deep extra flat full gluten half high low medium non oven pre re room self semi stir sugar sun well whole
  one two three four five`);

/** A line this long that runs on in lower case was wrapped, whatever word it ends in. */
const SURELY_PROSE = 45;

/** Whether a line stops where no line of a recipe can: at "and", a comma, a hyphen or inside brackets. */
export function dangles(text: string): boolean {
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
  if (
    endsSentence(line.text) ||
    line.text.endsWith(':') ||
    phraseLength(wordsOf(next.text), SECTION_OPENINGS) > 0
  )
    return false;
  if (dangles(line.text) && !line.text.endsWith('-')) return true;
  const isProse = openingAmount(line.text) === null && (/\p{Lu}/u.test(line.text) || line.marker !== null);
  return isProse && (endsSentence(next.text) || line.width >= SURELY_PROSE);
}

/** The width that lines were wrapped at, or Infinity. A few lines may overrun it, as links and later edits do. */
function wrapWidth(lines: readonly Line[], breaks: readonly number[]): number {
  const width = [...breaks].sort((a, b) => a - b)[Math.floor(breaks.length * 0.75)] ?? Infinity;
  const longer = lines.filter(line => line.width > width * OVERRUN && !line.text.includes('://'));
  return longer.length < breaks.length ? width : Infinity;
}

/** For each line, the width of its column. Columns differ, so each block between gaps is measured alone if it can be. */
function columnWidths(lines: readonly Line[]): number[] {
  const blocks: { lines: Line[]; breaks: number[] }[] = [];
  lines.forEach((line, i) => {
    if (i === 0 || line.gapBefore) blocks.push({ lines: [], breaks: [] });
    const [block, next] = [blocks.at(-1), lines[i + 1]];
    block?.lines.push(line);
    if (next && breaksMidSentence(line, next)) block?.breaks.push(line.width);
  });
  const pageWidth = wrapWidth(
    lines,
    blocks.flatMap(block => block.breaks),
  );
  return blocks.flatMap(block => {
    const width = block.breaks.length > 0 ? wrapWidth(block.lines, block.breaks) : pageWidth;
    return block.lines.map(() => width);
  });
}

/** One ingredient without a bullet, so that the next line is most likely another. */
function isLoneIngredient({ text, marker }: Line): boolean {
  if (marker || withoutAsides(text).split(/[,;] /).filter(openingAmount).length > 1) return false;
  const { ingredient, step, amount } = readTraits(text);
  return amount === 'measured' || (ingredient > 0 && (amount !== null || step < 0));
}

function continuesIngredient(last: Line, next: Line, isFull: boolean): boolean {
  const words = wordsOf(next.text);
  if (openingAmount(next.text)) return dangles(last.text) && !/[,-]$/.test(last.text);
  if (dangles(last.text)) return !last.text.endsWith(',') || !isFood(words[0] ?? '');
  if (/^\(.*\)$/.test(next.text)) return true;
  const isRemark = INGREDIENT_REMARKS.has(words[0] ?? '') || JOINING_WORDS.has(words[0] ?? '');
  // "2 cups finely chopped" has yet to name its food.
  const lacksFood = !wordsOf(last.text).some(isFood) && /(?:ed|ly|ful|spoons?|cups?)$/.test(last.text);
  return (
    isFull &&
    startsLowerCase(next.text) &&
    (lacksFood || (!words.some(isFood) && (isRemark || words.length < 5)))
  );
}

/** Whether `next` goes on from `last`, the latest line of a paragraph that opened with `first`. */
function continues(first: Line, last: Line, next: Line, width: number): boolean {
  if (!mayFollow(next) || first.emphasis) return false;
  const isEnded = endsSentence(last.text) || last.text.endsWith(':');
  // After a full stop the line may have ended by choice, unless a marker opens each paragraph.
  const room = isEnded && !first.marker ? width * FULL_AT_SENTENCE_END : width * FULL;
  const overruns = !first.marker && last.width > width * OVERRUN;
  const isFull = !overruns && last.width + 1 + `${next.text} `.indexOf(' ') > room;
  const [isLower, isOpen] = [startsLowerCase(next.text), dangles(last.text)];
  if (!isFull && !isOpen && !isLower && !next.text.startsWith('(')) return false;

  const words = wordsOf(next.text);
  const runsOn =
    endsSentence(next.text) || (isLower && (isOpen || isFull) && !isEnded && !next.text.endsWith(':'));
  if (!runsOn && readHeading(next.text, words)?.exact) return false;
  if (!isOpen && !isLower && (next.text.endsWith(':') || readFacts(next.text))) return false;
  if (isLoneIngredient(first)) return continuesIngredient(last, next, isFull);
  if (isFull) return true;
  if (isEnded) return false;
  if (isOpen)
    return (
      isLower || (last.width >= NARROWEST && !openingAmount(next.text) && !COOKING_VERBS.has(words[0] ?? ''))
    );
  const opensAnew = phraseLength(words, SECTION_OPENINGS) > 0 || COOKING_VERBS.has(words[0] ?? '');
  return (
    isLower &&
    last.width >= NARROWEST &&
    !startsLowerCase(first.text) &&
    endsSentence(next.text) &&
    !opensAnew
  );
}

/** Joins two lines, and mends a word that was broken between them. */
export function joinText(before: string, after: string): string {
  const broken = /([\p{L}\d]+)-$/u.exec(before.slice(-20))?.[1];
  if (!broken) return `${before} ${after}`;
  const isCompound =
    /\d/.test(broken) || !startsLowerCase(after) || COMPOUND_STARTS.has(broken.toLowerCase());
  return (isCompound ? before : before.slice(0, -1)) + after;
}

function joinParagraph(parts: readonly [Line, ...Line[]]): Line {
  if (parts.length === 1) return parts[0];
  // Each seam is mended apart, as mending the growing whole would read it again for every line.
  const text = parts.map(({ text }, i) => {
    const next = parts[i + 1]?.text;
    return next ? joinText(text, next).slice(0, -next.length) : text;
  });
  return { ...parts.reduce(joined), text: text.join('') };
}

/** Rejoins lines that a mail program, a printer or a narrow column broke. */
export function rejoinWrapped(lines: readonly Line[]): Line[] {
  const widths = columnWidths(lines);
  const paragraphs: [Line, ...Line[]][] = [];
  lines.forEach((line, i) => {
    const [open, last] = [paragraphs.at(-1), lines[i - 1]];
    if (open && last && continues(open[0], last, line, widths[i] ?? Infinity)) open.push(line);
    else paragraphs.push([line]);
  });
  return paragraphs.map(joinParagraph);
}
