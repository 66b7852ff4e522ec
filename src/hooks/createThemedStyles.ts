import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { darkTheme, lightTheme, type Theme } from '../styles/theme';

/**
 * Returns a hook that gives the style sheet for the current theme. Call it at module level:
 * `const useStyles = createThemedStyles(({ colors }) => ({ … }))`.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));
  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
