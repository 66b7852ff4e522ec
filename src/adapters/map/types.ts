import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '../../domain/geo/coordinates';

/** A centre and the full height and width of the visible area, in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapPolyline {
  id: string;
  points: readonly Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

/** Calls made before the map is ready take effect once it is. */
export interface MapViewHandle {
  animateToRegion: (region: MapRegion) => void;
  /** Moves the centre and keeps the zoom. */
  animateToCenter: (center: Coordinates) => void;
  /** Shows all `points` with a margin, zooming in no further than a few streets. */
  fitToPoints: (points: readonly Coordinates[]) => void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  accessibilityLabel: string;
  isDark: boolean;
  /** When false, the map ignores gestures. Defaults to true. */
  isInteractive?: boolean;
  /** Set this only when the location permission is granted. */
  showsUserLocation?: boolean;
  /** The edges that other views cover. The camera centres on the remaining area. */
  padding?: MapPadding;
  polylines?: readonly MapPolyline[];
  style?: StyleProp<ViewStyle>;
  /** `MapMarker` elements, or components that render them. */
  children?: ReactNode;
  /** Not called for a press on a marker. */
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  /** Called when the map is ready, and after each gesture or animation ends. */
  onRegionChange?: (region: MapRegion) => void;
}

/** The marker's children are centred on `lat` and `lon`. */
export interface MapMarkerProps extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** On a phone, `children` are redrawn only when this or `isSelected` changes. */
  appearanceKey: string;
  /** A selected marker is drawn above the others. */
  isSelected?: boolean;
  children: ReactNode;
  onPress?: (id: string) => void;
}
