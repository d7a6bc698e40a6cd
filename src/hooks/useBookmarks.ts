import { useEffect } from 'react';
import {
  type Bookmark,
  BOOKMARK_LIMITS,
  type BookmarkChoice,
  markDuplicates,
} from '@/core/importing/bookmarks/bookmark';
import type { IncomingFile } from '@/services/files/files.types';
import {
  cancelQueue,
  clearQueue,
  importLinks,
  restoreQueue,
  retryFailedLinks,
} from '@/store/bookmarks/queue';
import { selectRecipesByPage } from '@/store/library/selectors';
import type { RootState } from '@/store/types';
import { t } from '@/translations';
import { type ChosenFile, type FileReading, useChosenFile } from './useChosenFile';
import { useAppDispatch, useAppSelector } from './useStore';

async function readLinks(file: IncomingFile): Promise<FileReading<Bookmark[]>> {
  const { fileBytes, links, nesting } = BOOKMARK_LIMITS;
  const { parseBookmarks } = await import('@/core/importing/readPage');
  const bookmarks = file.size > fileBytes ? null : parseBookmarks(await file.text());
  if (!bookmarks) {
    const limits = { links: links.toLocaleString('en'), megabytes: fileBytes / 1e6, nesting };
    return { problem: { title: t('sharing:fileTooLarge'), body: t('bookmarks:tooLargeBody', limits) } };
  }
  return bookmarks.length > 0
    ? { content: bookmarks }
    : { problem: { title: t('bookmarks:noLinks'), body: t('bookmarks:noLinksBody') } };
}

export function useBookmarksFile(): ChosenFile<Bookmark[]> {
  return useChosenFile(readLinks);
}

export function useBookmarkChoices(bookmarks: readonly Bookmark[]): BookmarkChoice[] {
  return markDuplicates(bookmarks, useAppSelector(selectRecipesByPage));
}

export type BookmarkQueue = RootState['bookmarks'] & {
  start(links: readonly Bookmark[]): void;
  retry(): void;
  cancel(): void;
  clear(): void;
};

export function useBookmarkQueue(): BookmarkQueue {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(restoreQueue()), [dispatch]);
  return {
    ...useAppSelector(state => state.bookmarks),
    start: links => void dispatch(importLinks(links)),
    retry: () => void dispatch(retryFailedLinks()),
    cancel: () => dispatch(cancelQueue()),
    clear: () => void dispatch(clearQueue()),
  };
}
