import '../i18n';

import { NavigationContainer } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider as StoreProvider } from 'react-redux';

import type { Adapters } from '../adapters/types';
import { ConfirmHost } from '../components/ConfirmHost';
import { OverlayHost } from '../components/Overlay';
import { ToastHost } from '../components/ToastHost';
import { FormattersContext } from '../hooks/useFormatters';
import { createFormatters } from '../i18n/formatters';
import type { AppStore } from '../store/createAppStore';
import { useAppSelector } from '../store/hooks';
import { createNavigationTheme, createPaperTheme } from '../styles/libraryThemes';
import { darkTheme, lightTheme } from '../styles/theme';
import { AdaptersContext, useAdapters } from './AdaptersContext';
import { OverlayStateProvider } from './OverlayState';
import { ThemeContext } from './ThemeContext';

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  onNavigationReady?: () => void;
  children: ReactNode;
}

/** Everything that a screen or a shared component expects above it. */
export function AppProviders({ adapters, store, onNavigationReady, children }: AppProvidersProps) {
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <FormattersProvider>
          <ThemedProviders onNavigationReady={onNavigationReady}>
            <OverlayStateProvider>
              <ToastHost>
                <OverlayHost>
                  <ConfirmHost>{children}</ConfirmHost>
                </OverlayHost>
              </ToastHost>
            </OverlayStateProvider>
          </ThemedProviders>
        </FormattersProvider>
      </StoreProvider>
    </AdaptersContext>
  );
}

function FormattersProvider({ children }: { children: ReactNode }) {
  const [{ languageTag, measurementSystem }] = useLocales();
  const preferredUnit = useAppSelector((state) => state.preferences.distanceUnit);
  const systemUnit = measurementSystem === 'us' || measurementSystem === 'uk' ? 'miles' : 'km';
  const distanceUnit = preferredUnit === 'system' ? systemUnit : preferredUnit;
  const formatters = useMemo(
    () => createFormatters(languageTag, distanceUnit),
    [languageTag, distanceUnit],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

function ThemedProviders({
  onNavigationReady,
  children,
}: Pick<AppProvidersProps, 'onNavigationReady' | 'children'>) {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector((state) => state.preferences.appearance);
  const { setAppearance } = useAdapters();
  useEffect(() => setAppearance(appearance), [appearance, setAppearance]);
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>
        <NavigationContainer theme={navigationTheme} onReady={onNavigationReady}>
          {children}
        </NavigationContainer>
      </PaperProvider>
    </ThemeContext>
  );
}
