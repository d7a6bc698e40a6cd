import { type ReactElement, useEffect, useState } from 'react';
import { IconAction } from '@/components/atomic/IconAction';
import { DeleteRecipesDialog } from '@/components/dialogs/DeleteRecipesDialog';
import { ShareDialog } from '@/components/dialogs/ShareDialog';
import { Page } from '@/components/templates/Page';
import { RefusedRecipe } from '@/components/templates/RefusedRecipe';
import type { Recipe } from '@/core/model';
import { useAppNavigation, useGoToLibrary, useRouteParams } from '@/hooks/useAppNavigation';
import { useCookingSession, useRating } from '@/hooks/useCooking';
import { useOpenRecipe } from '@/hooks/useOpenRecipe';
import { t } from '@/translations';
import { CookingBar } from './CookingBar';
import { RecipeColumns } from './RecipeColumns';
import { useKeysToResize } from './useResizeGestures';

function OpenRecipe({ recipe, isLocked }: { recipe: Recipe; isLocked: boolean }): ReactElement {
  const { id, title } = recipe;
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();
  const rate = useRating(id);
  const [dialog, setDialog] = useState<'share' | 'delete' | null>(null);
  useCookingSession(id);
  useKeysToResize();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // A recipe that has locked since it was opened can still be read, and nothing more.
  const unlessLocked = (action: () => void): void =>
    isLocked ? navigation.navigate('Premium', { recipeId: id }) : action();
  const actions = (
    <>
      <IconAction
        icon="share-variant"
        label={t('cooking:share')}
        onPress={() => unlessLocked(() => setDialog('share'))}
      />
      <IconAction
        icon="pencil"
        label={t('cooking:edit')}
        onPress={() => unlessLocked(() => navigation.navigate('Edit', { id }))}
      />
      <IconAction icon="delete-outline" label={t('common:delete')} onPress={() => setDialog('delete')} />
    </>
  );

  return (
    <Page scrolls={false} actions={actions} footer={<CookingBar />}>
      <RecipeColumns recipe={recipe} onRate={rating => unlessLocked(() => rate(rating))} />
      {dialog === 'share' && <ShareDialog ids={[id]} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <DeleteRecipesDialog
          recipes={[recipe]}
          onClose={() => setDialog(null)}
          onDeleted={() => goToLibrary()}
        />
      )}
    </Page>
  );
}

export function CookingScreen(): ReactElement {
  const { id } = useRouteParams<'Recipe'>();
  const { result, isLocked } = useOpenRecipe(id);
  if (!result) return <Page>{null}</Page>;
  if (result.refusal) return <RefusedRecipe id={id} refusal={result.refusal} />;
  return <OpenRecipe key={result.recipe.id} recipe={result.recipe} isLocked={isLocked} />;
}
