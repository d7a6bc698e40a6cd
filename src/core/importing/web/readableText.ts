import { LONGEST_PASTED_TEXT } from '../text/splitRecipe';
import { lineCount, type PageLine } from './page/page';
import { parsePage } from './page/parsePage';
import { surveyPage } from './page/survey';

/** A box with more of the page's lines than this is the page itself, whatever its name says. */
const WHOLE_PAGE = 0.8;

/** The page's readable text, one block a line, without its menus, footer and comments. */
export function readableText(html: string): string {
  const survey = surveyPage(parsePage(html));
  function isContent({ element, text }: PageLine): boolean {
    const box = survey.boxesOf(element).elsewhere;
    if (!box) return text !== '';
    return box.tag !== 'nav' && box.tag !== 'title' && lineCount(box) > survey.lines.length * WHOLE_PAGE;
  }
  return survey.lines
    .filter(isContent)
    .map(line => line.text)
    .join('\n')
    .slice(0, LONGEST_PASTED_TEXT);
}
