import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import { getRegionAround } from '../../src/adapters/map/region';
import type { MapMarkerProps, MapViewProps } from '../../src/adapters/map/types';
import type { DatePickerProps } from '../../src/adapters/types';

/** Tests call `fireEvent(map, 'longPress', coordinates)`, which reaches the `onLongPress` prop. */
export function FakeMapView({ ref, initialRegion, onRegionChange, ...props }: MapViewProps) {
  const reportInitialRegion = useEffectEvent(() => onRegionChange?.(initialRegion));
  useEffect(() => void reportInitialRegion(), []);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => onRegionChange?.(region),
    animateToCenter: (center) => onRegionChange?.({ ...initialRegion, ...center }),
    fitToPoints: (points) => onRegionChange?.(getRegionAround(points)),
  }));
  return (
    <View aria-label={props.accessibilityLabel} style={props.style}>
      {props.children}
    </View>
  );
}

export function FakeMapMarker({ id, accessibilityLabel, children, onPress }: MapMarkerProps) {
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPress?.(id)}>
      {children}
    </Pressable>
  );
}

/** Tests call `fireEvent(picker, 'select', date)`, which reaches the `onSelect` prop. */
export function FakeDatePicker({ accessibilityLabel }: DatePickerProps) {
  return <View aria-label={accessibilityLabel} />;
}
