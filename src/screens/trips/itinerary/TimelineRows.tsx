import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { CategoryTile } from '../../../components/CategoryTile';
import { Icon, type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Drive, Stop, TripDay } from '../../../domain/model/trip';
import { getEndTime } from '../../../domain/trips/schedule';
import { isEmptySlot } from '../../../domain/trips/stops';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../../styles/tokens';
import { StopDetails } from '../stops/StopDetails';
import { useStopVenue } from '../stops/useStopVenue';
import { useTripText } from '../useTripText';

const TILE_SIZE = 38;
const TIME_WIDTH = 42;
const CONNECTOR_HEIGHT = 22;

interface RowContentProps {
  time: string;
  tile: ReactNode;
  children: ReactNode;
}

function useTimeWidth(): number {
  return TIME_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
}

function RowContent({ time, tile, children }: RowContentProps) {
  const styles = useStyles();
  const { formatClockTime } = useFormatters();
  return (
    <>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: useTimeWidth() }}
      >
        {formatClockTime(time).replace(/\s/g, ' ')}
      </Text>
      {tile}
      <View style={styles.texts}>{children}</View>
    </>
  );
}

function PlainTile({ icon }: { icon: IconName }) {
  return (
    <View style={useStyles().plainTile}>
      <Icon name={icon} size={18} color="textSecondary" />
    </View>
  );
}

/** The dotted line that leads to a row, with the drive that it stands for. */
function DriveRow({ minutes, isRouted }: Drive) {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  const duration = formatDuration(minutes);
  const label = isRouted ? duration : t('itinerary.estimate', { duration });
  return (
    <View style={[styles.drive, { marginLeft: useTimeWidth() + spacing.sm }]}>
      <Svg aria-hidden width={TILE_SIZE} height={CONNECTOR_HEIGHT}>
        <Line
          x1={TILE_SIZE / 2}
          x2={TILE_SIZE / 2}
          y1={2}
          y2={CONNECTOR_HEIGHT}
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray={[2, 3]}
        />
      </Svg>
      {minutes > 0 && (
        <View style={styles.driveLabel}>
          <Icon name="car-outline" size={15} color="textSecondary" />
          <Text variant="caption" color="textSecondary" style={styles.texts}>
            {label}
          </Text>
        </View>
      )}
    </View>
  );
}

interface StopRowProps {
  day: TripDay;
  stop: Stop;
  onPress: () => void;
  /** Absent in view mode. */
  onSwap?: () => void;
}

export function StopRow({ day, stop, onPress, onSwap }: StopRowProps) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { venue } = useStopVenue(stop);
  const name = useTripText().formatStopName(stop, venue);
  const isEmpty = isEmptySlot(stop);
  const tile = venue ? (
    <CategoryTile category={venue.category} size={TILE_SIZE} />
  ) : (
    <PlainTile icon={isEmpty ? 'help' : 'lock-closed'} />
  );
  return (
    <>
      <DriveRow minutes={stop.driveMinutes} isRouted={stop.isDriveRouted ?? false} />
      <View style={styles.row}>
        <PressableScale
          disabled={!venue && !onSwap}
          onPress={() => onPress()}
          style={[styles.row, styles.texts]}
        >
          <RowContent time={stop.arrive} tile={tile}>
            <Text variant="bodyStrong" color={venue ? 'text' : 'textSecondary'} numberOfLines={2}>
              {name}
            </Text>
            <StopDetails day={day} stop={stop} />
          </RowContent>
        </PressableScale>
        {onSwap && (
          <IconButton
            icon={isEmpty ? 'add-circle' : 'swap-horizontal'}
            color={isEmpty ? 'primary' : undefined}
            label={
              isEmpty
                ? t('stop.fillLabel', { kind: t(`kinds.${stop.kind}`) })
                : t('stop.swapLabel', { name })
            }
            style={styles.swapButton}
            onPress={onSwap}
          />
        )}
      </View>
    </>
  );
}

/** The drive to the day's end town. Renders nothing when the last stop is there. */
export function ArrivalRow({ day }: { day: TripDay }) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  if (!day.end || !day.finalDrive) return null;
  return (
    <>
      <DriveRow {...day.finalDrive} />
      <View style={styles.row}>
        <RowContent time={getEndTime(day)} tile={<PlainTile icon="flag" />}>
          <Text variant="bodyStrong">{t('itinerary.arriveIn', { town: day.end.name })}</Text>
        </RowContent>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  plainTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  drive: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  driveLabel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swapButton: { marginLeft: -spacing.sm, marginRight: -10 },
}));
