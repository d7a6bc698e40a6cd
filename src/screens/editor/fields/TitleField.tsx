import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Field } from '@/components/molecules/Field';
import type { EditorValues } from '@/schemas/recipeForm';
import { t } from '@/translations';
import type { ChangeSheet } from '../useSheetEditor';

interface Props {
  control: Control<EditorValues>;
  change: ChangeSheet;
  autoFocus: boolean;
}

export function TitleField({ control, change, autoFocus }: Props): ReactElement {
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value } = field;
  return (
    <Field
      ref={ref}
      label={t('editor:title')}
      autoFocus={autoFocus}
      value={value}
      onChangeText={title => change(sheet => ({ ...sheet, title }), 'title')}
      error={fieldState.error?.message}
    />
  );
}
