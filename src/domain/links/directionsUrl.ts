import type { Coordinates } from '../geo/coordinates';
import type { Place } from '../model/place';

export type MapsApp = 'apple' | 'google';

export type DirectionsTarget = Coordinates & Partial<Pick<Place, 'isApproximate' | 'sourceUrl'>>;

/** An approximate pin opens its source link, because its coordinates may be the wrong building. */
export function getDirectionsUrl(target: DirectionsTarget, mapsApp: MapsApp): string {
  const { lat, lon, isApproximate, sourceUrl } = target;
  if (isApproximate && sourceUrl && /^https?:\/\//i.test(sourceUrl)) return sourceUrl;
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return mapsApp === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
