import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session/sessionSelectors';
import { InviteGroup } from './InviteGroup';
import { LinkedPartnerGroup } from './LinkedPartnerGroup';

export function PartnerSection() {
  const { t } = useTranslation('partner');
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const partnership = useAppSelector((state) => state.session.partnership);

  if (partnership?.partner) return <LinkedPartnerGroup partner={partnership.partner} />;
  if (partnership) return <InviteGroup partnership={partnership} />;
  return (
    <SettingsGroup title={t('title')}>
      <SettingsRow
        icon="people"
        label={t('link.share')}
        description={t(isSignedIn ? 'link.unknown' : 'link.signInFirst')}
        onPress={isSignedIn ? undefined : () => navigation.navigate('SignIn')}
      />
    </SettingsGroup>
  );
}
