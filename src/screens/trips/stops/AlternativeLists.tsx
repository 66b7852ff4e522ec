import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { PlaceRow } from '../../../components/PlaceRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { type Coordinates, getDistanceKm } from '../../../domain/geo/coordinates';
import {
  getSearchCenter,
  listSavedAlternatives,
  type SlotSelection,
} from '../../../domain/trips/editing/findAlternatives';
import { createPlaceTarget, type StopTarget } from '../../../domain/trips/stops';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRequest } from '../../../hooks/useRequest';
import { joinDetails } from '../../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPlaces } from '../../../store/places/placeSelectors';
import { selectCanReachServer, selectIsOnline } from '../../../store/session/sessionSelectors';
import { fetchAlternatives } from '../../../store/trips/tripLookups';
import { useTripText } from '../useTripText';

interface AlternativesProps {
  selection: SlotSelection;
  onSelect: (target: StopTarget) => void;
}

/** Lists nearby venues and saved places for one slot. Remount it when the slot changes. */
export function AlternativeLists(props: AlternativesProps) {
  const { t } = useTranslation('trips');
  const canReachServer = useAppSelector(selectCanReachServer);
  const isOnline = useAppSelector(selectIsOnline);
  const hasListings = props.selection.kind !== 'overnight';
  return (
    <>
      {hasListings && canReachServer && <NearbyVenues {...props} />}
      <SavedPlaces {...props} />
      {hasListings && !canReachServer && (
        <Notice
          icon="cloud-offline"
          message={t(isOnline ? 'picker.signedOut' : 'picker.offline')}
        />
      )}
    </>
  );
}

function useFormatDistanceFrom(selection: SlotSelection) {
  const { t } = useTranslation('trips');
  const { formatDistance } = useFormatters();
  const center = getSearchCenter(selection);
  return (position: Coordinates) =>
    t('picker.away', { distance: formatDistance(getDistanceKm(center, position)) });
}

function NearbyVenues({ selection, onSelect }: AlternativesProps) {
  const { t } = useTranslation(['trips', 'common']);
  const dispatch = useAppDispatch();
  const { formatHours } = useTripText();
  const formatDistanceFrom = useFormatDistanceFrom(selection);
  const { status, response, retry } = useRequest('alternatives', (signal) =>
    dispatch(fetchAlternatives(selection, signal)),
  );

  if (status === 'failed') {
    const action = { label: t('common:actions.retry'), onPress: retry };
    return <Notice tone="error" message={t('picker.nearbyFailed')} action={action} />;
  }
  return (
    <>
      <SectionTitle title={t('picker.nearby')} />
      {status === 'loading' && <SkeletonRows />}
      {response?.candidates.length === 0 && (
        <Text color="textSecondary">
          {t(response.source ? 'picker.noNearby' : 'picker.noVenueData')}
        </Text>
      )}
      {response?.candidates.map(({ placeId, venue }) => (
        <PlaceRow
          key={venue.externalId}
          name={venue.name}
          category={venue.category}
          subtitle={joinDetails(formatDistanceFrom(venue), formatHours(venue))}
          onPress={() => onSelect({ placeId, venue })}
        />
      ))}
    </>
  );
}

function SavedPlaces({ selection, onSelect }: AlternativesProps) {
  const { t } = useTranslation(['trips', 'common']);
  const formatDistanceFrom = useFormatDistanceFrom(selection);
  const places = listSavedAlternatives(selection, useAppSelector(selectPlaces));
  return (
    <>
      <SectionTitle title={t('picker.saved')} />
      {places.length === 0 && <Text color="textSecondary">{t('picker.noSaved')}</Text>}
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          name={place.name}
          category={place.category}
          subtitle={joinDetails(formatDistanceFrom(place), t(`common:statuses.${place.status}`))}
          onPress={() => onSelect(createPlaceTarget(place))}
        />
      ))}
    </>
  );
}
