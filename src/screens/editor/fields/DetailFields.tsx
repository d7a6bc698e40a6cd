import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/molecules/Field';
import type { EditorValues } from '@/schemas/recipeForm';
import { space } from '@/styles/metrics';
import { t } from '@/translations';

const KEYPADS = { servings: 'decimal', prepMin: 'numeric', cookMin: 'numeric', sourceUrl: 'url' } as const;

function Detail({
  control,
  name,
}: {
  control: Control<EditorValues>;
  name: keyof typeof KEYPADS;
}): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Field
      ref={ref}
      label={t(`editor:${name}`)}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      inputMode={KEYPADS[name]}
      autoCapitalize="none"
      autoCorrect={false}
      containerStyle={styles.detail}
    />
  );
}

export function DetailFields({ control }: { control: Control<EditorValues> }): ReactElement {
  return (
    <View style={styles.details}>
      {(['prepMin', 'cookMin', 'servings', 'sourceUrl'] as const).map(name => (
        <Detail key={name} control={control} name={name} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  detail: { flexGrow: 1, flexBasis: 140 },
});
