import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../hooks/createThemedStyles';
import { radius, spacing } from '../styles/tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Replaces `hint` while present. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above an input, and the error or hint below it. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={17} color="error" />
          <Text variant="caption" color="error" style={styles.value}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface SelectFieldProps extends FieldProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere, such as in a sheet. Its name is "label, value". */
export function SelectField({
  value,
  placeholder = '',
  icon,
  leading,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <PressableScale
        aria-label={`${fieldProps.label}, ${value || placeholder}`}
        onPress={() => onPress()}
        style={[styles.box, styles.select, Boolean(fieldProps.error) && styles.invalidBox]}
      >
        {leading ?? (icon && <Icon name={icon} color="primary" />)}
        <Text
          variant="input"
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.value}
        >
          {value || placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </PressableScale>
    </Field>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.error, outlineColor: colors.error },
  select: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  value: { flex: 1 },
  error: { flexDirection: 'row', gap: spacing.xs },
}));
