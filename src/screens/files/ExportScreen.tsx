import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Icon, type IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { useTheme } from '../../contexts/ThemeContext';
import { EXPORT_FORMATS, type ExportFormat } from '../../domain/export/exportPlaces';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import type { StackScreenProps } from '../../navigation/routes';
import { shareBackup, sharePlaceFile } from '../../store/files/exportFiles';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlaces } from '../../store/places/placeSelectors';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  csv: 'grid',
  kml: 'earth',
  gpx: 'compass',
  geojson: 'code-slash',
};

type ExportKind = ExportFormat | 'backup';

export function ExportScreen({ navigation }: StackScreenProps<'Export'>) {
  const { t } = useTranslation('files');
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const places = useAppSelector(selectPlaces);
  const [includesPrivate, setIncludesPrivate] = useState(true);
  const [pendingKind, setPendingKind] = useState<ExportKind | null>(null);

  const publicPlaces = places.filter((place) => !place.isPrivate);
  const privateCount = places.length - publicPlaces.length;
  const exportedPlaces = includesPrivate ? places : publicPlaces;

  function shareFile(kind: ExportKind) {
    if (pendingKind) return;
    setPendingKind(kind);
    const share = kind === 'backup' ? shareBackup() : sharePlaceFile(exportedPlaces, kind);
    runAction(() => dispatch(share).finally(() => setPendingKind(null)), t('export.failed'));
  }

  const formatRows = EXPORT_FORMATS.map((format) => (
    <SettingsRow
      key={format}
      icon={FORMAT_ICONS[format]}
      label={t(`export.formats.${format}.label`)}
      description={t(`export.formats.${format}.description`)}
      trailing={
        format === pendingKind ? (
          <ActivityIndicator accessibilityLabel={t('export.preparing')} color={colors.primary} />
        ) : (
          <Icon name="share-outline" color="primary" />
        )
      }
      onPress={() => shareFile(format)}
    />
  ));

  return (
    <Screen header={<Header title={t('export.title')} hasBackButton />}>
      <Card>
        <EmptyState
          isCompact
          icon="archive"
          title={t('export.backupTitle')}
          message={t('export.backupMessage')}
        />
        <Button
          icon="share-outline"
          label={t('export.saveBackup')}
          isLoading={pendingKind === 'backup'}
          onPress={() => shareFile('backup')}
        />
        <Button
          variant="text"
          label={t('restore.title')}
          onPress={() => navigation.navigate('FileImport', { isRestore: true })}
        />
      </Card>
      {places.length === 0 ? (
        <Notice message={t('export.noPlaces')} />
      ) : (
        <SettingsGroup
          title={t('export.placesTitle')}
          footer={
            exportedPlaces.length > 0
              ? t('export.placeCount', { count: exportedPlaces.length })
              : t('export.onlyPrivatePlaces')
          }
        >
          {privateCount > 0 && (
            <SwitchRow
              icon="lock-closed"
              label={t('export.includePrivate')}
              description={t('export.privateCount', { count: privateCount })}
              value={includesPrivate}
              onChange={setIncludesPrivate}
            />
          )}
          {exportedPlaces.length > 0 && formatRows}
        </SettingsGroup>
      )}
    </Screen>
  );
}
