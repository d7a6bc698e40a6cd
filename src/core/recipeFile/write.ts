import type { Recipe, Tag } from '../model';
import { entrySchema } from './entry';
import { FILE_LIMITS, FORMAT, VERSION } from './format';

/** Ratings are private: a file for someone else leaves them out. */
export type FilePurpose = 'export' | 'share';

export const FILE_OPENING = `{"format":"${FORMAT}","version":${VERSION},"recipes":[\n`;
export const BETWEEN_RECIPES = ',\n';
export const FILE_CLOSING = '\n]}\n';

/** A recipe as a file holds it, or null when the reader would refuse it. */
export function entryJson(
  recipe: Recipe,
  { tags, photo, purpose }: { tags: readonly Tag[]; photo: string | null; purpose: FilePurpose },
): string | null {
  const { saves, source, copyOf, ...fields } = recipe;
  const entry = {
    ...fields,
    rating: purpose === 'export' ? recipe.rating : undefined,
    tagIds: tags.map(tag => tag.id),
    tags: tags.map(({ name, color }) => ({ name, color })),
    ingredients: recipe.ingredients.map(({ id, recipeId, order, ...line }) => line),
    steps: recipe.steps.map(({ id, recipeId, order, ...line }) => line),
  };
  if (!entrySchema.safeParse(entry).success) return null;
  const json = JSON.stringify({ ...entry, photo: photo ?? undefined });
  return json.length > FILE_LIMITS.partLength ? null : json;
}
