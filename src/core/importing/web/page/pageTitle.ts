import { weigh } from '@/core/importing/text/evidence';
import { wordsOf } from '@/core/importing/text/words';
import { metaContent, type PageLine, rankOf } from './page';
import type { Survey } from './survey';

const SEPARATOR = / [|•·»–—-] /;
/** A part of a page's title that only says what kind of page it is. */
const RUBRIC = /^(?:recipes?|recettes?|rezepte?|recetas?|ricett[ae]|receitas?|recept(?:en)?)$/i;
const CARD_TITLE =
  /recipe[\w-]{0,12}(?:name|title)(?![\w-])|(?:create|card)-title|(?:^| )(?:fn|ersname)(?: |$)/;
/** How far above its ingredients a recipe card has its name, and a post its title, in lines. */
const CARD_HEIGHT = 45;
const POST_HEIGHT = 2000;
const LONGEST_TITLE = 150;
/** What a heading must score to beat the title in the page's head. */
const STATED_POINTS = 2.2;

/** The share of the words of `text` that `other` has too. */
export function sharedWords(text: string, other: string): number {
  const [words, others] = [wordsOf(text), new Set(wordsOf(other))];
  return words.filter(word => others.has(word)).length / (words.length || 1);
}

/** The name of the recipe whose ingredients start at line `listStart`. */
export function findTitle(survey: Survey, listStart: number): string {
  const tab = survey.lines.find(line => line.element.tag === 'title')?.text ?? '';
  const shared = metaContent(survey, 'og:title') || tab;
  const site = metaContent(survey, 'og:site_name') ?? '';
  const stated =
    shared.split(SEPARATOR, 5).find(part => sharedWords(part, site) < 1 && !RUBRIC.test(part)) ?? '';

  function score(line: PageLine): number {
    const { element, index, text } = line;
    const isNear = index < listStart && listStart - index <= CARD_HEIGHT;
    const isInCard = isNear && CARD_TITLE.test(`${element.names} ${element.block?.names}`);
    if ((!element.heading && !isInCard) || text.length > LONGEST_TITLE) return 0;
    const { heading, facts, isFurniture, words } = survey.cluesOf(text);
    if (heading?.exact || heading?.kind === 'ingredients' || facts || (isFurniture && words.length < 3))
      return 0;
    const agreement = Math.min(sharedWords(text, `${shared} ${tab}`), sharedWords(stated, text) * 2);
    return weigh([
      [true, agreement * 2.5],
      [isInCard && !isFurniture && (agreement >= 0.3 || element.names.includes('name')), 4.5],
      [rankOf(line) === 1, 2],
      [isNear, 0.25],
      [index > listStart, -0.75],
      [line.isLink, -1],
      [sharedWords(text, site) === 1, -3],
      [survey.boxesOf(element).elsewhere, -1],
    ]);
  }

  let best = { text: stated, points: stated ? STATED_POINTS : 0 };
  for (const line of survey.lines.slice(Math.max(0, listStart - POST_HEIGHT), listStart + CARD_HEIGHT * 4)) {
    const points = score(line);
    if (points > best.points) best = { text: line.text, points };
  }
  return best.text;
}
