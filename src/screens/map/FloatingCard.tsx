import { ScrollView, type ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radius, spacing } from '../../styles/tokens';

const ENTER_DURATION_MS = 180;

/** A card above the map. It scrolls when large text makes it taller than the space left. */
export function FloatingCard({ children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <Animated.View entering={FadeInDown.duration(ENTER_DURATION_MS)} style={styles.card} {...props}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, isDark }) => ({
  card: {
    flexShrink: 1,
    borderRadius: radius.card,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: 14 },
}));
