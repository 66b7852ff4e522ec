import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import packageJson from '../../../package.json';
import { ActionSheet, type ActionSheetOption } from '../../components/ActionSheet';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useGuardedAction } from '../../hooks/useGuardedAction';

const DATA_SOURCES = [
  { name: 'openStreetMap', icon: 'map', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'geoNames', icon: 'business', url: 'https://www.geonames.org' },
  { name: 'naturalEarth', icon: 'earth', url: 'https://www.naturalearthdata.com' },
  {
    name: 'timeZones',
    icon: 'time',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
] as const;

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { linking } = useAdapters();
  const runAction = useGuardedAction();
  const [areCreditsVisible, setAreCreditsVisible] = useState(false);

  const creditOptions = DATA_SOURCES.map(({ name, icon, url }): ActionSheetOption => ({
    icon,
    label: t(`about.sources.${name}.label`),
    description: t(`about.sources.${name}.description`),
    onPress: () => runAction(() => linking.openUrl(url), t('about.openFailed')),
  }));

  return (
    <>
      <SettingsGroup
        title={t('about.title')}
        footer={t('about.version', { version: packageJson.version })}
      >
        <SettingsRow
          icon="shield-checkmark"
          label={t('about.privacy')}
          description={t('about.privacyDescription')}
        />
        <SettingsRow
          icon="library"
          label={t('about.credits')}
          onPress={() => setAreCreditsVisible(true)}
        />
      </SettingsGroup>
      <ActionSheet
        isVisible={areCreditsVisible}
        title={t('about.credits')}
        options={creditOptions}
        onClose={() => setAreCreditsVisible(false)}
      />
    </>
  );
}
