import type { Coordinates } from '../geo/coordinates';
import type { Place } from '../model/place';
import { reverseLookup } from '../towns/reverseLookup';
import type { ImportOptions, PlannedRow } from './planImport';
import { isRefinable, type QueuedImport, type UnlocatedPlaceFields } from './queuedImport';

export interface ImportRecords {
  place: Place | null;
  queuedImport: QueuedImport | null;
}

function completeLocality(fields: UnlocatedPlaceFields, coordinates: Coordinates) {
  if (fields.country && fields.countryCode) return null;
  const { city, country, countryCode } = reverseLookup(coordinates);
  return { city: fields.city || city, country: country || fields.country, countryCode };
}

/** Returns a place, a queued row or, for a refinable row, a place and its item for refinement. */
export function buildImportRecords(
  { lat, lon, hasOwnStatus, ...rowFields }: PlannedRow,
  options: ImportOptions,
  identity: Pick<Place, 'id' | 'createdAt'>,
): ImportRecords {
  const fields: UnlocatedPlaceFields = {
    ...rowFields,
    status: hasOwnStatus ? rowFields.status : options.status,
    isPrivate: rowFields.isPrivate || options.isPrivate,
  };
  if (lat === null || lon === null || (fields.isApproximate && !options.savesApproximatePins)) {
    return { place: null, queuedImport: { kind: 'row', ...identity, fields, candidates: null } };
  }
  return {
    place: { ...identity, ...fields, lat, lon, ...completeLocality(fields, { lat, lon }) },
    queuedImport: isRefinable(fields) ? { kind: 'pin', ...identity, candidates: null } : null,
  };
}
