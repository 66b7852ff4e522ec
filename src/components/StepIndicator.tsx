import { View } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radius, spacing } from '../styles/tokens';

interface StepIndicatorProps {
  /** From 1 to `stepCount`. */
  currentStep: number;
  stepCount: number;
  /** The accessible name. */
  label: string;
}

export function StepIndicator({ currentStep, stepCount, label }: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < currentStep && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  step: {
    flex: 1,
    maxWidth: 48,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.primary },
}));
