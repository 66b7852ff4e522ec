import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { COMPACT_FONT_SCALE } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Statistic {
  icon: IconName;
  value: number;
  label: string;
}

/** One of several equal columns in a row. */
export function StatisticTile({ icon, value, label }: Statistic) {
  const formattedValue = useFormatters().formatNumber(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${formattedValue}`} style={styles.tile}>
      <Icon name={icon} color="primary" />
      <Text
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formattedValue}
      </Text>
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 2 },
});
