import type { RecipeSummary } from '@/core/model';
import { selectSummary } from '@/store/library/selectors';
import { useAppSelector } from './useStore';

/** What may be shown of a recipe even when it is locked. Undefined once it is deleted. */
export function useListRow(id: string): RecipeSummary | undefined {
  const recipe = useAppSelector(state => selectSummary(state, id));
  return recipe?.deleted ? undefined : recipe;
}
