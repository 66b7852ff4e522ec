import { useMemo, useState } from 'react';

import type { Category, Place } from '../../domain/model/place';
import { formatLocality } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectRankedPlaces, selectUnrankedPlaces } from '../../store/ranking/rankingSelectors';

/** Returns a category's ranked and unranked places, filtered by the chosen city. */
export function useCategoryRanking(category: Category) {
  const allRanked = useAppSelector((state) => selectRankedPlaces(state, category));
  const allUnranked = useAppSelector(selectUnrankedPlaces);
  const [filter, setFilter] = useState<{ category: Category; locality: string | null } | null>(
    null,
  );

  const localities = useMemo(() => {
    const placesWithCity = allRanked.map(({ place }) => place).filter((place) => place.city);
    return [...new Set(placesWithCity.map(formatLocality))];
  }, [allRanked]);

  // The filter lapses in another category, and when its city's last place leaves the ranking.
  const locality =
    localities.find(
      (candidate) => filter?.category === category && candidate === filter.locality,
    ) ?? null;

  const places = useMemo(() => {
    const matchesFilter = (place: Place) => !locality || formatLocality(place) === locality;
    return {
      rankedPlaces: allRanked.filter(({ place }) => matchesFilter(place)),
      unrankedPlaces: allUnranked.filter(
        (place) => place.category === category && matchesFilter(place),
      ),
    };
  }, [allRanked, allUnranked, category, locality]);

  return {
    ...places,
    localities,
    locality,
    setLocality: (nextLocality: string | null) => setFilter({ category, locality: nextLocality }),
  };
}
