import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { QuestionDialog } from '@/components/dialogs/QuestionDialog';
import { hasSameContent, type RecipeContent } from '@/core/recipes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type EditorValues, fromEditorValues } from '@/schemas/recipeForm';
import { t } from '@/translations';

const AUTOSAVE_DELAY_MS = 300;

interface Props {
  control: Control<EditorValues>;
  opened: RecipeContent;
  /** Given for a draft, which is stored as the cook works. */
  keep?(content: RecipeContent): Promise<boolean>;
  /** Set once the editor has saved or discarded, and may close. */
  isFinished: RefObject<boolean>;
}

/** Sees that no edit is lost by accident: it keeps a draft's, and asks before any other is left behind. */
export function UnsavedWork({ control, opened, keep, isFinished }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const content = fromEditorValues(useWatch({ control }) as EditorValues);
  const [stored, setStored] = useState(opened);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const isUnsaved = !hasSameContent(content, stored);

  const store = async (): Promise<boolean> => {
    const isKept = (await keep?.(content)) ?? false;
    if (isKept) setStored(content);
    return isKept;
  };
  const storeLatest = useEffectEvent(store);
  useEffect(() => {
    if (!isUnsaved) return;
    const timer = setTimeout(() => void storeLatest(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isUnsaved, content]);

  usePreventRemove(isUnsaved, ({ data: { action } }) => {
    if (isFinished.current) navigation.dispatch(action);
    else void store().then(isKept => (isKept ? navigation.dispatch(action) : setLeaving(action)));
  });

  useEffect(() => {
    if (!isUnsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isUnsaved]);

  return (
    leaving && (
      <QuestionDialog
        title={t('editor:discardTitle')}
        body={t('editor:discardBody')}
        confirmLabel={t('editor:discard')}
        cancelLabel={t('editor:keepEditing')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
