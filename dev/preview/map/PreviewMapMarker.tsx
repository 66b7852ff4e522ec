import { Marker } from 'maplibre-gl';
import { use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable } from 'react-native';

import type { MapMarkerProps } from '../../../src/adapters/map/types';
import { MapLibreContext } from './PreviewMapView';

function createMarker(): Marker {
  const element = document.createElement('div');
  // MapLibre makes an element without these attributes a button of its own.
  element.setAttribute('role', 'none');
  element.setAttribute('aria-label', '');
  return new Marker({ element });
}

export function PreviewMapMarker({ id, lat, lon, isSelected, onPress, ...props }: MapMarkerProps) {
  const map = use(MapLibreContext);
  const [marker] = useState(createMarker);

  useEffect(() => {
    if (!map) return;
    marker.setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, marker, lat, lon]);

  useEffect(() => {
    marker.getElement().style.setProperty('z-index', isSelected ? '1' : '0');
  }, [marker, isSelected]);

  return createPortal(
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={props.accessibilityLabel}
      onPress={() => onPress?.(id)}
    >
      {props.children}
    </Pressable>,
    marker.getElement(),
  );
}
