import type { ReactElement } from 'react';
import { RefusedRecipe } from '@/components/templates/RefusedRecipe';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useRecipeToEdit } from '@/hooks/useRecipeEditing';
import { EditorForm } from './EditorForm';

function StoredRecipeEditor({ id }: { id: string }): ReactElement | null {
  const read = useRecipeToEdit(id);
  if (!read) return null;
  return read.recipe ? (
    <EditorForm key={id} opened={read.recipe} />
  ) : (
    <RefusedRecipe id={id} refusal={read.refusal} />
  );
}

/** One form for every way in: a new recipe, an import's draft, or a saved recipe. */
export function EditorScreen(): ReactElement {
  const id = useRouteParams<'Edit' | 'Manual'>()?.id;
  return id ? <StoredRecipeEditor id={id} /> : <EditorForm opened={null} />;
}
