import { type ReactElement, useState } from 'react';
import { useSavedRecipes } from '@/hooks/useLibraryList';
import { useRecipeExport } from '@/hooks/useRecipeExport';
import { t } from '@/translations';
import { PillButton } from '../atomic/PillButton';
import { WillLockDialog } from '../dialogs/WillLockDialog';

/** What a cook can do about recipes that are due to lock, while premium lasts. */
export function WillLockActions(): ReactElement {
  const recipes = useSavedRecipes();
  const exportRecipes = useRecipeExport();
  const [isListing, setIsListing] = useState(false);
  return (
    <>
      <PillButton label={t('premium:seeWhich')} onPress={() => setIsListing(true)} />
      <PillButton
        label={t('premium:exportEverything')}
        onPress={() => exportRecipes(recipes.map(({ id }) => id))}
      />
      {isListing && <WillLockDialog onClose={() => setIsListing(false)} />}
    </>
  );
}
