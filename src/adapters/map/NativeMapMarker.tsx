import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from './types';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Long enough for the children to lay out and draw. */
export const REDRAW_DURATION_MS = 500;

/** Android redraws a tracked marker's bitmap on a timer, so track one only just after it changes. */
function useIsRedrawing(appearance: string): boolean {
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timer = setTimeout(() => setDrawnAppearance(appearance), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [appearance]);
  return drawnAppearance !== appearance;
}

export function NativeMapMarker({
  id,
  lat,
  lon,
  isSelected = false,
  ...props
}: MapMarkerProps & { zIndex?: number }) {
  const isRedrawing = useIsRedrawing(`${props.appearanceKey}:${isSelected}`);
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
