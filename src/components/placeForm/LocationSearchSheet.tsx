import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { WorldResult } from '../../domain/search/worldResults';
import { spacing } from '../../styles/tokens';
import { BottomSheet } from '../BottomSheet';
import { SearchField } from '../search/SearchField';
import { SuggestionList } from '../search/SuggestionList';
import { useSuggestions } from '../search/useSuggestions';

interface LocationSearchSheetProps {
  isVisible: boolean;
  onSelect: (result: Omit<WorldResult, 'kind' | 'region'>) => void;
  onClose: () => void;
}

export function LocationSearchSheet({ onSelect, ...props }: LocationSearchSheetProps) {
  const { t } = useTranslation('place');
  return (
    <BottomSheet {...props} title={t('form.search.title')} isScrollable={false}>
      <LocationSearch
        onSelect={(result) => {
          props.onClose();
          onSelect(result);
        }}
      />
    </BottomSheet>
  );
}

function LocationSearch({ onSelect }: Pick<LocationSearchSheetProps, 'onSelect'>) {
  const { t } = useTranslation('place');
  const [text, setText] = useState('');
  const suggestions = useSuggestions(text);
  return (
    <View style={styles.container}>
      <SearchField label={t('form.search.field')} value={text} onChangeText={setText} autoFocus />
      <ScrollView keyboardShouldPersistTaps="handled">
        <SuggestionList
          suggestions={suggestions}
          onSelectPlace={onSelect}
          onSelectResult={onSelect}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
