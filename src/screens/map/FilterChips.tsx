import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { PLACE_STATUSES } from '../../domain/model/place';
import { isFilterActive } from '../../domain/places/placeFilter';
import { useAppSelector } from '../../store/hooks';
import { selectPartner } from '../../store/session/sessionSelectors';
import { spacing } from '../../styles/tokens';
import { FilterValueSheet, VALUE_FIELDS, type ValueField } from './FilterValueSheet';
import type { MapFilter } from './mapFilter';

const STATUS_ICONS = { wishlist: 'bookmark', visited: 'checkmark-circle' } as const;

interface FilterChipsProps {
  filter: MapFilter;
  onChange: (filter: MapFilter) => void;
  variant: 'floating' | 'outlined';
}

export function FilterChips({ filter, onChange, variant }: FilterChipsProps) {
  const { t } = useTranslation(['map', 'common']);
  const hasPartner = useAppSelector((state) => selectPartner(state) !== null);
  const [sheet, setSheet] = useState<{ field: ValueField; isVisible: boolean } | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const change = (fields: MapFilter) => onChange({ ...filter, ...fields });
  const valueLabels = {
    category: filter.category && t(`common:categories.${filter.category}`),
    city: filter.city,
    tag: filter.tag,
  };

  function openSheet(field: ValueField) {
    setSheet({ field, isVisible: true });
    setOpenCount(openCount + 1);
  }

  return (
    <>
      <ChipRow label={t('filters.label')} style={styles.row}>
        <Chip
          variant={variant}
          label={t('filters.all')}
          isSelected={!isFilterActive(filter)}
          onPress={() => onChange({})}
        />
        {PLACE_STATUSES.map((status) => (
          <Chip
            key={status}
            variant={variant}
            icon={STATUS_ICONS[status]}
            label={t(`common:statuses.${status}`)}
            isSelected={filter.status === status}
            onPress={() => change({ status: filter.status === status ? undefined : status })}
          />
        ))}
        {(hasPartner || filter.isPartnerOnly) && (
          <Chip
            variant={variant}
            icon="people"
            label={t('filters.partner')}
            isSelected={Boolean(filter.isPartnerOnly)}
            onPress={() => change({ isPartnerOnly: !filter.isPartnerOnly })}
          />
        )}
        <Chip
          variant={variant}
          icon="star"
          label={t('filters.bucketList')}
          isSelected={Boolean(filter.isBucketListOnly)}
          onPress={() => change({ isBucketListOnly: !filter.isBucketListOnly })}
        />
        {VALUE_FIELDS.map((field) => {
          const name = t(`filters.${field}.name`);
          const value = valueLabels[field];
          return (
            <Chip
              key={field}
              role="button"
              variant={variant}
              trailingIcon="chevron-down"
              label={value ?? name}
              accessibilityLabel={value && t('filters.activeValue', { name, value })}
              isSelected={value !== undefined}
              onPress={() => openSheet(field)}
            />
          );
        })}
      </ChipRow>
      {sheet && (
        <FilterValueSheet
          key={openCount}
          {...sheet}
          filter={filter}
          onSelect={(value) => change({ [sheet.field]: value })}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
