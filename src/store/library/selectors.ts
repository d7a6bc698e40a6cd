import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { compareRecency, decideAccess, isLocked, isSaved } from '@/core/access';
import { filterRecipes, type LibraryFilter, sortRecipes } from '@/core/libraryQuery';
import { pageKey } from '@/core/links';
import type { RecipeSummary } from '@/core/model';
import { indexTags, resolveTags } from '@/core/tags';
import { selectIsPremium } from '../entitlement/selectors';
import type { RootState } from '../types';

const selectRecipeTable = (state: RootState): Record<string, RecipeSummary> => state.library.recipes;

export const selectSummary = (state: RootState, id: string): RecipeSummary | undefined =>
  Object.hasOwn(state.library.recipes, id) ? state.library.recipes[id] : undefined;

/** Every saved recipe, locked or not, most recent first. */
export const selectSavedRecipes = createSelector([selectRecipeTable], recipes =>
  Object.values(recipes).filter(isSaved).sort(compareRecency),
);

export const selectDrafts = createSelector([selectRecipeTable], recipes =>
  Object.values(recipes)
    .filter(recipe => recipe.status === 'draft')
    .sort(compareRecency),
);

export const selectAccess = createSelector([selectRecipeTable, selectIsPremium], decideAccess);

export function selectIsLocked(state: RootState, id: string): boolean {
  const recipe = selectSummary(state, id);
  return recipe !== undefined && isLocked(selectAccess(state), recipe);
}

export const selectTagIndex = createSelector([(state: RootState) => state.library.tags], tags =>
  indexTags(Object.values(tags)),
);

const selectSortedRecipes = createSelector(
  [selectSavedRecipes, (state: RootState) => state.settings.sortOrder],
  sortRecipes,
);

export const selectListedRecipes = createSelector(
  [
    selectSortedRecipes,
    (_state: RootState, filter: LibraryFilter) => filter,
    selectAccess,
    selectTagIndex,
    (state: RootState) => state.library.searchText,
  ],
  (recipes, filter, access, tags, contentById) =>
    filterRecipes(recipes, filter, { access, tags, contentById }),
  { memoize: lruMemoize },
);

/** Saved recipes and drafts by the `pageKey` of their source. */
export const selectRecipesByPage = createSelector([selectRecipeTable], recipes => {
  const byPage = new Map<string, RecipeSummary>();
  for (const recipe of Object.values(recipes)) {
    if (recipe.sourceUrl && !recipe.deleted) byPage.set(pageKey(recipe.sourceUrl), recipe);
  }
  return byPage;
});

/** How many saved recipes carry each tag, by tag id. */
export const selectTagUses = createSelector([selectSavedRecipes, selectTagIndex], (recipes, tags) => {
  const uses = new Map<string, number>();
  for (const { id } of recipes.flatMap(recipe => resolveTags(tags, recipe.tagIds)))
    uses.set(id, (uses.get(id) ?? 0) + 1);
  return uses;
});
