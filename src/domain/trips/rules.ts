import type { Category } from '../model/place';
import type { SlotKind, StopKind } from '../model/trip';

// Times of day are minutes after midnight.
export const LEG_START_MINUTES = 9 * 60;
export const LEG_END_MINUTES = 18 * 60 + 30;
export const ARRIVAL_TOLERANCE_MINUTES = 45;

/** The cap on a day's driving, detours included. */
export const MAX_DRIVE_MINUTES = 360;
export const MAX_TRIP_KM = 5000;
export const MAX_DAY_COUNT = 30;

/** A position this close to a town's centre is in that town. */
export const TOWN_RADIUS_KM = 10;

export const TARGET_MINUTES: Record<StopKind, number> = {
  coffee: 10 * 60 + 30,
  lunch: 12 * 60 + 30,
  sight: 15 * 60,
  dinner: 18 * 60,
  overnight: LEG_END_MINUTES,
};

export const DEFAULT_STAY_MINUTES: Record<StopKind, number> = {
  coffee: 20,
  lunch: 60,
  sight: 60,
  dinner: 60,
  overnight: 0,
};

export const SLOT_CATEGORIES: Record<SlotKind, readonly Category[]> = {
  coffee: ['Cafe'],
  lunch: ['Dining'],
  sight: ['Historic', 'Museum', 'Nature', 'Park'],
  dinner: ['Dining'],
};
