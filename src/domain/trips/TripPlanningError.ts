import type { RouteFailure } from './provider';

export type TripPlanningFailure =
  | RouteFailure
  | 'sameTown'
  /** A day or weekend trip whose drive exceeds the daily cap. */
  | 'driveTooLong'
  | 'noVenueData';

/** A request that no trip can satisfy. Network failures keep the provider's own error. */
export class TripPlanningError extends Error {
  override name = 'TripPlanningError';

  constructor(readonly reason: TripPlanningFailure) {
    super(`Trip planning failed: ${reason}`);
  }
}
