import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CategoryTile } from '../../components/CategoryTile';
import { BrandCover } from '../../components/Cover';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Trip, TripType } from '../../domain/model/trip';
import { isEmptySlot, listStops } from '../../domain/trips/stops';
import { getTripDistanceKm } from '../../domain/trips/tripSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useWidthClass } from '../../hooks/useWidthClass';
import { joinDetails } from '../../i18n/formatters';
import { COMPACT_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import { useTripText } from './useTripText';

const TYPE_ICONS: Record<TripType, IconName> = { day: 'sunny', weekend: 'moon', road: 'car' };
const MAX_STOP_TILE_COUNT = 4;
const STOP_TILE_SIZE = 28;

interface TripCardProps {
  trip: Trip;
  /** An extra line, in the accent color. */
  note?: string;
  onPress?: () => void;
}

export function TripCard({ trip, note, onPress }: TripCardProps) {
  const { t } = useTranslation('trips');
  const { formatDate, formatDistance } = useFormatters();
  const { formatTitle } = useTripText();
  const hasStopTiles = useWidthClass() === 'regular';
  const distanceKm = getTripDistanceKm(trip);
  const stops = listStops(trip).filter((stop) => !isEmptySlot(stop));
  return (
    <Card onPress={onPress} style={styles.card}>
      <BrandCover seed={trip.id} style={styles.cover}>
        <View style={styles.texts}>
          <Text
            variant="title"
            color="onHeader"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatTitle(trip)}
          </Text>
          <Text variant="captionStrong" color="onHeader">
            {formatDate(trip.startDate)}
          </Text>
        </View>
        <Icon name={TYPE_ICONS[trip.type]} size={28} color="onHeader" />
      </BrandCover>
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t('dayCount', { count: trip.days.length }),
              distanceKm !== null && formatDistance(distanceKm),
              t('stopCount', { count: stops.length }),
            )}
          </Text>
          {note ? (
            <Text variant="captionStrong" color="accentText">
              {note}
            </Text>
          ) : null}
        </View>
        {hasStopTiles &&
          stops
            .slice(0, MAX_STOP_TILE_COUNT)
            .map(({ id, venue }) => (
              <CategoryTile key={id} category={venue?.category ?? 'Other'} size={STOP_TILE_SIZE} />
            ))}
        {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
