import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../styles/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface SettingsGroupProps {
  title?: string;
  /** A note under the card. */
  footer?: string;
  children: ReactNode;
}

/** A card of `SettingsRow`s and `SwitchRow`s with dividers between them. */
export function SettingsGroup({ title, footer, children }: SettingsGroupProps) {
  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  card: { padding: 0 },
  divider: { marginHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.xs },
});
