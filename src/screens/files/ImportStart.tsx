import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/import/limits';
import { SourceGuideSheet, type ImportSource } from './SourceGuideSheet';

const SOURCES: { source: ImportSource; icon: IconName }[] = [
  { source: 'googleMaps', icon: 'logo-google' },
  { source: 'myMaps', icon: 'layers' },
  { source: 'mapstr', icon: 'pricetags' },
  { source: 'spreadsheet', icon: 'grid' },
  { source: 'otherApps', icon: 'compass' },
];

export function ImportStart({ onPickFile }: { onPickFile: () => void }) {
  const { t } = useTranslation('files');
  const [guide, setGuide] = useState({ source: 'googleMaps' as ImportSource, isVisible: false });
  return (
    <Screen
      header={<Header title={t('start.title')} hasBackButton />}
      footer={<Button label={t('chooseFile')} icon="folder-open" onPress={onPickFile} />}
    >
      <EmptyState
        isCompact
        icon="download"
        title={t('start.heading')}
        message={t('start.message')}
      />
      <SettingsGroup
        title={t('start.sourcesTitle')}
        footer={t('start.limits', { rowCount: MAX_ROW_COUNT, megabytes: MAX_FILE_MEGABYTES })}
      >
        {SOURCES.map(({ source, icon }) => (
          <SettingsRow
            key={source}
            icon={icon}
            label={t(`sources.${source}.label`)}
            description={t(`sources.${source}.description`)}
            onPress={() => setGuide({ source, isVisible: true })}
          />
        ))}
      </SettingsGroup>
      <SourceGuideSheet
        {...guide}
        onClose={() => setGuide({ ...guide, isVisible: false })}
        onPickFile={onPickFile}
      />
    </Screen>
  );
}
