import type { LibraryFilter, SortOrder } from '@/core/libraryQuery';
import type { RecipeSummary } from '@/core/model';
import {
  selectAccess,
  selectDrafts,
  selectIsLocked,
  selectListedRecipes,
  selectSavedRecipes,
} from '@/store/library/selectors';
import { changeSetting } from '@/store/settings/thunks';
import { useAppDispatch, useAppSelector } from './useStore';

export function useListedRecipes(filter: LibraryFilter): {
  recipes: readonly RecipeSummary[];
  isSearching: boolean;
} {
  return {
    recipes: useAppSelector(state => selectListedRecipes(state, filter)),
    isSearching: useAppSelector(state => filter.words.trim() !== '' && !state.library.isSearchReady),
  };
}

export function useLibraryCounts(): Record<'saved' | 'locked' | 'drafts' | 'damaged', number> {
  return {
    saved: useAppSelector(state => selectAccess(state).savedCount),
    locked: useAppSelector(state => selectAccess(state).lockedCount),
    drafts: useAppSelector(state => selectDrafts(state).length),
    damaged: useAppSelector(state => state.library.damagedCount),
  };
}

export function useIsLocked(id: string): boolean {
  return useAppSelector(state => selectIsLocked(state, id));
}

export function useSortOrder(): [SortOrder, (order: SortOrder) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.settings.sortOrder),
    order => void dispatch(changeSetting('sortOrder', order)),
  ];
}

/** Every saved recipe's list row, locked or not, most recent first. */
export function useSavedRecipes(): readonly RecipeSummary[] {
  return useAppSelector(selectSavedRecipes);
}
