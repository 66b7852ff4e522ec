import { StyleSheet } from 'react-native';

import { BrandCover } from '../../components/Cover';
import { Text } from '../../components/Text';
import type { Account } from '../../domain/model/account';
import { radius } from '../../styles/tokens';

const AVATAR_SIZE = 48;

export function Avatar({ account }: { account: Account }) {
  const [initial = ''] = Array.from(account.displayName);
  return (
    <BrandCover seed={account.id} style={styles.avatar}>
      <Text aria-hidden variant="title" color="onHeader" maxFontSizeMultiplier={1}>
        {initial.toUpperCase()}
      </Text>
    </BrandCover>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
