import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../styles/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // Unlike `View`, the native `Text` does not translate `aria-live`.
      accessibilityLiveRegion={props['aria-live']}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
