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

/** `savedByRecency` is every saved recipe of `recipes`, in `compareRecency` order. */
export function decideAccess(
  recipes: Access['recipes'],
  savedByRecency: readonly RecipeSummary[],
  premium: boolean,
): Access {
  const savedCount = savedByRecency.length;
  const lockedCount = premium ? 0 : Math.max(0, savedCount - FREE_RECIPE_LIMIT);
  const lastAccessible = lockedCount > 0 ? (savedByRecency[FREE_RECIPE_LIMIT - 1] ?? null) : null;
  return { savedCount, lockedCount, lastAccessible, recipes };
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
