import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSheet } from '../../components/ListSheet';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { PlaceSummaryRow } from './PlaceSummaryRow';

interface ClusterSheetProps {
  /** Null closes the sheet. */
  places: readonly Place[] | null;
  position: Coordinates | null;
  onSelect: (place: Place, isPartner: boolean) => void;
  onClose: () => void;
}

/** Lists places that are too close together for separate pins. */
export function ClusterSheet({ places, position, onSelect, onClose }: ClusterSheetProps) {
  const { t } = useTranslation('map');
  // The rows stay while the sheet slides out.
  const [listedPlaces, setListedPlaces] = useState(places ?? []);
  if (places && places !== listedPlaces) setListedPlaces(places);

  function selectPlace(place: Place, isPartner: boolean) {
    onClose();
    onSelect(place, isPartner);
  }

  return (
    <ListSheet
      isVisible={places !== null}
      title={t('pins.stack', { count: listedPlaces.length })}
      items={listedPlaces}
      getKey={({ id }) => id}
      renderItem={(place) => (
        <PlaceSummaryRow place={place} position={position} onPress={selectPlace} />
      )}
      onClose={onClose}
    />
  );
}
