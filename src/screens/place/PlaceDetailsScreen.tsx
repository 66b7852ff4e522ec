import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ActionTiles } from '../../components/place/ActionTiles';
import { LocationSection } from '../../components/place/LocationSection';
import { MissingPlace } from '../../components/place/MissingPlace';
import { NotesSection } from '../../components/place/NotesSection';
import { PlacePage } from '../../components/place/PlacePage';
import { getVenueKey, isVenue } from '../../domain/events/venueEvents';
import type { Place } from '../../domain/model/place';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { EventsSection } from './events/EventsSection';
import { OwnerLine } from './OwnerLine';
import { OwnRankCard } from './OwnRankCard';
import { PartnerRankCard } from './PartnerRankCard';
import { PlaceMenu } from './PlaceMenu';
import { PreviousNotesSection } from './PreviousNotesSection';
import { usePlaceActions } from './usePlaceActions';
import { VisitsSection } from './VisitsSection';

export function PlaceDetailsScreen({ route }: StackScreenProps<'PlaceDetails'>) {
  const storedPlace = useAppSelector((state) => selectPlace(state, route.params.placeId));
  // A place deleted here stays visible during the closing transition.
  const [deletedPlace, setDeletedPlace] = useState<Place>();
  const place = storedPlace ?? deletedPlace;
  if (!place) return <MissingPlace />;
  return <PlaceDetails key={place.id} place={place} onDeleted={() => setDeletedPlace(place)} />;
}

function PlaceDetails({ place, onDeleted }: { place: Place; onDeleted: () => void }) {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const { toggleBucketList, togglePrivacy, deletePlace } = usePlaceActions(place, onDeleted);
  const { id: placeId, onBucketList, isPrivate } = place;
  const openForm = () => navigation.navigate('PlaceForm', { placeId });
  const showOnMap = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { focusPlaceId: placeId } },
      { pop: true },
    );

  return (
    <PlacePage
      place={place}
      actions={
        <>
          <IconButton
            variant="cover"
            icon="create-outline"
            label={t('common:actions.edit')}
            onPress={openForm}
          />
          <PlaceMenu place={place} onDelete={deletePlace} />
        </>
      }
      footer={
        <Button
          label={t('details.logVisit')}
          icon="add"
          onPress={() => navigation.navigate('LogVisit', { placeId })}
        />
      }
    >
      <OwnRankCard place={place} />
      <ActionTiles
        tiles={[
          {
            icon: 'navigate-outline',
            label: t('details.directions'),
            onPress: () => openDirections(place),
          },
          {
            icon: 'car-outline',
            label: t('details.addToTrip'),
            onPress: () => navigation.navigate('AddToTrip', { placeId }),
          },
          {
            icon: onBucketList ? 'star' : 'star-outline',
            label: t('bucketList'),
            isChecked: onBucketList,
            onPress: toggleBucketList,
          },
          {
            icon: isPrivate ? 'lock-closed' : 'lock-open-outline',
            label: t(isPrivate ? 'privacy.on' : 'privacy.off'),
            isChecked: isPrivate,
            onPress: togglePrivacy,
          },
        ]}
      />
      {isPrivate && (
        <Notice icon="lock-closed" title={t('privacy.title')} message={t('privacy.message')} />
      )}
      {place.isApproximate && (
        <Notice
          tone="accent"
          title={t('location.approximate')}
          message={t(place.sourceUrl ? 'location.approximateWithLink' : 'location.approximateHint')}
          action={{ label: t('location.setPin'), onPress: openForm }}
        />
      )}
      <PartnerRankCard place={place} />
      {isVenue(place) && <EventsSection key={getVenueKey(place)} place={place} />}
      <NotesSection place={place} onAdd={openForm} />
      <PreviousNotesSection placeId={placeId} />
      <VisitsSection placeId={placeId} />
      <LocationSection place={place} action={{ label: t('location.show'), onPress: showOnMap }} />
      <OwnerLine place={place} />
    </PlacePage>
  );
}
