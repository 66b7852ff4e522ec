import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '../../components/Header';
import { Icon, type IconName } from '../../components/Icon';
import { OfflineBar } from '../../components/OfflineBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { radius, spacing } from '../../styles/tokens';

const ICON_TILE_SIZE = 56;

interface SignInStepProps {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function SignInStep({ icon, title, message, footer, children }: SignInStepProps) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const header = (
    <>
      <Header title={t('signIn')} hasBackButton />
      <OfflineBar message={t('offline')} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <View style={styles.introduction}>
        <View style={styles.iconTile}>
          <Icon name={icon} size={28} color="primary" />
        </View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  introduction: { gap: spacing.sm, padding: spacing.sm },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
}));
