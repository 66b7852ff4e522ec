import { useTranslation } from 'react-i18next';

import { CategoryTile } from '../../../components/CategoryTile';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { Stop, TripDay } from '../../../domain/model/trip';
import { getEndTime } from '../../../domain/trips/schedule';
import { isEmptySlot } from '../../../domain/trips/stops';
import { StopDetails } from '../stops/StopDetails';
import { useStopVenue } from '../stops/useStopVenue';
import { useTripText } from '../useTripText';
import { PlainTile, TILE_SIZE, TimelineEntry } from './TimelineEntry';

interface StopRowProps {
  day: TripDay;
  stop: Stop;
  onPress: () => void;
  /** Absent in view mode. */
  onSwap?: () => void;
}

export function StopRow({ day, stop, onPress, onSwap }: StopRowProps) {
  const { t } = useTranslation('trips');
  const { venue } = useStopVenue(stop);
  const name = useTripText().formatStopName(stop, venue);
  const isEmpty = isEmptySlot(stop);
  const tile = venue ? (
    <CategoryTile category={venue.category} size={TILE_SIZE} />
  ) : (
    <PlainTile icon={isEmpty ? 'help' : 'lock-closed'} />
  );
  const swapButton = onSwap && (
    <IconButton
      icon={isEmpty ? 'add-circle' : 'swap-horizontal'}
      color={isEmpty ? 'primary' : undefined}
      label={
        isEmpty
          ? t('stop.fillLabel', { kind: t(`kinds.${stop.kind}`) })
          : t('stop.swapLabel', { name })
      }
      onPress={onSwap}
    />
  );
  return (
    <TimelineEntry
      time={stop.arrive}
      drive={{ minutes: stop.driveMinutes, isRouted: stop.isDriveRouted ?? false }}
      driveOrigin={stop === day.stops[0] ? day.start?.name : undefined}
      tile={tile}
      action={swapButton}
      isLast={stop === day.stops.at(-1) && !day.finalDrive}
      onPress={venue || onSwap ? onPress : undefined}
    >
      <Text variant="bodyStrong" color={venue ? 'text' : 'textSecondary'} numberOfLines={3}>
        {name}
      </Text>
      <StopDetails day={day} stop={stop} />
    </TimelineEntry>
  );
}

/** The drive to the day's end town. Renders nothing when the last stop is there. */
export function ArrivalRow({ day }: { day: TripDay }) {
  const { t } = useTranslation('trips');
  if (!day.end || !day.finalDrive) return null;
  return (
    <TimelineEntry
      time={getEndTime(day)}
      drive={day.finalDrive}
      tile={<PlainTile icon="flag" />}
      isLast
    >
      <Text variant="bodyStrong">{t('itinerary.arriveIn', { town: day.end.name })}</Text>
    </TimelineEntry>
  );
}
