import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRegionAround } from '../../adapters/map/region';
import type { MapRegion, MapViewHandle } from '../../adapters/map/types';
import { BrandCover } from '../../components/Cover';
import { SEARCH_FIELD_HEIGHT } from '../../components/search/SearchField';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { Place } from '../../domain/model/place';
import { createDraftFromResult } from '../../domain/places/createDraft';
import type { WorldResult } from '../../domain/search/worldResults';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { TabScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { mapMoved } from '../../store/map/mapSlice';
import { selectPlace } from '../../store/places/placeSelectors';
import { spacing } from '../../styles/tokens';
import { AtlasMap, type PinSelection } from './AtlasMap';
import { FilterChips } from './FilterChips';
import { ImportChips } from './ImportChips';
import { PlaceList } from './list/PlaceList';
import type { MapFilter } from './mapFilter';
import { MapSearch } from './MapSearch';
import { useOpenPlace } from './useOpenPlace';

/** Shows a town and its surroundings. */
const TOWN_REGION_SPAN = { latDelta: 0.15, lonDelta: 0.15 };

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { isMapAvailable } = useAdapters();
  const openPlace = useOpenPlace();
  const mapRef = useRef<MapViewHandle>(null);
  const [isListShown, setIsListShown] = useState(!isMapAvailable);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [filter, setFilter] = useState<MapFilter>({});
  const [selection, setSelection] = useState<PinSelection | null>(null);
  const searchTop = Math.max(useSafeAreaInsets().top, spacing.md) + spacing.xs;
  const searchBottom = searchTop + SEARCH_FIELD_HEIGHT;

  /** The stored region positions a map that is not mounted yet. */
  function showRegion(region: MapRegion) {
    dispatch(mapMoved(region));
    mapRef.current?.animateToRegion(region);
  }

  function showPin(place: Place, isPartner: boolean) {
    setSelection({ placeId: place.id, isPartner });
    showRegion(getRegionAround([place]));
  }

  function openResult(result: WorldResult) {
    const { lat, lon, kind } = result;
    showRegion(kind === 'town' ? { lat, lon, ...TOWN_REGION_SPAN } : getRegionAround([result]));
    navigation.navigate('PlaceForm', { draft: createDraftFromResult(result) });
  }

  const { focusPlaceId, isSearchFocused, listFilter } = route.params ?? {};
  const focusedPlace = useAppSelector((state) => selectPlace(state, focusPlaceId ?? ''));
  const applyRouteParams = useEffectEvent(() => {
    setIsSearchOpen(Boolean(isSearchFocused));
    if (listFilter) {
      setFilter(listFilter === 'bucketList' ? { isBucketListOnly: true } : { status: listFilter });
      setIsListShown(true);
    } else if (focusedPlace) {
      setIsListShown(!isMapAvailable);
      showPin(focusedPlace, false);
    }
    navigation.replaceParams({});
  });
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Each parameter is a one-time command from another screen.
    if (focusPlaceId || isSearchFocused || listFilter) applyRouteParams();
  }, [focusPlaceId, isSearchFocused, listFilter]);

  function changeFilter(nextFilter: MapFilter) {
    setFilter(nextFilter);
    setSelection(null);
  }

  return (
    <View style={styles.screen}>
      <MapSearch
        top={searchTop}
        isOpen={isSearchOpen}
        onOpenChange={setIsSearchOpen}
        onSelectPlace={isListShown ? openPlace : showPin}
        onSelectResult={openResult}
      />
      {/* Without `collapsable`, each change of `aria-hidden` would reparent the native map. */}
      <View aria-hidden={isSearchOpen} collapsable={false} style={styles.content}>
        {isListShown ? (
          <>
            <BrandCover style={{ height: searchBottom + spacing.md }} />
            <FilterChips filter={filter} onChange={changeFilter} variant="outlined" />
            <PlaceList
              filter={filter}
              onClearFilter={() => changeFilter({})}
              onShowMap={isMapAvailable ? () => setIsListShown(false) : undefined}
            />
          </>
        ) : (
          <AtlasMap
            mapRef={mapRef}
            topInset={searchBottom}
            filter={filter}
            selection={selection}
            onSelectionChange={setSelection}
            onShowList={() => setIsListShown(true)}
          >
            <FilterChips filter={filter} onChange={changeFilter} variant="floating" />
            <ImportChips style={styles.importChips} />
          </AtlasMap>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  importChips: { marginTop: -spacing.sm, marginHorizontal: spacing.lg },
}));
