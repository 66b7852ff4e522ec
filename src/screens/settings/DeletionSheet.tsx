import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type ActionSheetOption } from '../../components/ActionSheet';
import { useConfirm, useToast } from '../../contexts/FeedbackContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';
import { deleteAccount, eraseDeviceData } from '../../store/session/signOutThunks';
import { useRequestAction } from '../account/useRequestAction';
import { useDeviceErasure } from './useDeviceErasure';

const ACCOUNT_SCOPES = ['account', 'everything'] as const;

export function DeletionSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const eraseDevice = useDeviceErasure();
  const { runRequest } = useRequestAction();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const email = useAppSelector((state) => state.session.account?.email ?? '');

  async function confirmAndDeleteAccount(scope: (typeof ACCOUNT_SCOPES)[number]) {
    const isConfirmed = await confirm({
      title: t(`deletion.${scope}Title`),
      message: t(`deletion.${scope}Message`, { email }),
      confirmLabel: t(`deletion.${scope}Confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteAccount());
    if (scope === 'everything') await dispatch(eraseDeviceData());
    showToast({ message: t('deletion.accountDone') });
  }

  const accountOptions = ACCOUNT_SCOPES.map((scope): ActionSheetOption => ({
    icon: scope === 'account' ? 'person-remove' : 'trash',
    label: t(`deletion.${scope}`),
    description: t(`deletion.${scope}Description`),
    isDestructive: true,
    onPress: () => runRequest(() => confirmAndDeleteAccount(scope)),
  }));

  return (
    <ActionSheet
      isVisible={isVisible}
      title={t('data.deleteAll')}
      message={email && !isSignedIn ? t('deletion.signInForAccount', { email }) : undefined}
      onClose={onClose}
      options={[
        {
          icon: 'archive',
          label: t('deletion.exportFirst'),
          onPress: () => navigation.navigate('Export'),
        },
        {
          icon: 'phone-portrait',
          label: t('deletion.device'),
          description: t(
            email ? 'deletion.deviceDescription' : 'deletion.deviceDescriptionWithoutAccount',
          ),
          isDestructive: true,
          onPress: eraseDevice,
        },
        ...(isSignedIn ? accountOptions : []),
      ]}
    />
  );
}
