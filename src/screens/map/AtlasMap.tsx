import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MapViewHandle } from '../../adapters/map/types';
import { BottomControls } from '../../components/BottomControls';
import { IconButton } from '../../components/IconButton';
import { useLocate } from '../../components/map/useLocate';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Place } from '../../domain/model/place';
import { createDraftAt } from '../../domain/places/createDraft';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectStartRegion } from '../../store/map/mapSelectors';
import { mapMoved } from '../../store/map/mapSlice';
import { selectPartnerPlace, selectPlace } from '../../store/places/placeSelectors';
import { selectPartner } from '../../store/session/sessionSelectors';
import { spacing } from '../../styles/tokens';
import { ClusterSheet } from './ClusterSheet';
import { EmptyAtlasCard } from './EmptyAtlasCard';
import type { MapFilter } from './mapFilter';
import { ClusterMarker, PlaceMarker } from './markers';
import { OffscreenPlacesChip } from './OffscreenPlacesChip';
import { PinCard } from './PinCard';
import { useClusters } from './useClusters';

export interface PinSelection {
  placeId: string;
  isPartner: boolean;
}

interface AtlasMapProps {
  mapRef: RefObject<MapViewHandle | null>;
  /** The height that the search bar covers. */
  topInset: number;
  filter: MapFilter;
  selection: PinSelection | null;
  /** Must be stable, or every marker renders again. */
  onSelectionChange: (selection: PinSelection | null) => void;
  onShowList: () => void;
  /** Floats below the search bar. */
  children: ReactNode;
}

export function AtlasMap(props: AtlasMapProps) {
  const { mapRef, topInset, filter, selection, onSelectionChange, onShowList, children } = props;
  const { t } = useTranslation('map');
  const { isDark } = useTheme();
  const { MapView, haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { position, locate } = useLocate();
  const region = useAppSelector(selectStartRegion);
  const [initialRegion] = useState(region);
  const hasPartner = useAppSelector((state) => selectPartner(state) !== null);
  const isAtlasEmpty = useAppSelector(
    ({ atlas, partner }) => atlas.place.size + partner.place.size === 0,
  );
  const selectedPlace = useAppSelector((state) =>
    (selection?.isPartner ? selectPartnerPlace : selectPlace)(state, selection?.placeId ?? ''),
  );
  const { places, clusters, stackedPlaces, expandCluster, closeStack } = useClusters(
    mapRef,
    filter,
    selectedPlace,
  );
  const padding = useMemo(() => ({ top: topInset, right: 0, bottom: 0, left: 0 }), [topInset]);
  useBackButton(selectedPlace !== undefined, () => onSelectionChange(null));

  function addPlaceAt(coordinates: Coordinates) {
    haptics.play('decision');
    navigation.navigate('PlaceForm', { draft: createDraftAt(coordinates), isFromLongPress: true });
  }

  const renderPlace = (place: Place) => (
    <PlaceMarker
      key={place.id}
      place={place}
      isSelected={place === selectedPlace}
      onSelect={onSelectionChange}
    />
  );
  const markers = clusters.map(({ id, lat, lon, points }) =>
    points.length === 1 && points[0] ? (
      renderPlace(points[0])
    ) : (
      <ClusterMarker key={id} {...{ id, lat, lon }} count={points.length} onPress={expandCluster} />
    ),
  );

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        accessibilityLabel={t('mapLabel')}
        isDark={isDark}
        showsUserLocation={position !== null}
        padding={padding}
        style={StyleSheet.absoluteFill}
        onPress={() => onSelectionChange(null)}
        onLongPress={addPlaceAt}
        onRegionChange={(nextRegion) => dispatch(mapMoved(nextRegion))}
      >
        {selectedPlace ? [...markers, renderPlace(selectedPlace)] : markers}
      </MapView>
      <View style={[styles.topControls, { marginTop: topInset }]}>{children}</View>
      <BottomControls style={styles.bottomControls}>
        <View style={styles.buttonRow}>
          {markers.length === 0 && !selectedPlace && !isAtlasEmpty && (
            <OffscreenPlacesChip places={places} mapRef={mapRef} />
          )}
          <View style={styles.buttons}>
            {hasPartner && !selectedPlace && (
              <IconButton
                variant="floating"
                icon="people"
                label={t('partnerPlaces')}
                onPress={() => navigation.navigate('PartnerLocations')}
              />
            )}
            <IconButton variant="floating" icon="list" label={t('showList')} onPress={onShowList} />
            <IconButton
              variant="floating"
              icon="locate"
              label={t('location.locate')}
              onPress={() => void locate((point) => mapRef.current?.fitToPoints([point]))}
            />
          </View>
        </View>
        {selection && selectedPlace && (
          <PinCard place={selectedPlace} isPartner={selection.isPartner} position={position} />
        )}
        {isAtlasEmpty && <EmptyAtlasCard />}
      </BottomControls>
      <ClusterSheet
        places={stackedPlaces}
        position={position}
        onClose={closeStack}
        onSelect={(place, isPartner) => onSelectionChange({ placeId: place.id, isPartner })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between' },
  topControls: { pointerEvents: 'box-none' },
  bottomControls: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  buttonRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { marginLeft: 'auto', gap: spacing.sm },
});
