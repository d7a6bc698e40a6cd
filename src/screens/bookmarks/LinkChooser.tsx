import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Heading } from '@/components/atomic/Heading';
import { Hint } from '@/components/atomic/Hint';
import { PillButton } from '@/components/atomic/PillButton';
import { ListRow } from '@/components/molecules/ListRow';
import { WillLockNote } from '@/components/molecules/WillLockNote';
import { ColumnList } from '@/components/templates/ColumnList';
import { Page } from '@/components/templates/Page';
import {
  type Bookmark,
  BOOKMARK_LIMITS,
  type BookmarkChoice,
  freshPlaces,
} from '@/core/importing/bookmarks/bookmark';
import { siteName } from '@/core/links';
import { useBookmarkChoices } from '@/hooks/useBookmarks';
import { useNotify } from '@/hooks/useNotify';
import { layout } from '@/styles/metrics';
import { t } from '@/translations';

const limit = BOOKMARK_LIMITS.perImport;

interface Props {
  bookmarks: readonly Bookmark[];
  onChooseFile(): void;
  onImport(links: Bookmark[]): void;
}

function detailOf({ url, folder, duplicate }: BookmarkChoice): string {
  const place = [folder, siteName(url)].filter(Boolean).join(' · ');
  return duplicate ? `${place}\n${t(`bookmarks:duplicate.${duplicate}`)}` : place;
}

export function LinkChooser({ bookmarks, onChooseFile, onImport }: Props): ReactElement {
  const notify = useNotify();
  const choices = useBookmarkChoices(bookmarks);
  const fresh = freshPlaces(choices);
  const [selected, setSelected] = useState<ReadonlySet<number>>(() => new Set(fresh));
  const hasAll = selected.size === limit || (selected.size > 0 && fresh.every(place => selected.has(place)));

  const toggle = (place: number): void => {
    const next = new Set(selected);
    if (!next.delete(place)) next.add(place);
    if (next.size > limit) notify(t('bookmarks:capReached', { limit }));
    else setSelected(next);
  };
  const toggleAll = (): void =>
    setSelected(new Set(hasAll ? [] : [...new Set([...selected, ...fresh])].slice(0, limit)));

  return (
    <Page
      title={t('bookmarks:title')}
      scrolls={false}
      footer={
        <>
          <Hint isLive>{t('bookmarks:selected', { count: selected.size })}</Hint>
          <View style={layout.row}>
            <PillButton label={t('common:chooseFile')} onPress={onChooseFile} />
            <PillButton
              mode="contained"
              label={t('common:import')}
              disabled={selected.size === 0}
              onPress={() => onImport(choices.filter((_, place) => selected.has(place)))}
              style={layout.fill}
            />
          </View>
        </>
      }
    >
      <ColumnList
        items={choices}
        header={
          <>
            <Heading level={2}>{t('bookmarks:links', { count: choices.length })}</Heading>
            {fresh.length === limit && choices.length > limit && (
              <Hint>{t('bookmarks:capped', { limit })}</Hint>
            )}
            <WillLockNote adding={selected.size} />
            <ListRow role="checkbox" title={t('bookmarks:selectAll')} checked={hasAll} onPress={toggleAll} />
          </>
        }
        renderRow={(choice, place) => (
          <ListRow
            role="checkbox"
            title={choice.title}
            detail={detailOf(choice)}
            checked={selected.has(place)}
            onPress={() => toggle(place)}
          />
        )}
      />
    </Page>
  );
}
