import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import type { TabRoutes } from '@/schemas/routes';
import { ImportHubScreen } from '@/screens/import/ImportHubScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TagsScreen } from '@/screens/tags/TagsScreen';
import { t } from '@/translations';
import { TabStrip } from './TabStrip';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs(): ReactElement {
  const isRail = useIsWide();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
      tabBar={props => <TabStrip {...props} isRail={isRail} />}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} options={{ title: t('library:title') }} />
      <Tabs.Screen name="Import" component={ImportHubScreen} options={{ title: t('common:import') }} />
      <Tabs.Screen name="Tags" component={TagsScreen} options={{ title: t('tags:title') }} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings:title') }} />
    </Tabs.Navigator>
  );
}
