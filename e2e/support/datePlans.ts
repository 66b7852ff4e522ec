import { randomUUID } from 'node:crypto';

import { createUpsert } from '../../src/domain/model/records';

/** Monday 11 January 2027, 18:00 in New York. */
export const MONDAY_EVENING = '2027-01-11T23:00:00Z';
export const TUESDAY_AT_TEN = '2027-01-12T15:00:00Z';

export const getClockOffsetMs = (time: string) => Date.parse(time) - Date.now();

/** Returns the record of a plan for Monday evening. */
export function createPlanRecord(placeIds: string[]) {
  return createUpsert('datePlan', {
    id: randomUUID(),
    placeIds,
    vibe: 'cozy',
    timeOfDay: 'evening',
    radiusKm: 5,
    plannedFor: '2027-01-12T00:00:00.000Z',
    reminderAt: new Date(TUESDAY_AT_TEN).toISOString(),
    reviewedAt: null,
  });
}
