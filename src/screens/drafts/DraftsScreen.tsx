import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '@/components/atomic/IconAction';
import { PillButton } from '@/components/atomic/PillButton';
import { DeleteRecipesDialog } from '@/components/dialogs/DeleteRecipesDialog';
import { DishPicture } from '@/components/molecules/DishPicture';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { WillLockNote } from '@/components/molecules/WillLockNote';
import { Page } from '@/components/templates/Page';
import { siteName } from '@/core/links';
import type { RecipeSummary } from '@/core/model';
import { useAppNavigation, useGoToLibrary } from '@/hooks/useAppNavigation';
import { useDraftAcceptance, useDrafts } from '@/hooks/useDrafts';
import { useIsLocked } from '@/hooks/useLibraryList';
import { corner, layout, space } from '@/styles/metrics';
import { t } from '@/translations';

// A conflicted copy is a second version of a recipe, so saving it is a decision of its own.
const savesUnseen = (draft: RecipeSummary): boolean => draft.title !== '' && !draft.copyOf;

function DraftRow({
  draft,
  onDiscard,
}: {
  draft: RecipeSummary;
  onDiscard(draft: RecipeSummary): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const accept = useDraftAcceptance();
  const { id, copyOf, sourceUrl, photoPath } = draft;
  const isLocked = useIsLocked(id);
  const title = draft.title || t('common:untitled');
  const details = [
    isLocked && t('library:locked'),
    copyOf ? t('editor:conflictedCopy') : sourceUrl && siteName(sourceUrl),
  ];
  return (
    <View style={[layout.readingColumn, styles.row]}>
      <View style={layout.fill}>
        <ListRow
          title={title}
          detail={details.filter(Boolean).join(' · ') || undefined}
          leading={<DishPicture title={title} photoPath={photoPath} height={56} style={styles.picture} />}
          trailing={<></>}
          onPress={() => navigation.navigate('Review', { id })}
        />
      </View>
      {savesUnseen(draft) && (
        <IconAction icon="check" label={t('editor:saveNamed', { title })} onPress={() => void accept([id])} />
      )}
      <IconAction
        icon="delete-outline"
        label={t('editor:discardNamed', { title })}
        onPress={() => onDiscard(draft)}
      />
    </View>
  );
}

export function DraftsScreen(): ReactElement {
  const goToLibrary = useGoToLibrary();
  const drafts = useDrafts();
  const accept = useDraftAcceptance();
  const [discarding, setDiscarding] = useState<RecipeSummary | null>(null);
  // Oldest first, so that the list keeps its order in the Library.
  const readyIds = drafts
    .filter(savesUnseen)
    .map(draft => draft.id)
    .reverse();
  return (
    <Page
      title={t('editor:toReview')}
      scrolls={drafts.length === 0}
      footer={
        readyIds.length > 0 && (
          <>
            <WillLockNote adding={readyIds.length} />
            <PillButton
              mode="contained"
              icon="check-all"
              label={t('editor:saveAll')}
              onPress={() => accept(readyIds)}
            />
          </>
        )
      }
    >
      {drafts.length === 0 ? (
        <EmptyState
          icon="text-box-check-outline"
          title={t('editor:noDraftsTitle')}
          body={t('editor:noDraftsBody')}
        >
          <PillButton mode="contained" label={t('common:toLibrary')} onPress={() => goToLibrary()} />
        </EmptyState>
      ) : (
        <FlashList
          data={drafts}
          keyExtractor={draft => draft.id}
          renderItem={({ item }) => <DraftRow draft={item} onDiscard={setDiscarding} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {discarding && <DeleteRecipesDialog recipes={[discarding]} onClose={() => setDiscarding(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: space.s },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.l, paddingRight: space.s },
  picture: { width: 56, borderRadius: corner.field },
});
