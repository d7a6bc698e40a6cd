import { readFacts } from './facts';
import { readHeading } from './headings';
import { readItemRun, splitItems } from './itemRun';
import { openingAmount, readTraits } from './likeness';
import type { Line } from './line';
import { BULLET, stripMarker } from './markers';

/** The words before a colon, from the start of a sentence or from a capital. */
const LABEL =
  /(?:(?<=^|[.!?] |\p{Extended_Pictographic}\uFE0F? ?)\p{L}|(?<= )\p{Lu})(?:[\p{Ll}'’ ]{2,24}|[\p{Lu}'’ ]{2,24})(?:\([^()]{1,20}\))? ?:(?= ?\S)/gu;
const INLINE_BULLET = new RegExp(` (?=${BULLET})`, 'u');
const INLINE_NUMBER = /(?<=\S )(\d{1,2})(?:[.)] (?=\p{L})|\uFE0F?\u20E3 ?)/gu;
/** A full stop after a short word may end an abbreviation, as in "2 oz. butter". */
const SENTENCE_END =
  /(?<=[!?]|[\p{L})]{3}\.|\d\.(?= \p{Lu}))(?<!\b(?:tsp|tbsp|tbs|lbs|pkg|min|approx|doz)\.(?= [^\p{Lu}])) /u;
/** "SPONGE CAKE.--Three eggs", as old cookbooks run a title into its recipe. */
const RUN_IN_TITLE =
  /^(?:(\p{Lu}[^.,:;!?—]{2,60})[.:] ?(?:--|—)|(\p{Lu}[\p{Lu} '’-]{3,60})\. (?=\p{Lu}\p{Ll}|\d)) ?/u;
/** With this many ingredients on lines of their own, the text has a list, and its prose stays prose. */
const LIST_SIZE = 3;

const part = (line: Line, text: string, marker: Line['marker'] = null): Line => ({
  ...line,
  text: text.trim(),
  marker,
});

/** The parts of one line. Only the first keeps the gap above it. */
function asLines(line: Line, parts: readonly Line[]): Line[] {
  return parts.filter(({ text }) => text).map((one, i) => ({ ...one, gapBefore: i === 0 && line.gapBefore }));
}

function cutRunInTitle(line: Line, index: number): Line[] {
  const [whole, dashed, capitals] = (index === 0 ? RUN_IN_TITLE.exec(line.text) : null) ?? [];
  const title = dashed ?? capitals;
  if (!whole || !title || line.text.length < whole.length + 30) return [line];
  return asLines(line, [
    { ...part(line, title), emphasis: 'title' },
    part(line, line.text.slice(whole.length)),
  ]);
}

/** "Ingredients: 2 eggs, …" and "… Method: Beat …" each become a heading and what it heads. */
function cutAtHeadings(line: Line): Line[] {
  if (!line.text.includes(':') || line.marker === 'number' || readFacts(line.text)) return [line];
  const labels = [...line.text.matchAll(LABEL)].filter(([label]) => {
    const heading = readHeading(label);
    return heading?.exact && (heading.kind === 'ingredients' || heading.kind === 'steps');
  });
  const parts: Line[] = [];
  let start = 0;
  for (const { index, 0: label } of labels) {
    // "Dry Ingredients: …" and "Prepare the Ingredients: …" are no headings of the recipe.
    if (labels.length === 1 && /\p{L} $/u.test(line.text.slice(Math.max(0, index - 2), index))) continue;
    parts.push(part(line, line.text.slice(start, index)), part(line, label));
    start = index + label.length;
  }
  if (start === 0) return [line];
  parts.push(part(line, line.text.slice(start)));
  return asLines(line, parts).map(one => ({ ...one, ...stripMarker(one.text), emphasis: undefined }));
}

/** A list whose line ends were lost: "• 2 eggs • 1 cup flour", or "1. Mix. 2. Bake." */
function cutAtMarkers(line: Line): Line[] {
  if (line.marker === 'bullet') {
    const items = line.text
      .split(INLINE_BULLET)
      .map(item => stripMarker(item).text)
      .filter(Boolean);
    const isList = items.length > 2 || (items.length === 2 && items.every(openingAmount));
    return isList
      ? asLines(
          line,
          items.map(item => part(line, item, 'bullet')),
        )
      : [line];
  }
  if (line.marker !== 'number') return [line];
  const steps: Line[] = [];
  let start = 0;
  for (const { index, 0: whole, 1: number } of line.text.matchAll(INLINE_NUMBER)) {
    if (
      Number(number) !== steps.length + 2 ||
      /(?:step|mark|to|for|of) $/i.test(line.text.slice(Math.max(0, index - 5), index))
    )
      continue;
    steps.push(part(line, line.text.slice(start, index), 'number'));
    start = index + whole.length;
  }
  return asLines(line, [...steps, part(line, line.text.slice(start), 'number')]);
}

/** Takes the sentences that list ingredients out of a paragraph, and leaves the others together. */
function cutItemRuns(line: Line, isUnderHeading: boolean): Line[] {
  if (line.emphasis || !line.text.includes(' ') || (line.marker && !isUnderHeading)) return [line];
  const parts: Line[] = [];
  let prose: string[] = [];
  line.text.split(SENTENCE_END).forEach((sentence, i) => {
    const run =
      readItemRun(sentence) ?? (isUnderHeading && i === 0 ? { before: '', ...splitItems(sentence) } : null);
    if (!run || run.items.length < 2) return void prose.push(sentence);
    for (const text of [...(parts.length === 0 ? prose : [prose.join(' ')]), run.before])
      parts.push(part(line, text));
    for (const item of run.items) parts.push(part(line, item, 'bullet'));
    prose = [run.after];
  });
  return parts.length === 0 ? [line] : asLines(line, [...parts, part(line, prose.join(' '))]);
}

/** Cuts lines that hold several things, as notes, chat messages, captions and old cookbooks write them. */
export function unfold(folded: readonly Line[]): Line[] {
  const lines = folded.flatMap(cutRunInTitle).flatMap(cutAtHeadings).flatMap(cutAtMarkers);
  const isItem = ({ text, marker }: Line): boolean =>
    text.length < 80 && (marker === 'bullet' || openingAmount(text) !== null) && !/, \d|,.*,/.test(text);
  if (lines.filter(isItem).length >= LIST_SIZE) return lines;
  return lines.flatMap((line, i) => {
    const headingAt = (at: number): string | undefined => readHeading(lines[at]?.text ?? '')?.kind;
    const next = lines[i + 1];
    // One line alone under "Ingredients" is the whole list, whatever it names.
    const isWholeList =
      headingAt(i - 1) === 'ingredients' &&
      (headingAt(i + 1) !== undefined || !next || readTraits(next.text).step > 0);
    return cutItemRuns(line, isWholeList);
  });
}
