import { getDistanceKm } from '../geo/coordinates';
import { getApproximateLocation, getGoogleCid } from './featureId';

const PARK_GUELL_LINK =
  'https://www.google.com/maps/place/Park+G%C3%BCell/data=!4m2!3m1!1s0x12a4a2adc960224f:0x12f553054e564e1c';

test.each([
  ['path', PARK_GUELL_LINK, { lat: 41.4145, lon: 2.1527 }],
  [
    'ftid parameter',
    'https://maps.google.com?q=Bel%C3%A9m&ftid=0xd1ecb5af981cca9%3A0x70e8dda73eefa075',
    { lat: 38.6975, lon: -9.2032 },
  ],
])('locates a feature ID in the %s within 2 km', (_, link, expected) => {
  expect(getDistanceKm(getApproximateLocation(link), expected)).toBeLessThan(2);
});

test.each(['0x0:0x12f553054e564e1c', '0xffffffffffffffff:0x1'])(
  'returns no location for the invalid cell in %s',
  (featureId) => {
    expect(getApproximateLocation(`https://maps.google.com/?ftid=${featureId}`)).toBeNull();
  },
);

test('returns the same cid for a feature ID and a cid link', () => {
  const cid = BigInt('0x12f553054e564e1c').toString();
  expect(getGoogleCid(PARK_GUELL_LINK)).toBe(cid);
  expect(getGoogleCid(`http://maps.google.com/?cid=${cid}`)).toBe(cid);
});
