import { getDistanceKm } from '../../geo/coordinates';
import type { Drive } from '../../model/trip';
import { estimateDriveMinutes, getDriveKey, roundDriveMinutes } from '../driveEstimate';
import type { TripDataProvider } from '../provider';
import { TOWN_RADIUS_KM } from '../rules';
import type { RoadPosition } from './findCandidates';

export type DriveEndpoints = readonly [from: RoadPosition, to: RoadPosition];

function estimateRoadMinutes(from: RoadPosition, to: RoadPosition): number {
  return getDistanceKm(from.position, to.position) <= TOWN_RADIUS_KM
    ? estimateDriveMinutes(from.position, to.position)
    : from.accessMinutes + Math.abs(to.offsetMinutes - from.offsetMinutes) + to.accessMinutes;
}

/** The drive between two positions: estimated along the leg's road until it has been routed. */
export class DriveTimes {
  private readonly fetchedDrives = new Map<string, Drive>();
  /**
   * How much every routed drive to or from a venue has exceeded its estimate, as happens far from a
   * motorway exit. It is infinite for a venue that no road reaches.
   */
  private readonly excessMinutes = new Map<RoadPosition, number>();
  /** Assumed for a venue with no routed drive yet. */
  private medianExcessMinutes = 0;

  constructor(private readonly provider: TripDataProvider) {}

  getDrive(from: RoadPosition, to: RoadPosition): Drive {
    const fetchedDrive = this.fetchedDrives.get(getDriveKey(from.position, to.position));
    if (fetchedDrive) return fetchedDrive;
    const excessMinutes = this.getExcessMinutes(from) + this.getExcessMinutes(to);
    return { minutes: Math.ceil(estimateRoadMinutes(from, to) + excessMinutes), isRouted: false };
  }

  private getExcessMinutes(position: RoadPosition): number {
    return 'venue' in position ? (this.excessMinutes.get(position) ?? this.medianExcessMinutes) : 0;
  }

  isFetched([from, to]: DriveEndpoints): boolean {
    return this.fetchedDrives.has(getDriveKey(from.position, to.position));
  }

  async fetchDrive([from, to]: DriveEndpoints): Promise<void> {
    const route = await this.provider.fetchRoute(from.position, to.position);
    const key = getDriveKey(from.position, to.position);
    if (route === 'noRoadData') {
      this.fetchedDrives.set(key, this.getDrive(from, to));
      return;
    }
    const minutes = typeof route === 'string' ? Infinity : roundDriveMinutes(route.durationMinutes);
    this.fetchedDrives.set(key, { minutes, isRouted: true });
    const excessPerEndpoint = Math.max(0, minutes - estimateRoadMinutes(from, to)) / 2;
    for (const endpoint of [from, to].filter((position) => 'venue' in position)) {
      const previousExcess = this.excessMinutes.get(endpoint) ?? Infinity;
      this.excessMinutes.set(endpoint, Math.min(previousExcess, excessPerEndpoint));
    }
    const excesses = [...this.excessMinutes.values()]
      .filter(Number.isFinite)
      .sort((first, second) => first - second);
    this.medianExcessMinutes = excesses[Math.floor(excesses.length / 2)] ?? 0;
  }
}
