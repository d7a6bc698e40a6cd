import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RecipeSummary } from '@/core/model';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsWide } from '@/hooks/useIsWide';
import { RAIL_WIDTH } from '@/styles/metrics';
import { DishTile } from './DishTile';

const SIDE_PADDING = 10;

interface Props {
  recipes: readonly RecipeSummary[];
  /** The list returns to its top whenever this changes. */
  listing: string;
  selectedIds: ReadonlySet<string> | null;
  onToggle(id: string): void;
  header: ReactElement;
  empty: ReactElement;
}

export function DishGrid({ recipes, listing, selectedIds, onToggle, header, empty }: Props): ReactElement {
  const navigation = useAppNavigation();
  const window = useWindowDimensions();
  const list = useRef<FlashListRef<RecipeSummary>>(null);
  const { left, right } = useSafeAreaInsets();
  // Worked out rather than measured, which would cost a frame at launch.
  const width = window.width - left - right - (useIsWide() ? RAIL_WIDTH : 0);
  const narrowestTile = (width < 600 ? 148 : 220) * Math.max(1, window.fontScale * 0.8);
  const columns = Math.max(1, Math.floor((width - 2 * SIDE_PADDING) / narrowestTile));
  const open = (id: string, isLocked: boolean): void =>
    isLocked ? navigation.navigate('Premium', { recipeId: id }) : navigation.navigate('Recipe', { id });

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listing]);

  return (
    <FlashList
      ref={list}
      data={recipes}
      numColumns={columns}
      drawDistance={200}
      keyExtractor={recipe => recipe.id}
      renderItem={({ item }) => (
        <DishTile
          recipe={item}
          width={(width - 2 * SIDE_PADDING) / columns}
          isSelected={selectedIds?.has(item.id)}
          onOpen={open}
          onToggle={onToggle}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the speed dial.
  content: { paddingHorizontal: SIDE_PADDING, paddingBottom: 88 },
});
