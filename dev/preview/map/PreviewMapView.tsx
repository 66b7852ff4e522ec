import 'maplibre-gl/dist/maplibre-gl.css';

import type { Feature } from 'geojson';
import { Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../../src/adapters/map/types';
import { CAMERA_ANIMATION_MS, useMapCamera } from '../../../src/adapters/map/useMapCamera';
import type { Coordinates } from '../../../src/domain/geo/coordinates';
import { DEFAULT_POSITION } from '../../fakes/fakeLocation';
import { getRegion, showRegion } from './camera';
import { createCollection, createFeature, toPosition } from './geoJson';
import { createMapLayers } from './mapLayers';
import {
  createMapSources,
  getGridFeatures,
  getPolylineFeatures,
  getTownFeatures,
} from './mapSources';
import { addPressGestures } from './pressGestures';

export const MapLibreContext = createContext<MapLibreMap | null>(null);

const USER_LOCATION = createFeature({ type: 'Point', coordinates: toPosition(DEFAULT_POSITION) });

function setFeatures(map: MapLibreMap | null, sourceId: string, features: Feature[]): void {
  map?.getSource<GeoJSONSource>(sourceId)?.setData(createCollection(features));
}

/** Returns the map once its style has loaded. */
function useMapLibre(container: HTMLElement | null, props: MapViewProps): MapLibreMap | null {
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const handlePress = useEffectEvent((point: Coordinates) => props.onPress?.(point));
  const handleLongPress = useEffectEvent((point: Coordinates) => props.onLongPress?.(point));

  const reportRegion = useEffectEvent((map: MapLibreMap) => {
    const region = getRegion(map);
    setFeatures(map, 'grid', getGridFeatures(region));
    setFeatures(map, 'towns', getTownFeatures(region));
    props.onRegionChange?.(region);
  });

  const createMap = useEffectEvent((element: HTMLElement) => {
    const map = new MapLibreMap({
      container: element,
      style: { version: 8, sources: createMapSources(), layers: [] },
      interactive: props.isInteractive ?? true,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
      maxZoom: 17,
      locale: { 'Map.Title': props.accessibilityLabel },
    });
    map.touchZoomRotate.disableRotation();
    showRegion(map, props.initialRegion, 0, props.padding);
    return map;
  });

  useEffect(() => {
    if (!container) return;
    const map = createMap(container);
    addPressGestures(
      map,
      (point) => handlePress(point),
      (point) => handleLongPress(point),
    );
    map.on('style.load', () => {
      map.on('moveend', () => reportRegion(map));
      reportRegion(map);
      setLoadedMap(map);
    });
    // Screenshots wait until nothing is busy.
    map.on('render', () => container.setAttribute('aria-busy', String(!map.loaded())));
    return () => map.remove();
  }, [container]);

  return loadedMap;
}

/** Draws country outlines and town names with MapLibre, from bundled data only. */
export function PreviewMapView({ ref, ...props }: MapViewProps) {
  const { isDark, polylines, showsUserLocation, padding } = props;
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const map = useMapLibre(container, props);

  useEffect(() => {
    if (!map) return;
    map.getLayersOrder().forEach((id) => map.removeLayer(id));
    createMapLayers(isDark).forEach((layer) => map.addLayer(layer));
  }, [map, isDark]);
  useEffect(
    () => setFeatures(map, 'polylines', getPolylineFeatures(polylines ?? [])),
    [map, polylines],
  );
  useEffect(
    () => setFeatures(map, 'userLocation', showsUserLocation ? [USER_LOCATION] : []),
    [map, showsUserLocation],
  );

  const visibleArea = { top, right, bottom, left };
  useMapCamera(ref, map !== null, {
    animateToRegion: (region) => map && showRegion(map, region, CAMERA_ANIMATION_MS, visibleArea),
    animateToCenter: (center) =>
      map?.easeTo({
        center: toPosition(center),
        offset: [(left - right) / 2, (top - bottom) / 2],
        duration: CAMERA_ANIMATION_MS,
      }),
  });

  return (
    <View style={props.style}>
      <div ref={setContainer} style={{ position: 'absolute', inset: 0 }} />
      <MapLibreContext value={map}>{map && props.children}</MapLibreContext>
    </View>
  );
}
