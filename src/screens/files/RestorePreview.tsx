import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SettingsRow, SwitchRow } from '../../components/SettingsRow';
import { useToast } from '../../contexts/FeedbackContext';
import type { Backup } from '../../domain/backup/backupFile';
import { RECORD_TYPES, type LocalChange, type RecordType } from '../../domain/model/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { previewRestore, restoreBackup } from '../../store/files/restoreBackup';
import { useAppDispatch } from '../../store/hooks';

const MAX_LISTED_NAME_COUNT = 8;

const RECORD_ICONS: Record<RecordType, IconName> = {
  place: 'location',
  rankingEntry: 'trophy',
  visit: 'book',
  comparison: 'git-compare',
  datePlan: 'heart',
  trip: 'car',
};

interface CountRow {
  icon: IconName;
  label: string;
  count: number;
}

interface RestorePreviewProps {
  backup: Backup;
  onRestored: () => void;
  onPickFile: () => void;
}

export function RestorePreview({ backup, onRestored, onPickFile }: RestorePreviewProps) {
  const { t } = useTranslation('files');
  const { formatDate, formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const plan = useMemo(() => dispatch(previewRestore(backup)), [backup, dispatch]);
  const [revivesDeleted, setRevivesDeleted] = useState(false);

  const countByType = (changes: LocalChange[]): CountRow[] =>
    RECORD_TYPES.map((type) => ({
      icon: RECORD_ICONS[type],
      label: t(`restore.types.${type}`),
      count: changes.filter((change) => change.type === type).length,
    }));
  const renderCounts = (rows: CountRow[]) =>
    rows
      .filter(({ count }) => count > 0)
      .map(({ icon, label, count }) => (
        <SettingsRow key={label} icon={icon} label={label} value={formatNumber(count)} />
      ));

  const restoredRows = renderCounts([
    ...countByType(plan.changes),
    {
      icon: 'help-circle',
      label: t('restore.queuedImports'),
      count: plan.queuedImports.filter((item) => item.kind !== 'pin').length,
    },
    { icon: 'document-text', label: t('restore.previousNotes'), count: plan.previousNotes.length },
  ]);
  const isUpToDate = restoredRows.length === 0 && plan.revivals.length === 0;

  const deletedNames = plan.revivals.flatMap((change) =>
    change.type === 'place' && change.record ? change.record.name : [],
  );
  const names = deletedNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const unlistedCount = deletedNames.length - MAX_LISTED_NAME_COUNT;

  function confirmRestore() {
    dispatch(restoreBackup(backup, { revivesDeleted }));
    showToast({ message: t('restore.restored') });
    onRestored();
  }

  return (
    <Screen
      header={
        <Header
          title={t('restore.title')}
          subtitle={t('restore.madeOn', {
            date: formatDate(new Date(backup.createdAt), 'dateTime'),
          })}
          hasBackButton
        />
      }
      footer={
        isUpToDate ? (
          <Button icon="folder-open" label={t('chooseAnotherFile')} onPress={onPickFile} />
        ) : (
          <Button
            icon="checkmark"
            label={t('restore.restore')}
            isDisabled={restoredRows.length === 0 && !revivesDeleted}
            onPress={() => runAction(confirmRestore)}
          />
        )
      }
    >
      {isUpToDate && <Notice icon="checkmark-circle" message={t('restore.upToDate')} />}
      {!isUpToDate && plan.keptCount > 0 && (
        <Notice icon="shield-checkmark" message={t('restore.kept', { count: plan.keptCount })} />
      )}
      {plan.revivals.length > 0 && (
        <SettingsGroup title={t('restore.deletedTitle')}>
          {renderCounts(countByType(plan.revivals))}
          <SwitchRow
            icon="arrow-undo"
            label={t('restore.revive')}
            description={
              unlistedCount > 0 ? t('restore.deletedNames', { names, count: unlistedCount }) : names
            }
            value={revivesDeleted}
            onChange={setRevivesDeleted}
          />
        </SettingsGroup>
      )}
      {restoredRows.length > 0 && (
        <SettingsGroup title={t('restore.restoredTitle')}>{restoredRows}</SettingsGroup>
      )}
    </Screen>
  );
}
