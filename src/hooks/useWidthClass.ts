import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_NARROW_WIDTH = 240;

/**
 * Classifies the window's width divided by the font scale. A small phone is `narrow`; very large
 * text is `minimal`, where components drop decorative icons to leave room for their text.
 */
export function useWidthClass(): 'regular' | 'narrow' | 'minimal' {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_NARROW_WIDTH ? 'narrow' : 'minimal';
}
