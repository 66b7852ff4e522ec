import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../contexts/FeedbackContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { countDeviceOnlyRecords, eraseDeviceData } from '../../store/session/signOutThunks';

/** Returns a function that says what would be lost, asks, and then erases the device's data. */
export function useDeviceErasure(): () => void {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useGuardedAction();
  const hasAccount = useAppSelector((state) => state.session.account !== null);

  function describeLoss(): string {
    if (!hasAccount) return t('deletion.deviceMessageWithoutAccount');
    const { privatePlaceCount, unsentChangeCount } = dispatch(countDeviceOnlyRecords());
    const sentences = [
      privatePlaceCount > 0 && t('deletion.lostPrivatePlaces', { count: privatePlaceCount }),
      unsentChangeCount > 0 && t('deletion.lostChanges', { count: unsentChangeCount }),
      t('deletion.deviceMessage'),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  async function confirmAndErase() {
    const isConfirmed = await confirm({
      title: t('deletion.deviceTitle'),
      message: describeLoss(),
      confirmLabel: t('deletion.erase'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(eraseDeviceData());
    showToast({ message: t('deletion.deviceDone') });
  }

  return () => runAction(confirmAndErase, t('deletion.deviceFailed'));
}
