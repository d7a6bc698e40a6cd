import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CrashGuard } from '@/components/templates/CrashGuard';
import type { StackRoutes } from '@/schemas/routes';
import { BookmarksScreen } from '@/screens/bookmarks/BookmarksScreen';
import { DraftsScreen } from '@/screens/drafts/DraftsScreen';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { RecipeByNameScreen } from '@/screens/entry/RecipeByNameScreen';
import { SharedScreen } from '@/screens/entry/SharedScreen';
import { ImageImportScreen } from '@/screens/import/ImageImportScreen';
import { TextImportScreen } from '@/screens/import/TextImportScreen';
import { WebImportScreen } from '@/screens/import/WebImportScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { PremiumScreen } from '@/screens/premium/PremiumScreen';
import { CookingScreen } from '@/screens/recipe/CookingScreen';
import { FileImportScreen } from '@/screens/recipeFile/FileImportScreen';
import { TimersScreen } from '@/screens/timers/TimersScreen';
import { t } from '@/translations';
import { HomeTabs } from './HomeTabs';
import { linking } from './linking';
import { useIncoming } from './useIncoming';

const Stack = createNativeStackNavigator<StackRoutes>();

// A link to another recipe opens a new screen, and never takes over one that holds ticks or edits.
const byRecipe = ({ params }: { params: { id: string } }): string => params.id;

export function AppNavigation(): ReactElement {
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  const { ref, onReady } = useIncoming();
  return (
    <NavigationContainer
      ref={ref}
      onReady={onReady}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, primary: colors.primary, background: colors.background } }}
      documentTitle={{
        formatter: options => [options?.title, t('common:appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // On web a covered screen would get display: none, and a list would lose its place. Page hides it instead.
          presentation: Platform.OS === 'web' ? 'transparentModal' : undefined,
        }}
        screenLayout={({ children, navigation }) => (
          <CrashGuard onLeave={navigation.goBack}>{children}</CrashGuard>
        )}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="Recipe" component={CookingScreen} getId={byRecipe} />
        <Stack.Screen name="RecipeByName" component={RecipeByNameScreen} />
        <Stack.Screen name="Edit" component={EditorScreen} getId={byRecipe} />
        <Stack.Screen name="Review" component={EditorScreen} getId={byRecipe} />
        <Stack.Screen name="Manual" component={EditorScreen} />
        <Stack.Screen name="WebImport" component={WebImportScreen} />
        <Stack.Screen name="TextImport" component={TextImportScreen} />
        <Stack.Screen name="ImageImport" component={ImageImportScreen} />
        <Stack.Screen name="BookmarksImport" component={BookmarksScreen} />
        <Stack.Screen name="FileImport" component={FileImportScreen} />
        <Stack.Screen name="Shared" component={SharedScreen} />
        <Stack.Screen name="Drafts" component={DraftsScreen} />
        <Stack.Screen name="Timers" component={TimersScreen} />
        <Stack.Screen name="Premium" component={PremiumScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
