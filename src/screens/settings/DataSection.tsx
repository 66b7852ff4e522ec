import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { DeletionSheet } from './DeletionSheet';

export function DataSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);
  return (
    <>
      <SettingsGroup title={t('data.title')}>
        <SettingsRow
          icon="download"
          label={t('data.import')}
          description={t('data.importDescription')}
          onPress={() => navigation.navigate('FileImport')}
        />
        <SettingsRow
          icon="share"
          label={t('data.export')}
          description={t('data.exportDescription')}
          onPress={() => navigation.navigate('Export')}
        />
        <SettingsRow
          icon="trash"
          label={t('data.deleteAll')}
          isDestructive
          onPress={() => setIsDeletionVisible(true)}
        />
      </SettingsGroup>
      <DeletionSheet isVisible={isDeletionVisible} onClose={() => setIsDeletionVisible(false)} />
    </>
  );
}
