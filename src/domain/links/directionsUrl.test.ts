import { getDirectionsUrl } from './directionsUrl';

const position = { lat: 48.5, lon: -7.25 };

test.each([
  ['apple', 'https://maps.apple.com/?daddr=48.500000,-7.250000'],
  ['google', 'https://www.google.com/maps/dir/?api=1&destination=48.500000,-7.250000'],
])('links to directions in %s maps', (mapsApp, expectedUrl) => {
  expect(getDirectionsUrl(position, mapsApp)).toBe(expectedUrl);
});

test('opens the source link of an approximate pin', () => {
  const sourceUrl = 'https://www.google.com/maps/place/Cafe';

  expect(getDirectionsUrl({ ...position, isApproximate: true, sourceUrl }, 'apple')).toBe(
    sourceUrl,
  );
});

test('ignores a source link that is not a web address', () => {
  const target = { ...position, isApproximate: true, sourceUrl: 'tel:123' };

  expect(getDirectionsUrl(target, 'apple')).toContain('daddr=');
});
