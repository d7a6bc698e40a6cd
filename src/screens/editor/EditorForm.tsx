import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/atomic/Hint';
import { IconAction } from '@/components/atomic/IconAction';
import { PillButton } from '@/components/atomic/PillButton';
import { QuestionDialog } from '@/components/dialogs/QuestionDialog';
import { WillLockNote } from '@/components/molecules/WillLockNote';
import { Page } from '@/components/templates/Page';
import type { Recipe } from '@/core/model';
import { contentOf, EMPTY_CONTENT, hasSameContent } from '@/core/recipes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecipeEditing } from '@/hooks/useRecipeEditing';
import { editorSchema, type EditorValues, fromEditorValues, toEditorValues } from '@/schemas/recipeForm';
import { newId } from '@/services/newId';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import { DraftAdvice } from './DraftAdvice';
import { DetailFields } from './fields/DetailFields';
import { LinesField } from './fields/LinesField';
import { NotesField } from './fields/NotesField';
import { PhotoField } from './fields/PhotoField';
import { RatingField } from './fields/RatingField';
import { TagPickerField } from './fields/TagPickerField';
import { TitleField } from './fields/TitleField';
import { SourceBeside } from './SourceBeside';
import { UnsavedWork } from './UnsavedWork';
import { useEditorExit } from './useEditorExit';
import { useSheetEditor } from './useSheetEditor';

function startingValues(opened: Recipe | null): EditorValues {
  const blankLines = { ingredients: [{ id: newId(), text: '' }], steps: [{ id: newId(), text: '' }] };
  return toEditorValues(opened ? contentOf(opened) : { ...EMPTY_CONTENT, ...blankLines });
}

export function EditorForm({ opened }: { opened: Recipe | null }): ReactElement {
  const navigation = useAppNavigation();
  const [defaultValues] = useState(() => startingValues(opened));
  const form = useForm<EditorValues>({ resolver: zodResolver(editorSchema), defaultValues });
  const { control, getValues } = form;
  const { change, undo, canUndo } = useSheetEditor(form);
  const { save, keep, discard, addPhoto } = useRecipeEditing(opened);
  const { isFinished, failure, submit, abandon } = useEditorExit(form, save);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const draft = opened?.status === 'draft' ? opened : null;
  const source = draft?.source ?? null;

  const discardAndClose = (): void => void discard().then(abandon);
  const cancel = (): void => {
    if (!draft) return navigation.goBack();
    const isAsImported = !draft.copyOf && draft.updatedAt === draft.createdAt;
    if (isAsImported && hasSameContent(draft, fromEditorValues(getValues()))) discardAndClose();
    else setIsAskingToDiscard(true);
  };

  return (
    <Page
      title={t(draft ? 'editor:review' : opened ? 'editor:editRecipe' : 'editor:newRecipe')}
      scrolls={false}
      actions={<IconAction icon="undo" label={t('editor:undo')} disabled={!canUndo} onPress={undo} />}
      footer={
        <>
          {failure && <Hint isError>{failure}</Hint>}
          <View style={layout.row}>
            <PillButton mode="outlined" label={t('common:cancel')} onPress={cancel} style={layout.fill} />
            <PillButton mode="contained" label={t('common:save')} onPress={submit} style={styles.save} />
          </View>
        </>
      }
    >
      <SourceBeside draft={draft}>
        {draft && <DraftAdvice draft={draft} />}
        {opened?.status !== 'active' && <WillLockNote adding={1} />}
        <TitleField control={control} change={change} autoFocus={!opened} />
        <PhotoField control={control} scans={source?.images ?? []} addPhoto={addPhoto} />
        <DetailFields control={control} />
        <LinesField
          list="ingredients"
          control={control}
          getValues={getValues}
          change={change}
          source={source}
        />
        <LinesField list="steps" control={control} getValues={getValues} change={change} source={source} />
        <NotesField control={control} change={change} />
        <TagPickerField control={control} />
        <RatingField control={control} />
      </SourceBeside>
      <UnsavedWork
        control={control}
        opened={opened ?? EMPTY_CONTENT}
        keep={draft ? keep : undefined}
        isFinished={isFinished}
      />
      {isAskingToDiscard && (
        <QuestionDialog
          title={t('editor:discardDraftTitle')}
          body={t('editor:discardDraftBody')}
          confirmLabel={t('editor:discard')}
          cancelLabel={t('editor:keepEditing')}
          onConfirm={discardAndClose}
          onClose={() => setIsAskingToDiscard(false)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  save: { flex: 2 },
});
