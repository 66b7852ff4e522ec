import { View } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../styles/tokens';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.play('selection');
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.control },
}));
