import type { ReactElement } from 'react';
import { ChooseFilePage } from '@/components/templates/ChooseFilePage';
import { useBookmarkQueue, useBookmarksFile } from '@/hooks/useBookmarks';
import { t } from '@/translations';
import { LinkChooser } from './LinkChooser';
import { QueueProgress } from './QueueProgress';

export function BookmarksScreen(): ReactElement {
  const queue = useBookmarkQueue();
  const chosen = useBookmarksFile();

  if (queue.jobs.length > 0) {
    const chooseAnother = (): void => {
      queue.clear();
      chosen.clear();
      chosen.choose();
    };
    return <QueueProgress queue={queue} onChooseFile={chooseAnother} />;
  }
  if (chosen.content) {
    return <LinkChooser bookmarks={chosen.content} onChooseFile={chosen.choose} onImport={queue.start} />;
  }
  const invitation = {
    icon: 'bookmark-multiple-outline',
    title: t('bookmarks:invitation'),
    body: t('bookmarks:hint'),
  } as const;
  return <ChooseFilePage title={t('bookmarks:title')} invitation={invitation} chosen={chosen} />;
}
