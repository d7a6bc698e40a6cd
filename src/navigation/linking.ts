import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from '@/schemas/routes';
import { incoming } from '@/services/incoming/incoming';

/** These paths are public: links, shortcuts and scripts rely on them. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['recipelibrary://'],
  getInitialURL: incoming.launchUrl,
  filter: incoming.isRoute,
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Library: '', Import: 'import', Tags: 'tags', Settings: 'settings' } },
      RecipeByName: 'recipe',
      Recipe: 'recipe/:id',
      Edit: 'recipe/:id/edit',
      Manual: 'import/manual',
      WebImport: 'import/web',
      TextImport: 'import/text',
      ImageImport: 'import/image',
      BookmarksImport: 'import/bookmarks',
      FileImport: 'import/file',
      Shared: 'import/shared',
      Drafts: 'drafts',
      Review: 'drafts/:id',
      Timers: 'timers',
      Premium: 'premium',
      NotFound: '*',
    },
  },
};
