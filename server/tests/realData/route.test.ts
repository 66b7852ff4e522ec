import polylineCodec from '@googlemaps/polyline-codec';
import { expect, test } from 'vitest';
import { startRealDataServer } from './realDataServer.js';

const STRASBOURG = '48.5839,7.7455';
const VALENCIA = '39.4697,-0.3774';

const user = await (await startRealDataServer()).createUser();

async function getRoute(from: string, to: string) {
  return (await user.get(`/route?from=${from}&to=${to}`)).body;
}

test('Strasbourg to Valencia is 1,400 to 1,500 km', async () => {
  const { distanceKm } = await getRoute(STRASBOURG, VALENCIA);

  expect(distanceKm).toBeGreaterThanOrEqual(1400);
  expect(distanceKm).toBeLessThanOrEqual(1500);
});

test('a drive through city streets has one duration per segment, summing to the total', async () => {
  const route = await getRoute('38.873,-77.0074', '38.9296,-77.0498');
  const totalSeconds = route.segmentSeconds.reduce((sum: number, item: number) => sum + item, 0);

  expect(route.segmentSeconds).toHaveLength(polylineCodec.decode(route.polyline).length - 1);
  expect(totalSeconds).toBeCloseTo(route.durationMinutes * 60);
});

test.each([
  ['the Mediterranean', '42.5,5', 'outside_region'],
  ['Berlin', '52.52,13.4', 'outside_region'],
  ['Leipzig', '51.34,12.37', 'no_connection'],
  ['Washington', '38.9,-77.04', 'route_too_long'],
])('a drive from Strasbourg to %s (%s) fails with %s', async (_, destination, expectedCode) => {
  expect((await getRoute(STRASBOURG, destination)).error.code).toBe(expectedCode);
});
