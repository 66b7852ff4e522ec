import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSheet } from '../../components/ListSheet';
import { SettingsRow } from '../../components/SettingsRow';
import { sortByKey } from '../../domain/lists/sortByKey';
import { normalizeText } from '../../domain/text/normalizeText';
import { spacing } from '../../styles/tokens';

interface LocalitySheetProps {
  isVisible: boolean;
  localities: readonly string[];
  /** Null stands for every city. */
  value: string | null;
  onChange: (locality: string | null) => void;
  onClose: () => void;
}

export function LocalitySheet({ localities, value, onChange, ...sheetProps }: LocalitySheetProps) {
  const { t } = useTranslation('ranking');
  // FlashList takes no null item, so an empty string stands for every city.
  const options = useMemo(() => ['', ...sortByKey(localities, normalizeText)], [localities]);
  return (
    <ListSheet
      {...sheetProps}
      title={t('cityFilter.title')}
      items={options}
      getKey={(option) => option}
      renderItem={(option) => (
        <View style={styles.row}>
          <SettingsRow
            label={option || t('cityFilter.allCities')}
            isSelected={option === (value ?? '')}
            onPress={() => {
              sheetProps.onClose();
              onChange(option || null);
            }}
          />
        </View>
      )}
    />
  );
}

// The row brings the same side padding as the sheet.
const styles = StyleSheet.create({ row: { marginHorizontal: -spacing.lg } });
