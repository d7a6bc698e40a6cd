import { isFactLabel, readFacts } from './facts';
import { joined, type Line } from './line';
import { isLongText, joinTableCells } from './tables';

const TIME_UNIT = /^(?:min|hour|hr)\p{L}{0,5}?(?:$|[ .]|(?=\p{Lu}))/iu;
const EATERS = /^(?:servings?|people|persons?|portions?|portionen|personen|personnes)$/i;
/** A card may break a line at each number and unit: "Prep", "1", "hour", "hr 5", "minutes", "mins". */
const MOST_FACT_PARTS = 12;

function isValueOf(label: string, value: string): boolean {
  if (value.length > 40 || !/^(?:about |up to |ca\. ?|até )?\d/i.test(value)) return false;
  return isFactLabel(label);
}

/** How many of the lines after "Prep time" or "Prep time: 30" finish what it says. */
function factParts(lines: readonly Line[], at: number): number {
  const texts = [lines[at]?.text ?? ''];
  for (let next = lines[at + 1]; next && texts.length < MOST_FACT_PARTS; next = lines[at + texts.length]) {
    const [last, isFirst] = [texts.at(-1) ?? '', texts.length === 1];
    const endsInNumber = /\d$/.test(last);
    const isUnit = TIME_UNIT.test(next.text)
      ? endsInNumber || !isFirst
      : endsInNumber && /^\d/.test(last) && !isFirst && EATERS.test(next.text);
    if (!isUnit && !(isFirst && isValueOf(last, next.text))) break;
    texts.push(next.text);
  }
  return texts.length > 1 && readFacts(texts.join(' ')) ? texts.length - 1 : 0;
}

/** Puts together what a page's layout tore apart: a step and its number, a label and its value, a table's cells. */
export function joinFragments(lines: readonly Line[]): Line[] {
  const whole: Line[] = [];
  let lastNumber = 0;
  for (let i = 0, line = lines[0]; line; i += 1, line = lines[i]) {
    const next = lines[i + 1];
    const number = /^\d{1,2}$/.test(line.text) ? Number(line.text) : 0;
    if (next && (number === 1 || number === lastNumber + 1) && isLongText(next)) {
      lastNumber = number;
      line = { ...line, text: '', marker: 'number' };
    }
    const taken = line.text ? factParts(lines, i) : Number(Boolean(next?.text));
    for (const part of lines.slice(i + 1, i + 1 + taken)) line = joined(line, part);
    i += taken;
    if (line.text) whole.push(line);
  }
  return joinTableCells(whole);
}
