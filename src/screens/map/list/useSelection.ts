import { useCallback, useMemo, useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import type { Place } from '../../../domain/model/place';
import { useBackButton } from '../../../hooks/useBackButton';

const NO_IDS: ReadonlySet<string> = new Set();

export type Selection = ReturnType<typeof useSelection>;

/** Multiple selection in `listedPlaces`. A place that leaves the list is no longer acted on. */
export function useSelection(listedPlaces: readonly Place[], isEnabled: boolean) {
  const { haptics } = useAdapters();
  const [placeIds, setPlaceIds] = useState<ReadonlySet<string> | null>(null);
  if (!isEnabled && placeIds) setPlaceIds(null);
  const places = useMemo(
    () => (placeIds ? listedPlaces.filter(({ id }) => placeIds.has(id)) : []),
    [listedPlaces, placeIds],
  );

  const toggle = useCallback(
    ({ id }: Place) => {
      haptics.play('selection');
      setPlaceIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      });
    },
    [haptics],
  );
  const cancel = () => setPlaceIds(null);
  useBackButton(placeIds !== null, cancel);

  return {
    isActive: placeIds !== null,
    placeIds: placeIds ?? NO_IDS,
    places,
    toggle,
    cancel,
    /** Starts selecting, with nothing selected. */
    start: () => setPlaceIds(NO_IDS),
    selectAll: () => setPlaceIds(new Set(listedPlaces.map(({ id }) => id))),
  };
}
