import { existsSync } from 'node:fs';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { Coordinates } from '../geo/coordinates.js';
import { getRegion } from '../region/getRegion.js';
import { createRouteGeometry, type RouteGeometry } from './routeGeometry.js';
import type { RoutingActor } from './valhallaActors.js';
import { MAX_ROAD_DISTANCE_KM } from './valhallaConfig.js';

const MAX_ROUTE_KM = 5000;
/** Valhalla's `locate` throws at the North Pole, which is in no tile. */
const MAX_LOCATE_LATITUDE = 89;

const VALHALLA_ERROR_CODES = {
  distanceLimitExceeded: 154,
  unconnectedRegions: 170,
  noRoadNearLocation: 171,
  noPathFound: 442,
};

const ROUTE_OPTIONS = {
  costing: 'auto',
  format: 'osrm',
  shape_format: 'geojson',
  directions_type: 'none',
  filters: { action: 'include', attributes: ['shape_attributes.time'] },
};

interface OsrmRoute {
  distance: number;
  duration: number;
  geometry: { coordinates: [number, number][] };
  legs: [{ annotation: { duration: number[] } }];
}

const locateResponseSchema = z.array(z.object({ edges: z.array(z.unknown()).nullable() }));

export interface Route extends RouteGeometry {
  distanceKm: number;
  durationMinutes: number;
}

function createTooLongError(): ApiError {
  return new ApiError(422, 'route_too_long', `The route exceeds ${MAX_ROUTE_KM} km`);
}

async function createOutsideRegionError(actor: RoutingActor, from: Coordinates) {
  const location = { lat: Math.min(from.lat, MAX_LOCATE_LATITUDE), lon: from.lon };
  const response = await actor.locate({ locations: [location], costing: 'auto' });
  const [origin] = locateResponseSchema.parse(response);
  const pointName = origin?.edges?.length ? 'destination' : 'start';
  const message = `No road lies within ${MAX_ROAD_DISTANCE_KM} km of the ${pointName}: it is in the sea or outside the imported region`;
  return new ApiError(422, 'outside_region', message);
}

async function requestRoute(actor: RoutingActor, from: Coordinates, to: Coordinates) {
  try {
    const response = await actor.route({ locations: [from, to], ...ROUTE_OPTIONS });
    return (response.routes as [OsrmRoute])[0];
  } catch (error) {
    switch (error instanceof Error && 'code' in error && error.code) {
      case VALHALLA_ERROR_CODES.distanceLimitExceeded:
        throw createTooLongError();
      case VALHALLA_ERROR_CODES.noRoadNearLocation:
        throw await createOutsideRegionError(actor, from);
      case VALHALLA_ERROR_CODES.unconnectedRegions:
      case VALHALLA_ERROR_CODES.noPathFound:
        throw new ApiError(422, 'no_connection', 'No road connects the start and the destination');
      default:
        throw error;
    }
  }
}

/** Reads the region on every call, so that a running server uses a newly imported graph at once. */
async function loadActiveActor({ db, logger, loadRoutingActor }: Dependencies) {
  const graphDirectory = (await getRegion(db))?.roadGraphDirectory;
  if (!graphDirectory || !existsSync(graphDirectory)) {
    throw new ApiError(404, 'no_road_data', 'The server has no road data; run region:import');
  }
  return loadRoutingActor(graphDirectory).catch((err: unknown) => {
    logger.error({ err }, 'Cannot load Valhalla');
    throw new ApiError(503, 'router_unavailable', 'The routing engine cannot run on this server');
  });
}

/** Returns the fastest drive, or throws an `ApiError` that names why there is none. */
export async function findRoute(
  dependencies: Dependencies,
  from: Coordinates,
  to: Coordinates,
): Promise<Route> {
  const actor = await loadActiveActor(dependencies);
  const { distance, duration, geometry, legs } = await requestRoute(actor, from, to);
  const distanceKm = Math.round(distance) / 1000;
  // Valhalla's own limit applies to the straight line between the points.
  if (distanceKm > MAX_ROUTE_KM) throw createTooLongError();

  const totalSeconds = Math.round(duration);
  return {
    distanceKm,
    durationMinutes: totalSeconds / 60,
    ...createRouteGeometry(geometry.coordinates, legs[0].annotation.duration, totalSeconds),
  };
}
