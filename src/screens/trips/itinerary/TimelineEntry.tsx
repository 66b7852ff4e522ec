import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon, type IconName } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/ThemeContext';
import type { Drive } from '../../../domain/model/trip';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useFormatters } from '../../../hooks/useFormatters';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../styles/tokens';

export const TILE_SIZE = 38;
const TIME_WIDTH = 42;
/** In a window this narrow, divided by the font scale, the time moves above the name. */
const MIN_TIME_COLUMN_WINDOW_WIDTH = 340;

interface TimelineEntryProps {
  /** HH:mm. */
  time: string;
  /** The drive that leads to the entry. */
  drive: Drive;
  driveOrigin?: string;
  tile: ReactNode;
  /** A separate control after the entry's own touch target. */
  action?: ReactNode;
  isLast: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function PlainTile({ icon }: { icon: IconName }) {
  return (
    <View style={useStyles().plainTile}>
      <Icon name={icon} size={18} color="textSecondary" />
    </View>
  );
}

/** A dotted line that fills the height of its column. */
function Connector() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={useStyles().fill}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="50%"
          x2="50%"
          y1={2}
          y2="100%"
          stroke={colors.accent}
          strokeWidth={2}
          strokeDasharray={[2, 3]}
        />
      </Svg>
    </View>
  );
}

function DriveLabel({ drive, driveOrigin }: Pick<TimelineEntryProps, 'drive' | 'driveOrigin'>) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const duration = useFormatters().formatDuration(drive.minutes);
  const label = driveOrigin ? t('itinerary.driveFrom', { duration, town: driveOrigin }) : duration;
  return (
    <View style={styles.drive}>
      <Icon name="car-outline" size={15} color="accentText" />
      <Text variant="label" color="accentText" style={styles.driveText}>
        {drive.isRouted ? label : t('itinerary.estimate', { duration: label })}
      </Text>
    </View>
  );
}

export function TimelineEntry(props: TimelineEntryProps) {
  const { time, drive, tile, action, isLast, onPress, children } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_TIME_COLUMN_WINDOW_WIDTH;
  const timeColumnStyle = { width: TIME_WIDTH * fontScale };
  // A 12-hour time has a non-breaking space, which must be able to wrap in the column.
  const clockTime = useFormatters().formatClockTime(time).replace(/\s/g, ' ');
  const timeText = <Text variant="captionStrong">{clockTime}</Text>;
  const content = (
    <>
      {hasTimeColumn && <View style={[styles.time, timeColumnStyle]}>{timeText}</View>}
      <View style={styles.tileColumn}>
        {tile}
        {!isLast && <Connector />}
      </View>
      <View style={styles.texts}>
        {!hasTimeColumn && timeText}
        {children}
      </View>
    </>
  );

  return (
    <>
      <View style={styles.row}>
        {hasTimeColumn && <View style={timeColumnStyle} />}
        <View style={[styles.tileColumn, styles.gap]}>
          <Connector />
        </View>
        {drive.minutes > 0 && <DriveLabel {...props} />}
      </View>
      <View style={styles.entry}>
        {onPress ? (
          <PressableScale onPress={() => onPress()} style={[styles.row, styles.fill]}>
            {content}
          </PressableScale>
        ) : (
          <View style={[styles.row, styles.fill]}>{content}</View>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  entry: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row' },
  row: { flexDirection: 'row', gap: 10 },
  time: { minHeight: TILE_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  tileColumn: { width: TILE_SIZE },
  gap: { minHeight: spacing.lg },
  texts: { flex: 1, minHeight: TILE_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  action: { marginTop: -3, marginRight: -10 },
  plainTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  drive: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: 10,
  },
  driveText: { flexShrink: 1 },
}));
