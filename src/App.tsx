import './i18n';

import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './adapters/types';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AppProviders } from './contexts/AppProviders';
import { AppEffects } from './navigation/AppEffects';
import { StackNavigator } from './navigation/StackNavigator';
import { CrashScreen } from './screens/crash/CrashScreen';
import { createAppStore, type AppStore } from './store/createAppStore';
import { fontAssets } from './styles/fonts';

void preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppLoader adapters={adapters} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Keeps the splash screen up until the fonts and the atlas are loaded. */
function AppLoader({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasStoreFailed, setHasStoreFailed] = useState(false);

  const loadStore = useCallback(() => {
    createAppStore(adapters).then(
      (created) => setStore(created.store),
      () => setHasStoreFailed(true),
    );
  }, [adapters]);
  useEffect(loadStore, [loadStore]);

  function retryLoading() {
    setHasStoreFailed(false);
    loadStore();
  }

  // After a font error, text falls back to the system font.
  if (!areFontsLoaded && !fontError) return null;
  if (hasStoreFailed) return <CrashScreen cause="startup" onRetry={retryLoading} />;
  if (!store) return null;
  return (
    <ErrorBoundary renderFallback={(reset) => <CrashScreen cause="render" onRetry={reset} />}>
      <LoadedApp adapters={adapters} store={store} />
    </ErrorBoundary>
  );
}

function LoadedApp({ adapters, store }: { adapters: Adapters; store: AppStore }) {
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  function handleNavigationReady() {
    setIsNavigationReady(true);
    hideSplashScreen();
  }

  return (
    <AppProviders adapters={adapters} store={store} onNavigationReady={handleNavigationReady}>
      <StackNavigator />
      {isNavigationReady && <AppEffects />}
    </AppProviders>
  );
}
