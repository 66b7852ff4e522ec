import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { spacing } from '../styles/tokens';
import { BottomControls } from './BottomControls';

interface ScreenProps {
  /** Stays at the top and covers the status bar; usually a `Header`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard; usually the main `Button`. */
  footer?: ReactNode;
  /** False gives `children` the whole unpadded area, for a list or a map. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: spacing.xl + contentInset },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, { paddingBottom: contentInset }, contentStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <BottomControls
          style={[
            styles.footer,
            !hasTabBar && styles.footerBar,
            { paddingBottom: Math.max(bottomInset, spacing.md) },
          ]}
        >
          {footer}
        </BottomControls>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
