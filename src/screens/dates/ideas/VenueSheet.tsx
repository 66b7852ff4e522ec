import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { LocationSection } from '../../../components/place/LocationSection';
import type { PlaceFields } from '../../../domain/model/place';
import { useOpenDirections } from '../../../hooks/useOpenDirections';

interface VenueSheetProps {
  venue: PlaceFields;
  isVisible: boolean;
  isSelected: boolean;
  onToggle: () => void;
  onClose: () => void;
}

/** Shows the position and address of an idea from place data, which has no Place Details yet. */
export function VenueSheet({ venue, isVisible, isSelected, onToggle, onClose }: VenueSheetProps) {
  const { t } = useTranslation('dates');
  const openDirections = useOpenDirections();

  function toggleAndClose(): void {
    onToggle();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={venue.name}
      onClose={onClose}
      footer={
        <Button label={t(isSelected ? 'venue.remove' : 'venue.add')} onPress={toggleAndClose} />
      }
    >
      <LocationSection
        place={venue}
        action={{ label: t('venue.directions'), onPress: () => openDirections(venue) }}
      />
    </BottomSheet>
  );
}
