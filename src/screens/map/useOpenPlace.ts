import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Place } from '../../domain/model/place';

/** Returns a stable function that opens the details of the user's or the partner's place. */
export function useOpenPlace() {
  const navigation = useNavigation();
  return useCallback(
    (place: Place, isPartner: boolean) =>
      navigation.navigate(isPartner ? 'PartnerPlaceDetails' : 'PlaceDetails', {
        placeId: place.id,
      }),
    [navigation],
  );
}
