import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
  type TextInput,
} from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/search/SearchField';
import { useBackButton } from '../../hooks/useBackButton';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { MapSuggestions, type SuggestionHandlers } from './MapSuggestions';
import { SettingsButton } from './SettingsButton';

const FULL_LABEL_MIN_WIDTH = 385;

interface MapSearchProps extends SuggestionHandlers {
  top: number;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
}

/** The search bar. It owns the text, so that a keystroke does not render the map. */
export function MapSearch({ top, isOpen, onOpenChange, ...handlers }: MapSearchProps) {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_LABEL_MIN_WIDTH;
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState('');
  if (!isOpen && text !== '') setText('');

  const close = () => onOpenChange(false);
  useBackButton(isOpen, close);
  useEffect(() => (isOpen ? inputRef.current?.focus() : inputRef.current?.blur()), [isOpen]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isOpen}
      style={[styles.overlay, isOpen ? styles.open : styles.closed]}
    >
      <View style={[styles.bar, { marginTop: top }]}>
        <SearchField
          ref={inputRef}
          variant="floating"
          label={t('search.label')}
          placeholder={isNarrow ? t('search.shortLabel') : undefined}
          value={text}
          onChangeText={setText}
          onFocus={() => onOpenChange(true)}
          style={styles.field}
        />
        {isOpen ? (
          <IconButton variant="floating" icon="close" label={t('search.close')} onPress={close} />
        ) : (
          <SettingsButton />
        )}
      </View>
      {isOpen && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.suggestions}>
          <MapSuggestions text={text} onClose={close} {...handlers} />
        </ScrollView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  closed: { pointerEvents: 'box-none' },
  open: { bottom: 0, backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  field: { flex: 1 },
  suggestions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
