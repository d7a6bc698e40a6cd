import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChoicePill } from '@/components/atomic/ChoicePill';
import { PillButton } from '@/components/atomic/PillButton';
import { DialogFrame } from '@/components/dialogs/DialogFrame';
import { ListRow } from '@/components/molecules/ListRow';
import { SORT_ORDERS } from '@/core/libraryQuery';
import { useIsWide } from '@/hooks/useIsWide';
import { useLibraryCounts, useSortOrder } from '@/hooks/useLibraryList';
import { useTagList } from '@/hooks/useTagList';
import { space } from '@/styles/metrics';
import { t } from '@/translations';
import type { FilterControls } from './useLibraryFilter';

function SortPill(): ReactElement {
  const [order, setOrder] = useSortOrder();
  const [isChoosing, setIsChoosing] = useState(false);
  const close = (): void => setIsChoosing(false);
  return (
    <>
      <ChoicePill
        icon="sort"
        label={t(`library:order.${order}`)}
        accessibleName={t('library:sortedBy', { order: t(`library:order.${order}`) })}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <DialogFrame
          title={t('library:sortBy')}
          onClose={close}
          actions={<PillButton label={t('common:cancel')} onPress={close} />}
        >
          <View role="radiogroup" aria-label={t('library:sortBy')}>
            {SORT_ORDERS.map(option => (
              <ListRow
                key={option}
                role="radio"
                title={t(`library:order.${option}`)}
                checked={option === order}
                onPress={() => {
                  setOrder(option);
                  close();
                }}
              />
            ))}
          </View>
        </DialogFrame>
      )}
    </>
  );
}

export function FilterRow({ filter, toggleTag, toggleLocked }: FilterControls): ReactElement {
  const tags = useTagList();
  const { locked } = useLibraryCounts();
  return (
    // A mouse cannot swipe, so wide windows show the scroll bar.
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={useIsWide()}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      <SortPill />
      {locked > 0 && (
        <ChoicePill
          icon="lock-outline"
          label={t('library:locked')}
          checked={filter.onlyLocked}
          onPress={toggleLocked}
        />
      )}
      {tags.map(({ id, name, color }) => (
        <ChoicePill
          key={id}
          label={name}
          color={color}
          checked={filter.tagIds.includes(id)}
          onPress={() => toggleTag(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.xs },
});
