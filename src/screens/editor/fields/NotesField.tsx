import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { DialogFrame } from '@/components/dialogs/DialogFrame';
import { Section } from '@/components/molecules/Section';
import { moveFromNotes } from '@/core/lineRepairs';
import type { EditorValues } from '@/schemas/recipeForm';
import { newId } from '@/services/newId';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';
import type { ChangeSheet } from '../useSheetEditor';
import { GrowingInput } from './GrowingInput';

const MOST_OFFERED_LINES = 200;

function MoveFromNotesDialog({
  notes,
  change,
  onClose,
}: {
  notes: string;
  change: ChangeSheet;
  onClose(): void;
}): ReactElement {
  return (
    <DialogFrame
      title={t('editor:moveFromNotes')}
      onClose={onClose}
      actions={<PillButton label={t('common:close')} onPress={onClose} />}
    >
      {notes.split('\n', MOST_OFFERED_LINES).map(
        (line, index) =>
          line.trim() !== '' && (
            <View key={index} role="group" aria-label={line}>
              <Text variant="bodyLarge" numberOfLines={3}>
                {line}
              </Text>
              <View style={layout.wrap}>
                {(['ingredients', 'steps'] as const).map(list => (
                  <ChoicePill
                    key={list}
                    icon="arrow-right"
                    label={t(`editor:${list}.title`)}
                    accessibleName={t(`editor:${list}.moveHere`)}
                    onPress={() => change(sheet => moveFromNotes(sheet, index, list, newId()))}
                  />
                ))}
              </View>
            </View>
          ),
      )}
    </DialogFrame>
  );
}

export function NotesField({
  control,
  change,
}: {
  control: Control<EditorValues>;
  change: ChangeSheet;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: 'notes' });
  const notes = field.value;
  const [isMoving, setIsMoving] = useState(false);
  return (
    <Section title={t('editor:notes')}>
      <View style={layout.row}>
        <GrowingInput
          aria-label={t('editor:notes')}
          value={notes}
          onChangeText={text => change(sheet => ({ ...sheet, notes: text }), 'notes')}
          style={styles.notes}
        />
      </View>
      {fieldState.error && <Hint isError>{fieldState.error.message}</Hint>}
      {notes.trim() !== '' && (
        <View style={layout.row}>
          <ChoicePill
            icon="playlist-plus"
            label={t('editor:moveFromNotes')}
            onPress={() => setIsMoving(true)}
          />
        </View>
      )}
      {isMoving && <MoveFromNotesDialog notes={notes} change={change} onClose={() => setIsMoving(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  notes: { minHeight: 88 },
});
