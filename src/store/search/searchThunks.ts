import { geocode, type GeocodeResponse } from '../../api/placeData';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { AppThunk } from '../types';

const RESULT_LIMIT = 8;
/** The server refuses a longer query. */
const MAX_QUERY_LENGTH = 700;
/** About one kilometer: enough to rank results without sending an exact position. */
const BIAS_DECIMALS = 2;

export function searchOnline(
  query: string,
  near: Coordinates | null,
  signal: AbortSignal,
  kind?: 'town',
): AppThunk<Promise<GeocodeResponse>> {
  return (_dispatch, _getState, { api }) => {
    const bias = near && {
      lat: Number(near.lat.toFixed(BIAS_DECIMALS)),
      lon: Number(near.lon.toFixed(BIAS_DECIMALS)),
    };
    return geocode(
      api,
      { q: query.slice(0, MAX_QUERY_LENGTH), kind, limit: RESULT_LIMIT, ...bias },
      signal,
    );
  };
}
