import { useEffect } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectPartnerPlaces, selectPlaces } from '../store/places/placeSelectors';
import { indexPlaces } from '../store/search/searchSelectors';

/** Takes a few milliseconds, so indexing drops no frame. */
const CHUNK_SIZE = 400;
const CHUNK_INTERVAL_MS = 16;

/** Keeps the search index up to date between frames, so that a keystroke finds it ready. */
export function useSearchIndexing(): void {
  const ownPlaces = useAppSelector(selectPlaces);
  const partnerPlaces = useAppSelector(selectPartnerPlaces);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!indexPlaces(ownPlaces, partnerPlaces, CHUNK_SIZE)) clearInterval(timer);
    }, CHUNK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [ownPlaces, partnerPlaces]);
}
