import fc from 'fast-check';

import { clusterPoints } from './clusterPoints';

const SCREEN_WIDTH = 390;

const createViewport = (lat, lon, lonDelta) => ({ lat, lon, lonDelta, latDelta: lonDelta * 2 });
const listSizes = (points, viewport) =>
  clusterPoints(points, viewport, SCREEN_WIDTH).map((cluster) => cluster.points.length);

describe('clusterPoints', () => {
  const neighbors = [
    { lat: 48.85, lon: 2.35 },
    { lat: 48.86, lon: 2.36 },
  ];

  it('groups nearby points when zoomed out', () => {
    expect(listSizes(neighbors, createViewport(48, 2, 10))).toEqual([2]);
  });

  it('separates them when zoomed in', () => {
    expect(listSizes(neighbors, createViewport(48.855, 2.355, 0.03))).toEqual([1, 1]);
  });

  it('omits points far outside the viewport', () => {
    expect(listSizes(neighbors, createViewport(40, -3, 1))).toEqual([]);
  });

  it('shows points on both sides of the antimeridian', () => {
    const points = [
      { lat: -17, lon: 179 },
      { lat: -17, lon: -179 },
    ];
    expect(listSizes(points, createViewport(-17, 180, 4))).toEqual([1, 1]);
  });

  it('positions a cluster that spans the antimeridian beside its points', () => {
    const points = [
      { lat: -17, lon: 179.9 },
      { lat: -17, lon: -179.9 },
    ];
    const clusters = clusterPoints(points, createViewport(-17, 180, 60), SCREEN_WIDTH);
    expect(clusters.map(({ lon }) => Math.abs(lon))).toEqual([179.9]);
  });

  it('lists identical coordinates in one cluster at the closest zoom', () => {
    const points = [neighbors[0], { ...neighbors[0] }];
    expect(listSizes(points, createViewport(48.85, 2.35, 1e-6))).toEqual([2]);
  });

  it('keeps the id of a cluster while the map pans', () => {
    const [before] = clusterPoints(neighbors, createViewport(48, 2, 10), SCREEN_WIDTH);
    const [after] = clusterPoints(neighbors, createViewport(50, 5, 10), SCREEN_WIDTH);
    expect(after.id).toBe(before.id);
  });

  it('puts each point of the viewport in exactly one cluster', () => {
    const fraction = fc.double({ min: -0.5, max: 0.5, noNaN: true });
    const viewports = fc
      .tuple(fraction, fraction, fc.integer({ min: -10, max: 8 }))
      .map(([y, x, zoom]) => createViewport(y * 160, x * 360, 2 ** zoom));
    fc.assert(
      fc.property(viewports, fc.array(fc.tuple(fraction, fraction)), (viewport, offsets) => {
        const points = offsets.map(([y, x]) => ({
          lat: Math.max(-90, Math.min(90, viewport.lat + y * viewport.latDelta)),
          lon: ((viewport.lon + x * viewport.lonDelta + 540) % 360) - 180,
        }));
        const clustered = clusterPoints(points, viewport, SCREEN_WIDTH).flatMap(
          (cluster) => cluster.points,
        );
        expect([clustered.length, new Set(clustered).size]).toEqual([points.length, points.length]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
