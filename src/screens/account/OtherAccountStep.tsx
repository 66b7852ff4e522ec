import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useConfirm } from '../../contexts/FeedbackContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { shareBackup } from '../../store/files/exportFiles';
import { useAppDispatch } from '../../store/hooks';
import { eraseDeviceData } from '../../store/session/signOutThunks';
import { SignInStep } from './SignInStep';

interface OtherAccountStepProps {
  email: string;
  previousEmail: string;
  onContinue: () => Promise<void>;
  onCancel: () => void;
}

export function OtherAccountStep({
  email,
  previousEmail,
  onContinue,
  onCancel,
}: OtherAccountStepProps) {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useGuardedAction();

  async function eraseAndContinue() {
    await dispatch(eraseDeviceData());
    await onContinue();
  }

  async function exportThenErase() {
    await dispatch(shareBackup());
    // The share sheet does not report whether the file was saved.
    const isConfirmed = await confirm({
      title: t('otherAccount.eraseTitle'),
      message: t('otherAccount.eraseMessage'),
      confirmLabel: t('otherAccount.erase'),
      isDestructive: true,
    });
    if (isConfirmed) runAction(eraseAndContinue);
  }

  return (
    <SignInStep
      icon="swap-horizontal"
      title={t('otherAccount.title')}
      message={t('otherAccount.message', { previousEmail })}
      footer={<Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />}
    >
      <SettingsGroup>
        <SettingsRow
          icon="add-circle"
          label={t('otherAccount.add')}
          description={t('otherAccount.addDescription', { email })}
          onPress={() => runAction(onContinue)}
        />
        <SettingsRow
          icon="archive"
          label={t('otherAccount.replace')}
          description={t('otherAccount.replaceDescription')}
          onPress={() => runAction(exportThenErase, t('otherAccount.exportFailed'))}
        />
      </SettingsGroup>
    </SignInStep>
  );
}
