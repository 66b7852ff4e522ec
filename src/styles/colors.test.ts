import { CATEGORIES } from '../domain/model/place';
import { getCategoryColors, getCategoryGradient } from './categories';
import { darkTheme, lightTheme } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [
    'background',
    'surface',
    'border',
    'primaryContainer',
    'accentContainer',
    'errorContainer',
  ],
  textSecondary: ['background', 'surface'],
  primary: ['background', 'surface', 'surfaceRaised', 'primaryContainer'],
  accentText: ['background', 'surface', 'accentContainer'],
  error: ['background', 'surface', 'errorContainer'],
  onPrimary: ['primary'],
  onAccent: ['accent'],
  onError: ['error'],
  onHeader: ['headerGradientStart', 'headerGradientEnd'],
  onInverseSurface: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
};

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, theme) => {
  const { colors } = theme;

  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s text a contrast of 4.5 on each of its backgrounds',
    (textColor, backgrounds) => {
      expect(
        backgrounds.filter(
          (background) => getContrast(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST,
        ),
      ).toEqual([]);
    },
  );

  it('gives the outline of an input a contrast of 3', () => {
    expect(getContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  it('gives each category icon a contrast of 3 on its tile', () => {
    const failingCategories = CATEGORIES.filter((category) => {
      const { foreground, container } = getCategoryColors(category, theme);
      return getContrast(foreground, container) < MIN_GRAPHIC_CONTRAST;
    });
    expect(failingCategories).toEqual([]);
  });
});

it('gives text a contrast of 4.5 on every category cover', () => {
  const failingColors = CATEGORIES.flatMap(getCategoryGradient).filter(
    (color) => getContrast(lightTheme.colors.onCover, color) < MIN_TEXT_CONTRAST,
  );
  expect(failingColors).toEqual([]);
});
