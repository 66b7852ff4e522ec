import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../styles/colors';
import { typography, type TextVariant } from '../styles/tokens';

const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
