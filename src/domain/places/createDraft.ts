import type { Coordinates } from '../geo/coordinates';
import { createPlaceFields, type PlaceFields } from '../model/place';
import type { WorldResult } from '../search/worldResults';
import { reverseLookup } from '../towns/reverseLookup';

/** Returns an unnamed draft with the city and country from bundled data. */
export function createDraftAt({ lat, lon }: Coordinates): PlaceFields {
  const { city, country, countryCode } = reverseLookup({ lat, lon });
  return createPlaceFields({ lat, lon, city, country, countryCode });
}

export function createDraftFromResult(result: WorldResult): PlaceFields {
  const { externalId, name, category, lat, lon, address, city, country, countryCode } = result;
  const location = { lat, lon, address, city, country, countryCode };
  return createPlaceFields({ externalId, name, category, ...location });
}
