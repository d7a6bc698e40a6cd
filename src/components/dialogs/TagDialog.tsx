import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '@/core/model';
import { leastUsedColor, TAG_COLORS } from '@/core/tags';
import { useTagEditing } from '@/hooks/useTagEditing';
import { useTagList } from '@/hooks/useTagList';
import { type TagForm, tagFormSchema } from '@/schemas/tagForm';
import { writeFailureText } from '@/store/failureText';
import { corner, layout, TAP_TARGET } from '@/styles/metrics';
import { t } from '@/translations';
import { Glyph } from '../atomic/Glyph';
import { PillButton } from '../atomic/PillButton';
import { Touchable } from '../atomic/Touchable';
import { Field } from '../molecules/Field';
import { DialogFrame } from './DialogFrame';

interface Props {
  /** Leave it out to create one. */
  tag?: Tag;
  onSaved?(id: string): void;
  onClose(): void;
}

export function TagDialog({ tag, onSaved, onClose }: Props): ReactElement {
  const tags = useTagList();
  const { save } = useTagEditing();
  const { control, handleSubmit, setError } = useForm<TagForm>({
    resolver: zodResolver(tagFormSchema(tags.filter(other => other.id !== tag?.id))),
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? leastUsedColor(tags) },
  });
  const { field: name, fieldState } = useController({ control, name: 'name' });
  const { field: color } = useController({ control, name: 'color' });
  const submit = handleSubmit(form =>
    save(tag, form).then(
      id => {
        onSaved?.(id);
        onClose();
      },
      (error: unknown) => setError('name', { message: writeFailureText(error) }),
    ),
  );

  return (
    <DialogFrame
      title={t(tag ? 'tags:edit' : 'tags:create')}
      onClose={onClose}
      actions={
        <>
          <PillButton label={t('common:cancel')} onPress={onClose} />
          <PillButton label={t('common:save')} mode="contained" onPress={submit} />
        </>
      }
    >
      <Field
        autoFocus
        label={t('tags:name')}
        value={name.value}
        onChangeText={name.onChange}
        onSubmitEditing={() => void submit()}
        error={fieldState.error?.message}
      />
      <View role="radiogroup" aria-label={t('tags:color')} style={layout.wrap}>
        {Object.entries(TAG_COLORS).map(([colorName, hex]) => (
          <Touchable
            key={hex}
            role="radio"
            aria-checked={hex === color.value}
            aria-label={t(`tags:colors.${colorName as keyof typeof TAG_COLORS}`)}
            onPress={() => color.onChange(hex)}
            style={[styles.swatch, { backgroundColor: hex }]}
          >
            {hex === color.value && <Glyph name="check-bold" size={22} color="white" />}
          </Touchable>
        ))}
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TAP_TARGET,
    height: TAP_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
