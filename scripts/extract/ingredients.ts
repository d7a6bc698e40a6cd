import { parseIngredient } from '@/core/quantities/parseIngredient';
import { scaleLine, shownText } from '@/core/quantities/scale';
import { type Extractor, readLines } from './rows';

export const extract: Extractor = async (path, { times }) =>
  (await readLines(path)).map(text => {
    const { quantity, unit, item, parsed } = parseIngredient(text);
    const shown = times === undefined ? undefined : shownText(scaleLine(text, times));
    return { text, quantity, unit, item, parsed, shown };
  });
