import type Ionicons from '@expo/vector-icons/Ionicons';

import type { Category } from '../domain/model/place';
import { mixColors } from './colors';
import type { Theme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const CATEGORY_ICONS: Record<Category, IconName> = {
  Dining: 'restaurant',
  Cafe: 'cafe',
  Bar: 'wine',
  Park: 'leaf',
  Nature: 'trail-sign',
  Historic: 'library',
  Museum: 'color-palette',
  Stadium: 'football',
  Arena: 'basketball',
  Ballpark: 'baseball',
  ConcertHall: 'musical-notes',
  Shop: 'bag-handle',
  Other: 'location',
};

const CATEGORY_COLORS: Record<Category, string> = {
  Dining: '#B8552F',
  Cafe: '#8A5A36',
  Bar: '#8B3F6B',
  Park: '#3C7D4B',
  Nature: '#1E7A72',
  Historic: '#86692B',
  Museum: '#5B55A6',
  Stadium: '#587224',
  Arena: '#A55D12',
  Ballpark: '#2F66A8',
  ConcertHall: '#7A459C',
  Shop: '#B04262',
  Other: '#566770',
};

export type Gradient = readonly [string, string];

/** Returns the cover gradient of `category`, which is the same in both themes. */
export function getCategoryGradient(category: Category): Gradient {
  const color = CATEGORY_COLORS[category];
  return [color, mixColors(color, '#000000', 0.34)];
}

/** Returns the icon color of `category` and the tint behind it. */
export function getCategoryColors(category: Category, theme: Theme) {
  const color = CATEGORY_COLORS[category];
  return {
    foreground: theme.isDark ? mixColors(color, '#FFFFFF', 0.5) : color,
    container: mixColors(theme.colors.surface, color, theme.isDark ? 0.3 : 0.13),
  };
}
