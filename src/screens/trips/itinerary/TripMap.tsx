import { decode } from '@mapbox/polyline';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRegionAround } from '../../../adapters/map/region';
import type { MapViewHandle } from '../../../adapters/map/types';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Coordinates } from '../../../domain/geo/coordinates';
import type { Trip, TripDay } from '../../../domain/model/trip';
import { type PlacesById, resolveVenue } from '../../../domain/trips/stops';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useAppSelector } from '../../../store/hooks';
import { selectPlacesById } from '../../../store/places/placeSelectors';
import { CATEGORY_ICONS } from '../../../styles/categories';
import { radius, spacing } from '../../../styles/tokens';

const MAP_HEIGHT = 196;

function listVenues(day: TripDay, places: PlacesById) {
  return day.stops.flatMap((stop) => {
    const venue = resolveVenue(stop, places);
    return venue ? [{ ...venue, id: stop.id }] : [];
  });
}

/** A day with no road to show joins its stops with straight lines. */
function getDayLine(day: TripDay, places: PlacesById) {
  if (day.route?.distanceKm) {
    const points = decode(day.route.polyline).map(([lat, lon]) => ({ lat, lon }));
    return { points, isDashed: false };
  }
  const points = [day.start, ...listVenues(day, places), day.end].filter((point) => point !== null);
  return { points, isDashed: true };
}

export function TripMap({ trip, day }: { trip: Trip; day: TripDay }) {
  const { t } = useTranslation('trips');
  const { MapView, MapMarker, isMapAvailable } = useAdapters();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const places = useAppSelector(selectPlacesById);
  const mapRef = useRef<MapViewHandle>(null);
  const [isZoomedToDay, setIsZoomedToDay] = useState(false);
  const hasOverview = trip.type === 'road' && trip.days.length > 1;
  const isOverview = hasOverview && !isZoomedToDay;

  const lines = useMemo(() => trip.days.map((each) => getDayLine(each, places)), [trip, places]);
  const venues = useMemo(() => listVenues(day, places), [day, places]);
  const visiblePoints = useMemo((): Coordinates[] => {
    const visibleLines = lines.filter((_, index) => isOverview || index === day.index);
    const points = [...visibleLines.flatMap((line) => line.points), ...venues];
    return points.length > 0 ? points : [trip.origin];
  }, [lines, venues, isOverview, day.index, trip.origin]);
  useEffect(() => mapRef.current?.fitToPoints(visiblePoints), [visiblePoints]);

  if (!isMapAvailable) return null;
  const towns = new Map(
    [trip.origin, trip.destination, ...trip.days.map(({ end }) => end)]
      .filter((town) => town !== null)
      .map((town) => [`${town.lat},${town.lon}`, town]),
  );
  const polylines = lines
    .map((line, index) => ({
      ...line,
      id: `day-${index}`,
      color: index === day.index ? colors.primary : colors.routeInactive,
      width: index === day.index ? 4 : 3,
    }))
    .sort((first, second) => first.width - second.width);

  return (
    <View style={styles.frame}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('itinerary.map')}
        initialRegion={getRegionAround(visiblePoints)}
        isDark={isDark}
        isInteractive={false}
        polylines={polylines}
        style={StyleSheet.absoluteFill}
      >
        {[...towns].map(([id, { name, lat, lon }]) => (
          <MapMarker
            key={id}
            {...{ id, lat, lon }}
            accessibilityLabel={name}
            appearanceKey={String(isDark)}
          >
            <View style={styles.town} />
          </MapMarker>
        ))}
        {(isOverview && day.route ? [] : venues).map(({ id, name, lat, lon, category }) => (
          <MapMarker
            key={id}
            {...{ id, lat, lon }}
            accessibilityLabel={name}
            appearanceKey={`${category} ${isDark}`}
            isSelected
          >
            <View style={styles.stop}>
              <Icon name={CATEGORY_ICONS[category]} size={13} color="onPrimary" />
            </View>
          </MapMarker>
        ))}
      </MapView>
      {hasOverview && (
        <IconButton
          variant="floating"
          icon={isOverview ? 'scan-outline' : 'map-outline'}
          label={t(isOverview ? 'itinerary.showDay' : 'itinerary.showTrip')}
          style={styles.zoomButton}
          onPress={() => setIsZoomedToDay(isOverview)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.border,
    boxShadow: shadows.card,
  },
  town: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 3.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  stop: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onCover,
    backgroundColor: colors.primary,
  },
  zoomButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
