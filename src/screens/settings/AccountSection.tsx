import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useToast } from '../../contexts/FeedbackContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { signOut } from '../../store/session/signOutThunks';
import { DisplayNameSheet } from './DisplayNameSheet';
import { ProfileRow } from './ProfileRow';
import { SignInPrompt } from './SignInPrompt';
import { SyncStatusRow } from './SyncStatusRow';
import { useDeviceErasure } from './useDeviceErasure';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runAction = useGuardedAction();
  const eraseDevice = useDeviceErasure();
  const { account, status, rejectedCount } = useAppSelector((state) => state.session);
  const [openSheet, setOpenSheet] = useState<'displayName' | 'signOut' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (!account || status === 'signedOut') return <SignInPrompt />;

  async function signOutKeepingRecords() {
    await dispatch(signOut());
    showToast({ message: t('signOut.done') });
  }

  const editButton = status === 'signedIn' && (
    <IconButton
      icon="create-outline"
      color="primary"
      label={t('account.editName')}
      onPress={() => setOpenSheet('displayName')}
    />
  );
  return (
    <>
      <SettingsGroup title={t('account.title')}>
        <ProfileRow account={account} action={editButton} />
        <SyncStatusRow />
        <SettingsRow
          icon="log-out"
          label={t('signOut.title')}
          onPress={() => setOpenSheet('signOut')}
        />
      </SettingsGroup>
      {rejectedCount > 0 && (
        <Notice tone="accent" message={t('sync.rejected', { count: rejectedCount })} />
      )}
      <DisplayNameSheet
        displayName={account.displayName}
        isVisible={openSheet === 'displayName'}
        onClose={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'signOut'}
        title={t('signOut.title')}
        message={t('signOut.message')}
        onClose={closeSheet}
        options={[
          {
            icon: 'phone-portrait',
            label: t('signOut.keep'),
            description: t('signOut.keepDescription'),
            onPress: () => runAction(signOutKeepingRecords),
          },
          {
            icon: 'trash',
            label: t('signOut.erase'),
            description: t('signOut.eraseDescription'),
            isDestructive: true,
            onPress: eraseDevice,
          },
        ]}
      />
    </>
  );
}
