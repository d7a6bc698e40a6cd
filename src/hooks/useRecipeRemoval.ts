import { removeRecipes } from '@/store/library/write';
import { useWrite } from './useNotify';

/** Resolves to whether the recipes are gone. */
export function useRecipeRemoval(): (ids: readonly string[]) => Promise<boolean> {
  const write = useWrite();
  return async ids => (await write(dispatch => dispatch(removeRecipes(ids)).then(() => true))) ?? false;
}
