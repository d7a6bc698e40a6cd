import { z } from 'zod';
import type { Recipe, RecipeSummary, Tag } from '@/core/model';
import { summaryOf } from '@/core/recipes';
import { searchableContent } from '@/core/search';
import type { Reader, Table, Transaction } from './database.types';

// `recipes` holds each whole recipe. `summaries` and `searchText` are derived from it in the same
// transaction, so that the Library opens without reading every line of every recipe.

const line = z.object({ id: z.string(), text: z.string() });
const recipeContent = z.object({ notes: z.string(), ingredients: z.array(line), steps: z.array(line) });

// Checked by hand: this runs for every recipe at launch.
function isSummary(value: Partial<RecipeSummary>): boolean {
  const texts = [value.id, value.title, value.status, value.createdAt, value.updatedAt];
  return texts.every(text => typeof text === 'string') && Array.isArray(value.tagIds);
}

function isRecipe(value: Partial<Recipe>): boolean {
  return isSummary(value) && !!value.saves && recipeContent.safeParse(value).success;
}

function isTag(value: Partial<Tag>): boolean {
  return [value.id, value.name, value.color, value.updatedAt].every(text => typeof text === 'string');
}

/** Undefined for a missing or a damaged value. A damaged one stays in storage as it is. */
function decode<T>(json: string | undefined, isSound: (value: T) => boolean): T | undefined {
  try {
    const value = JSON.parse(json ?? '') as T;
    return isSound(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

async function readMany<T>(
  reader: Reader,
  table: Table,
  keys: readonly string[],
  isSound: (value: T) => boolean,
): Promise<(T | undefined)[]> {
  return (await reader.get(table, keys)).map(json => decode(json, isSound));
}

export function readRecipes(reader: Reader, ids: readonly string[]): Promise<(Recipe | undefined)[]> {
  return readMany<Recipe>(reader, 'recipes', ids, isRecipe);
}

export function readSummaries(
  reader: Reader,
  ids: readonly string[],
): Promise<(RecipeSummary | undefined)[]> {
  return readMany<RecipeSummary>(reader, 'summaries', ids, isSummary);
}

/** A damaged list row is made again from its recipe. `damaged` counts those whose recipe is damaged too. */
export async function readAllSummaries(
  reader: Reader,
): Promise<{ summaries: RecipeSummary[]; damaged: number }> {
  const rows = await reader.values('summaries');
  const summaries = rows.map(json => decode<RecipeSummary>(json, isSummary)).filter(row => row !== undefined);
  if (summaries.length === rows.length) return { summaries, damaged: 0 };

  const unreadable = (await reader.entries('summaries'))
    .filter(([, json]) => !decode(json, isSummary))
    .map(([id]) => id);
  const recovered = (await readRecipes(reader, unreadable)).filter(recipe => recipe !== undefined);
  return {
    summaries: [...summaries, ...recovered.map(summaryOf)],
    damaged: unreadable.length - recovered.length,
  };
}

export async function readAllTags(reader: Reader): Promise<Tag[]> {
  return (await reader.entries('tags')).flatMap(([, json]) => decode<Tag>(json, isTag) ?? []);
}

/** Returns the recipe's search text. */
export function writeRecipe(transaction: Transaction, recipe: Recipe): string {
  const searchText = searchableContent(recipe);
  transaction.put('recipes', recipe.id, JSON.stringify(recipe));
  transaction.put('summaries', recipe.id, JSON.stringify(summaryOf(recipe)));
  transaction.put('searchText', recipe.id, searchText);
  return searchText;
}

export function eraseRecipe(transaction: Transaction, id: string): void {
  for (const table of ['recipes', 'summaries', 'searchText'] as const) transaction.remove(table, id);
}

export function writeTag(transaction: Transaction, tag: Tag): void {
  transaction.put('tags', tag.id, JSON.stringify(tag));
}

/** A small named value that must change together with records, such as the sync cursor. */
export async function readMeta<T>(reader: Reader, key: string, schema: z.ZodType<T>): Promise<T | undefined> {
  const [value] = await readMany<unknown>(reader, 'meta', [key], () => true);
  return schema.safeParse(value).data;
}

export function writeMeta(transaction: Transaction, key: string, value: unknown): void {
  transaction.put('meta', key, JSON.stringify(value));
}
