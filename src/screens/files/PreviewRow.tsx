import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { PlaceRow } from '../../components/PlaceRow';
import { Text } from '../../components/Text';
import type { SkippedRow } from '../../domain/import/parsedPlace';
import type { PlannedRow } from '../../domain/import/planImport';
import { MAX_ADDRESS_LENGTH, MAX_NOTES_LENGTH, MAX_TAG_COUNT } from '../../domain/model/place';
import { joinDetails } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';

const ROW_LIMITS = {
  maxNotesLength: MAX_NOTES_LENGTH,
  maxAddressLength: MAX_ADDRESS_LENGTH,
  maxTagCount: MAX_TAG_COUNT,
};

export function PreviewRow({ row }: { row: PlannedRow | SkippedRow }) {
  const { t } = useTranslation(['files', 'common']);

  if ('reason' in row) {
    const rowLabel = t('preview.row', { number: row.rowIndex + 1 });
    return (
      <Card style={[styles.row, styles.skippedRow]}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {row.name ?? rowLabel}
        </Text>
        <Text variant="caption">{t(`skipReasons.${row.reason}`, ROW_LIMITS)}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails(row.name && rowLabel, row.fileName.split('/').at(-1))}
        </Text>
      </Card>
    );
  }

  const subtitle = joinDetails(
    row.isApproximate && t('preview.approximate'),
    row.tags.join(', '),
    row.address,
  );
  return (
    <PlaceRow
      name={row.name}
      category={row.category}
      subtitle={subtitle || t(`common:categories.${row.category}`)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  skippedRow: { gap: 2, paddingVertical: spacing.md },
});
