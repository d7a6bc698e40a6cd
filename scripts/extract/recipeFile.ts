import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { FileEntry } from '@/core/recipeFile/entry';
import { RecipeFileError } from '@/core/recipeFile/format';
import { type ByteSource, readRecipeFile } from '@/core/recipeFile/read';
import { describeFault } from '@/store/recipeFile/faultText';
import { type Extractor, recipeRow } from './rows';

export const extract: Extractor = async path => {
  const file: ByteSource = {
    size: (await stat(path)).size,
    async eachChunk(take) {
      for await (const bytes of createReadStream(path)) await take(bytes as Buffer);
    },
  };
  const recipes: FileEntry[] = [];
  const start = performance.now();
  try {
    await readRecipeFile(file, entries => recipes.push(...entries.map(entry => ({ ...entry, photo: null }))));
  } catch (error) {
    if (!(error instanceof RecipeFileError)) throw error;
    const { title, body } = describeFault(error.fault);
    throw new Error(`${title}. ${body}`);
  }
  const ms = (performance.now() - start) / recipes.length;
  return recipes.map(recipe => recipeRow(path, { ...recipe, imageUrl: null }, ms));
};
