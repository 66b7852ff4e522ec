import { randomUUID } from 'node:crypto';

import { createPlaceFields, type Place } from '../domain/model/place';
import type { Visit } from '../domain/model/visit';

export function createPlace(fields: Partial<Place> = {}): Place {
  return {
    ...createPlaceFields({ name: 'Noodle Room', lat: 38.9, lon: -77.03, category: 'Dining' }),
    id: randomUUID(),
    createdAt: '2027-01-01T12:00:00.000Z',
    ...fields,
  };
}

export function createVisit(fields: Partial<Visit> & Pick<Visit, 'placeId'>): Visit {
  return { id: randomUUID(), date: '2027-01-02', note: '', reviewed: false, ...fields };
}
