import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../contexts/ThemeContext';
import type { IconName } from '../styles/categories';
import type { ColorName } from '../styles/colors';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
