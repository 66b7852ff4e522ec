import type { Coordinates } from '../domain/geo/coordinates';
import type { Category } from '../domain/model/place';
import type { ApiClient } from './client';
import type { components, operations } from './schema';

type Schemas = components['schemas'];
type Query<Name extends keyof operations> = NonNullable<operations[Name]['parameters']['query']>;

export type PlaceResult = Schemas['PlaceResult'];
export type GeocodeResponse = Schemas['GeocodeResponse'];

type NearbyQuery = Omit<Query<'findNearbyPlaces'>, 'categories'> & {
  categories?: readonly Category[];
};

/** Searches towns and venues. `lat` and `lon` bias the ranking. */
export async function geocode(api: ApiClient, query: Query<'geocode'>, signal?: AbortSignal) {
  const { data } = await api.get<GeocodeResponse>('/geocode', { params: query, signal });
  return data;
}

/** Rejects with status 404 for a point at sea. */
export async function reverseGeocode(
  api: ApiClient,
  { lat, lon, minPopulation }: Coordinates & { minPopulation?: number },
  signal?: AbortSignal,
) {
  const params = { lat, lon, minPopulation };
  const { data } = await api.get<Schemas['ReverseResponse']>('/reverse', { params, signal });
  return data;
}

export async function fetchNearbyVenues(api: ApiClient, query: NearbyQuery, signal?: AbortSignal) {
  const params = { ...query, categories: query.categories?.join(',') };
  const { data } = await api.get<Schemas['NearbyResponse']>('/places/nearby', { params, signal });
  return data;
}
