import polylineCodec from '@googlemaps/polyline-codec';
import { expect, test } from 'vitest';
import { createRouteGeometry } from '../../src/services/routing/routeGeometry.js';

function createLine(lats: number[]) {
  return lats.map((lat, lon) => [lon, lat] as const);
}

test('encodes the points with the latitude first', () => {
  const { polyline } = createRouteGeometry(createLine([40, 41]), [60], 60);

  expect(polylineCodec.decode(polyline)).toEqual([
    [40, 0],
    [41, 1],
  ]);
});

test('merges collinear segments and adds their durations', () => {
  const geometry = createRouteGeometry(createLine([0, 0, 0, 1]), [10, 20, 70], 100);

  expect(geometry.segmentSeconds).toEqual([30, 70]);
});

test('scales the durations to integers that sum to the total', () => {
  const geometry = createRouteGeometry(createLine([0, 1, 0, 1]), [30, 30, 30], 100);

  expect(geometry.segmentSeconds).toEqual([33, 34, 33]);
});

test('returns one empty segment for a route that ends at its start', () => {
  const point = [7, 48] as const;

  expect(createRouteGeometry([point, point], [0], 0).segmentSeconds).toEqual([0]);
});
