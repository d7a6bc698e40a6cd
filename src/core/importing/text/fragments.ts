import { rangeAt } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import { isFactLabel, readFacts } from './facts';
import { readHeading } from './headings';
import { isFurniture } from './furniture';
import { joined, type Line } from './line';
import { endsSentence } from './words';

const LONGEST_FRAGMENT = 24;
const LONGEST_NAME = 120;
const FACT_UNIT = /^(?:min|hour|hr|serving|people|pers|portion)\p{L}{0,5}?(?:$|[ .]|(?=\p{Lu}))/iu;
/** The longest run is a label and "1", "hour", "hr 5", "minutes", "mins". */
const MOST_FACT_PARTS = 12;

/** "600 g" or "2", with nothing measured. */
function isBareAmount(line: Line | undefined): boolean {
  const text = line && line.text.length <= LONGEST_FRAGMENT && /^\p{N}/u.test(line.text) ? line.text : '';
  const end = rangeAt(text, 0)?.at(-1)?.end;
  if (end === undefined) return false;
  const unit = unitAt(text, end + Number(text[end] === ' '));
  return unit ? /^(?:\.|\(\p{L}{1,2}\))?$/u.test(text.slice(unit.end)) : end === text.length;
}

function isStepText({ text }: Line): boolean {
  return text.length > LONGEST_NAME || (/^\p{Lu}/u.test(text) && text.includes(' ') && endsSentence(text));
}

function isName(line: Line | undefined): line is Line {
  if (!line || line.emphasis || isStepText(line) || isBareAmount(line)) return false;
  return !readHeading(line.text)?.exact && !isFurniture(line.text);
}

/** How many of the lines after "Prep time" or "Prep time: 30" finish what it says. */
function factParts(lines: readonly Line[], at: number): number {
  const [label = '', value = ''] = [lines[at]?.text, lines[at + 1]?.text];
  const hasValue = value.length <= 40 && /^\D{0,8}\d/.test(value) && isFactLabel(label);
  if (!hasValue && !(/\d$/.test(label) && label.length <= 80 && FACT_UNIT.test(value))) return 0;
  const rest = lines.slice(at + 2, at + MOST_FACT_PARTS);
  const units = [...rest, undefined].findIndex(
    line =>
      !line ||
      !FACT_UNIT.test(line.text) ||
      (/^servings?:? ?\d|^servings?:?$/i.test(line.text) && !/^\d+$/.test(value)),
  );
  const parts = lines.slice(at, at + 2 + units);
  const isOwnFact =
    /^\p{L}/u.test(value) && hasValue && readFacts(value) !== null && !/^(?:about|up to|ca)/i.test(value);
  return !isOwnFact && readFacts(parts.map(line => line.text).join(' ')) ? parts.length - 1 : 0;
}

/** A table of ingredients is copied cell by cell, so amounts and names alternate. */
function isTornIngredient(lines: readonly Line[], at: number): boolean {
  const next = lines[at + 1];
  if (!isBareAmount(lines[at]) || !isName(next) || next.marker) return false;
  return [-3, -2, 2, 3].some(offset => isBareAmount(lines[at + offset]));
}

/** Puts together what a page's layout tore apart: a step and its number, an amount and its food, a label and its value. */
export function joinFragments(lines: readonly Line[]): Line[] {
  const whole: Line[] = [];
  let lastNumber = 0;
  for (let i = 0, line = lines[0]; line; i += 1, line = lines[i]) {
    const next = lines[i + 1];
    const number = /^\d{1,2}$/.test(line.text) ? Number(line.text) : 0;
    if (next && (number === 1 || number === lastNumber + 1) && isStepText(next)) {
      lastNumber = number;
      line = { ...line, text: '', marker: 'number' };
    }
    const taken = line.text
      ? factParts(lines, i) || Number(isTornIngredient(lines, i))
      : Number(Boolean(next?.text));
    for (const part of lines.slice(i + 1, i + 1 + taken)) line = joined(line, part);
    i += taken;
    if (line.text) whole.push(line);
  }
  return whole;
}
