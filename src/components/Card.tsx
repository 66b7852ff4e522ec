import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radius, spacing } from '../styles/tokens';
import { PressableScale } from './PressableScale';

type CardProps = ViewProps & { onPress?: () => void };

/** A padded surface. With `onPress` it is one button, so it must not contain other controls. */
export function Card({ onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]} {...props} />;
  return <PressableScale onPress={() => onPress()} style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
