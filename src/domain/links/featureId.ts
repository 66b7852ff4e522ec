import { s2 } from 's2js';

import { RADIANS_PER_DEGREE, type Coordinates } from '../geo/coordinates';

/** The separator is percent-encoded once in a query string and twice inside a consent link. */
const FEATURE_ID_PATTERN =
  /(?:!1s|ftid(?:=|%3D))(0x[\da-f]{1,16})(?::|%(?:25)?3A)(0x[\da-f]{1,16})/gi;
const CID_PATTERN = /[?&]cid=(\d{1,20})/;

/** A Google feature ID: an S2 cell near the place, and the place's own number (its "cid"). */
function findFeatureId(link: string): { cellId: bigint; cid: bigint } | null {
  // Earlier IDs in a link belong to previous selections.
  const [, cellId, cid] = [...link.matchAll(FEATURE_ID_PATTERN)].pop() ?? [];
  return cellId && cid ? { cellId: BigInt(cellId), cid: BigInt(cid) } : null;
}

/** Returns the decimal cid that identifies a Google place, from a feature ID or a `cid` link. */
export function getGoogleCid(link: string): string | null {
  const cid = findFeatureId(link)?.cid.toString() ?? CID_PATTERN.exec(link)?.[1];
  return cid && cid !== '0' ? cid : null;
}

/**
 * Returns the centre of the S2 cell in a Google link's feature ID. It can be several kilometres
 * from the place, so it is only a search bias or a pin labelled approximate.
 */
export function getApproximateLocation(link: string): Coordinates | null {
  const cellId = findFeatureId(link)?.cellId;
  if (!cellId || !s2.cellid.valid(cellId)) return null;
  const { lat, lng } = s2.cellid.latLng(cellId);
  return { lat: lat / RADIANS_PER_DEGREE, lon: lng / RADIANS_PER_DEGREE };
}
