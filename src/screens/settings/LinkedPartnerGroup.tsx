import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useConfirm } from '../../contexts/FeedbackContext';
import type { Account } from '../../domain/model/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { unlinkPartner } from '../../store/partner/partnerThunks';
import { selectPartnerPlacesById } from '../../store/places/placeSelectors';
import { useRequestAction } from '../account/useRequestAction';
import { ProfileRow } from './ProfileRow';

export function LinkedPartnerGroup({ partner }: { partner: Account }) {
  const { t } = useTranslation('partner');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { runRequest } = useRequestAction();
  const placeCount = useAppSelector((state) => selectPartnerPlacesById(state).size);

  async function confirmAndUnlink() {
    const isConfirmed = await confirm({
      title: t('link.unlinkTitle', { name: partner.displayName }),
      message: t('link.unlinkMessage'),
      confirmLabel: t('link.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(unlinkPartner());
  }

  return (
    <SettingsGroup title={t('title')} footer={t('link.privacy')}>
      <ProfileRow account={partner} />
      <SettingsRow
        icon="people"
        label={t('locationsTitle')}
        description={t('placeCount', { count: placeCount })}
        onPress={() => navigation.navigate('PartnerLocations')}
      />
      <SettingsRow
        icon="unlink"
        label={t('link.unlink')}
        isDestructive
        trailing={null}
        onPress={() => runRequest(confirmAndUnlink)}
      />
    </SettingsGroup>
  );
}
