import fc from 'fast-check';

import cases from './fixtures/map-links.json';
import { MAX_SHARED_TEXT_LENGTH, parseMapLink } from './parseMapLink';

const SEED = 20_260_601;

function withTolerance(expected) {
  if (expected.type !== 'coordinates') return expected;
  return {
    ...expected,
    lat: expect.closeTo(expected.lat, 5.7),
    lon: expect.closeTo(expected.lon, 5.7),
  };
}

test.each(cases)('parses $kind ($id)', ({ input, expected }) => {
  expect(parseMapLink(input)).toStrictEqual(withTolerance(expected));
});

test.each([
  ['https://maps.google.com/maps?z=12&q=loc:38.94+-78.3', null],
  ['https://maps.google.com/maps?q=Cabin@38.94,-78.3', 'Cabin'],
  ['https://www.google.com/maps?hl=en&amp;q=38.94,-78.3', null],
  ['google.com/maps/place/Cabin/@38.94,-78.3,17z', 'Cabin'],
  ['https://www.google.com/url?q=https://maps.google.com/?q%3D38.94,-78.3&sa=D', null],
  ['(38.94, -78.3)', null],
])('reads the coordinates of %s', (input, name) => {
  expect(parseMapLink(input)).toEqual({ type: 'coordinates', lat: 38.94, lon: -78.3, name });
});

test.each(['http://goo.gl/maps/a1', '*https://goo.gl/maps/a1*', '（https://goo.gl/maps/a1）'])(
  'reads the short link in %s',
  (input) => {
    expect(parseMapLink(input)).toEqual({ type: 'short_link', url: 'https://goo.gl/maps/a1' });
  },
);

test.each([
  ['a web search', 'https://www.google.com/search?q=weather', { type: 'unreadable' }],
  [
    'a place_id query',
    'https://www.google.com/maps/place/?q=place_id:ChIJa1',
    { type: 'unreadable' },
  ],
  [
    'a shared list with a viewport',
    'https://www.google.com/maps/@48.1,2.2,9z/data=!4m3!11m2!2sQx7Lm!3e3',
    { type: 'unreadable' },
  ],
  [
    'the second hop of share.google',
    'https://www.google.com/share.google?q=Zt5c',
    { type: 'short_link', url: 'https://www.google.com/share.google?q=Zt5c' },
  ],
  [
    'a destination without stop data',
    'https://www.google.com/maps/dir/Louvre/Orsay/data=!4m9!4m8!1m5!1m1!1s0x1:0x2!2m2!1d2.3!2d48.8!1m0',
    { type: 'query', query: 'Orsay' },
  ],
  [
    'a malformed escape sequence',
    'https://www.google.com/maps/search/100%+Chocolate',
    { type: 'query', query: '100% Chocolate' },
  ],
  [
    'decimal degrees with hemispheres',
    '48.8584° N, 2.2945° W',
    { type: 'coordinates', lat: 48.8584, lon: -2.2945, name: null },
  ],
  [
    'a geo URI labelled by its query',
    'geo:48.2,16.3?q=Albertina',
    { type: 'coordinates', lat: 48.2, lon: 16.3, name: 'Albertina' },
  ],
])('parses %s', (_, input, expected) => {
  expect(parseMapLink(input)).toStrictEqual(expected);
});

test('rejects text over the length limit', () => {
  const text = 'geo:1,2 '.padEnd(MAX_SHARED_TEXT_LENGTH + 1, 'x');
  expect(parseMapLink(text)).toStrictEqual({ type: 'unreadable' });
});

test('never throws or returns out-of-range coordinates for a corrupted link', () => {
  const insertion = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('%', '%E0', '(', ')', '!3d', '@', '//', '.', '-', '9999', '\ud800', '+'),
  );
  const corruptedLink = fc
    .tuple(fc.constantFrom(...cases), fc.nat(200), fc.nat(20), insertion)
    .map(
      ([{ input }, index, count, text]) =>
        input.slice(0, index) + text + input.slice(index + count),
    );

  fc.assert(
    fc.property(fc.oneof(corruptedLink, corruptedLink, insertion), (text) => {
      const result = parseMapLink(text);
      return (
        result.type !== 'coordinates' || (Math.abs(result.lat) <= 90 && Math.abs(result.lon) <= 180)
      );
    }),
    { seed: SEED, numRuns: 5_000 },
  );
});
