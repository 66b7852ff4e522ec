import { useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Polyline, type MapPressEvent } from 'react-native-maps';

import { getGoogleMapStyle } from './googleMapStyle';
import { toCoordinates, toLatLng, toMapRegion, toNativeRegion } from './nativeGeometry';
import { OfflineBasemap } from './OfflineBasemap';
import type { MapPolyline, MapRegion, MapViewProps } from './types';
import { CAMERA_ANIMATION_MS, useMapCamera } from './useMapCamera';

const DASH_PATTERN = [6, 8];
/** On iOS, a press on a marker also reaches the map, once a double tap has been ruled out. */
const MARKER_PRESS_WINDOW_MS = 500;

function NativePolyline({ points, color, width, isDashed }: MapPolyline) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

/** Apple Maps on iOS, and Google Maps on Android. */
export function NativeMapView({ ref, isDark, isInteractive = true, ...props }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const lastMarkerPressTime = useRef(-Infinity);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const [region, setRegion] = useState(props.initialRegion);

  // Google Maps throws on a camera move before its first layout.
  useMapCamera(ref, isReady && hasLayout, {
    animateToRegion: (target) =>
      mapRef.current?.animateToRegion(toNativeRegion(target), CAMERA_ANIMATION_MS),
    animateToCenter: (center) =>
      mapRef.current?.animateCamera(
        { center: toLatLng(center) },
        { duration: CAMERA_ANIMATION_MS },
      ),
  });

  function reportRegion(nextRegion: MapRegion) {
    setRegion(nextRegion);
    props.onRegionChange?.(nextRegion);
  }

  function handleMapReady() {
    setIsReady(true);
    // iOS reports no region until it has started to render tiles.
    reportRegion(region);
  }

  function handlePress({ nativeEvent, timeStamp }: MapPressEvent) {
    if (timeStamp - lastMarkerPressTime.current < MARKER_PRESS_WINDOW_MS) return;
    props.onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  return (
    <View
      style={props.style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={() => setHasLayout(true)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={toNativeRegion(props.initialRegion)}
        // Android applies padding only to a map that exists.
        mapPadding={isReady ? props.padding : undefined}
        userInterfaceStyle={isDark && Platform.OS === 'ios' ? 'dark' : 'light'}
        customMapStyle={getGoogleMapStyle(isDark)}
        showsUserLocation={props.showsUserLocation}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        showsIndoors={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(nativeRegion) => reportRegion(toMapRegion(nativeRegion))}
        onMarkerPress={({ timeStamp }) => (lastMarkerPressTime.current = timeStamp)}
        onPress={handlePress}
        onLongPress={({ nativeEvent }) =>
          props.onLongPress?.(toCoordinates(nativeEvent.coordinate))
        }
      >
        <OfflineBasemap region={region} isDark={isDark} />
        {props.polylines?.map((polyline) => (
          <NativePolyline key={polyline.id} {...polyline} />
        ))}
        {props.children}
      </MapView>
    </View>
  );
}
