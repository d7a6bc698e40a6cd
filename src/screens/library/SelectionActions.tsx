import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/atomic/PillButton';
import { DeleteRecipesDialog } from '@/components/dialogs/DeleteRecipesDialog';
import { ShareDialog } from '@/components/dialogs/ShareDialog';
import type { RecipeSummary } from '@/core/model';
import { useRecipeExport } from '@/hooks/useRecipeExport';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';

export function SelectionActions({
  recipes,
  onDone,
}: {
  recipes: readonly RecipeSummary[];
  onDone(): void;
}): ReactElement {
  const exportRecipes = useRecipeExport();
  const [dialog, setDialog] = useState<'share' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const ids = recipes.map(recipe => recipe.id);
  const disabled = ids.length === 0;
  return (
    <View style={[layout.wrap, styles.actions]}>
      <PillButton
        icon="share-variant"
        label={t('library:share')}
        disabled={disabled}
        onPress={() => setDialog('share')}
      />
      <PillButton
        icon="file-export-outline"
        label={t('library:export')}
        disabled={disabled}
        onPress={() => exportRecipes(ids)}
      />
      <PillButton
        icon="delete-outline"
        label={t('common:delete')}
        disabled={disabled}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'share' && <ShareDialog ids={ids} onClose={close} />}
      {dialog === 'delete' && <DeleteRecipesDialog recipes={recipes} onClose={close} onDeleted={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-evenly', gap: 0 },
});
