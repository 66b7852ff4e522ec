import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { getRegionAround } from '../../adapters/map/region';
import type { MapViewHandle } from '../../adapters/map/types';
import { clusterPoints } from '../../domain/clustering/clusterPoints';
import type { Place } from '../../domain/model/place';
import { listHomePlaces } from '../../domain/places/homePlaces';
import { filterPlaces } from '../../domain/places/placeFilter';
import { useAppSelector } from '../../store/hooks';
import { selectPinnedPlaces, selectStartRegion } from '../../store/map/mapSelectors';
import { selectPartnerPlaces } from '../../store/places/placeSelectors';
import type { MapFilter } from './mapFilter';

/** Clusters the filtered places in the visible region. `selectedPlace` is left out. */
export function useClusters(
  mapRef: RefObject<MapViewHandle | null>,
  filter: MapFilter,
  selectedPlace: Place | undefined,
) {
  const { width } = useWindowDimensions();
  const region = useAppSelector(selectStartRegion);
  const allPlaces = useAppSelector(filter.isPartnerOnly ? selectPartnerPlaces : selectPinnedPlaces);
  const places = useMemo(() => filterPlaces(allPlaces, filter), [allPlaces, filter]);
  const clusters = useMemo(() => {
    const points = selectedPlace ? places.filter((place) => place !== selectedPlace) : places;
    return clusterPoints(points, region, width);
  }, [places, selectedPlace, region, width]);

  // A first import or sync can fill the atlas with places far from the visible region.
  const hasPlaces = allPlaces.length > 0;
  const hadPlaces = useRef(hasPlaces);
  const showFirstPlaces = useEffectEvent(() => {
    if (clusters.length > 0 || selectedPlace) return;
    mapRef.current?.fitToPoints(listHomePlaces(allPlaces));
  });
  useEffect(() => {
    if (hasPlaces && !hadPlaces.current) showFirstPlaces();
    hadPlaces.current = hasPlaces;
  }, [hasPlaces]);

  // Reading the clusters through a ref keeps `expandCluster` stable for the memoized markers.
  const latestClusters = useRef(clusters);
  useLayoutEffect(() => {
    latestClusters.current = clusters;
  });
  const [stackedPlaces, setStackedPlaces] = useState<readonly Place[] | null>(null);

  /** Zooms in on a cluster, or lists its places when zooming would not separate them. */
  const expandCluster = useCallback(
    (clusterId: string) => {
      const points = latestClusters.current.find(({ id }) => id === clusterId)?.points;
      if (!points) return;
      const targetRegion = getRegionAround(points);
      if (clusterPoints(points, targetRegion, width).length === 1) setStackedPlaces(points);
      else mapRef.current?.animateToRegion(targetRegion);
    },
    [mapRef, width],
  );

  const closeStack = () => setStackedPlaces(null);
  return { places, clusters, stackedPlaces, expandCluster, closeStack };
}
