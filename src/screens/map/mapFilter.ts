import type { PlaceFilter } from '../../domain/places/placeFilter';

/** The filter that the map and the list share. */
export interface MapFilter extends PlaceFilter {
  /** Shows the partner's places instead of the user's. */
  isPartnerOnly?: boolean;
}
