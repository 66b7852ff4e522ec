import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../styles/tokens';

export function SignInPrompt() {
  const { t } = useTranslation(['settings', 'account']);
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="accentText">
        {t('account.title')}
      </Text>
      <Text role="heading" variant="title">
        {t('account.promptTitle')}
      </Text>
      <Text color="textSecondary">{t('account.promptMessage')}</Text>
      <Button
        label={t('account:signIn')}
        icon="mail"
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs }, button: { marginTop: spacing.md } });
