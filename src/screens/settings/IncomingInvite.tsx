import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { Account } from '../../domain/model/account';
import { useAppDispatch } from '../../store/hooks';
import { respondToInvite } from '../../store/partner/partnerThunks';
import { spacing } from '../../styles/tokens';
import { useRequestAction } from '../account/useRequestAction';
import { ProfileRow } from './ProfileRow';

export function IncomingInvite({ inviteId, sender }: { inviteId: string; sender: Account }) {
  const { t } = useTranslation('partner');
  const { haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isPending, runRequest } = useRequestAction();
  const { email, displayName: name } = sender;

  async function acceptInvite() {
    await dispatch(respondToInvite(inviteId, true));
    haptics.play('success');
    showToast({ message: t('link.linked', { name }) });
  }

  return (
    <View>
      <ProfileRow account={sender} />
      <View style={styles.content}>
        <Text>{t('link.incoming', { name })}</Text>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="compact"
            label={t('link.decline')}
            accessibilityLabel={t('link.declineLabel', { email })}
            isDisabled={isPending}
            onPress={() => runRequest(() => dispatch(respondToInvite(inviteId, false)))}
            style={styles.button}
          />
          <Button
            size="compact"
            icon="heart"
            label={t('link.accept')}
            accessibilityLabel={t('link.acceptLabel', { email })}
            isDisabled={isPending}
            onPress={() => runRequest(acceptInvite)}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
