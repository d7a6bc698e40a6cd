import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { layout, space } from '@/styles/metrics';

interface Props<Item> {
  items: readonly Item[];
  /** Scrolls away with the rows, which leaves them room on a small phone. */
  header: ReactNode;
  renderRow(item: Item, index: number): ReactElement;
}

/** A long list of ruled rows in the reading column. Rows are told apart by their place. */
export function ColumnList<Item>({ items, header, renderRow }: Props<Item>): ReactElement {
  const { colors } = useTheme();
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => (
        <View style={[layout.readingColumn, styles.sides]}>
          <View style={[styles.row, { borderColor: colors.outlineVariant }]}>{renderRow(item, index)}</View>
        </View>
      )}
      ListHeaderComponent={<View style={[layout.readingColumn, styles.header]}>{header}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      // Rows without controls give the keyboard no other way to scroll.
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  sides: { paddingHorizontal: space.l },
  header: { gap: space.s, padding: space.l, paddingBottom: space.s },
  row: { borderTopWidth: StyleSheet.hairlineWidth },
});
