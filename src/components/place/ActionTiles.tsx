import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radius, spacing } from '../../styles/tokens';
import type { ButtonAction } from '../Button';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface ActionTile extends ButtonAction {
  icon: IconName;
  /** Makes the tile a switch. */
  isChecked?: boolean;
}

export function ActionTiles({ tiles }: { tiles: readonly ActionTile[] }) {
  return (
    <View style={styles.row}>
      {tiles.map(({ icon, label, isChecked, onPress }, index) => (
        <Card
          key={index}
          role={isChecked === undefined ? 'button' : 'switch'}
          aria-checked={isChecked}
          aria-label={label}
          onPress={onPress}
          style={styles.tile}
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
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: 0,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
});
