import { useMemo } from 'react';

import type { Coordinates } from '../../../domain/geo/coordinates';
import { filterPlaces } from '../../../domain/places/placeFilter';
import {
  createDistanceSort,
  createNameSort,
  type PlaceSortOrder,
} from '../../../domain/places/sortPlaces';
import { useAppSelector } from '../../../store/hooks';
import {
  selectNewestPartnerPlaces,
  selectNewestPlaces,
} from '../../../store/places/placeSelectors';
import type { MapFilter } from '../mapFilter';

/** Sorts before it filters, so that neither an edit nor another filter sorts the atlas again. */
export function useListedPlaces(filter: MapFilter, order: PlaceSortOrder, origin: Coordinates) {
  const newestPlaces = useAppSelector(
    filter.isPartnerOnly ? selectNewestPartnerPlaces : selectNewestPlaces,
  );
  const sortByName = useMemo(() => createNameSort(), []);
  const sortByDistance = useMemo(() => createDistanceSort(origin), [origin]);
  const sortPlaces = { date: undefined, name: sortByName, distance: sortByDistance }[order];
  const sortedPlaces = useMemo(
    () => sortPlaces?.(newestPlaces) ?? newestPlaces,
    [sortPlaces, newestPlaces],
  );
  return useMemo(() => filterPlaces(sortedPlaces, filter), [sortedPlaces, filter]);
}
