import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field } from '../../components/Field';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingsGroup } from '../../components/SettingsGroup';
import { SwitchRow } from '../../components/SettingsRow';
import type { ImportOptions } from '../../domain/import/planImport';
import { PLACE_STATUSES } from '../../domain/model/place';
import { spacing } from '../../styles/tokens';

interface ImportOptionsCardProps {
  options: ImportOptions;
  approximateRowCount: number;
  hasOwnStatuses: boolean;
  onChange: (options: ImportOptions) => void;
}

export function ImportOptionsCard({
  options,
  approximateRowCount,
  hasOwnStatuses,
  onChange,
}: ImportOptionsCardProps) {
  const { t } = useTranslation(['files', 'common']);
  return (
    <SettingsGroup>
      <Field
        label={t('preview.status')}
        hint={hasOwnStatuses ? t('preview.ownStatus') : undefined}
        style={styles.status}
      >
        <SegmentedControl
          label={t('preview.status')}
          options={PLACE_STATUSES.map((value) => ({ value, label: t(`common:statuses.${value}`) }))}
          value={options.status}
          onChange={(status) => onChange({ ...options, status })}
        />
      </Field>
      <SwitchRow
        icon="lock-closed"
        label={t('preview.private')}
        description={t('preview.privateHint')}
        value={options.isPrivate}
        onChange={(isPrivate) => onChange({ ...options, isPrivate })}
      />
      {approximateRowCount > 0 && (
        <SwitchRow
          icon="locate"
          label={t('preview.approximatePins', { count: approximateRowCount })}
          description={t('preview.approximatePinsHint')}
          value={options.savesApproximatePins}
          onChange={(savesApproximatePins) => onChange({ ...options, savesApproximatePins })}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
