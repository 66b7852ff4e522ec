import type { MapStyleElement } from 'react-native-maps';

import { darkMapColors } from '../../styles/mapColors';

/** Google's own venue icons would compete with the pins. */
const LIGHT_STYLE: MapStyleElement[] = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

const DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: darkMapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: darkMapColors.label }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: darkMapColors.land }] },
  {
    featureType: 'administrative',
    elementType: 'geometry.stroke',
    stylers: [{ color: darkMapColors.border }],
  },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: darkMapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: darkMapColors.street }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: darkMapColors.water }] },
  ...LIGHT_STYLE,
];

/** Android reads `userInterfaceStyle` only when the map mounts, but a custom style at any time. */
export function getGoogleMapStyle(isDark: boolean): MapStyleElement[] {
  return isDark ? DARK_STYLE : LIGHT_STYLE;
}
