import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { PillButton } from '@/components/atomic/PillButton';
import { DeleteRecipesDialog } from '@/components/dialogs/DeleteRecipesDialog';
import { Callout } from '@/components/molecules/Callout';
import { FREE_RECIPE_LIMIT } from '@/core/access';
import { useAppNavigation, useGoToLibrary } from '@/hooks/useAppNavigation';
import { useIsLocked } from '@/hooks/useLibraryList';
import { useListRow } from '@/hooks/useListRow';
import { t } from '@/translations';

/** Names the locked recipe that the cook was after, and opens it as soon as it is free. */
export function LockMessage({ recipeId }: { recipeId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();
  const recipe = useListRow(recipeId);
  const isLocked = useIsLocked(recipeId);
  const shouldOpen = useIsFocused() && recipe !== undefined && !isLocked;
  const [isDeleting, setIsDeleting] = useState(false);

  useEffect(() => {
    if (shouldOpen) navigation.replace('Recipe', { id: recipeId });
  }, [navigation, shouldOpen, recipeId]);

  if (!recipe || !isLocked) return null;
  return (
    <Callout
      icon="lock"
      tone="problem"
      title={t('premium:lockedTitle', { title: recipe.title })}
      body={t('premium:lockedBody', { limit: FREE_RECIPE_LIMIT })}
    >
      <PillButton label={t('premium:deleteRecipe')} onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteRecipesDialog
          recipes={[recipe]}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => goToLibrary()}
        />
      )}
    </Callout>
  );
}
