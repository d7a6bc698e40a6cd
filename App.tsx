import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Glyph } from '@/components/atomic/Glyph';
import { CrashGuard } from '@/components/templates/CrashGuard';
import { LaunchGate } from '@/components/templates/LaunchGate';
import { AppNavigation } from '@/navigation/AppNavigation';
import { createServices } from '@/services';
import { createStore } from '@/store/createStore';
import { layout } from '@/styles/metrics';
import { themes } from '@/styles/themes';

const store = createStore(createServices());
const paperSettings = { icon: (props: Parameters<typeof Glyph>[0]) => <Glyph {...props} /> };

export function App(): ReactElement {
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <Provider store={store}>
          <PaperProvider theme={theme} settings={paperSettings}>
            <StatusBar style="auto" />
            <CrashGuard>
              <LaunchGate>
                <AppNavigation />
              </LaunchGate>
            </CrashGuard>
          </PaperProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
