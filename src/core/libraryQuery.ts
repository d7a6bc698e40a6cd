import { type Access, isLocked } from './access';
import type { RecipeSummary } from './model';
import { foldForSearch } from './search';
import type { TagIndex } from './tags';

export const SORT_ORDERS = ['updated', 'title', 'rating'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface LibraryFilter {
  words: string;
  /** A recipe must carry all of them. */
  tagIds: readonly string[];
  onlyLocked: boolean;
}

export interface SearchContext {
  access: Access;
  tags: TagIndex;
  contentById: Readonly<Record<string, string>>;
}

const titleOrder = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });
const foldedTitles = new WeakMap<RecipeSummary, string>();

function foldedTitle(recipe: RecipeSummary): string {
  let folded = foldedTitles.get(recipe);
  if (folded === undefined) foldedTitles.set(recipe, (folded = foldForSearch(recipe.title)));
  return folded;
}

/** Equal titles or ratings keep the order of `byRecency`. */
export function sortRecipes(byRecency: readonly RecipeSummary[], order: SortOrder): readonly RecipeSummary[] {
  if (order === 'updated') return byRecency;
  return [...byRecency].sort((a, b) =>
    order === 'title' ? titleOrder.compare(a.title, b.title) : b.rating - a.rating,
  );
}

export function filterRecipes(
  recipes: readonly RecipeSummary[],
  { words, tagIds, onlyLocked }: LibraryFilter,
  { access, tags, contentById }: SearchContext,
): readonly RecipeSummary[] {
  const wanted = foldForSearch(words).trim();
  if (!wanted && tagIds.length === 0 && !onlyLocked) return recipes;
  return recipes.filter(recipe => {
    const locked = isLocked(access, recipe);
    if (onlyLocked && !locked) return false;
    if (!tagIds.every(id => recipe.tagIds.some(own => tags.byId.get(own)?.id === id))) return false;
    return foldedTitle(recipe).includes(wanted) || (!locked && !!contentById[recipe.id]?.includes(wanted));
  });
}
