import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { LocationSection } from '../../components/place/LocationSection';
import { MissingPlace } from '../../components/place/MissingPlace';
import { NotesSection } from '../../components/place/NotesSection';
import { PlacePage } from '../../components/place/PlacePage';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { Place } from '../../domain/model/place';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnPlace } from '../../store/partner/partnerSelectors';
import { savePartnerPlace } from '../../store/partner/partnerThunks';
import { selectPartnerPlace } from '../../store/places/placeSelectors';
import { deletePlaces } from '../../store/places/placeThunks';
import { selectPartner } from '../../store/session/sessionSelectors';
import { PartnerPlaceStanding } from './PartnerPlaceStanding';

function OwnAtlasButton({ place }: { place: Place }) {
  const { t } = useTranslation('partner');
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useGuardedAction();
  const ownPlaceId = useAppSelector((state) => selectOwnPlace(state, place)?.id);

  function saveToAtlas() {
    const { id } = dispatch(savePartnerPlace(place));
    haptics.play('success');
    showToast({ message: t('details.saved'), onUndo: () => dispatch(deletePlaces([id])) });
  }

  if (!ownPlaceId)
    return (
      <Button label={t('details.save')} icon="bookmark" onPress={() => runAction(saveToAtlas)} />
    );
  return (
    <Button
      variant="secondary"
      label={t('details.open')}
      onPress={() => navigation.navigate('PlaceDetails', { placeId: ownPlaceId })}
    />
  );
}

export function PartnerPlaceDetailsScreen({ route }: StackScreenProps<'PartnerPlaceDetails'>) {
  const { t } = useTranslation(['partner', 'place']);
  const { formatDate } = useFormatters();
  const openDirections = useOpenDirections();
  const place = useAppSelector((state) => selectPartnerPlace(state, route.params.placeId));
  const name = useAppSelector(selectPartner)?.displayName ?? t('title');
  if (!place)
    return <MissingPlace title={t('details.missingTitle')} message={t('details.missingMessage')} />;

  return (
    <PlacePage place={place} footer={<OwnAtlasButton place={place} />}>
      <PartnerPlaceStanding place={place} partnerName={name} />
      <NotesSection place={place} />
      <LocationSection
        place={place}
        isPartner
        action={{
          label: t('place:details.directions'),
          icon: 'navigate',
          onPress: () => openDirections(place),
        }}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('details.owner', { name, date: formatDate(place.createdAt) })}
      </Text>
    </PlacePage>
  );
}
