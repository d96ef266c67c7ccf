import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '@/components/base/Screen';
import { LoadingState } from '@/components/state/LoadingState';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { RenderErrorBoundary } from '@/screens/recovery/RenderErrorBoundary';
import type { Services } from '@/services/Services';
import { AppContext, useDataStore } from '@/store/appContext';
import { createStores } from '@/store/createStores';
import { ThemeContext, THEMES } from '@/theme/theme';

import { RootNavigator } from './RootNavigator';
import { useAppFonts } from './useAppFonts';

export function App({ services }: { services: Services }): ReactElement {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <AppContext value={context}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="auto" />
            <AppContent />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </AppContext>
  );
}

/** Loads the fonts and the stored data in parallel behind the splash screen. */
function AppContent(): ReactElement | null {
  const areFontsReady = useAppFonts();
  const status = useDataStore((state) => state.status);
  const loadData = useDataStore((state) => state.loadData);

  useEffect(() => {
    void loadData();
  }, [loadData]);

  useEffect(() => {
    if (areFontsReady && status !== 'loading') hideSplashScreen();
  }, [areFontsReady, status]);

  if (!areFontsReady) return null;
  if (status === 'loading') {
    return (
      <Screen>
        <LoadingState label="Opening your shelf" />
      </Screen>
    );
  }
  return (
    <RenderErrorBoundary>
      {status === 'ready' ? <RootNavigator /> : <RecoveryScreen />}
    </RenderErrorBoundary>
  );
}
