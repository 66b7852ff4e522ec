import type { Stop } from '../../../domain/model/trip';
import { resolveVenue } from '../../../domain/trips/stops';
import { useAppSelector } from '../../../store/hooks';
import { selectPlacesById } from '../../../store/places/placeSelectors';

/** Returns what a stop shows on this device, and its saved place if the atlas holds it. */
export function useStopVenue(stop: Stop) {
  const places = useAppSelector(selectPlacesById);
  const place = stop.placeId === null ? undefined : places.get(stop.placeId);
  return { venue: resolveVenue(stop, places), place };
}
