import type { GlyphName } from '@/components/atomic/Glyph';

/** The six ways to add a recipe. The first four are in the Library's speed dial too. */
export const WAYS_IN = [
  { route: 'Manual', icon: 'pencil-outline' },
  { route: 'WebImport', icon: 'web' },
  { route: 'ImageImport', icon: 'camera-outline' },
  { route: 'TextImport', icon: 'clipboard-text-outline' },
  { route: 'BookmarksImport', icon: 'bookmark-multiple-outline' },
  { route: 'FileImport', icon: 'file-import-outline' },
] as const satisfies { route: string; icon: GlyphName }[];
