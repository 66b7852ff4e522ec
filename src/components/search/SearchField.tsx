import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { COMPACT_FONT_SCALE, radius, spacing, typography } from '../../styles/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export const SEARCH_FIELD_HEIGHT = 48;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'placeholder' | 'onFocus' | 'onSubmitEditing'
> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** `floating` sits on the map. */
  variant?: 'outlined' | 'floating';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, variant = 'outlined', style, ...props }: SearchFieldProps) {
  const { t } = useTranslation('search');
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, styles[variant], style]}>
      <Icon name="search" color="primary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={styles.input}
        {...props}
        placeholder={props.placeholder ?? label}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" label={t('clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  field: {
    height: SEARCH_FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  floating: { boxShadow: shadows.floating },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingLeft: spacing.sm,
    paddingRight: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
