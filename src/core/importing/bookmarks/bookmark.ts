import { pageKey } from '@/core/links';

export interface Bookmark {
  url: string;
  title: string;
  /** Folder names joined by " / ", and empty at the top level. */
  folder: string;
}

export interface BookmarkChoice extends Bookmark {
  duplicate: 'library' | 'file' | null;
}

export const BOOKMARK_LIMITS = {
  perImport: 500,
  fileBytes: 100_000_000,
  links: 100_000,
  nesting: 100,
} as const;

export function markDuplicates(
  bookmarks: readonly Bookmark[],
  libraryPages: { has(key: string): boolean },
): BookmarkChoice[] {
  const seen = new Set<string>();
  return bookmarks.map(bookmark => {
    const key = pageKey(bookmark.url);
    const inFile = seen.has(key) ? 'file' : null;
    seen.add(key);
    return { ...bookmark, duplicate: libraryPages.has(key) ? 'library' : inFile };
  });
}

/** The places of the links that are no duplicates, up to the most that one import takes. */
export function freshPlaces(choices: readonly BookmarkChoice[]): number[] {
  return choices
    .flatMap((choice, place) => (choice.duplicate ? [] : place))
    .slice(0, BOOKMARK_LIMITS.perImport);
}
