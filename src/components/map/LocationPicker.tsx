import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getRegionAround } from '../../adapters/map/region';
import type { MapViewHandle } from '../../adapters/map/types';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { Coordinates } from '../../domain/geo/coordinates';
import type { Category } from '../../domain/model/place';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useAppSelector } from '../../store/hooks';
import { selectStartRegion } from '../../store/map/mapSelectors';
import { radius, spacing } from '../../styles/tokens';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Pin } from './Pin';
import { useLocate } from './useLocate';

const DEFAULT_HEIGHT = 260;

interface Candidate extends Coordinates {
  name: string;
  category: Category;
}

interface LocationPickerProps<Item extends Candidate> {
  /** Null until a location is chosen. When the parent changes it, the map follows. */
  value: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
  category?: Category;
  candidates?: readonly Item[];
  /** Defaults to `onChange` with the candidate's coordinates. */
  onSelectCandidate?: (candidate: Item) => void;
  style?: StyleProp<ViewStyle>;
}

const NO_CANDIDATES: readonly never[] = [];

function isSamePoint(first: Coordinates, second: Partial<Coordinates> | null): boolean {
  return first.lat === second?.lat && first.lon === second.lon;
}

/** A map on which a tap moves the pin. Without a map, it offers the current position only. */
export function LocationPicker<Item extends Candidate>({
  value,
  onChange,
  category = 'Other',
  candidates = NO_CANDIDATES,
  onSelectCandidate = ({ lat, lon }) => onChange({ lat, lon }),
  style,
}: LocationPickerProps<Item>) {
  const { t } = useTranslation('map');
  const { isDark } = useTheme();
  const styles = useStyles();
  const { MapView, MapMarker, isMapAvailable, haptics } = useAdapters();
  const { locate } = useLocate();
  const mapRef = useRef<MapViewHandle>(null);
  const tappedPoint = useRef<Coordinates | null>(value);
  const startRegion = useAppSelector(selectStartRegion);
  const [initialRegion] = useState(() => {
    const points = value ? [value, ...candidates] : candidates;
    return points.length > 0 ? getRegionAround(points) : startRegion;
  });

  const { lat, lon } = value ?? {};
  useEffect(() => {
    if (lat === undefined || lon === undefined) return;
    if (!isSamePoint({ lat, lon }, tappedPoint.current))
      mapRef.current?.fitToPoints([{ lat, lon }]);
    tappedPoint.current = null;
  }, [lat, lon]);

  // Candidates can arrive after the map has opened.
  const showCandidates = useEffectEvent(() => {
    if (!value && candidates.length > 0) mapRef.current?.fitToPoints(candidates);
  });
  useEffect(() => showCandidates(), [candidates.length]);

  function movePin(coordinates: Coordinates) {
    haptics.play('selection');
    tappedPoint.current = coordinates;
    onChange(coordinates);
  }

  const locateAction = { label: t('picker.useMyLocation'), onPress: () => void locate(onChange) };
  if (!isMapAvailable) return <Button {...locateAction} icon="locate" variant="secondary" />;

  return (
    <View style={[styles.frame, style]}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        accessibilityLabel={t('picker.map')}
        isDark={isDark}
        onPress={movePin}
        onLongPress={movePin}
        style={styles.map}
      >
        {candidates.map((candidate, index) =>
          isSamePoint(candidate, value) ? null : (
            <MapMarker
              key={index}
              id={`candidate-${index}`}
              lat={candidate.lat}
              lon={candidate.lon}
              accessibilityLabel={t('picker.candidate', { name: candidate.name })}
              appearanceKey={`${candidate.category} ${isDark}`}
              onPress={() => onSelectCandidate(candidate)}
            >
              <Pin category={candidate.category} status="visited" isPartner />
            </MapMarker>
          ),
        )}
        {value && (
          <MapMarker
            id="chosen"
            lat={value.lat}
            lon={value.lon}
            accessibilityLabel={t('picker.pin')}
            appearanceKey={`${category} ${isDark}`}
            isSelected
          >
            <Pin category={category} status="visited" isSelected />
          </MapMarker>
        )}
      </MapView>
      <View style={styles.hint}>
        <Badge icon="hand-left" label={t(value ? 'picker.moveHint' : 'picker.placeHint')} />
      </View>
      <IconButton {...locateAction} variant="floating" icon="locate" style={styles.locateButton} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: DEFAULT_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.border,
  },
  map: { flex: 1 },
  hint: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  locateButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
