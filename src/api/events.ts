import type { VenueEvent } from '../domain/events/venueEvents';
import type { Place } from '../domain/model/place';
import type { ApiClient } from './client';
import type { components } from './schema';

/** The server matches by `name` and position when `externalId` names no venue. */
export async function fetchVenueEvents(
  api: ApiClient,
  { externalId, name, lat, lon }: Place,
): Promise<VenueEvent[]> {
  const params = { placeId: externalId ?? undefined, name, lat, lon };
  const { data } = await api.get<components['schemas']['VenueEventList']>('/events', { params });
  return data.events;
}
