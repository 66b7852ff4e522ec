import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radius, spacing } from '../styles/tokens';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing block. Reanimated stops the pulse when the system reduces motion. */
export function Skeleton({ width = '100%', height, style }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return <Animated.View style={[styles.block, { width, height }, style, pulseStyle]} />;
}

interface SkeletonRowsProps {
  rowCount?: number;
  /** The accessible name; "Loading" by default. */
  label?: string;
}

/** Stands in for a list of `PlaceRow`s. */
export function SkeletonRows({ rowCount = 3, label }: SkeletonRowsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label ?? t('loading')} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} />
          <View style={styles.texts}>
            <Skeleton width="65%" height={14} />
            <Skeleton width="40%" height={11} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { borderRadius: radius.tile, backgroundColor: colors.border },
  rows: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
}));
