import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { Coordinates } from '../../../src/domain/geo/coordinates';
import { toCoordinates } from './camera';

const LONG_PRESS_DURATION_MS = 500;

function isOnMarker({ originalEvent: { target } }: MapMouseEvent | MapTouchEvent): boolean {
  return target instanceof Element && target.closest('.maplibregl-marker') !== null;
}

export function addPressGestures(
  map: MapLibreMap,
  onPress: (coordinates: Coordinates) => void,
  onLongPress: (coordinates: Coordinates) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function startPress(event: MapMouseEvent | MapTouchEvent) {
    clearTimeout(timer);
    wasLongPress = false;
    if (isOnMarker(event)) return;
    timer = setTimeout(() => {
      wasLongPress = true;
      onLongPress(toCoordinates(event.lngLat));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'zoomstart', 'remove']) {
    map.on(type, () => clearTimeout(timer));
  }
  map.on('click', (event) => {
    if (!wasLongPress && !isOnMarker(event)) onPress(toCoordinates(event.lngLat));
  });
}
