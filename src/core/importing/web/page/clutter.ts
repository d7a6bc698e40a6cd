import { NUTRIENTS } from '@/core/importing/text/vocabulary/pageWords';
import { endsSentence } from '@/core/importing/text/words';
import { lineCount, type PageLine, type Span } from './page';
import { strayBox, type Survey } from './survey';

const FEWEST_REPEATED_BUTTONS = 3;

/** Buttons, captions, adverts and the like. A box that holds most of the span, or a list of amounts, is misnamed. */
function isClutter(survey: Survey, { element }: PageLine, { from, to }: Span): boolean {
  const box = strayBox(survey, element);
  if (!box || (box.firstLine <= from + 1 && (box.endLine - from) * 2 > to - from)) return false;
  if (lineCount(box) < 2 || box === survey.boxesOf(element).elsewhere || /equip|utensil|tool/.test(box.names))
    return true;
  return survey.lines.slice(box.firstLine, Math.min(box.endLine, box.firstLine + 3)).some(({ text }) => {
    const { amount, isFurniture, words } = survey.cluesOf(text);
    return !amount || isFurniture || words.length <= 2 || words.some(word => NUTRIENTS.has(word));
  });
}

/** What some sites show inside a step: a tip, or the ingredients that it uses. */
export function isAside(survey: Survey, { element, text }: PageLine, span: Span): boolean {
  const boxes = survey.boxesOf(element);
  const isUsed = boxes.innermost === 'ingredients' && !endsSentence(text);
  const box = boxes.innermost === 'notes' ? boxes.notes : isUsed ? boxes.ingredients : undefined;
  if (!box || box.firstLine < span.from || (box.firstLine === span.from && box.endLine >= span.to))
    return false;
  return ((boxes.steps ?? box.parent?.item)?.endLine ?? 0) > span.from;
}

/** The lines of a span without its clutter. A button that line after line ends with is clutter too. */
export function unclutteredLines(survey: Survey, span: Span): PageLine[] {
  const lines = survey.lines.slice(span.from, span.to).filter(line => !isClutter(survey, line, span));
  const counts = new Map<string, number>();
  for (const { button } of lines) if (/^\D+$/.test(button)) counts.set(button, (counts.get(button) ?? 0) + 1);
  return lines.map(line =>
    (counts.get(line.button) ?? 0) >= FEWEST_REPEATED_BUTTONS && line.text.endsWith(line.button)
      ? { ...line, text: line.text.slice(0, -line.button.length).trim() }
      : line,
  );
}
