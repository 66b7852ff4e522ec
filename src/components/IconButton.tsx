import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import type { ColorName } from '../styles/colors';
import { MIN_TOUCH_SIZE, radius } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const FLOATING_SIZE = 48;

const ICON_COLORS = {
  plain: 'textSecondary',
  tonal: 'primary',
  floating: 'primary',
  header: 'onHeader',
  cover: 'onCover',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` sits on the map, `header` on the gradient header, `cover` on a category cover. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled = false,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  plain: {},
  tonal: { backgroundColor: colors.primaryContainer },
  floating: {
    width: FLOATING_SIZE,
    height: FLOATING_SIZE,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  header: { backgroundColor: colors.headerButton },
  cover: { backgroundColor: colors.coverButton },
  disabled: { opacity: 0.45 },
}));
