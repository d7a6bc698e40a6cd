import type { RecipeSummary } from '@/core/model';
import { acceptDrafts } from '@/store/library/drafts';
import { selectDrafts } from '@/store/library/selectors';
import { t } from '@/translations';
import { useNotify, useWrite } from './useNotify';
import { useAppSelector } from './useStore';

export function useDrafts(): readonly RecipeSummary[] {
  return useAppSelector(selectDrafts);
}

/** Saves drafts as they are, and says how many. */
export function useDraftAcceptance(): (ids: readonly string[]) => Promise<void> {
  const write = useWrite();
  const notify = useNotify();
  return async ids => {
    const count = await write(acceptDrafts(ids));
    if (count !== undefined) notify(t('editor:saved', { count }));
  };
}
