import { wordsOf } from '../text/words';
import type { Page, PageLine } from './page';
import { enclosing, type Survey } from './survey';

const SEPARATOR = / [|•·»–—-] /;
const CARD_TITLE =
  /recipe[\w-]{0,12}(?:name|title)(?![\w-])|(?:create|card)-title|(?:^| )(?:fn|ersname)(?: |$)/;
/** How far above its ingredients a recipe card has its name. */
const CARD_HEIGHT = 45;

export function metaContent({ elements }: Page, name: string): string | undefined {
  const meta = elements.find(
    ({ tag, attributes }) => tag === 'meta' && (attributes.property ?? attributes.name) === name,
  );
  return meta?.attributes.content?.trim();
}

/** The share of the words of `text` that `other` has too. */
export function sharedWords(text: string, other: string): number {
  const [words, others] = [wordsOf(text), new Set(wordsOf(other))];
  return words.filter(word => others.has(word)).length / (words.length || 1);
}

/** What the page calls itself in a browser's tab and when shared. */
export function statedTitles(page: Page): string[] {
  const tab = page.lines.find(line => line.element.tag === 'title')?.text;
  return [metaContent(page, 'og:title'), tab].flatMap(title => title || []);
}

/** The name of the recipe whose ingredients start at line `listStart`. */
export function findTitle(survey: Survey, listStart: number): string {
  const stated = statedTitles(survey);
  const site = metaContent(survey, 'og:site_name') ?? '';
  const fallback = stated[0]?.split(SEPARATOR).find(part => sharedWords(part, site) < 1) ?? '';
  const score = ({ element, index, text, isLink }: PageLine): number => {
    const { heading, block } = element;
    const isNear = index < listStart && listStart - index <= CARD_HEIGHT;
    const isCardTitle = isNear && CARD_TITLE.test(`${element.names} ${block?.names}`);
    if ((!heading && !isCardTitle) || text.length > 150) return 0;
    const clues = survey.cluesOf(text);
    if (clues.heading?.exact || clues.heading?.kind === 'ingredients' || clues.facts) return 0;
    const isStated = Math.min(sharedWords(text, stated.join(' ')), sharedWords(fallback, text) * 2);
    return (
      (isCardTitle ? (clues.isFurniture || (isStated < 0.3 && !/name/.test(element.names)) ? 0 : 4.5) : 0) +
      (heading?.tag === 'h1' ? 2 : 0) +
      isStated * 2.5 +
      (isNear ? 0.25 : 0) -
      (index > listStart ? 0.75 : 0) -
      (isLink ? 1 : 0) -
      (sharedWords(text, site) === 1 ? 3 : 0) -
      (enclosing(survey, element, 'elsewhere') ? 1 : 0)
    );
  };
  let best = { text: fallback, score: fallback ? 2.2 : 0 };
  for (const line of survey.lines.slice(Math.max(0, listStart - 2000), listStart + 200)) {
    const points = score(line);
    if (points > best.score) best = { text: line.text, score: points };
  }
  return best.text;
}
