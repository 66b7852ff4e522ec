import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { LocationPicker } from '../../../components/map/LocationPicker';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { listHomePlaces } from '../../../domain/places/homePlaces';
import { useAppSelector } from '../../../store/hooks';
import { selectPlaces } from '../../../store/places/placeSelectors';
import { spacing } from '../../../styles/tokens';

interface CenterSheetProps {
  isVisible: boolean;
  center: Coordinates | null;
  onPick: (center: Coordinates) => void;
  /** Absent when the device's position is not available. */
  onUseLocation?: () => void;
  onClose: () => void;
}

export function CenterSheet({
  isVisible,
  center,
  onPick,
  onUseLocation,
  onClose,
}: CenterSheetProps) {
  const { t } = useTranslation('dates');
  const [movedPin, setMovedPin] = useState<Coordinates | null>(null);
  const homePlace = useAppSelector((state) =>
    isVisible && !center ? listHomePlaces(selectPlaces(state))[0] : undefined,
  );
  const pin = movedPin ?? center ?? homePlace ?? null;

  function closeAfter(action?: () => void): void {
    action?.();
    setMovedPin(null);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('center.title')}
      isScrollable={false}
      onClose={() => closeAfter()}
      footer={
        <>
          <Button
            label={t('center.confirm')}
            isDisabled={!pin}
            onPress={() => closeAfter(() => pin && onPick({ lat: pin.lat, lon: pin.lon }))}
          />
          {onUseLocation && (
            <Button
              label={t('center.useLocation')}
              icon="locate"
              variant="text"
              onPress={() => closeAfter(onUseLocation)}
            />
          )}
        </>
      }
    >
      <LocationPicker value={pin} onChange={setMovedPin} style={styles.picker} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
