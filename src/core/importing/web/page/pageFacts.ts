import { type Facts, isFactLabel, readFacts, readMinutes } from '@/core/importing/text/facts';
import { lineCount, linesOf, type PageElement, type PageLine, type Span, textOf } from './page';
import type { Survey } from './survey';

const LINES_ABOVE = 60;
const LINES_BELOW = 15;
const LINES_PER_FACT = 5;
const LONGEST_FACT = 40;
const FACT_NAMES = {
  servings: /servings|yield|portion|serves|persons|people/,
  prepMin: /prep[-_]{0,2}time|time[-_]{0,2}prep/,
  cookMin: /cook(?:ing)?[-_]{0,2}time|time[-_]{0,2}cook/,
};

/** A card may put the label, the number and the unit on a line each, and in either order. */
function spreadFacts(survey: Survey, label: PageLine): Facts | null {
  let box: PageElement = label.element;
  while (box.parent && lineCount(box) < 2) box = box.parent;
  const own = lineCount(box) <= LINES_PER_FACT ? linesOf(survey, box).map(line => line.text) : [];
  if (own.filter(isFactLabel).length === 1) {
    return readFacts([label.text, ...own.filter(text => text !== label.text)].join(' '));
  }
  const [value = '', unit = ''] = survey.lines.slice(label.index + 1, label.index + 3).map(line => line.text);
  return readFacts(
    `${label.text} ${value} ${/^[\d -]+$/.test(value) && !isFactLabel(unit) ? unit : ''}`.trim(),
  );
}

/** What the names of elements tell, in whatever language the labels are. */
function namedFacts(survey: Survey, { from, to }: Span): Facts {
  const near = survey.elements.filter(
    element =>
      element.names &&
      element.firstLine >= from &&
      element.endLine <= to &&
      lineCount(element) <= LINES_PER_FACT,
  );
  const first = (pattern: RegExp, read: (text: string) => number | null): number | null => {
    for (const element of near) {
      const text =
        pattern.test(element.names) && !survey.boxesOf(element).elsewhere ? textOf(survey, element) : '';
      const value = text && text.length <= LONGEST_FACT ? read(text.replaceAll('\n', ' ')) : null;
      if (value) return value;
    }
    return null;
  };
  return {
    servings: first(FACT_NAMES.servings, text =>
      Number(/^\D*(\d{1,3})(?![\d.,/]| ?(?:k?cal|g\b|x\b))/i.exec(text)?.[1]),
    ),
    prepMin: first(FACT_NAMES.prepMin, readMinutes),
    cookMin: first(FACT_NAMES.cookMin, readMinutes),
  };
}

/** The servings and times stated around the lists. Of two statements, the one nearer to `anchor` counts. */
export function findFacts(survey: Survey, lists: Span, anchor: number): Facts {
  const span = { from: Math.max(0, lists.from - LINES_ABOVE), to: lists.to + LINES_BELOW };
  const distance = ({ index }: PageLine): number => (index <= anchor ? anchor - index : (index - anchor) * 3);
  const stated = survey.lines
    .slice(span.from, span.to)
    .filter(line => !line.isLink && !survey.boxesOf(line.element).elsewhere)
    .sort((a, b) => distance(a) - distance(b))
    .flatMap(
      line =>
        (/\d/.test(line.text) ? readFacts(line.text) : isFactLabel(line.text) && spreadFacts(survey, line)) ||
        [],
    );
  const named = namedFacts(survey, span);
  const nearest = (fact: keyof Facts): number | null => stated.find(facts => facts[fact])?.[fact] ?? null;
  return {
    servings: nearest('servings') ?? named.servings,
    prepMin: named.prepMin ?? nearest('prepMin'),
    cookMin: named.cookMin ?? nearest('cookMin'),
  };
}
