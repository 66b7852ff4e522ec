import { geocode, reverseGeocode, type PlaceResult } from '../../api/placeData';
import type { Place, PlaceFields } from '../../domain/model/place';
import { DuplicateIndex } from '../../domain/places/DuplicateIndex';
import { isSameVenue, type NamedPoint } from '../../domain/places/placeDraft';
import { selectPlaces } from '../places/placeSelectors';
import type { AppThunk } from '../types';

interface PointDescription {
  venue: PlaceResult | null;
  locality: Pick<PlaceFields, 'city' | 'country' | 'countryCode'>;
}

export function findDuplicatePlace(fields: PlaceFields): AppThunk<Place | undefined> {
  return (_dispatch, getState) => new DuplicateIndex(selectPlaces(getState())).find(fields);
}

/** Looks `point` up in place data. A named point matches only a venue of a similar name. */
export function describePoint(
  point: NamedPoint,
  signal?: AbortSignal,
): AppThunk<Promise<PointDescription>> {
  return async (_dispatch, _getState, { api }) => {
    const { venue, ...locality } = await reverseGeocode(api, point, signal);
    if (point.name === '' || (venue && isSameVenue(point, venue))) return { venue, locality };
    // In a dense street, the nearest venue is often a neighbor of the named one.
    const { name, lat, lon } = point;
    const { results } = await geocode(api, { q: name, lat, lon, kind: 'venue' }, signal);
    return { venue: results.find((result) => isSameVenue(point, result)) ?? null, locality };
  };
}
