import type { RecipeSummary } from './model';

export const FREE_RECIPE_LIMIT = 40;

/** The one gate. Everything that hands out a recipe's content asks `isLocked` first. */
export interface Access {
  /** Saved recipes: neither drafts nor deleted. */
  savedCount: number;
  lockedCount: number;
  /** The least recent recipe that is still accessible, or null when nothing is locked. */
  lastAccessible: RecipeSummary | null;
  recipes: Readonly<Record<string, RecipeSummary>>;
}

export function isSaved(recipe: RecipeSummary): boolean {
  return recipe.status === 'active' && !recipe.deleted;
}

/** Most recently updated first; ties go to the later created, then to the lower id. */
export function compareRecency(a: RecipeSummary, b: RecipeSummary): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? -1 : 1;
  if (a.createdAt !== b.createdAt) return a.createdAt > b.createdAt ? -1 : 1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

/** One pass that keeps only the contenders for the 40 places, which is far cheaper than sorting the library. */
export function decideAccess(recipes: Access['recipes'], premium: boolean): Access {
  const saved = Object.values(recipes).filter(isSaved);
  const savedCount = saved.length;
  const lockedCount = premium ? 0 : Math.max(0, savedCount - FREE_RECIPE_LIMIT);
  if (lockedCount === 0) return { savedCount, lockedCount, lastAccessible: null, recipes };

  const contenders: RecipeSummary[] = [];
  const trimToLimit = (): RecipeSummary | null => {
    contenders.sort(compareRecency).length = FREE_RECIPE_LIMIT;
    return contenders.at(-1) ?? null;
  };
  let last: RecipeSummary | null = null;
  for (const recipe of saved) {
    if (last && compareRecency(recipe, last) > 0) continue;
    if (contenders.push(recipe) === 2 * FREE_RECIPE_LIMIT) last = trimToLimit();
  }
  return { savedCount, lockedCount, lastAccessible: trimToLimit(), recipes };
}

export function isLocked(access: Access, recipe: RecipeSummary): boolean {
  if (!access.lastAccessible) return false;
  // A conflicted copy holds its original's content, so it is locked along with it.
  const judged = recipe.status === 'draft' && recipe.copyOf ? access.recipes[recipe.copyOf] : recipe;
  return judged !== undefined && isSaved(judged) && compareRecency(judged, access.lastAccessible) > 0;
}

/** How many recipes lock when `adding` more are saved without premium. */
export function countNewlyLocked(savedCount: number, adding: number): number {
  return Math.max(0, Math.min(adding, savedCount + adding - FREE_RECIPE_LIMIT));
}
