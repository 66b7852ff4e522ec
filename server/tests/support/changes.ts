import { randomUUID } from 'node:crypto';

const BASE_TIME_MS = Date.parse('2025-01-01T00:00:00.000Z');

/** Returns an instant in the past; a greater `offsetSeconds` is newer. */
export function createTimestamp(offsetSeconds = 0) {
  return new Date(BASE_TIME_MS + offsetSeconds * 1000).toISOString();
}

function createChange<Data>(type: string, data: Data) {
  return { type, id: randomUUID() as string, updatedAt: createTimestamp(), deleted: false, data };
}

export function createPlaceChange(data = {}, header = {}) {
  const defaults = {
    name: 'Café Central',
    lat: 48.21,
    lon: 16.365,
    address: null,
    city: 'Vienna',
    country: 'Austria',
    countryCode: 'AT',
    category: 'Cafe',
    status: 'wishlist',
    onBucketList: false,
    notes: '',
    tags: [],
    sourceUrl: null,
    externalId: null,
  };
  return { ...createChange('place', { ...defaults, ...data }), visibilityVersion: 0, ...header };
}

export function createPlaceChanges(count: number, data = {}) {
  return Array.from({ length: count }, () => createPlaceChange(data));
}

export function createRetraction(id: string, visibilityVersion = 1) {
  return { type: 'place', id, updatedAt: createTimestamp(1), visibilityVersion, retracted: true };
}

export function createTombstone<Change extends object>(change: Change) {
  return { ...change, updatedAt: createTimestamp(1), deleted: true, data: null };
}

export function createRankingChange(placeId: string) {
  return { ...createChange('rankingEntry', { category: 'Cafe', sortKey: 'a0' }), id: placeId };
}

export function createVisitChange(placeId: string) {
  return createChange('visit', { placeId, date: '2025-01-01', note: 'Cake', reviewed: false });
}

export function createComparisonChange(winnerId: string, loserId: string) {
  return createChange('comparison', {
    category: 'Cafe',
    winnerId,
    loserId,
    tie: false,
    createdAt: createTimestamp(),
  });
}

export function createDatePlanChange(placeId: string) {
  return createChange('datePlan', {
    placeIds: [placeId],
    vibe: 'cozy',
    timeOfDay: 'evening',
    radiusKm: 5,
    plannedFor: createTimestamp(),
    reminderAt: createTimestamp(86_400),
    reviewedAt: null,
  });
}

export function createStop(placeId: string | null) {
  const venue = { name: 'Café Central', lat: 48.21, lon: 16.365 };
  return {
    id: randomUUID(),
    kind: 'coffee',
    arrive: '10:30',
    stayMinutes: 20,
    driveMinutes: 5,
    placeId,
    venue,
  };
}

export function createTripChange(stops: object[]) {
  return createChange('trip', {
    type: 'day',
    startDate: '2025-01-01',
    origin: { name: 'Vienna', lat: 48.2, lon: 16.37 },
    days: [{ index: 0, stops }],
  });
}

/** Returns one change of every record type, all referencing the first, which is the place. */
export function createChangeOfEachType() {
  const place = createPlaceChange();
  return [
    place,
    createRankingChange(place.id),
    createVisitChange(place.id),
    createComparisonChange(place.id, randomUUID()),
    createDatePlanChange(place.id),
    createTripChange([createStop(place.id)]),
  ] as const;
}
