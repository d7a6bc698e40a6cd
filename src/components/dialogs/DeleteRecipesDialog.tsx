import type { ReactElement } from 'react';
import type { RecipeSummary } from '@/core/model';
import { useRecipeRemoval } from '@/hooks/useRecipeRemoval';
import { t } from '@/translations';
import { QuestionDialog } from './QuestionDialog';

interface Props {
  recipes: readonly Pick<RecipeSummary, 'id' | 'title'>[];
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteRecipesDialog({ recipes, onClose, onDeleted }: Props): ReactElement {
  const remove = useRecipeRemoval();
  const words = { count: recipes.length, title: recipes[0]?.title || t('common:untitled') };
  return (
    <QuestionDialog
      title={t('library:deleteTitle', words)}
      body={t('library:deleteBody', words)}
      confirmLabel={t('common:delete')}
      onClose={onClose}
      onConfirm={async () => (await remove(recipes.map(recipe => recipe.id))) && onDeleted?.()}
    />
  );
}
