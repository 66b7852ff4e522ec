import { toMapRegion, toNativeRegion } from './nativeGeometry';
import { getRegionAround } from './region';

test('a region around one point shows a few streets', () => {
  expect(getRegionAround([{ lat: 38.9, lon: -77 }])).toEqual({
    lat: 38.9,
    lon: -77,
    latDelta: 0.01,
    lonDelta: 0.01,
  });
});

test('a region takes the short way across the antimeridian', () => {
  const { lon, lonDelta } = getRegionAround([
    { lat: -18, lon: 178 },
    { lat: -14, lon: -172 },
  ]);
  expect(lon).toBe(-177);
  expect(lonDelta).toBeCloseTo(13.5);
});

test('a native region never passes a pole', () => {
  const { latitude, latitudeDelta } = toNativeRegion({
    lat: 60,
    lon: 0,
    latDelta: 120,
    lonDelta: 90,
  });
  expect(latitude + latitudeDelta / 2).toBe(85);
});

test('a negative longitude span from Android becomes the visible span', () => {
  const nativeRegion = { latitude: 0, longitude: 180, latitudeDelta: 10, longitudeDelta: -350 };
  expect(toMapRegion(nativeRegion).lonDelta).toBe(10);
});
