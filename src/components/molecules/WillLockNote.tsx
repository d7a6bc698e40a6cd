import type { ReactElement } from 'react';
import { countNewlyLocked, FREE_RECIPE_LIMIT } from '@/core/access';
import { useSavedRecipes } from '@/hooks/useLibraryList';
import { usePlan } from '@/hooks/usePlan';
import { t } from '@/translations';
import { Callout } from './Callout';

/** Says beforehand what will lock when `adding` more recipes are saved, or nothing when none will. */
export function WillLockNote({ adding }: { adding: number }): ReactElement | null {
  const { phase } = usePlan();
  const saved = useSavedRecipes();
  const count = phase === 'ended' ? countNewlyLocked(saved.length, adding) : 0;
  if (count === 0) return null;

  const onlyOne = count === 1 ? saved[FREE_RECIPE_LIMIT - adding] : undefined;
  const ownCount = adding - FREE_RECIPE_LIMIT;
  const body = t('premium:savingLocksBody', { limit: FREE_RECIPE_LIMIT });
  return (
    <Callout
      icon="lock-clock"
      title={
        onlyOne
          ? t('premium:savingLocksOne', { title: onlyOne.title })
          : t('premium:willLockTitle', { count })
      }
      body={ownCount > 0 ? `${t('premium:savingLocksOwn', { count: ownCount })} ${body}` : body}
    />
  );
}
