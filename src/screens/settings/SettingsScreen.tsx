import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PartnerSection } from './PartnerSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('title')} hasBackButton />}>
      <AccountSection />
      <PartnerSection />
      <PreferencesSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
