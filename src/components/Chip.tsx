import type { ReactNode, Ref } from 'react';
import { ScrollView, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  /** `floating` and `accent` sit on the map. */
  variant?: 'outlined' | 'floating' | 'accent';
  accessibilityLabel?: string;
  onLayout?: ViewProps['onLayout'];
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  role = isSelected === undefined ? 'button' : 'checkbox',
  variant = 'outlined',
  accessibilityLabel = label,
  onLayout,
}: ChipProps) {
  const styles = useStyles();
  const unselectedColor = variant === 'accent' ? 'accentText' : 'text';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, styles[variant], isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </PressableScale>
  );
}

interface ChipRowProps {
  children: ReactNode;
  role?: 'tablist' | 'radiogroup' | 'group';
  label?: string;
  /** Wraps onto further lines instead of scrolling sideways. */
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ScrollView>;
}

/** A scrolling row brings its own side margins, so give it the full width of the screen. */
export function ChipRow({
  children,
  role = 'group',
  label,
  isWrapping = false,
  style,
  ref,
}: ChipRowProps) {
  const styles = useStyles();
  const chips = (
    <View
      role={role}
      aria-label={label}
      style={[styles.row, isWrapping ? [styles.wrappingRow, style] : styles.scrollingRow]}
    >
      {children}
    </View>
  );
  if (isWrapping) return chips;
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  outlined: { borderColor: colors.border },
  floating: { borderColor: colors.surface, boxShadow: shadows.floating },
  accent: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, fontSize: 14 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  scrollingRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0 },
}));
