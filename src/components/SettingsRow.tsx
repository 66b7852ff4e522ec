import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { useTheme } from '../contexts/ThemeContext';
import { useWidthClass } from '../hooks/useWidthClass';
import { spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TONES } from './tones';

const ICON_TILE_SIZE = 36;

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

function RowContent({ label, description, icon, isDestructive = false }: RowContentProps) {
  const { colors } = useTheme();
  const isIconVisible = useWidthClass() !== 'minimal';
  const { background, foreground } = TONES[isDestructive ? 'error' : 'primary'];
  return (
    <>
      {icon && isIconVisible && (
        <View style={[styles.iconTile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={19} color={foreground} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  /** The current setting, shown at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  value,
  trailing,
  isSelected,
  onPress,
  ...contentProps
}: SettingsRowProps) {
  const isRadio = isSelected !== undefined;
  const indicator = isRadio
    ? isSelected && <Icon name="checkmark" color="primary" />
    : onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />;
  const content = (
    <>
      <RowContent {...contentProps} />
      {value ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? indicator : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={isDisabled ? undefined : () => onChange(!value)}
        style={styles.switchLabel}
      >
        <RowContent {...contentProps} />
      </Pressable>
      <Switch
        accessibilityLabel={contentProps.label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={spacing.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.md,
  },
  switchLabel: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
});
