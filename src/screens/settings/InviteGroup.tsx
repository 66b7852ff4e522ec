import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import type { Partnership } from '../../domain/model/account';
import { useAppDispatch } from '../../store/hooks';
import { revokeInvite } from '../../store/partner/partnerThunks';
import { useRequestAction } from '../account/useRequestAction';
import { IncomingInvite } from './IncomingInvite';
import { InviteSheet } from './InviteSheet';

export function InviteGroup({ partnership }: { partnership: Partnership }) {
  const { t } = useTranslation('partner');
  const dispatch = useAppDispatch();
  const { runRequest } = useRequestAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { incomingInvites, outgoingInvite } = partnership;

  return (
    <>
      <SettingsGroup title={t('title')} footer={t('link.privacy')}>
        {incomingInvites.map(({ id, from }) => (
          <IncomingInvite key={id} inviteId={id} sender={from} />
        ))}
        {outgoingInvite ? (
          <SettingsRow
            icon="hourglass"
            label={t('link.pending')}
            description={t('link.pendingDescription', { email: outgoingInvite.toEmail })}
          />
        ) : (
          <SettingsRow
            icon="person-add"
            label={t('link.invite')}
            description={t('link.inviteDescription')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
        {outgoingInvite && (
          <SettingsRow
            icon="close-circle"
            label={t('link.revoke')}
            isDestructive
            trailing={null}
            onPress={() => runRequest(() => dispatch(revokeInvite()))}
          />
        )}
      </SettingsGroup>
      <InviteSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
