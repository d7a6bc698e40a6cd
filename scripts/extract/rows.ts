import { readFile } from 'node:fs/promises';
import { decodeBuffer } from 'encoding-sniffer';
import type { ImportedRecipe } from '@/core/importing/types';

/** Gives the rows to print for one path. A rejection is printed as `{path, error}`. */
export type Extractor = (path: string, options: { times?: number }) => Promise<object[]>;

export async function readText(path: string): Promise<string> {
  return decodeBuffer(await readFile(path), { defaultEncoding: 'utf-8' });
}

export async function readLines(path: string): Promise<string[]> {
  return (await readText(path)).split(/\r\n?|\n/).filter(line => line.trim());
}

export function recipeRow(path: string, recipe: Omit<ImportedRecipe, 'sourceUrl'>, ms: number): object {
  const { title, servings, prepMin, cookMin, notes, imageUrl } = recipe;
  const [ingredients, steps] = [recipe.ingredients, recipe.steps].map(lines => lines.map(line => line.text));
  return { path, title, ingredients, steps, servings, prepMin, cookMin, notes, imageUrl, ms };
}
