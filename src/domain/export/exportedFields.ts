import { formatTagList } from '../import/tagList';
import type { PlaceFields } from '../model/place';

/** Seven decimals are about a centimetre. XML's decimal type allows no exponent. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(7).replace(/\.?0+$/, '');
}

/** The fields that no format has a standard element for, under names that the importer reads. */
export function getExtendedFields(place: PlaceFields) {
  return {
    category: place.category,
    status: place.status,
    private: place.isPrivate,
    bucket_list: place.onBucketList,
    tags: formatTagList(place.tags),
    address: place.address,
    city: place.city,
    country: place.country,
    country_code: place.countryCode,
    approximate: place.isApproximate,
    url: place.sourceUrl,
    external_id: place.externalId,
  };
}
