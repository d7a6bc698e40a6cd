import { rangeAt } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import { isFurniture } from './furniture';
import { readHeading } from './headings';
import { readTraits } from './likeness';
import { joined, type Line } from './line';
import { endsSentence, startsLowerCase } from './words';

const LONGEST_AMOUNT = 24;
const LONGEST_NAME = 120;
/** So many rows in turn, and a word after a number is taken for a unit although it is not a known one. */
const SURE_ROWS = 4;

/** "600 g" or "2", with nothing measured. */
export function isBareAmount(text: string): boolean {
  const end =
    text.length <= LONGEST_AMOUNT && /^\p{N}/u.test(text) ? rangeAt(text, 0)?.at(-1)?.end : undefined;
  if (end === undefined) return false;
  const unit = unitAt(text, end + Number(text[end] === ' '));
  return unit ? /^(?:\.|\(\p{L}{1,2}\))?$/u.test(text.slice(unit.end)) : end === text.length;
}

function mayBeAmount(line: Line | undefined): boolean {
  if (!line || !/^\p{N}/u.test(line.text)) return false;
  return (
    isBareAmount(line.text) ||
    (/^[\p{N},./ ]{1,6} [\p{Ll}().]{1,13}$/u.test(line.text) && !readTraits(line.text).namesFood)
  );
}

export function isLongText({ text }: Line): boolean {
  return text.length > LONGEST_NAME || (/^\p{Lu}/u.test(text) && text.includes(' ') && endsSentence(text));
}

function isName(line: Line | undefined): line is Line {
  if (!line || line.emphasis || isLongText(line) || mayBeAmount(line)) return false;
  return !readHeading(line.text)?.exact && !isFurniture(line.text);
}

/** Amounts and names alternate, so the line above the first amount or the one below the last is the odd one out. */
function namesComeFirst(lines: readonly Line[], start: number, rows: number): boolean {
  const [above, inner, below] = [lines[start - 1], lines[start + 1], lines[start + 2 * rows - 1]];
  if (rows < SURE_ROWS - 1 || !isName(above) || !inner) return false;
  const fit = ({ text }: Line): number =>
    readTraits(text).ingredient + Number(startsLowerCase(text) === startsLowerCase(inner.text));
  return (
    !isName(below) ||
    (fit(above) > fit(below) && readHeading(lines[start - 2]?.text ?? '')?.kind === 'ingredients')
  );
}

/** A table of ingredients is copied cell by cell. This puts each amount back beside its name. */
export function joinTableCells(lines: readonly Line[]): Line[] {
  const whole: Line[] = [];
  for (let i = 0, line = lines[0]; line; line = lines[i]) {
    let rows = Number(mayBeAmount(line));
    while (rows > 0 && mayBeAmount(lines[i + 2 * rows]) && isName(lines[i + 2 * rows - 1])) rows += 1;
    const isTable =
      rows >= SURE_ROWS ||
      (rows > 0 &&
        isBareAmount(line.text) &&
        [-3, -2, 2, 3].some(by => isBareAmount(lines[i + by]?.text ?? '')));
    if (!isTable || (rows === 1 && !isName(lines[i + 1]))) {
      whole.push(line);
      i += 1;
      continue;
    }
    const isNameFirst = whole.at(-1) === lines[i - 1] && namesComeFirst(lines, i, rows);
    if (isNameFirst) {
      whole.pop();
      i -= 1;
    } else if (!isName(lines[i + 2 * rows - 1])) {
      rows -= 1;
    }
    for (const end = i + 2 * rows; i < end; i += 2) whole.push(joined(lines[i]!, lines[i + 1]!));
  }
  return whole;
}
