import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { type FieldProps, SelectField } from '../../../components/Field';
import { Icon, type IconName } from '../../../components/Icon';
import { PlaceRow } from '../../../components/PlaceRow';
import { SearchField } from '../../../components/search/SearchField';
import { useOnlineSearch } from '../../../components/search/useOnlineSearch';
import { Text } from '../../../components/Text';
import type { Waypoint } from '../../../domain/model/trip';
import { mergeWorldResults } from '../../../domain/search/worldResults';
import { searchTowns } from '../../../domain/towns/searchTowns';
import { formatLocality } from '../../../i18n/formatters';
import { spacing } from '../../../styles/tokens';

interface TownFieldProps extends FieldProps {
  value: Waypoint | null;
  placeholder: string;
  icon: IconName;
  /** Towns around this one rank higher. */
  near: Waypoint | null;
  /** The label of the action that empties the field. Without it the field cannot be emptied. */
  clearLabel?: string;
  onChange: (town: Waypoint | null) => void;
}

export function TownField({ value, near, clearLabel, onChange, ...fieldProps }: TownFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectTown(town: Waypoint | null) {
    setIsOpen(false);
    onChange(town);
  }

  return (
    <>
      <SelectField {...fieldProps} value={value?.name ?? ''} onPress={() => setIsOpen(true)} />
      <BottomSheet
        isVisible={isOpen}
        title={fieldProps.label}
        isScrollable={false}
        onClose={() => setIsOpen(false)}
        footer={
          value &&
          clearLabel && (
            <Button label={clearLabel} variant="secondary" onPress={() => selectTown(null)} />
          )
        }
      >
        <TownSearch near={near} onSelect={selectTown} />
      </BottomSheet>
    </>
  );
}

function TownSearch({
  near,
  onSelect,
}: {
  near: Waypoint | null;
  onSelect: (town: Waypoint) => void;
}) {
  const { t } = useTranslation('trips');
  const [text, setText] = useState('');
  const { status, response } = useOnlineSearch(text, near, 'town');
  const towns = mergeWorldResults(searchTowns(text, { near }), response?.results ?? [], []);
  return (
    <>
      <SearchField
        autoFocus
        label={t('form.searchTowns')}
        value={text}
        onChangeText={setText}
        style={styles.searchField}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {towns.map(({ name, lat, lon, region, country }) => (
          <PlaceRow
            key={`${name} ${lat} ${lon}`}
            variant="plain"
            name={name}
            category="Other"
            subtitle={formatLocality({ city: region ?? '', country })}
            leading={<Icon name="business" color="primary" />}
            onPress={() => onSelect({ name, lat, lon })}
          />
        ))}
        {towns.length === 0 && status !== 'loading' && (
          <Text color="textSecondary" align="center" aria-live="polite">
            {t(status === 'idle' ? 'form.searchTownsHint' : 'form.noTowns')}
          </Text>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg },
  results: { padding: spacing.lg, paddingHorizontal: spacing.xl },
});
