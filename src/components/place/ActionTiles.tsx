import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useWidthClass } from '../../hooks/useWidthClass';
import { COMPACT_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import type { ButtonAction } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** Below this window width per unit of font scale, four labels do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 320;

interface ActionTile extends ButtonAction {
  icon: IconName;
  /** Makes the tile a switch. */
  isChecked?: boolean;
}

export function ActionTiles({ tiles }: { tiles: readonly ActionTile[] }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = useWidthClass() === 'narrow';
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '40%' : 0;
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {tiles.map(({ icon, label, isChecked, onPress }, index) => (
        <Card
          key={index}
          role={isChecked === undefined ? 'button' : 'switch'}
          aria-checked={isChecked}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} size={22} color="primary" />
          <Text variant="label" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowRow: { gap: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: 0,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
});
