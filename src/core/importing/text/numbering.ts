import { isSectionHeading } from '@/core/sectionHeading';
import { isFurniture } from './furniture';
import { readHeading } from './headings';
import { readTraits } from './likeness';
import { joined, type Line } from './line';
import { endsSentence } from './words';

const BARE_NUMBER = /^(\d{1,2})(?: ?[:–/-])? ?(?=\p{Lu}\p{Ll})/u;
/** A numbered step may run to this many paragraphs. */
const MOST_PARAGRAPHS = 5;
const LONGEST_STEP_NAME = 50;

/** "1 Heat the oven" is step 1, but "1 Onion" is an onion: the words and the running count tell them apart. */
export function markBareNumbers(lines: readonly Line[]): Line[] {
  let expected = 1;
  return lines.map(line => {
    const [prefix, number] = (line.marker ? null : BARE_NUMBER.exec(line.text)) ?? [];
    if (!prefix) return line;
    const text = line.text.slice(prefix.length);
    const { step, ingredient, isSentence } = readTraits(text);
    const isInTurn = Number(number) === expected || number === '1';
    if (step - ingredient < (!isInTurn ? 7 : number === '1' ? 3.5 : isSentence ? 0 : 1.5)) return line;
    expected = Number(number) + 1;
    return { ...line, text, marker: 'number' };
  });
}

function isStepParagraph({ text, marker, emphasis }: Line): boolean {
  const isProse = endsSentence(text) || text.length > LONGEST_STEP_NAME * 2;
  return isProse && !marker && !emphasis && !readHeading(text) && !isFurniture(text);
}

/** Bullets between two numbered steps are details of the first, however much they look like ingredients. */
export function markSubSteps(lines: readonly Line[]): Line[] {
  const marked = [...lines];
  let lastNumber = -1;
  lines.forEach((line, i) => {
    if (line.marker === 'number' && lastNumber >= 0) {
      for (let at = lastNumber + 1; at < i; at += 1) marked[at] = { ...lines[at]!, marker: 'number' };
    }
    if (line.marker !== 'bullet') lastNumber = line.marker ? i : -1;
  });
  return marked;
}

/** Gives a numbered step the paragraphs that stand between it and the next number. */
export function joinStepParagraphs(lines: readonly Line[]): Line[] {
  const steps: Line[] = [];
  let namesSteps = false;
  for (let i = 0, line = lines[0]; line; i += 1, line = lines[i]) {
    const ahead = line.marker === 'number' ? lines.slice(i + 1, i + 1 + MOST_PARAGRAPHS) : [];
    const isAside = (other: Line, at: number): boolean =>
      readHeading(other.text)?.kind === 'notes' && ahead[at + 1]?.marker === null;
    const end = ahead.findIndex((other, at) => !isStepParagraph(other) && !isAside(other, at));
    const isName = line.text.length <= LONGEST_STEP_NAME && !endsSentence(line.text);
    // Nothing marks the end of the last step, so it takes one paragraph, and only if it is a mere name.
    const count =
      ahead[end]?.marker === 'number' ? end : Number(namesSteps && isName && ahead.length > 0 && end !== 0);
    if (count > 0 && isName) {
      namesSteps = true;
      if (!isSectionHeading(line.text)) line = { ...line, text: `${line.text}:` };
    }
    steps.push(ahead.slice(0, count).reduce(joined, line));
    i += count;
  }
  return steps;
}
