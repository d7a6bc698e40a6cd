import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RecipeSummary } from '@/core/model';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { layout } from '@/styles/metrics';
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
  const { fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<RecipeSummary>>(null);
  const [width, setWidth] = useState(0);
  const narrowestTile = (width < 600 ? 148 : 220) * Math.max(1, fontScale * 0.8);
  const columns = Math.max(1, Math.floor((width - 2 * SIDE_PADDING) / narrowestTile));
  const open = (id: string, isLocked: boolean): void =>
    isLocked ? navigation.navigate('Premium', { recipeId: id }) : navigation.navigate('Recipe', { id });

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [listing]);

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <FlashList
          ref={list}
          data={recipes}
          numColumns={columns}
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the speed dial.
  content: { paddingHorizontal: SIDE_PADDING, paddingBottom: 88 },
});
