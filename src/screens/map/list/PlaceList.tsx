import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomControls } from '../../../components/BottomControls';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useLocate } from '../../../components/map/useLocate';
import { useTheme } from '../../../contexts/ThemeContext';
import { createDraftAt } from '../../../domain/places/createDraft';
import { isFilterActive } from '../../../domain/places/placeFilter';
import type { PlaceSortOrder } from '../../../domain/places/sortPlaces';
import { useAppSelector } from '../../../store/hooks';
import { selectStartRegion } from '../../../store/map/mapSelectors';
import { spacing } from '../../../styles/tokens';
import type { MapFilter } from '../mapFilter';
import { PlaceSummaryRow } from '../PlaceSummaryRow';
import { useOpenPlace } from '../useOpenPlace';
import { BulkActions } from './BulkActions';
import { ListPrompts } from './ListPrompts';
import { ListToolbar, SelectionToolbar } from './toolbars';
import { useListedPlaces } from './useListedPlaces';
import { useSelection } from './useSelection';

/** Lets the last row scroll clear of the floating buttons. */
const LIST_BOTTOM_PADDING = 88;
/** By default FlashList follows the first visible row, which hides a place added above it. */
const SCROLL_ANCHORING = { disabled: true };

interface PlaceListProps {
  filter: MapFilter;
  onClearFilter: () => void;
  /** Undefined when no map is available. */
  onShowMap?: () => void;
}

export function PlaceList({ filter, onClearFilter, onShowMap }: PlaceListProps) {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { shadows } = useTheme();
  const openPlace = useOpenPlace();
  const { position, locate } = useLocate();
  const mapCenter = useAppSelector(selectStartRegion);
  const origin = position ?? mapCenter;
  const [sortOrder, setSortOrder] = useState<PlaceSortOrder>('date');
  const places = useListedPlaces(filter, sortOrder, origin);
  const isEditable = !filter.isPartnerOnly && places.length > 0;
  const selection = useSelection(places, isEditable);

  function changeSortOrder(order: PlaceSortOrder) {
    setSortOrder(order);
    if (order === 'distance' && !position) void locate();
  }

  function addPlace() {
    // The center of the map is only a starting point for the pin.
    const draft = { ...createDraftAt(origin), isApproximate: position === null };
    navigation.navigate('PlaceForm', { draft });
  }

  const addPlaceAction = { icon: 'add', label: t('list.addPlace'), onPress: addPlace } as const;
  const isAtlasEmpty = places.length === 0 && !isFilterActive(filter);
  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      icon="funnel"
      title={t('noMatches.title')}
      message={t('noMatches.message')}
      action={{ label: t('noMatches.clear'), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      isCompact
      title={t('empty.title')}
      message={t('empty.listHint')}
      action={addPlaceAction}
      secondaryAction={{
        label: t('empty.importFile'),
        icon: 'download-outline',
        onPress: () => navigation.navigate('FileImport'),
      }}
    />
  );

  return (
    <View style={styles.container}>
      {selection.isActive && <SelectionToolbar selection={selection} placeCount={places.length} />}
      {!selection.isActive && places.length > 0 && (
        <ListToolbar
          placeCount={places.length}
          sortOrder={sortOrder}
          hasPosition={position !== null}
          onSortOrderChange={changeSortOrder}
          onStartSelection={isEditable ? selection.start : undefined}
        />
      )}
      <FlashList
        // Another order or filter starts at the top.
        key={JSON.stringify([sortOrder, filter])}
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PlaceSummaryRow
            place={item}
            position={position}
            isSelected={selection.isActive ? selection.placeIds.has(item.id) : undefined}
            onPress={selection.isActive ? selection.toggle : openPlace}
            onLongPress={isEditable ? selection.toggle : undefined}
          />
        )}
        ListHeaderComponent={isFilterActive(filter) ? null : ListPrompts}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.listContent}
      />
      {selection.isActive ? (
        <BulkActions places={selection.places} onDone={selection.cancel} />
      ) : (
        <BottomControls style={styles.floatingButtons}>
          {!isAtlasEmpty && <Button {...addPlaceAction} style={{ boxShadow: shadows.floating }} />}
          {onShowMap && (
            <IconButton variant="floating" icon="map" label={t('showMap')} onPress={onShowMap} />
          )}
        </BottomControls>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: LIST_BOTTOM_PADDING },
  floatingButtons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
