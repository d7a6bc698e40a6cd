import { splitLines } from '../text/splitRecipe';
import type { ImportedRecipe } from '../types';
import type { PrintedPage } from './types';

/** The draft that the pages of one recipe give, and their text in reading order. */
export function pagesToRecipe(pages: readonly PrintedPage[]): { recipe: ImportedRecipe; text: string } {
  const lines = pages.flatMap(page =>
    [...page.lines]
      .sort((a, b) => a.words[0]!.y - b.words[0]!.y)
      .map(line => ({ text: line.words.map(word => word.text).join(' ') })),
  );
  return { recipe: splitLines(lines), text: lines.map(line => line.text).join('\n') };
}
