import { type ReactElement, useState } from 'react';
import { Hint } from '@/components/atomic/Hint';
import { ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { useLibraryCounts, useSavedRecipes } from '@/hooks/useLibraryList';
import { useRecipeExport } from '@/hooks/useRecipeExport';
import { t } from '@/translations';

export function ExportSection(): ReactElement {
  const recipes = useSavedRecipes();
  const { saved, locked } = useLibraryCounts();
  const exportRecipes = useRecipeExport();
  const [isBusy, setIsBusy] = useState(false);
  const exportAll = async (): Promise<void> => {
    setIsBusy(true);
    await exportRecipes(recipes.map(recipe => recipe.id));
    setIsBusy(false);
  };
  const contents =
    saved === 0 ? t('sharing:nothingToExport') : t('sharing:exportDetail', { count: saved - locked });
  return (
    <Section title={t('sharing:exportTitle')}>
      <ListRow
        icon="file-export-outline"
        title={t('sharing:exportLibrary')}
        detail={isBusy ? t('sharing:exporting') : contents}
        disabled={saved === 0}
        onPress={() => void exportAll()}
      />
      {locked > 0 && <Hint>{t('sharing:lockedStayOut', { count: locked })}</Hint>}
    </Section>
  );
}
