import { decode } from '@mapbox/polyline';
import { formatInTimeZone } from 'date-fns-tz';

import type { Coordinates } from '../domain/geo/coordinates';
import { getTimeZone } from '../domain/towns/reverseLookup';
import type {
  ListedVenue,
  Route,
  RouteFailure,
  TripDataProvider,
  VenueQuery,
  VenueResults,
} from '../domain/trips/provider';
import { addCalendarDays, getInstant, parseClockTime } from '../domain/trips/time';
import { ApiError, hasApiStatus } from './ApiError';
import type { ApiClient } from './client';
import { fetchNearbyVenues, reverseGeocode } from './placeData';
import type { components } from './schema';

type Schemas = components['schemas'];

const ROUTE_FAILURES: Partial<Record<string, RouteFailure>> = {
  no_road_data: 'noRoadData',
  outside_region: 'noRoadData',
  no_connection: 'noRoute',
  route_too_long: 'tripTooLong',
};

function formatPoint({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

async function fetchRoute(
  api: ApiClient,
  from: Coordinates,
  to: Coordinates,
  signal?: AbortSignal,
): Promise<Route | RouteFailure> {
  try {
    const params = { from: formatPoint(from), to: formatPoint(to) };
    const { data } = await api.get<Schemas['Route']>('/route', { params, signal });
    const { polyline, ...route } = data;
    return { ...route, points: decode(polyline).map(([lat, lon]) => ({ lat, lon })) };
  } catch (error) {
    const failure = error instanceof ApiError ? ROUTE_FAILURES[error.code] : undefined;
    if (failure) return failure;
    throw error;
  }
}

/** A moment on the clocks of `timezone`: `date` is YYYY-MM-DD and `time` is HH:mm. */
interface LocalTime {
  date: string;
  time: string;
  timezone: string;
}

function getLocalTime(instant: string, timezone: string): LocalTime {
  const date = formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
  return { date, time: formatInTimeZone(instant, timezone, 'HH:mm'), timezone };
}

/** Returns the first instant after `openAt` at which the local clock shows `closesAt`, HH:mm. */
function getClosingInstant({ date, time, timezone }: LocalTime, closesAt: string): string {
  const closingDate = closesAt > time ? date : addCalendarDays(date, 1);
  return getInstant({ date: closingDate, timezone }, parseClockTime(closesAt)).toISOString();
}

function createListing(result: Schemas['NearbyVenue'], openAt: LocalTime): ListedVenue {
  const { externalId, name, category, lat, lon, city, notability, openState } = result;
  // The server reports no closing time that is more than a day away.
  const closesAt =
    openState === 'open' ? getClosingInstant(openAt, result.closesAt ?? openAt.time) : null;
  return { externalId, name, category, lat, lon, city, notability, openState, closesAt };
}

async function fetchVenues(
  api: ApiClient,
  { center, radiusKm, categories, limit, openAt, includesClosed }: VenueQuery,
  signal?: AbortSignal,
): Promise<VenueResults> {
  const { lat, lon } = center;
  const query = { lat, lon, radiusKm, categories, limit, sort: 'notability' } as const;
  const localTime = getLocalTime(openAt, getTimeZone(center));
  const [open, all] = await Promise.all([
    fetchNearbyVenues(api, { ...query, openAt: `${localTime.date}T${localTime.time}` }, signal),
    includesClosed ? fetchNearbyVenues(api, query, signal) : null,
  ]);
  const openIds = new Set(open.results.map((result) => result.externalId));
  const closedResults = all?.results.filter((result) => !openIds.has(result.externalId)) ?? [];
  const source = open.isCovered ? open.source : null;
  return {
    venues: [
      ...open.results.map((result) => createListing(result, localTime)),
      ...closedResults.map((result): ListedVenue => {
        return { ...createListing(result, localTime), openState: 'closed' };
      }),
    ],
    source: source && { name: source.name, date: source.date },
  };
}

/** Returns the server's look-ups. Once `signal` aborts, every pending and later call rejects. */
export function createTripDataProvider(api: ApiClient, signal?: AbortSignal): TripDataProvider {
  return {
    fetchRoute: (from, to) => fetchRoute(api, from, to, signal),
    fetchVenues: (query) => fetchVenues(api, query, signal),
    async fetchNearestTown({ lat, lon }, minPopulation) {
      try {
        const { town } = await reverseGeocode(api, { lat, lon, minPopulation }, signal);
        return town && { ...town, population: town.population ?? 0 };
      } catch (error) {
        const isAtSea = hasApiStatus(error, 404);
        if (isAtSea) return null;
        throw error;
      }
    },
  };
}
