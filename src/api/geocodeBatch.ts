import type { ApiClient } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];
type GeocodeBatchResult = Schemas['GeocodeBatchResult'];

export const MAX_BATCH_ROW_COUNT = 100;

/** Resolves to one result for each row, in order. A row's `lat` and `lon` bias its search. */
export async function geocodeBatch(
  api: ApiClient,
  rows: Schemas['GeocodeBatchRequest']['rows'],
  signal?: AbortSignal,
): Promise<GeocodeBatchResult[]> {
  const { data } = await api.post<Schemas['GeocodeBatchResponse']>(
    '/geocode/batch',
    { rows },
    { signal },
  );
  return data.results;
}
