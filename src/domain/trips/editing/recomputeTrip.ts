import type { Coordinates } from '../../geo/coordinates';
import type { Drive, Stop, Trip, TripDay, Waypoint } from '../../model/trip';
import { isWithinKm } from '../candidates';
import { estimateDriveMinutes } from '../driveEstimate';
import { TOWN_RADIUS_KM } from '../rules';
import { scheduleDay } from '../schedule';
import { isEmptySlot, type PlacesById, resolveVenue } from '../stops';

export type DriveEndpoint = Stop | Waypoint;

export interface TripDrive {
  key: string;
  from: DriveEndpoint;
  to: DriveEndpoint;
  /** The drive as the trip stores it. */
  drive: Drive | null;
}

const NO_DRIVE: Drive = { minutes: 0, isRouted: false };

/** Returns null for a private place. */
export function getPublicPosition(endpoint: DriveEndpoint): Coordinates | null {
  return 'kind' in endpoint ? endpoint.venue : endpoint;
}

function getEndpointKey(endpoint: DriveEndpoint): string {
  const position = getPublicPosition(endpoint);
  if (position) return `${position.lat},${position.lon}`;
  return 'placeId' in endpoint ? String(endpoint.placeId) : '';
}

/** Returns `trip` with each drive replaced by `getDrive`'s result, and its days rescheduled. */
export function mapDrives(trip: Trip, getDrive: (drive: TripDrive) => Drive | null): Trip {
  let from: DriveEndpoint = trip.origin;

  function driveTo(to: DriveEndpoint, drive: Drive | null): Drive | null {
    const key = `${getEndpointKey(from)}>${getEndpointKey(to)}`;
    const result = getDrive({ key, from, to, drive });
    from = to;
    return result;
  }

  function mapStop(stop: Stop): Stop {
    const stored = { minutes: stop.driveMinutes, isRouted: stop.isDriveRouted ?? false };
    const drive = (isEmptySlot(stop) ? null : driveTo(stop, stored)) ?? NO_DRIVE;
    return { ...stop, driveMinutes: drive.minutes, isDriveRouted: drive.isRouted };
  }

  const days = trip.days.map((day): TripDay => {
    from = day.start ?? from;
    const stops = day.stops.map(mapStop);
    return scheduleDay({ ...day, stops, finalDrive: day.end && driveTo(day.end, day.finalDrive) });
  });
  return { ...trip, days };
}

export function listDrives(trip: Trip): TripDrive[] {
  const drives: TripDrive[] = [];
  mapDrives(trip, (tripDrive) => {
    drives.push(tripDrive);
    return tripDrive.drive;
  });
  return drives;
}

/**
 * Recomputes the times of an edited trip. A drive that `previousTrip` also has keeps its time, and
 * a new one is estimated.
 */
export function recomputeTrip(trip: Trip, previousTrip: Trip | null, places: PlacesById): Trip {
  const knownDrives = new Map(
    (previousTrip ? listDrives(previousTrip) : []).map(({ key, drive }) => [key, drive]),
  );
  const locateEndpoint = (endpoint: DriveEndpoint) =>
    'kind' in endpoint ? resolveVenue(endpoint, places) : endpoint;

  return mapDrives(trip, ({ key, from, to, drive }) => {
    const knownDrive = knownDrives.get(key);
    if (knownDrive !== undefined) return knownDrive;
    const [fromPosition, toPosition] = [locateEndpoint(from), locateEndpoint(to)];
    // A private place of another device has no position here.
    if (!fromPosition || !toPosition) return drive && { ...drive, isRouted: false };
    const isInEndTown = !('kind' in to) && isWithinKm(fromPosition, toPosition, TOWN_RADIUS_KM);
    if (isInEndTown) return null;
    return { minutes: estimateDriveMinutes(fromPosition, toPosition), isRouted: false };
  });
}
