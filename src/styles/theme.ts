import { darkColors, lightColors, type ThemeColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** Values for the `boxShadow` style. `floating` is for controls above the map or a list. */
  shadows: { card: string; control: string; floating: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 6px 14px #C9A96126',
    control: '0 1px 4px #12313B2E',
    floating: '0 3px 10px #12313B2E',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 6px 14px #00000026',
    control: '0 1px 4px #00000040',
    // The outline separates a dark control from the dark map.
    floating: '0 0 0 1px #FFFFFF24, 0 3px 10px #00000073',
  },
};
