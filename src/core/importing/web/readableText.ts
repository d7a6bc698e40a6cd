import { LONGEST_PASTED_TEXT } from '../text/splitRecipe';
import { lineCount, type PageLine, parsePage } from './page';
import { enclosing, type Survey, surveyPage } from './survey';

/** The page's lines without its menus, footer and comments. A box that holds most of the page is misnamed, and stays. */
export function contentLines(survey: Survey): PageLine[] {
  return survey.lines.filter(({ element, text }) => {
    const box = enclosing(survey, element, 'elsewhere');
    return (
      text &&
      element.tag !== 'title' &&
      !(box && (box.tag === 'nav' || lineCount(box) * 1.25 < survey.lines.length))
    );
  });
}

/** The page's readable text, one block a line. */
export function readableText(html: string): string {
  const lines = contentLines(surveyPage(parsePage(html)));
  return lines
    .map(line => line.text)
    .join('\n')
    .slice(0, LONGEST_PASTED_TEXT);
}
