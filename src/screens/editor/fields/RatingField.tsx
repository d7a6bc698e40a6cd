import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StarPicker } from '@/components/atomic/Stars';
import { Section } from '@/components/molecules/Section';
import type { EditorValues } from '@/schemas/recipeForm';
import { t } from '@/translations';

export function RatingField({ control }: { control: Control<EditorValues> }): ReactElement {
  const { value, onChange } = useController({ control, name: 'rating' }).field;
  return (
    <Section title={t('common:rating')}>
      <StarPicker rating={value} onChange={onChange} />
    </Section>
  );
}
