import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from './types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for the children to lay out and draw. */
export const REDRAW_DURATION_MS = 500;

type NativeMapMarkerProps = MapMarkerProps & { zIndex?: number };

/**
 * Replaces the native marker when its appearance changes. Android keeps the old bitmap after a
 * change that needs no layout, such as a color, and iOS never shrinks a marker's frame.
 */
export function NativeMapMarker(props: NativeMapMarkerProps) {
  return <StaticMarker key={`${props.appearanceKey}:${props.isSelected}`} {...props} />;
}

/** Android redraws a tracked marker's bitmap on a timer, so track one only just after it mounts. */
function useIsRedrawing(): boolean {
  const [isRedrawing, setIsRedrawing] = useState(true);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => setIsRedrawing(false), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return isRedrawing;
}

function StaticMarker({ id, lat, lon, isSelected = false, ...props }: NativeMapMarkerProps) {
  const isRedrawing = useIsRedrawing();
  return (
    <Marker
      identifier={id}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      zIndex={props.zIndex ?? (isSelected ? 2 : 1)}
      tracksViewChanges={isRedrawing}
      stopPropagation
      onPress={() => props.onPress?.(id)}
    >
      <View
        collapsable={false}
        accessible
        role={props.onPress ? 'button' : 'img'}
        aria-label={props.accessibilityLabel}
      >
        {props.children}
      </View>
    </Marker>
  );
}
