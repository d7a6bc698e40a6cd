import { rangeAt } from '@/core/quantities/numbers';
import { unitAt } from '@/core/quantities/units';
import { isFactLabel, readFacts } from './facts';
import { readHeading } from './headings';
import { openingAmount } from './likeness';
import { joined, type Line } from './line';
import { endsSentence } from './words';

const LONGEST_FRAGMENT = 24;
const LONGEST_NAME = 120;

/** "600 g" or "2", with nothing measured. */
function isBareAmount(text: string): boolean {
  const end =
    text.length <= LONGEST_FRAGMENT && /^\p{N}/u.test(text) ? rangeAt(text, 0)?.at(-1)?.end : undefined;
  if (end === undefined) return false;
  const unit = unitAt(text, end + Number(text[end] === ' '));
  return /^\.?$/.test(text.slice(unit?.end ?? end));
}

/** How many of the lines after a label, such as "Prep time", "30" and "minutes", spell out its value. */
function valueLength(label: Line, [value, unit]: readonly Line[]): number {
  if (!value || value.text.length > 40 || !/\d/.test(value.text) || isFactLabel(value.text)) return 0;
  const text = `${label.text} ${value.text}`;
  if (unit && /^[\d -]+$/.test(value.text) && /^(?:min|h|serv|people|pers|port)\p{L}*\.?$/iu.test(unit.text))
    return 2;
  return readFacts(text) && !readFacts(value.text)?.prepMin && !/^\p{L}{6}/u.test(value.text) ? 1 : 0;
}

function isStepText({ text }: Line): boolean {
  return text.length > LONGEST_NAME || (/^\p{Lu}/u.test(text) && text.includes(' ') && endsSentence(text));
}

/** Puts together what a page's layout tore apart: a step and its number, an amount and its food, a label and its value. */
export function joinFragments(lines: readonly Line[]): Line[] {
  const whole: Line[] = [];
  let lastNumber = 0;
  for (let i = 0, line = lines[0]; line; i += 1, line = lines[i]) {
    const next = lines[i + 1];
    let taken = 0;
    if (isFactLabel(line.text)) {
      taken = valueLength(line, lines.slice(i + 1, i + 3));
    } else if (next?.text && !next.emphasis) {
      const number = /^\d{1,2}$/.test(line.text) ? Number(line.text) : null;
      if (number !== null && (number === 1 || number === lastNumber + 1) && isStepText(next)) {
        lastNumber = number;
        line = { ...line, text: '', marker: 'number' };
      }
      const isTorn = isBareAmount(line.text) && !next.marker && !isStepText(next) && !readHeading(next.text);
      if (
        !line.text ||
        (isTorn && (!openingAmount(next.text) || /^\p{L}|^\d+[ -]?(?:oz|ounce|inch)/u.test(next.text)))
      )
        taken = 1;
    }
    for (const part of lines.slice(i + 1, i + 1 + taken)) line = joined(line, part);
    i += taken;
    if (line.text) whole.push(line);
  }
  return whole;
}
