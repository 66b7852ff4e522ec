import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSheet } from '../../components/ListSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { CATEGORIES, type Place } from '../../domain/model/place';
import { countValues, filterPlaces } from '../../domain/places/placeFilter';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectPartnerPlaces, selectPlaces } from '../../store/places/placeSelectors';
import { CATEGORY_ICONS } from '../../styles/categories';
import { spacing } from '../../styles/tokens';
import type { MapFilter } from './mapFilter';

export const VALUE_FIELDS = ['category', 'city', 'tag'] as const;
export type ValueField = (typeof VALUE_FIELDS)[number];

const FIELD_ICONS = { category: 'apps', city: 'business', tag: 'pricetag' } as const;

interface FilterValueSheetProps {
  isVisible: boolean;
  field: ValueField;
  filter: MapFilter;
  /** Undefined clears the field. */
  onSelect: (value: string | undefined) => void;
  onClose: () => void;
}

function listOptions(allPlaces: readonly Place[], filter: MapFilter, field: ValueField) {
  const places = filterPlaces(allPlaces, { ...filter, [field]: undefined });
  const values =
    field === 'tag' ? places.flatMap(({ tags }) => tags) : places.map((place) => place[field]);
  return [{ value: undefined, count: places.length }, ...countValues(values)];
}

/**
 * Offers the values of `field` among the places that pass the rest of the filter. It counts them on
 * mounting only, so give it a new `key` each time it opens.
 */
export function FilterValueSheet({ field, filter, onSelect, ...props }: FilterValueSheetProps) {
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber } = useFormatters();
  const allPlaces = useAppSelector(filter.isPartnerOnly ? selectPartnerPlaces : selectPlaces);
  const [options] = useState(() => listOptions(allPlaces, filter, field));

  function describeValue(value: string | undefined) {
    const category = field === 'category' && CATEGORIES.find((candidate) => candidate === value);
    return category
      ? { icon: CATEGORY_ICONS[category], label: t(`common:categories.${category}`) }
      : { icon: FIELD_ICONS[field], label: value ?? t(`filters.${field}.any`) };
  }

  return (
    <ListSheet
      {...props}
      title={t(`filters.${field}.name`)}
      items={options}
      getKey={({ value }) => value ?? ''}
      renderItem={({ value, count }) => (
        <View style={styles.row}>
          <SettingsRow
            {...describeValue(value)}
            value={formatNumber(count)}
            isSelected={filter[field] === value}
            onPress={() => {
              props.onClose();
              onSelect(value);
            }}
          />
        </View>
      )}
    />
  );
}

// The row brings the same side padding as the sheet.
const styles = StyleSheet.create({ row: { marginHorizontal: -spacing.lg } });
