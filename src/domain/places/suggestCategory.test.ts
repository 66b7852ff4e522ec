import { suggestCategory } from './suggestCategory';

test.each([
  ["St. John's Café", 'Cafe'],
  ['Trattoria da Enzo', 'Dining'],
  ['Musée d’Orsay', 'Museum'],
  ['Rijksmuseum', 'Museum'],
  ['Estadio de Mestalla', 'Stadium'],
  ['Schloss Sanssouci', 'Historic'],
  ['Русский музей', 'Museum'],
  ['清水寺', 'Historic'],
  ['경복궁', 'Historic'],
  ['Yosemite National Park', 'Nature'],
  ['Castle Park Café', 'Cafe'],
  ['Sushi Bar Yasu', 'Dining'],
  ['Barcelona', 'Other'],
  ['Noma, 12 Church Street', 'Other'],
])('categorises %s as %s', (name, expected) => {
  expect(suggestCategory(name)).toBe(expected);
});

test('uses the list name when the place name has no keyword', () => {
  expect(suggestCategory('Noma', ['Copenhagen', 'Best restaurants'])).toBe('Dining');
});

test('prefers the place name to the list name', () => {
  expect(suggestCategory('Harry’s Bar', ['Restaurants'])).toBe('Bar');
});
