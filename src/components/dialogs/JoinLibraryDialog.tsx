import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { useJoinLibrary } from '@/hooks/useLibraryKey';
import { joinFormSchema } from '@/schemas/joinForm';
import { t } from '@/translations';
import { PillButton } from '../atomic/PillButton';
import { Field } from '../molecules/Field';
import { DialogFrame } from './DialogFrame';

export function JoinLibraryDialog({ onClose }: { onClose(): void }): ReactElement {
  const join = useJoinLibrary();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { key: '' },
  });
  const { field, fieldState, formState } = useController({ control, name: 'key' });
  const submit = handleSubmit(async ({ key }) => {
    const message = await join(key);
    if (message) setError('key', { message });
    else onClose();
  });

  return (
    <DialogFrame
      title={t('sync:joinTitle')}
      onClose={onClose}
      actions={
        <>
          <PillButton label={t('common:cancel')} onPress={onClose} />
          <PillButton
            label={t('sync:join')}
            mode="contained"
            disabled={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="bodyLarge">{t('sync:joinBody')}</Text>
      <Field
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        label={t('sync:key')}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submit()}
        error={fieldState.error?.message}
      />
    </DialogFrame>
  );
}
