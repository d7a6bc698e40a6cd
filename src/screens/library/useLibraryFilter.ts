import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { LibraryFilter } from '@/core/libraryQuery';
import { useRouteParams } from '@/hooks/useAppNavigation';
import { useLibraryCounts } from '@/hooks/useLibraryList';
import { useTagsOf } from '@/hooks/useTagList';
import type { TabRoutes } from '@/schemas/routes';

const ADDRESS_DELAY_MS = 400;

export interface FilterControls {
  filter: LibraryFilter;
  setWords(words: string): void;
  toggleTag(id: string): void;
  toggleLocked(): void;
  clear(): void;
}

/** The search words follow the address (`/?q=`), and the address follows them once typing pauses. */
export function useLibraryFilter(): FilterControls {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Library'>>();
  const params = useRouteParams<'Library'>();
  const linked = String(params?.q ?? '');
  const [typed, setTyped] = useState({ words: linked, linked });
  if (typed.linked !== linked) setTyped({ words: linked, linked });
  const { words } = typed;
  const setWords = (next: string): void => setTyped({ words: next, linked });

  useEffect(() => {
    if (words === linked) return;
    const timer = setTimeout(() => navigation.setParams({ q: words || undefined }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, words, linked]);

  // A deleted tag, or the end of the lock, must not leave a filter that nothing on screen can turn off.
  const [chosenTagIds, setChosenTagIds] = useState<string[]>([]);
  const tagIds = useTagsOf(chosenTagIds).map(tag => tag.id);
  const onlyLocked = useLibraryCounts().locked > 0 && params?.show === 'locked';

  return {
    filter: { words, tagIds, onlyLocked },
    setWords,
    toggleTag: id =>
      setChosenTagIds(tagIds.includes(id) ? tagIds.filter(other => other !== id) : [...tagIds, id]),
    toggleLocked: () => navigation.setParams({ show: onlyLocked ? undefined : 'locked' }),
    clear() {
      setWords('');
      setChosenTagIds([]);
      navigation.setParams({ show: undefined });
    },
  };
}
