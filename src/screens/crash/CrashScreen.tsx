import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ThemeContext } from '../../contexts/ThemeContext';
import { darkTheme, lightTheme } from '../../styles/theme';

interface CrashScreenProps {
  cause: 'startup' | 'render';
  onRetry: () => void;
}

/** Renders without the store, which may be what failed, so it follows the system's appearance. */
export function CrashScreen({ cause, onRetry }: CrashScreenProps) {
  const { t } = useTranslation();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeContext value={theme}>
      <Screen>
        <ErrorState
          title={t(`crash.${cause}.title`)}
          message={t(`crash.${cause}.message`)}
          onRetry={onRetry}
        />
      </Screen>
    </ThemeContext>
  );
}
