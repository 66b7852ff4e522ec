import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SettingsRow } from '../../../components/SettingsRow';
import { Text } from '../../../components/Text';
import { useToast } from '../../../contexts/FeedbackContext';
import type { Stop, StopVenue, Trip, TripDay } from '../../../domain/model/trip';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { useAppDispatch } from '../../../store/hooks';
import { saveVenueToAtlas } from '../../../store/trips/tripThunks';
import { spacing } from '../../../styles/tokens';
import type { TripEditor } from '../useTripEditor';
import { useTripText } from '../useTripText';
import { KindControl } from './KindControl';
import { StopDetails } from './StopDetails';
import { useStopVenue } from './useStopVenue';

const STAY_STEP_MINUTES = 10;
const MAX_STAY_MINUTES = 8 * 60;

interface StopSheetProps {
  isVisible: boolean;
  trip: Trip;
  day: TripDay;
  stop: Stop;
  editor: TripEditor;
  onClose: () => void;
}

export function StopSheet(props: StopSheetProps) {
  const { isVisible, day, stop, editor, onClose } = props;
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const openDirections = useOpenDirections();
  const { venue, place } = useStopVenue(stop);
  const title = useTripText().formatStopName(stop, venue);

  function saveToAtlas(stopVenue: StopVenue) {
    onClose();
    runAction(() => {
      const { id, name } = dispatch(saveVenueToAtlas(stopVenue));
      editor.applyEdit({ type: 'linkPlace', stopId: stop.id, placeId: id });
      showToast({ message: t('stop.savedToAtlas', { name }) });
    });
  }

  function openPlace(placeId: string) {
    onClose();
    navigation.navigate('PlaceDetails', { placeId });
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <StopDetails day={day} stop={stop} />
      {venue && (
        <SettingsGroup>
          <SettingsRow
            icon="navigate-outline"
            label={t('stop.directions')}
            onPress={() => openDirections(place ?? venue)}
          />
          <SettingsRow
            icon="bookmark-outline"
            label={t(place ? 'stop.openPlace' : 'stop.saveToAtlas')}
            onPress={() => (place ? openPlace(place.id) : saveToAtlas(venue))}
          />
        </SettingsGroup>
      )}
      {editor.isEditing && <StopEditor {...props} />}
    </BottomSheet>
  );
}

function StopEditor({ trip, day, stop, editor, onClose }: StopSheetProps) {
  const { t } = useTranslation('trips');
  const { formatDuration } = useFormatters();
  const showToast = useToast();
  const { id: stopId, stayMinutes } = stop;
  const index = day.stops.indexOf(stop);

  function changeStay(deltaMinutes: number) {
    editor.applyEdit({ type: 'setStay', stopId, stayMinutes: stayMinutes + deltaMinutes });
  }

  function moveStop(offset: -1 | 1) {
    onClose();
    editor.applyEdit({ type: 'moveStop', stopId, offset });
  }

  function removeStop() {
    onClose();
    editor.applyEdit({ type: 'removeStop', stopId });
    showToast({ message: t('stop.removed'), onUndo: () => editor.restoreDraft(trip) });
  }

  return (
    <>
      <KindControl
        value={stop.kind}
        onChange={(kind) =>
          kind !== stop.kind && editor.applyEdit({ type: 'setStopKind', stopId, kind })
        }
      />
      <View style={styles.stay}>
        <Text variant="bodyStrong" style={styles.stayLabel}>
          {t('stop.stay')}
        </Text>
        <IconButton
          variant="tonal"
          icon="remove"
          label={t('stop.shorter')}
          isDisabled={stayMinutes < STAY_STEP_MINUTES}
          onPress={() => changeStay(-STAY_STEP_MINUTES)}
        />
        <Text variant="bodyStrong" align="center" aria-live="polite" style={styles.stayValue}>
          {formatDuration(stayMinutes)}
        </Text>
        <IconButton
          variant="tonal"
          icon="add"
          label={t('stop.longer')}
          isDisabled={stayMinutes >= MAX_STAY_MINUTES}
          onPress={() => changeStay(STAY_STEP_MINUTES)}
        />
      </View>
      <SettingsGroup>
        {index > 0 && (
          <SettingsRow
            icon="arrow-up"
            label={t('stop.moveEarlier')}
            trailing={null}
            onPress={() => moveStop(-1)}
          />
        )}
        {index < day.stops.length - 1 && (
          <SettingsRow
            icon="arrow-down"
            label={t('stop.moveLater')}
            trailing={null}
            onPress={() => moveStop(1)}
          />
        )}
        <SettingsRow
          icon="trash-outline"
          label={t('stop.remove')}
          trailing={null}
          isDestructive
          onPress={removeStop}
        />
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  stay: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stayLabel: { flex: 1 },
  stayValue: { minWidth: 80, flexShrink: 1 },
});
