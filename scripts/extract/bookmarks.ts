import { parseBookmarks } from '@/core/importing/bookmarks/parseBookmarks';
import { type Extractor, readText } from './rows';

export const extract: Extractor = async path => {
  const bookmarks = parseBookmarks(await readText(path));
  if (!bookmarks) throw new Error('The file has too many links, or its folders are nested too deeply.');
  if (bookmarks.length === 0) throw new Error('No links found');
  return bookmarks;
};
