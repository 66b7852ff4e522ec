import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { CATEGORIES, MAX_TAG_COUNT, PLACE_STATUSES } from '../domain/model/place';
import type { ImportOptions } from '../domain/import/planImport';
import { importPlaces } from '../store/files/importPlaces';
import { previewFile } from '../store/files/previewFile';
import { createPlace } from './factories';

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  status: 'wishlist',
  isPrivate: false,
  savesApproximatePins: true,
};

export const GOOGLE_LIST_CSV = `Title,Note,URL
Park Güell,Book ahead,https://www.google.com/maps/place/Park+G%C3%BCell/data=!4m2!3m1!1s0x12a4a2adc960224f:0x12f553054e564e1c
`;

export function createPickedFile(name: string, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, byteLength: bytes.length, readBytes: async () => bytes };
}

/** Previews a file and imports it. */
export function importFile(name: string, content: string | Uint8Array, options = {}) {
  return async (dispatch) => {
    const { plan } = await dispatch(previewFile(createPickedFile(name, content)));
    const batch = await dispatch(importPlaces(plan, { ...DEFAULT_IMPORT_OPTIONS, ...options }));
    return { plan, batch };
  };
}

const SPECIAL_TEXTS = [...`=+-@'",;#|<>&\\ `, '\n', '\t', '<br>', '&amp;', ']]>', 'é', '清', '🍕'];

/** Trimmed text that is rich in the characters that CSV, XML and HTML treat specially. */
const textArbitrary = fc
  .string({ unit: fc.oneof(fc.constantFrom(...SPECIAL_TEXTS), fc.constantFrom(...'abcXY12')) })
  .map((text) => text.trim());
const labelArbitrary = textArbitrary.filter((text) => text !== '');

function createAngleArbitrary(limit: number) {
  const scale = 1e7;
  return fc
    .integer({ min: -limit * scale, max: limit * scale })
    .filter((value) => value !== 0)
    .map((value) => value / scale);
}

export const placeArbitrary = fc
  .record({
    name: labelArbitrary.map((name) => name.replace(/[\n\t]/g, ' ')),
    lat: createAngleArbitrary(90),
    lon: createAngleArbitrary(180),
    address: fc.option(labelArbitrary),
    city: labelArbitrary,
    country: labelArbitrary,
    countryCode: fc.constantFrom('FR', 'NO', 'NA'),
    category: fc.constantFrom(...CATEGORIES),
    status: fc.constantFrom(...PLACE_STATUSES),
    onBucketList: fc.boolean(),
    isPrivate: fc.boolean(),
    isApproximate: fc.boolean(),
    notes: textArbitrary,
    tags: fc.uniqueArray(labelArbitrary, { maxLength: MAX_TAG_COUNT }),
    sourceUrl: fc.option(fc.nat().map((id) => `https://maps.apple.com/place?place-id=${id}&q=a`)),
    externalId: fc.option(fc.uuid()),
  })
  .map((fields) => createPlace(fields));
