import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { useFormatters } from '../hooks/useFormatters';
import { fontFamilies, radius } from '../styles/tokens';
import { Text } from './Text';

const RING_SIZE = 62;
const RING_WIDTH = 7;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
}

function getAccessibilityProps({ progress, label }: ProgressProps) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  } as const;
}

export function ProgressBar(props: ProgressProps) {
  const styles = useStyles();
  return (
    <View {...getAccessibilityProps(props)} style={styles.track}>
      <View style={[styles.bar, { width: `${props.progress * 100}%` }]} />
    </View>
  );
}

export function ProgressRing(props: ProgressProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const circle = {
    cx: RING_CENTER,
    cy: RING_CENTER,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <View {...getAccessibilityProps(props)} style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circle} stroke={colors.border} />
          {props.progress > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH * props.progress, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text maxFontSizeMultiplier={1} style={styles.percentage}>
        {formatPercent(props.progress)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  percentage: { fontFamily: fontFamilies.bold, fontSize: 14 },
}));
