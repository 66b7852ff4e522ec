import { useEffect, useMemo, useState } from 'react';
import { Text, type TextStyle } from 'react-native';
import { Polyline, type LatLng } from 'react-native-maps';
import worldAtlas from 'world-atlas/countries-110m.json';

import { useAdapters } from '../../contexts/AdaptersContext';
import { darkMapColors, lightMapColors } from '../../styles/mapColors';
import { getCountryRings, getLabeledTowns } from './basemap';
import { NativeMapMarker } from './NativeMapMarker';
import type { MapRegion } from './types';

/** Closer than this, the coarse outlines would contradict any cached tiles beneath them. */
const MIN_OUTLINE_LON_DELTA = 2;
const MAX_LON = 179.99;

function listOutlines(): LatLng[][] {
  return getCountryRings(worldAtlas).map((ring) =>
    ring.map(([lon = 0, lat = 0]) => ({
      latitude: lat,
      longitude: Math.max(-MAX_LON, Math.min(MAX_LON, lon)),
    })),
  );
}

function CountryOutlines({ color }: { color: string }) {
  return useMemo(
    () =>
      listOutlines().map((outline, index) => (
        <Polyline key={index} coordinates={outline} strokeColor={color} strokeWidth={1} />
      )),
    [color],
  );
}

function TownLabels({ region, isDark }: OfflineBasemapProps) {
  const towns = useMemo(() => getLabeledTowns(region), [region]);
  const colors = isDark ? darkMapColors : lightMapColors;
  const style: TextStyle = {
    paddingHorizontal: 3,
    borderRadius: 4,
    fontSize: 12,
    color: colors.label,
    backgroundColor: colors.land,
  };
  return towns.map(({ name, lat, lon }) => {
    const id = `town:${lat},${lon}`;
    return (
      <NativeMapMarker
        key={id}
        id={id}
        lat={lat}
        lon={lon}
        accessibilityLabel={name}
        appearanceKey={colors.label}
        zIndex={0}
      >
        <Text allowFontScaling={false} style={style}>
          {name}
        </Text>
      </NativeMapMarker>
    );
  });
}

interface OfflineBasemapProps {
  region: MapRegion;
  isDark: boolean;
}

/** With no connection the map may have no tiles, so this draws country outlines and town names. */
export function OfflineBasemap({ region, isDark }: OfflineBasemapProps) {
  const { connectivity } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);

  if (isOnline) return null;
  const { label: outlineColor } = isDark ? darkMapColors : lightMapColors;
  return (
    <>
      {region.lonDelta >= MIN_OUTLINE_LON_DELTA && <CountryOutlines color={outlineColor} />}
      <TownLabels region={region} isDark={isDark} />
    </>
  );
}
