import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useTheme } from '../contexts/ThemeContext';
import { useWidthClass } from '../hooks/useWidthClass';
import type { ColorName } from '../styles/colors';
import { CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  text: { background: null, foreground: 'primary' },
  neutralText: { background: null, foreground: 'textSecondary' },
  destructiveText: { background: null, foreground: 'error' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

/** A labelled action, as taken by empty states, notices and section titles. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isIconVisible = useWidthClass() !== 'minimal' && !isLoading;
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {icon && isIconVisible && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'regular' ? 'button' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={size === 'compact' ? CONTROL_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  regular: { minHeight: 52, paddingHorizontal: spacing.lg },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
