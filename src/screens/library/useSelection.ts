import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { RecipeSummary } from '@/core/model';
import { useSavedRecipes } from '@/hooks/useLibraryList';

interface Selection {
  /** Null outside multi-select. */
  selectedIds: ReadonlySet<string> | null;
  recipes: RecipeSummary[];
  add(ids: string[]): void;
  toggle(id: string): void;
  end(): void;
}

/** A selection outlives searches and filters, so that it can be gathered from several. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const saved = useSavedRecipes();
  const takesBack = useIsFocused() && selectedIds !== null && Platform.OS === 'android';

  useEffect(() => {
    if (!takesBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelectedIds(null);
      return true;
    });
    return () => subscription.remove();
  }, [takesBack]);

  return {
    selectedIds,
    recipes: selectedIds ? saved.filter(recipe => selectedIds.has(recipe.id)) : [],
    add: ids => setSelectedIds(current => new Set([...(current ?? []), ...ids])),
    toggle: id =>
      setSelectedIds(current => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    end: () => setSelectedIds(null),
  };
}
