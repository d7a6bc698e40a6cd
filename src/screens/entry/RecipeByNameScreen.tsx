import { useEffect, useEffectEvent } from 'react';
import { matchTitle } from '@/core/titleMatch';
import { useAppNavigation, useGoToLibrary, useRouteParams } from '@/hooks/useAppNavigation';
import { useSavedRecipes } from '@/hooks/useLibraryList';

/** Where "open a recipe" by voice arrives. It passes on an id only, so the Recipe screen's gate still decides. */
export function RecipeByNameScreen(): null {
  // A parameter that a link repeats arrives as a list.
  const name = String(useRouteParams<'RecipeByName'>()?.name ?? '');
  const recipes = useSavedRecipes();
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();

  const passOn = useEffectEvent(() => {
    const match = matchTitle(recipes, name);
    if (match) return navigation.replace('Recipe', { id: match.id });
    // Apart, because an editor underneath may refuse to close, and this blank screen must not stay.
    navigation.goBack();
    goToLibrary({ q: name });
  });
  useEffect(() => passOn(), []);
  return null;
}
