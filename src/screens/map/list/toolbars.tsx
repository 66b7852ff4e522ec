import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { PLACE_SORT_ORDERS, type PlaceSortOrder } from '../../../domain/places/sortPlaces';
import { COMPACT_FONT_SCALE, spacing } from '../../../styles/tokens';
import type { Selection } from './useSelection';

const TEXT_BUTTON = { variant: 'text', size: 'compact' } as const;

function Toolbar({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.toolbar}>
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

interface ListToolbarProps {
  placeCount: number;
  sortOrder: PlaceSortOrder;
  hasPosition: boolean;
  onSortOrderChange: (order: PlaceSortOrder) => void;
  onStartSelection?: () => void;
}

export function ListToolbar(props: ListToolbarProps) {
  const { placeCount, sortOrder, hasPosition, onSortOrderChange, onStartSelection } = props;
  const { t } = useTranslation('map');
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);
  const orderLabel = t(`list.sort.${sortOrder}`);
  return (
    <Toolbar title={t('list.count', { count: placeCount })}>
      <Button
        {...TEXT_BUTTON}
        icon="swap-vertical"
        label={orderLabel}
        accessibilityLabel={t('list.sort.current', { order: orderLabel })}
        onPress={() => setIsSortSheetVisible(true)}
      />
      {onStartSelection && (
        <Button {...TEXT_BUTTON} label={t('list.select')} onPress={onStartSelection} />
      )}
      <ActionSheet
        isVisible={isSortSheetVisible}
        title={t('list.sort.title')}
        options={PLACE_SORT_ORDERS.map((order) => ({
          label: t(`list.sort.${order}`),
          description: order === 'distance' && !hasPosition ? t('list.sort.noPosition') : undefined,
          isSelected: order === sortOrder,
          onPress: () => onSortOrderChange(order),
        }))}
        onClose={() => setIsSortSheetVisible(false)}
      />
    </Toolbar>
  );
}

export function SelectionToolbar(props: { selection: Selection; placeCount: number }) {
  const { places, start, selectAll, cancel } = props.selection;
  const { t } = useTranslation(['map', 'common']);
  const isAllSelected = places.length === props.placeCount;
  return (
    <Toolbar title={t('list.selectedCount', { count: places.length })}>
      <Button
        {...TEXT_BUTTON}
        label={t(isAllSelected ? 'list.selectNone' : 'list.selectAll')}
        onPress={isAllSelected ? start : selectAll}
      />
      <Button {...TEXT_BUTTON} label={t('common:actions.cancel')} onPress={cancel} />
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flexGrow: 1 },
});
