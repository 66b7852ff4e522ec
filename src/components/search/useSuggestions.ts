import { useEffect, useMemo } from 'react';

import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { mergeWorldResults, type WorldResult } from '../../domain/search/worldResults';
import { normalizeText } from '../../domain/text/normalizeText';
import { preloadTownSearch, searchTowns } from '../../domain/towns/searchTowns';
import { useAppSelector } from '../../store/hooks';
import {
  selectMatchingPartnerPlaces,
  selectMatchingPlaces,
} from '../../store/search/searchSelectors';
import { useOnlineSearch, type OnlineSearchStatus } from './useOnlineSearch';

const TOWN_LIMIT = 3;

export interface Suggestions {
  ownPlaces: readonly Place[];
  partnerPlaces: readonly Place[];
  worldResults: readonly WorldResult[];
  onlineStatus: OnlineSearchStatus;
  /** The credit for the venues in `worldResults`, if there are any. */
  venueSource: { name: string; isSample: boolean } | null;
}

/** Searches the atlas and the bundled towns at once, and the server after a pause in typing. */
export function useSuggestions(text: string, near: Coordinates | null = null): Suggestions {
  useEffect(() => preloadTownSearch(), []);
  const ownPlaces = useAppSelector((state) => selectMatchingPlaces(state, text));
  const partnerPlaces = useAppSelector((state) => selectMatchingPartnerPlaces(state, text));
  const { status, response } = useOnlineSearch(text, near);
  const onlineResults = response?.results ?? [];
  // A word that names other results is no typo: "cafe" must not suggest Cape Town.
  const query = normalizeText(text);
  const isTypoTolerant = ![...ownPlaces, ...onlineResults].some(({ name }) =>
    normalizeText(name).includes(query),
  );
  const towns = useMemo(
    () => searchTowns(text, { limit: TOWN_LIMIT, near, isTypoTolerant }),
    [text, near, isTypoTolerant],
  );
  const worldResults = mergeWorldResults(towns, onlineResults, [...ownPlaces, ...partnerPlaces]);
  const hasVenues = worldResults.some(({ kind }) => kind === 'venue');
  return {
    ownPlaces,
    partnerPlaces,
    worldResults,
    onlineStatus: status,
    venueSource: hasVenues ? (response?.source ?? null) : null,
  };
}
