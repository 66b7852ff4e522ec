import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { SearchField } from '../../../components/search/SearchField';
import { SuggestionList } from '../../../components/search/SuggestionList';
import { useSuggestions } from '../../../components/search/useSuggestions';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { Stop, Trip, TripDay } from '../../../domain/model/trip';
import { getSearchCenter } from '../../../domain/trips/editing/findAlternatives';
import { createPlaceTarget, createPlaceVenue, type StopTarget } from '../../../domain/trips/stops';
import { spacing } from '../../../styles/tokens';
import type { TripEditor } from '../useTripEditor';
import { AlternativeLists } from './AlternativeLists';
import { KindChips } from './KindChips';

interface StopPickerProps {
  trip: Trip;
  day: TripDay;
  /** The stop to replace, or null to add one. */
  stop: Stop | null;
  editor: TripEditor;
  onClose: () => void;
}

export function StopPickerSheet({ isVisible, ...props }: StopPickerProps & { isVisible: boolean }) {
  const { t } = useTranslation('trips');
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(props.stop?.venue ? 'picker.swap' : 'picker.add')}
      isScrollable={false}
      onClose={props.onClose}
    >
      {isVisible && <StopPicker {...props} />}
    </BottomSheet>
  );
}

function StopPicker({ trip, day, stop, editor, onClose }: StopPickerProps) {
  const { t } = useTranslation('trips');
  const { haptics, createId } = useAdapters();
  const [text, setText] = useState('');
  const [kind, setKind] = useState(stop?.kind ?? 'sight');
  const selection = { trip, day, kind, stop };
  const suggestions = useSuggestions(text, getSearchCenter(selection));

  function selectTarget(target: StopTarget) {
    haptics.play('decision');
    onClose();
    editor.applyEdit(
      stop
        ? { type: 'replaceStop', stopId: stop.id, target }
        : { type: 'addStop', dayIndex: day.index, stopId: createId(), kind, target },
    );
  }

  return (
    <>
      <SearchField
        label={t('picker.search')}
        value={text}
        onChangeText={setText}
        style={styles.searchField}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!stop && <KindChips value={kind} onChange={setKind} />}
        {text.trim() === '' ? (
          <AlternativeLists key={kind} selection={selection} onSelect={selectTarget} />
        ) : (
          <SuggestionList
            suggestions={suggestions}
            onSelectPlace={(place) => selectTarget(createPlaceTarget(place))}
            onSelectResult={(result) =>
              selectTarget({ placeId: null, venue: createPlaceVenue(result) })
            }
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
