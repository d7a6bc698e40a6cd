import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Library: { q?: string; show?: 'locked' } | undefined;
  Import: undefined;
  Tags: undefined;
  Settings: undefined;
};

/** Routes carry ids, never recipes, which would bypass the lock. Parameters from a link arrive as text. */
export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Recipe: { id: string };
  RecipeByName: { name?: string } | undefined;
  Edit: { id: string };
  Review: { id: string };
  Manual: undefined;
  WebImport: { url?: string } | undefined;
  TextImport: undefined;
  ImageImport: undefined;
  BookmarksImport: undefined;
  FileImport: { uri?: string } | undefined;
  Shared: { title?: string; text?: string; url?: string } | undefined;
  Drafts: undefined;
  Timers: { minutes?: string; label?: string } | undefined;
  Premium: { recipeId?: string } | undefined;
  NotFound: undefined;
};
