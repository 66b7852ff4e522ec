import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;

/** Font scale limit for text inside a shape of fixed size. */
export const COMPACT_FONT_SCALE = 1.3;

/** Font scale limit for chips, badges and compact buttons, which share a row with other content. */
export const CONTROL_FONT_SCALE = 1.5;

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fontFamilies = {
  title: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fontFamilies.title, fontSize: 23, lineHeight: 29 },
  heading: { fontFamily: fontFamilies.title, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
