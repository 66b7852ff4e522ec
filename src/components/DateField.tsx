import { parseISO } from 'date-fns';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { useTheme } from '../contexts/ThemeContext';
import { formatCalendarDate } from '../domain/calendarDate';
import { useFormatters } from '../hooks/useFormatters';
import { SelectField, type FieldProps } from './Field';

/** `value`, `minimumDate` and `maximumDate` are calendar dates, YYYY-MM-DD. */
interface DateFieldProps extends FieldProps {
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  style,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useAdapters();
  const { colors, isDark } = useTheme();
  const { formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={style}>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        value={formatDate(value, 'full')}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(!isPicking);
        }}
      />
      {isPicking && (
        <DatePicker
          value={parseISO(value)}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          accessibilityLabel={fieldProps.label}
          accentColor={colors.primary}
          isDark={isDark}
          onSelect={(date) => {
            setIsPicking(false);
            onChange(formatCalendarDate(date));
          }}
          onMonthChange={(date) => onChange(formatCalendarDate(date))}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}
