import type { Coordinates } from '../geo/coordinates';
import type { LocationCandidate } from '../import/queuedImport';
import {
  createPlaceFields,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  type PlaceFields,
} from '../model/place';
import { truncateText } from '../text/truncateText';
import { reverseLookup } from '../towns/reverseLookup';

/** Returns an unnamed draft with the city and country from bundled data. */
export function createDraftAt({ lat, lon }: Coordinates): PlaceFields {
  const { city, country, countryCode } = reverseLookup({ lat, lon });
  return createPlaceFields({ lat, lon, city, country, countryCode });
}

/** Place data has no length limits, so the name and the address are cut to those of a place. */
export function createDraftFromResult(result: LocationCandidate): PlaceFields {
  const { externalId, category, lat, lon, city, country, countryCode } = result;
  const name = truncateText(result.name, MAX_NAME_LENGTH);
  const address = result.address && truncateText(result.address, MAX_ADDRESS_LENGTH);
  const location = { lat, lon, address, city, country, countryCode };
  return createPlaceFields({ externalId, name, category, ...location });
}
