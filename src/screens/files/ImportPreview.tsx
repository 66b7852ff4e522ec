import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { listNewRows, type ImportOptions, type ImportPlan } from '../../domain/import/planImport';
import { spacing } from '../../styles/tokens';
import { ImportOptionsCard } from './ImportOptionsCard';
import { groupRows, PREVIEW_GROUPS } from './previewGroups';
import { PreviewGroupTabs } from './PreviewGroupTabs';
import { PreviewRow } from './PreviewRow';

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
  onConfirm: () => void;
  onPickFile: () => void;
}

export function ImportPreview({
  fileName,
  plan,
  options,
  onChangeOptions,
  onConfirm,
  onPickFile,
}: ImportPreviewProps) {
  const { t } = useTranslation('files');
  const { savesApproximatePins } = options;
  const newRows = useMemo(() => listNewRows(plan), [plan]);
  const rowsByGroup = useMemo(
    () => groupRows(plan, savesApproximatePins),
    [plan, savesApproximatePins],
  );
  const [group, setGroup] = useState(
    () => PREVIEW_GROUPS.find((candidate) => rowsByGroup[candidate].length > 0) ?? 'new',
  );
  const rows = rowsByGroup[group];
  const hasNewRows = newRows.length > 0;

  const listHeader = (
    <View style={styles.listHeader}>
      {hasNewRows ? (
        <ImportOptionsCard
          options={options}
          approximateRowCount={plan.approximateRows.length}
          hasOwnStatuses={newRows.some((row) => row.hasOwnStatus)}
          onChange={onChangeOptions}
        />
      ) : (
        <Notice message={t('preview.nothingNew')} />
      )}
      <PreviewGroupTabs rowsByGroup={rowsByGroup} selectedGroup={group} onSelect={setGroup} />
      <View>
        <SectionTitle title={t(`preview.groupTitles.${group}`)} />
        <Text variant="caption" color="textSecondary">
          {rows.length > 0 ? t(`preview.groupHints.${group}`) : t('preview.noRows')}
        </Text>
      </View>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('preview.title')} subtitle={fileName} hasBackButton />}
      footer={
        hasNewRows ? (
          <Button
            icon="checkmark"
            label={t('preview.import', { count: newRows.length })}
            onPress={onConfirm}
          />
        ) : (
          <Button icon="folder-open" label={t('chooseAnotherFile')} onPress={onPickFile} />
        )
      }
    >
      <FlashList
        data={rows}
        renderItem={({ item }) => <PreviewRow row={item} />}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
});
