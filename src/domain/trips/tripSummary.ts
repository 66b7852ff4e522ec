import { type Coordinates, getDistanceKm } from '../geo/coordinates';
import type { Trip, TripDay } from '../model/trip';

/** Returns null for a trip that follows no planned road. */
export function getTripDistanceKm(trip: Trip): number | null {
  return trip.days.reduce((total, day) => total + (day.route?.distanceKm ?? 0), 0) || null;
}

function getEndDate(trip: Trip): string {
  return trip.days.at(-1)?.date ?? trip.startDate;
}

/** A trip in progress is upcoming. Upcoming trips come soonest first, and past ones latest first. */
export function groupTrips(trips: readonly Trip[], today: string) {
  const sortedTrips = [...trips].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return {
    upcoming: sortedTrips.filter((trip) => getEndDate(trip) >= today),
    past: sortedTrips.filter((trip) => getEndDate(trip) < today).reverse(),
  };
}

/** Returns the day whose towns, road or stops come nearest to `position`. */
export function findNearestDay(trip: Trip, position: Coordinates): TripDay | undefined {
  const getDayDistanceKm = (day: TripDay) =>
    Math.min(
      ...[
        day.start,
        day.end,
        ...Object.values(day.route?.slotPositions ?? {}),
        ...day.stops.map((stop) => stop.venue),
      ].map((point) => (point ? getDistanceKm(point, position) : Number.MAX_VALUE)),
    );
  return [...trip.days].sort(
    (first, second) => getDayDistanceKm(first) - getDayDistanceKm(second),
  )[0];
}
