import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { BrandCover } from '../../components/Cover';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Trip, TripType } from '../../domain/model/trip';
import { isEmptySlot, listStops } from '../../domain/trips/stops';
import { getTripDistanceKm } from '../../domain/trips/tripSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';
import { radius, spacing } from '../../styles/tokens';
import { useTripText } from './useTripText';

const TYPE_ICONS: Record<TripType, IconName> = { day: 'sunny', weekend: 'moon', road: 'car' };
const COVER_SIZE = 64;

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
  const distanceKm = getTripDistanceKm(trip);
  return (
    <Card onPress={onPress} style={styles.card}>
      <BrandCover seed={trip.id} style={styles.cover}>
        <Icon name={TYPE_ICONS[trip.type]} size={28} color="onHeader" />
      </BrandCover>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {formatTitle(trip)}
        </Text>
        <Text variant="captionStrong" color="primary">
          {formatDate(trip.startDate)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            t('dayCount', { count: trip.days.length }),
            distanceKm !== null && formatDistance(distanceKm),
            t('stopCount', { count: listStops(trip).filter((stop) => !isEmptySlot(stop)).length }),
          )}
        </Text>
        {note ? (
          <Text variant="captionStrong" color="accentText">
            {note}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  texts: { flex: 1, gap: 2 },
});
