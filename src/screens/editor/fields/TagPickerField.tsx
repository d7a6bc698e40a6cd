import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import { TagDialog } from '@/components/dialogs/TagDialog';
import { Section } from '@/components/molecules/Section';
import { useTagList, useTagsOf } from '@/hooks/useTagList';
import type { EditorValues } from '@/schemas/recipeForm';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';

export function TagPickerField({ control }: { control: Control<EditorValues> }): ReactElement {
  const { value, onChange } = useController({ control, name: 'tagIds' }).field;
  const tags = useTagList();
  const chosen = useTagsOf(value).map(tag => tag.id);
  const [isCreating, setIsCreating] = useState(false);
  const toggle = (id: string): void =>
    onChange(chosen.includes(id) ? chosen.filter(other => other !== id) : [...chosen, id]);
  return (
    <Section title={t('tags:title')}>
      <View style={[layout.wrap, styles.tags]}>
        {tags.map(({ id, name, color }) => (
          <ChoicePill
            key={id}
            label={name}
            color={color}
            checked={chosen.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <ChoicePill icon="plus" label={t('tags:create')} onPress={() => setIsCreating(true)} />
      </View>
      {isCreating && (
        <TagDialog onSaved={id => onChange([...chosen, id])} onClose={() => setIsCreating(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tags: { rowGap: 0 },
});
