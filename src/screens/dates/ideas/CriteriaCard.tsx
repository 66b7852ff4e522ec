import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../contexts/ThemeContext';
import {
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  type DateCriteria,
} from '../../../domain/dateIdeas/criteria';
import { TIMES_OF_DAY } from '../../../domain/model/datePlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../../styles/tokens';
import { VibePicker } from './VibePicker';

interface CriteriaCardProps {
  criteria: DateCriteria;
  onChange: (changedCriteria: Partial<DateCriteria>) => void;
}

export function CriteriaCard({ criteria, onChange }: CriteriaCardProps) {
  const { t } = useTranslation('dates');
  const { colors } = useTheme();
  const radiusText = useFormatters().formatDistance(criteria.radiusKm);
  return (
    <Card style={styles.card}>
      <VibePicker value={criteria.vibe} onChange={(vibe) => onChange({ vibe })} />
      <SegmentedControl
        label={t('timeOfDay')}
        options={TIMES_OF_DAY.map((value) => ({ value, label: t(`timesOfDay.${value}`) }))}
        value={criteria.timeOfDay}
        onChange={(timeOfDay) => onChange({ timeOfDay })}
      />
      <View style={styles.radiusRow}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('within')}
        </Text>
        <Slider
          accessibilityLabel={t('radius')}
          aria-valuemin={MIN_RADIUS_KM}
          aria-valuemax={MAX_RADIUS_KM}
          aria-valuenow={criteria.radiusKm}
          aria-valuetext={radiusText}
          minimumValue={MIN_RADIUS_KM}
          maximumValue={MAX_RADIUS_KM}
          step={1}
          tapToSeek
          value={criteria.radiusKm}
          onValueChange={(radiusKm) => onChange({ radiusKm })}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Text
          variant="bodyStrong"
          align="right"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.radius}
        >
          {radiusText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  radiusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.xs,
    paddingHorizontal: 2,
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  radius: { minWidth: 48 },
});
