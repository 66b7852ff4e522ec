import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { OnlineSearchStatus } from './useOnlineSearch';

interface OnlineSearchNoteProps {
  status: OnlineSearchStatus;
  onSignIn?: () => void;
}

/** Says why only local results are listed. Renders nothing while the server is searched. */
export function OnlineSearchNote({ status, onSignIn }: OnlineSearchNoteProps) {
  const { t } = useTranslation('search');
  if (status !== 'offline' && status !== 'signedOut' && status !== 'failed') return null;
  return (
    <View style={styles.note}>
      <Icon name="cloud-offline-outline" color="textSecondary" />
      <View style={styles.texts}>
        <Text variant="captionStrong">{t('unavailable.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`unavailable.${status}`)}
        </Text>
      </View>
      {status === 'signedOut' && onSignIn && (
        <Button label={t('signIn')} variant="text" size="compact" onPress={onSignIn} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
