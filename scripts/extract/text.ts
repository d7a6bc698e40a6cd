import { splitText } from '@/core/importing/text/splitRecipe';
import { type Extractor, readText, recipeRow } from './rows';

export const extract: Extractor = async path => {
  const text = await readText(path);
  const start = performance.now();
  const recipe = splitText(text);
  return [recipeRow(path, recipe, performance.now() - start)];
};
