import type { Drive, Stop, Trip, TripDay } from '../../model/trip';
import { roundDriveMinutes } from '../driveEstimate';
import type { TripDataProvider } from '../provider';
import { getArrivalInstant } from '../schedule';
import { createListedVenue } from '../stops';
import { getPublicPosition, listDrives, mapDrives } from './recomputeTrip';

const RECHECK_QUERY = { radiusKm: 0.15, limit: 20 };

async function routeEstimatedDrives(trip: Trip, provider: TripDataProvider): Promise<Trip> {
  const routedDrives = new Map<string, Drive>();
  await Promise.all(
    listDrives(trip).map(async ({ key, from, to, drive }) => {
      const [fromPosition, toPosition] = [getPublicPosition(from), getPublicPosition(to)];
      if (!drive || drive.isRouted || !fromPosition || !toPosition) return;
      const route = await provider.fetchRoute(fromPosition, toPosition);
      if (typeof route === 'string') return;
      routedDrives.set(key, { minutes: roundDriveMinutes(route.durationMinutes), isRouted: true });
    }),
  );
  return mapDrives(trip, ({ key, drive }) => routedDrives.get(key) ?? drive);
}

async function recheckHours(day: TripDay, stop: Stop, provider: TripDataProvider): Promise<Stop> {
  const { venue } = stop;
  if (!venue?.openInterval || venue.verified) return stop;
  const openAt = getArrivalInstant(day, stop).toISOString();
  const { venues } = await provider.fetchVenues({
    ...RECHECK_QUERY,
    center: venue,
    categories: [venue.category],
    openAt,
  });
  const listing = venues.find(({ externalId }) => externalId === venue.externalId);
  if (!listing) return stop;
  const { verified, openInterval } = createListedVenue(listing, openAt);
  return { ...stop, venue: { ...venue, verified, openInterval } };
}

/**
 * Replaces estimated drives with routed ones, and checks the opening hours of stops whose arrival
 * has moved. A drive to or from a private place stays an estimate.
 */
export async function refreshTrip(trip: Trip, provider: TripDataProvider): Promise<Trip> {
  const routedTrip = await routeEstimatedDrives(trip, provider);
  const days = await Promise.all(
    routedTrip.days.map(async (day) => ({
      ...day,
      stops: await Promise.all(day.stops.map((stop) => recheckHours(day, stop, provider))),
    })),
  );
  return { ...routedTrip, days };
}
