import { randomUUID } from 'node:crypto';

import { generateNKeysBetween } from 'fractional-indexing';

import type { Place } from '../../src/domain/model/place';
import { createUpsert, type RecordChange } from '../../src/domain/model/records';

/** Returns an address that no other test uses, so that tests share no account. */
export function createEmail(): string {
  return `test-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the records of visited places, ranked in the order given. */
export function createRankedRecords(places: Place[]): RecordChange[] {
  const sortKeys = generateNKeysBetween(null, null, places.length);
  return places.flatMap((place, index) => [
    createUpsert('place', { ...place, status: 'visited' }),
    createUpsert('rankingEntry', {
      id: place.id,
      category: place.category,
      sortKey: sortKeys[index]!,
    }),
  ]);
}
