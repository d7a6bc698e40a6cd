import { CommonActions } from '@react-navigation/native';
import { type RefObject, useRef, useState } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import type { RecipeContent } from '@/core/recipes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNotify } from '@/hooks/useNotify';
import { type EditorValues, fromEditorValues } from '@/schemas/recipeForm';
import { writeFailureText } from '@/store/failureText';
import type { SaveOutcome } from '@/store/library/write';
import { t } from '@/translations';

interface EditorExit {
  isFinished: RefObject<boolean>;
  failure: string | null;
  submit(): Promise<void>;
  /** Closes without asking. */
  abandon(): void;
}

function firstProblem(errors: FieldErrors<EditorValues>): string {
  const named =
    (['title', 'sourceUrl', 'servings', 'prepMin', 'cookMin', 'notes', 'ingredients', 'steps'] as const).find(
      name => errors[name],
    ) ?? 'title';
  const field =
    named === 'ingredients' || named === 'steps' ? t(`editor:${named}.title`) : t(`editor:${named}`);
  return t('editor:checkFields', { field, problem: errors[named]?.message ?? '' });
}

export function useEditorExit(
  form: UseFormReturn<EditorValues>,
  save: (content: RecipeContent) => Promise<SaveOutcome>,
): EditorExit {
  const navigation = useAppNavigation();
  const notify = useNotify();
  const isFinished = useRef(false);
  const isSaving = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

  // Back from the saved recipe leads to the Library or To review, never to a spent import screen.
  const showRecipe = (id: string): void => {
    const { routes } = navigation.getState();
    const beneath = routes.at(-2);
    if (beneath?.name === 'Recipe' && (beneath.params as { id: string }).id === id)
      return navigation.goBack();
    const kept = routes.filter(route => route.name === 'Home' || route.name === 'Drafts');
    const library = kept.map(route =>
      route.name === 'Home' ? { ...route, params: { screen: 'Library' } } : route,
    );
    navigation.dispatch(
      CommonActions.reset({
        index: kept.length,
        routes: [...library, { name: 'Recipe', params: { id } }],
      } as never),
    );
  };
  const store = (values: EditorValues): Promise<void> =>
    save(fromEditorValues(values)).then(
      ({ id, keptOtherVersion }) => {
        isFinished.current = true;
        if (keptOtherVersion) notify(t('editor:keptOtherVersion'));
        showRecipe(id);
      },
      (error: unknown) => setFailure(writeFailureText(error)),
    );

  return {
    isFinished,
    failure,
    async submit() {
      // A double tap must not save a new recipe twice.
      if (isSaving.current || isFinished.current) return;
      isSaving.current = true;
      await form.handleSubmit(store, errors => setFailure(firstProblem(errors)))();
      isSaving.current = false;
    },
    abandon() {
      isFinished.current = true;
      navigation.goBack();
    },
  };
}
