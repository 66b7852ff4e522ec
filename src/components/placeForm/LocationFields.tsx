import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { LocationCandidate } from '../../domain/import/queuedImport';
import { spacing } from '../../styles/tokens';
import { LocationPicker } from '../map/LocationPicker';
import { Notice } from '../Notice';
import { SectionTitle } from '../SectionTitle';
import { CandidateList } from './CandidateList';
import { LocationSearchSheet } from './LocationSearchSheet';
import { parseFormLocation } from './placeFormValues';
import { PlaceTextField } from './PlaceTextField';
import type { PlaceFormState } from './usePlaceForm';

const PICKER_HEIGHT = 200;
const NO_CANDIDATES: readonly LocationCandidate[] = [];
/** The numeric keypad of iOS has no minus sign. */
const ANGLE_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface LocationFieldsProps {
  form: PlaceFormState;
  candidates?: readonly LocationCandidate[];
  /** Explains the candidates, or their absence. */
  locationNotice?: ReactNode;
}

export function LocationFields({
  form,
  candidates = NO_CANDIDATES,
  locationNotice,
}: LocationFieldsProps) {
  const { t } = useTranslation('place');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [lat, lon, category, isApproximate] = useWatch({
    control: form.control,
    name: ['lat', 'lon', 'category', 'isApproximate'],
  });
  const location = parseFormLocation(lat, lon);

  return (
    <>
      <SectionTitle
        title={t('location.title')}
        action={{
          label: t('form.search.open'),
          icon: 'search',
          onPress: () => setIsSearchOpen(true),
        }}
      />
      {locationNotice}
      <CandidateList candidates={candidates} location={location} onSelect={form.selectCandidate} />
      <LocationPicker
        // The picker frames the candidates only when it mounts.
        key={candidates.length}
        value={location}
        category={category}
        candidates={candidates}
        onChange={form.movePin}
        onSelectCandidate={form.selectCandidate}
        style={styles.picker}
      />
      {isApproximate && (
        <Notice tone="accent" title={t('location.approximate')} message={t('form.approximate')} />
      )}
      <View style={styles.row}>
        {(['lat', 'lon'] as const).map((name) => (
          <PlaceTextField
            key={name}
            form={form}
            name={name}
            keyboardType={ANGLE_KEYBOARD}
            autoCorrect={false}
            style={styles.column}
          />
        ))}
      </View>
      <View style={styles.row}>
        <PlaceTextField form={form} name="city" autoCapitalize="words" style={styles.column} />
        <PlaceTextField form={form} name="country" autoCapitalize="words" style={styles.column} />
      </View>
      <PlaceTextField form={form} name="address" autoCapitalize="words" />
      <LocationSearchSheet
        isVisible={isSearchOpen}
        onSelect={form.selectCandidate}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: PICKER_HEIGHT },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
