import lookUpTimezone from '@photostructure/tz-lookup';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { towns } from '../../db/schema/placeData.js';
import { ApiError } from '../../http/errors.js';
import { getDistanceKm, type Coordinates } from '../geo/coordinates.js';
import { findCountryCode, getCountryName } from '../geo/countries.js';
import { isOnLand } from '../geo/isOnLand.js';
import type { Category } from '../places/categories.js';
import { findNearbyVenues, type NearbyVenue } from '../places/findNearbyVenues.js';
import { createPlaceResult, PLACE_COLUMNS, type PlaceRow } from '../places/placeResult.js';
import {
  createProximityExpression,
  createRadiusCondition,
  selectNearest,
} from '../places/radiusQuery.js';
import { chooseCity, CITY_CANDIDATE_COUNT } from '../towns/chooseCity.js';

const INITIAL_TOWN_RADIUS_KM = 20;
const MAX_TOWN_DISTANCE_KM = 150;
/** Nearer than this to a town, a point off the coastline is a harbour, a beach or an islet. */
const COASTAL_TOWN_DISTANCE_KM = 3;

/** How far from its stored centre a venue is taken to extend. */
const SMALL_VENUE_RADIUS_KM = 0.04;
const LARGE_VENUE_RADIUS_KM = 0.15;
const LARGE_CATEGORIES = new Set<Category>(['Park', 'Nature', 'Stadium', 'Arena', 'Ballpark']);
const VENUE_CANDIDATE_COUNT = 30;

function findNearestTowns(
  db: Database,
  point: Coordinates,
  minPopulation: number,
  rowCount: number,
) {
  const search = {
    initialRadiusKm: INITIAL_TOWN_RADIUS_KM,
    maxRadiusKm: MAX_TOWN_DISTANCE_KM,
    rowCount,
  };
  return selectNearest(search, async (radiusKm) => {
    const { rows } = await db.execute<PlaceRow>(sql`
      select ${PLACE_COLUMNS.town} from ${towns}
      where not is_district and population >= ${minPopulation} and ${createRadiusCondition(point, radiusKm)}
      order by ${createProximityExpression(point)} desc limit ${rowCount}`);
    return rows;
  });
}

function getRelativeDistance({ category, distanceKm }: NearbyVenue): number {
  return (
    distanceKm / (LARGE_CATEGORIES.has(category) ? LARGE_VENUE_RADIUS_KM : SMALL_VENUE_RADIUS_KM)
  );
}

async function findVenueAt(
  db: Database,
  { lat, lon }: Coordinates,
): Promise<NearbyVenue | undefined> {
  const venues = await findNearbyVenues(db, {
    lat,
    lon,
    radiusKm: LARGE_VENUE_RADIUS_KM,
    limit: VENUE_CANDIDATE_COUNT,
    sort: 'distance',
  });
  return venues
    .filter((venue) => getRelativeDistance(venue) <= 1)
    .sort((first, second) => getRelativeDistance(first) - getRelativeDistance(second))[0];
}

function isAtSea(point: Coordinates, nearestTown: PlaceRow | undefined): boolean {
  const isCoastal = nearestTown && getDistanceKm(point, nearestTown) <= COASTAL_TOWN_DISTANCE_KM;
  return !isCoastal && !isOnLand(point);
}

function describeRemotePoint(point: Coordinates) {
  return {
    city: '',
    countryCode: findCountryCode(point) ?? '',
    timezone: lookUpTimezone(point.lat, point.lon),
  };
}

/**
 * Describes `point`. `town` is the town that it belongs to or, given `minPopulation`, the nearest
 * one of that size. Throws `point_at_sea`.
 */
export async function reverseGeocode(db: Database, point: Coordinates, minPopulation?: number) {
  const [venue, nearestTowns, largeTowns] = await Promise.all([
    findVenueAt(db, point),
    findNearestTowns(db, point, 0, CITY_CANDIDATE_COUNT),
    minPopulation === undefined ? undefined : findNearestTowns(db, point, minPopulation, 1),
  ]);
  if (!venue && isAtSea(point, nearestTowns[0])) {
    throw new ApiError(404, 'point_at_sea', `The point ${point.lat},${point.lon} is in the sea`);
  }
  const enclosingTown = chooseCity(point, nearestTowns, venue?.city);
  const town = largeTowns ? largeTowns[0] : enclosingTown;
  const { city, countryCode, timezone } = venue ?? enclosingTown ?? describeRemotePoint(point);
  return {
    venue: venue ? createPlaceResult(venue) : null,
    town: town ? createPlaceResult(town) : null,
    city,
    country: countryCode && getCountryName(countryCode),
    countryCode,
    timezone,
  };
}
