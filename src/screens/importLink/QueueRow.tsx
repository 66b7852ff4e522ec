import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { PlaceRow } from '../../components/PlaceRow';
import type { QueuedImport } from '../../domain/import/queuedImport';
import { createLinkImport } from '../../domain/links/linkImport';
import { joinDetails } from '../../i18n/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectLinkStatus } from '../../store/links/linkSelectors';
import { selectPlace } from '../../store/places/placeSelectors';
import { spacing } from '../../styles/tokens';

interface QueueRowProps {
  item: QueuedImport;
  onRemove: (ids: readonly string[]) => void;
}

/** Returns the fields that a row shows, and what the item waits for. */
function useItemSummary(item: QueuedImport) {
  const { t } = useTranslation('importLink');
  const pinnedPlace = useAppSelector((state) => selectPlace(state, item.id));
  const linkStatus = useAppSelector((state) =>
    item.kind === 'link' ? selectLinkStatus(state, item) : null,
  );
  const link = useMemo(
    () => (item.kind === 'link' ? createLinkImport(item.sharedText, item.expandedUrl) : null),
    [item],
  );

  if (item.kind === 'link' && link && linkStatus) {
    const status = linkStatus === 'expanded' && link.query ? 'unconfirmed' : linkStatus;
    const name = link.draft.name || item.url.replace(/^https?:\/\//, '');
    return { name, category: link.draft.category, detail: t(`status.${status}`) };
  }
  const fields = item.kind === 'row' ? item.fields : pinnedPlace;
  const matchCount = item.candidates?.length ?? 0;
  const status =
    matchCount > 0 ? t('status.matches', { count: matchCount }) : t('status.unlocated');
  return {
    name: fields?.name ?? '',
    category: fields?.category ?? 'Other',
    detail: joinDetails(status, item.kind === 'pin' ? t('status.approximate') : fields?.address),
  };
}

export const QueueRow = memo(function QueueRow({ item, onRemove }: QueueRowProps) {
  const { t } = useTranslation('importLink');
  const navigation = useNavigation();
  const { name, category, detail } = useItemSummary(item);
  return (
    <PlaceRow
      name={name}
      category={category}
      subtitle={detail}
      style={styles.row}
      onPress={() => navigation.navigate('ImportLink', { queuedImportId: item.id })}
      action={
        <IconButton
          icon="close"
          label={t('queue.remove', { name })}
          onPress={() => onRemove([item.id])}
          style={styles.removeButton}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
  removeButton: { marginRight: spacing.xs },
});
