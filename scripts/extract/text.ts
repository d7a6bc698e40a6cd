import { LONGEST_PASTED_TEXT, splitText } from '@/core/importing/text/splitRecipe';
import { type Extractor, readText, recipeRow } from './rows';

export const extract: Extractor = async path => {
  const text = await readText(path);
  if (!text.trim()) throw new Error('The text is empty.');
  if (text.length > LONGEST_PASTED_TEXT) {
    throw new Error(`The text is longer than ${LONGEST_PASTED_TEXT.toLocaleString('en')} characters.`);
  }
  const start = performance.now();
  const recipe = splitText(text);
  return [recipeRow(path, recipe, performance.now() - start)];
};
