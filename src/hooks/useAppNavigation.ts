import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes, TabRoutes } from '@/schemas/routes';

type Routes = StackRoutes & TabRoutes;

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}

/** Closes whatever covers the tabs, and shows the Library. */
export function useGoToLibrary(): (params?: TabRoutes['Library']) => void {
  const navigation = useAppNavigation();
  return params => navigation.navigate('Home', { screen: 'Library', params }, { pop: true });
}
