import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import polylineCodec from '@googlemaps/polyline-codec';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { createRoadLine } from '../../dev/sampleRegion/geometry.js';
import { createRoadsXml, type Road } from '../../dev/sampleRegion/roadsXml.js';
import type { Coordinates } from '../../src/services/geo/coordinates.js';
import { buildRoadGraph } from '../../src/services/routing/buildRoadGraph.js';
import { loadValhallaActor } from '../../src/services/routing/valhallaActors.js';
import { loadTestVenues } from '../support/placeData.js';
import { startTestServer } from '../support/testServer.js';

const LYON = { lat: 45.75, lon: 4.85 };
const VIENNE = { lat: 45.52, lon: 4.87 };
const VALENCE = { lat: 44.93, lon: 4.91 };
const AJACCIO = { lat: 41.92, lon: 8.74 };
const CORTE = { lat: 42.31, lon: 9.15 };
const OPEN_SEA = { lat: 42.5, lon: 5 };
const WASHINGTON = { lat: 38.9, lon: -77.04 };

const loadRoutingActor = vi.fn(loadValhallaActor);
const server = await startTestServer({ loadRoutingActor });
const user = await server.createUser();

function createRoad(from: Coordinates, to: Coordinates, speedKmh = 100): Road {
  return { highway: 'trunk', speedKmh, points: createRoadLine(from, to) };
}

async function writeInputFile(extension: string, content: string) {
  const file = path.join(server.config.DATA_DIRECTORY, randomUUID() + extension);
  await writeFile(file, content);
  return { file, graphDirectory: `${file}-graph` };
}

async function importRoads(...roads: Road[]) {
  const { file, graphDirectory } = await writeInputFile('.osm', createRoadsXml(roads));
  await buildRoadGraph([file], graphDirectory);
  await loadTestVenues(server.db, [], graphDirectory);
}

function requestRoute(from: Coordinates, to: Coordinates) {
  return user.get(`/route?from=${from.lat},${from.lon}&to=${to.lat},${to.lon}`);
}

function sumNumbers(numbers: number[]) {
  return numbers.reduce((total, number) => total + number, 0);
}

describe('GET /route', () => {
  beforeAll(() =>
    importRoads(
      createRoad(LYON, VIENNE, 50),
      createRoad(VIENNE, VALENCE),
      createRoad(AJACCIO, CORTE),
    ),
  );

  test('requires a session', async () => {
    expect((await server.anonymous.get('/route?from=1,1&to=2,2')).status).toBe(401);
  });

  test('returns the distance and duration along the road', async () => {
    const { body } = await requestRoute(VIENNE, VALENCE);

    expect(body.distanceKm).toBeGreaterThan(66);
    expect(body.distanceKm).toBeLessThan(70);
    expect(body.distanceKm / (body.durationMinutes / 60)).toBeCloseTo(100, -1);
  });

  test('returns a polyline from the start to the destination', async () => {
    const points = polylineCodec.decode((await requestRoute(LYON, VALENCE)).body.polyline);

    expect([points[0], points.at(-1)]).toEqual([
      [LYON.lat, LYON.lon],
      [VALENCE.lat, VALENCE.lon],
    ]);
  });

  test('returns one duration per segment, summing to the total', async () => {
    const { body } = await requestRoute(LYON, VALENCE);

    expect(body.segmentSeconds).toHaveLength(polylineCodec.decode(body.polyline).length - 1);
    expect(sumNumbers(body.segmentSeconds)).toBeCloseTo(body.durationMinutes * 60);
  });

  test('returns an empty route from a point to itself', async () => {
    expect((await requestRoute(LYON, LYON)).body).toMatchObject({
      distanceKm: 0,
      durationMinutes: 0,
    });
  });

  test.each([
    ['start', OPEN_SEA, LYON],
    ['start', { lat: 90, lon: 0 }, LYON],
    ['destination', LYON, OPEN_SEA],
  ])('names the %s when it is far from every road', async (pointName, from, to) => {
    expect((await requestRoute(from, to)).body.error).toEqual({
      code: 'outside_region',
      message: expect.stringContaining(`10 km of the ${pointName}`),
    });
  });

  test('does not snap a point that is 20 km from the road', async () => {
    const { body } = await requestRoute(LYON, { lat: VALENCE.lat - 0.18, lon: VALENCE.lon });

    expect(body.error.code).toBe('outside_region');
  });

  test('reports roads that are not connected', async () => {
    expect((await requestRoute(LYON, AJACCIO)).body.error.code).toBe('no_connection');
  });

  test('refuses points that are over 5,000 km apart', async () => {
    expect((await requestRoute(LYON, WASHINGTON)).body.error.code).toBe('route_too_long');
  });

  test.each(['Lyon', '45.7', '91,4', '45,181', '45,4,3', ','])('rejects from=%s', async (from) => {
    expect((await user.get(`/route?from=${from}&to=45,4`)).body.error.code).toBe('invalid_request');
  });

  test('answers 503 when Valhalla cannot be loaded', async () => {
    loadRoutingActor.mockRejectedValueOnce(new Error('Unsupported platform'));

    expect(await requestRoute(LYON, VALENCE)).toMatchObject({
      status: 503,
      body: { error: { code: 'router_unavailable' } },
    });
  });
});

describe('GET /route after an import', () => {
  test('uses the new graph without a restart', async () => {
    await importRoads(createRoad(LYON, VIENNE));
    expect((await requestRoute(LYON, VALENCE)).status).toBe(422);

    await importRoads(createRoad(LYON, VALENCE));

    expect((await requestRoute(LYON, VALENCE)).status).toBe(200);
  });

  test('refuses a drive over 5,000 km between nearer points', async () => {
    const [start, turn, end] = [
      { lat: 0, lon: 10 },
      { lat: 25, lon: 11 },
      { lat: 0, lon: 12 },
    ];
    await importRoads(createRoad(start, turn), createRoad(turn, end));

    expect((await requestRoute(start, end)).body.error.code).toBe('route_too_long');
  });

  test('reports a region without a road graph', async () => {
    await loadTestVenues(server.db, []);

    expect((await requestRoute(LYON, VALENCE)).body.error.code).toBe('no_road_data');
  });
});

describe('buildRoadGraph', () => {
  test('reports input without roads', async () => {
    const { file, graphDirectory } = await writeInputFile('.osm', createRoadsXml([]));

    expect(await buildRoadGraph([file], graphDirectory)).toBe('no_roads');
  });

  test('names the cause of a failure and leaves no directory', async () => {
    const { file, graphDirectory } = await writeInputFile('.osm.pbf', 'not a PBF file');

    await expect(buildRoadGraph([file], graphDirectory)).rejects.toThrow(/PBF error/);
    expect(existsSync(graphDirectory)).toBe(false);
  });
});
