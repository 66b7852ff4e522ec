import type { TripData } from '../../schemas/records.js';
import type { RecordVersion } from './recordVersion.js';

type Stop = TripData['days'][number]['stops'][number];

function scrubStop({ id, kind, arrive, stayMinutes, driveMinutes, placeId }: Stop): Stop {
  return { placeId, id, kind, arrive, stayMinutes, driveMinutes, venue: null };
}

/** Removes everything that names or locates a private place from the stops of `version`. */
export function scrubTrip(
  version: RecordVersion,
  isPrivatePlace: (placeId: string) => boolean,
): RecordVersion {
  if (version.data === null || !version.placeIds.some(isPrivatePlace)) return version;
  const trip = JSON.parse(version.data) as TripData;
  const days = trip.days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) =>
      stop.placeId && isPrivatePlace(stop.placeId) ? scrubStop(stop) : stop,
    ),
  }));
  return { ...version, data: JSON.stringify({ ...trip, days }) };
}
