import { getDistanceKm } from '../../geo/coordinates';
import type { Drive } from '../../model/trip';
import { estimateDriveMinutes, getDriveKey, roundDriveMinutes } from '../driveEstimate';
import type { TripDataProvider } from '../provider';
import { TOWN_RADIUS_KM } from '../rules';
import type { RoadPosition } from './findCandidates';

export type DriveEndpoints = readonly [from: RoadPosition, to: RoadPosition];

function estimateDrive(from: RoadPosition, to: RoadPosition): Drive {
  const isLocal = getDistanceKm(from.position, to.position) <= TOWN_RADIUS_KM;
  const roadMinutes = Math.abs(to.offsetMinutes - from.offsetMinutes);
  const minutes = isLocal
    ? estimateDriveMinutes(from.position, to.position)
    : Math.ceil(from.accessMinutes + roadMinutes + to.accessMinutes);
  return { minutes, isRouted: false };
}

/** The drive between two positions: estimated along the leg's road until it has been routed. */
export class DriveTimes {
  private readonly fetchedDrives = new Map<string, Drive>();

  constructor(private readonly provider: TripDataProvider) {}

  getDrive(from: RoadPosition, to: RoadPosition): Drive {
    return (
      this.fetchedDrives.get(getDriveKey(from.position, to.position)) ?? estimateDrive(from, to)
    );
  }

  isFetched([from, to]: DriveEndpoints): boolean {
    return this.fetchedDrives.has(getDriveKey(from.position, to.position));
  }

  async fetchDrive([from, to]: DriveEndpoints): Promise<void> {
    const route = await this.provider.fetchRoute(from.position, to.position);
    const key = getDriveKey(from.position, to.position);
    if (typeof route !== 'string') {
      const minutes = roundDriveMinutes(route.durationMinutes);
      this.fetchedDrives.set(key, { minutes, isRouted: true });
    } else if (route === 'noRoute') {
      this.fetchedDrives.set(key, { minutes: Infinity, isRouted: true });
    } else {
      this.fetchedDrives.set(key, estimateDrive(from, to));
    }
  }
}
