import { joinText } from '../text/rewrap';
import { splitLines } from '../text/splitRecipe';
import type { Doubt, ImportedRecipe, SourceLine } from '../types';
import { repairWords } from './amounts/repairs';
import { enclose } from './geometry';
import { readColumns } from './layout/columns';
import { levelPage } from './layout/level';
import { dropMargins, dropNoise } from './layout/margins';
import { findParagraphs, type Paragraph } from './layout/paragraphs';
import { bodySize, toPhrase } from './layout/phrases';
import { measureRows } from './layout/rows';
import { stitch } from './layout/stitch';
import { joinAmountColumns } from './layout/tables';
import { findLargestTitle, isLarge } from './layout/title';
import type { PrintedPage } from './types';

/** The crop shows the doubtful word and a few after it, so that the cook can tell which amount is meant. */
const WORDS_SHOWN = 3;

function doubtAbout(paragraph: Paragraph): Doubt | undefined {
  const words = paragraph.find(row => row.words.some(word => word.doubtful))?.words;
  if (!words) return undefined;
  const places = words.flatMap((word, i) => (word.doubtful ? i : []));
  const regions = words
    .slice(Math.max(0, places[0]! - 1), places.at(-1)! + WORDS_SHOWN)
    .map(word => word.region);
  const { left, top, right, bottom } = enclose(
    regions.map(({ x, y, width, height }) => ({ left: x, top: y, right: x + width, bottom: y + height })),
  );
  const region = { image: regions[0]!.image, x: left, y: top, width: right - left, height: bottom - top };
  return { reason: 'amount', region };
}

/** A book's own number for the recipe, as in "35—Fish Pie". */
const RECIPE_NUMBER = /^(?:No\. ?)?\d{1,4} ?(?:\.?—|\. ) ?(?=\p{Lu})/u;

function toSourceLines(paragraphs: Paragraph[], body: number): SourceLine[] {
  const title = findLargestTitle(paragraphs, body);
  // A motto or a sidebar may come before the title on the page.
  const ordered = title ? [title, ...paragraphs.filter(paragraph => paragraph !== title)] : paragraphs;
  return ordered.map((paragraph, i) => {
    const text = paragraph.map(row => row.text).reduce((before, after) => joinText(before, after));
    return {
      text: i === 0 && (title || !/\p{Ll}/u.test(text)) ? text.replace(RECIPE_NUMBER, '') : text,
      // The page's geometry has settled what wraps, so the splitter must not join more.
      gapBefore: true,
      emphasis: paragraph === title ? 'title' : isLarge(paragraph, body) ? 'heading' : undefined,
      doubt: doubtAbout(paragraph),
    };
  });
}

/** The draft that the pages of one recipe give, and their text in reading order. */
export function pagesToRecipe(pages: readonly PrintedPage[]): { recipe: ImportedRecipe; text: string } {
  const sheets = stitch(pages.map((page, image) => dropMargins(dropNoise(levelPage(page, image)), page)));
  const columns = sheets
    .flatMap(sheet => readColumns(joinAmountColumns(sheet)))
    .map(column => column.map(row => toPhrase(repairWords(row.words))));
  const body = bodySize(columns.flat());
  const lines = toSourceLines(findParagraphs(measureRows(columns), body), body);
  return { recipe: splitLines(lines), text: lines.map(line => line.text).join('\n') };
}
