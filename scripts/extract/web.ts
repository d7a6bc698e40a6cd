import { extractRecipe } from '@/core/importing/web/extractRecipe';
import { type Extractor, readText, recipeRow } from './rows';

export const extract: Extractor = async path => {
  const html = await readText(path);
  const start = performance.now();
  const recipe = extractRecipe(html);
  if (!recipe) throw new Error('No recipe found');
  return [recipeRow(path, recipe, performance.now() - start)];
};
