import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { Account } from '../../domain/model/account';
import { spacing } from '../../styles/tokens';
import { Avatar } from '../account/Avatar';

export function ProfileRow({ account, action }: { account: Account; action?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Avatar account={account} />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {account.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {account.email}
        </Text>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  action: { marginHorizontal: -spacing.sm },
});
