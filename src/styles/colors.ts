export const lightColors = {
  background: '#F5F3F0',
  surface: '#FFFFFF',
  /** The selected segment of a control that is filled with `background`. */
  surfaceRaised: '#FFFFFF',
  border: '#E8E4DF',
  /** Boundary of inputs; at least 3:1 against `surface`. */
  outline: '#948E86',
  text: '#2A2A2A',
  textSecondary: '#6B6B6B',
  primary: '#0E7490',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F2F7',
  accent: '#C9A961',
  onAccent: '#12313B',
  accentText: '#7D5F17',
  accentContainer: '#F6EDD6',
  error: '#B23A48',
  onError: '#FFFFFF',
  errorContainer: '#FBE9EB',
  headerGradientStart: '#4DB8D8',
  headerGradientEnd: '#E8DCC8',
  onHeader: '#12313B',
  headerContour: '#FFFFFF66',
  headerButton: '#FFFFFF4D',
  /** Text and icons on a category cover. */
  onCover: '#FFFFFF',
  coverContour: '#FFFFFF38',
  coverButton: '#FFFFFF33',
  /** Toasts, the offline bar and map clusters. */
  inverseSurface: '#12313B',
  onInverseSurface: '#F2EFEA',
  inverseAccent: '#E3C77F',
  /** The days of a trip's route other than the selected one. */
  routeInactive: '#4DB8D8',
  scrim: '#0B222A99',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#0F1A1F',
  surface: '#17262D',
  surfaceRaised: '#263A43',
  border: '#263A43',
  outline: '#61777F',
  text: '#F2EFEA',
  textSecondary: '#A5B3B8',
  primary: '#6CCBE6',
  onPrimary: '#0F1A1F',
  primaryContainer: '#173A45',
  accentText: '#E3C77F',
  accentContainer: '#332D1C',
  error: '#F08F99',
  onError: '#0F1A1F',
  errorContainer: '#3A2228',
  headerGradientStart: '#0E4A5C',
  headerGradientEnd: '#3D3629',
  onHeader: '#F2EFEA',
  headerContour: '#FFFFFF2E',
  headerButton: '#FFFFFF26',
  inverseSurface: '#263A43',
  routeInactive: '#3B7488',
  scrim: '#000000A6',
};

const CHANNEL_OFFSETS = [1, 3, 5];

/** Interpolates between two #RRGGBB colors; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
