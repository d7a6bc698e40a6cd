import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useAppNavigation, useGoToLibrary } from '@/hooks/useAppNavigation';
import type { Refusal } from '@/store/library/read';
import { t } from '@/translations';
import { PillButton } from '../atomic/PillButton';
import { EmptyState } from '../molecules/EmptyState';
import { Page } from './Page';

/** What a screen shows when the gate refuses its recipe: Premium if locked, Review if a draft, else why. */
export function RefusedRecipe({ id, refusal }: { id: string; refusal: Refusal }): ReactElement | null {
  const navigation = useAppNavigation();
  const goToLibrary = useGoToLibrary();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    if (refusal === 'locked') navigation.replace('Premium', { recipeId: id });
    if (refusal === 'draft') navigation.replace('Review', { id });
  }, [navigation, isFocused, id, refusal]);

  if (refusal === 'locked' || refusal === 'draft') return null;
  return (
    <Page title={t('library:recipe')}>
      <EmptyState
        icon="book-remove-outline"
        title={t(`library:${refusal}Title`)}
        body={t(`library:${refusal}Body`)}
      >
        <PillButton label={t('common:toLibrary')} mode="contained" onPress={() => goToLibrary()} />
      </EmptyState>
    </Page>
  );
}
