import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { SearchField } from '../../../components/search/SearchField';
import { SuggestionList } from '../../../components/search/SuggestionList';
import { useSuggestions } from '../../../components/search/useSuggestions';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { Category } from '../../../domain/model/place';
import type { Stop, Trip, TripDay } from '../../../domain/model/trip';
import { suggestStopKind } from '../../../domain/trips/editing/editTrip';
import { getSearchCenter } from '../../../domain/trips/editing/findAlternatives';
import {
  createPlaceTarget,
  createPlaceVenue,
  isEmptySlot,
  type StopTarget,
} from '../../../domain/trips/stops';
import { spacing } from '../../../styles/tokens';
import type { TripEditor } from '../useTripEditor';
import { AlternativeLists } from './AlternativeLists';
import { KindControl } from './KindControl';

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
      title={t(props.stop && !isEmptySlot(props.stop) ? 'picker.swap' : 'picker.add')}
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
  const [chosenKind, setChosenKind] = useState(stop?.kind);
  const kind = chosenKind ?? 'sight';
  const isSearching = text.trim() !== '';
  const selection = { trip, day, kind, stop };
  const suggestions = useSuggestions(text, getSearchCenter(selection));

  function selectTarget(target: StopTarget, category?: Category) {
    const stopKind = chosenKind ?? (category ? suggestStopKind(category, day) : kind);
    haptics.play('decision');
    onClose();
    editor.applyEdit(
      stop
        ? { type: 'replaceStop', stopId: stop.id, target }
        : { type: 'addStop', dayIndex: day.index, stopId: createId(), kind: stopKind, target },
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
        {!stop && !isSearching && <KindControl value={kind} onChange={setChosenKind} />}
        {!isSearching ? (
          <AlternativeLists key={kind} selection={selection} onSelect={selectTarget} />
        ) : (
          <SuggestionList
            suggestions={suggestions}
            onSelectPlace={(place) => selectTarget(createPlaceTarget(place), place.category)}
            onSelectResult={(result) =>
              selectTarget({ placeId: null, venue: createPlaceVenue(result) }, result.category)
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
