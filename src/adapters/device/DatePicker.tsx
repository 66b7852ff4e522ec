import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../types';

/** The library's own Android component resets the dialog whenever its parent renders. */
function AndroidDatePicker({ value, minimumDate, maximumDate, ...props }: DatePickerProps) {
  const handleSelect = useEffectEvent(props.onSelect);
  const handleDismiss = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export function DatePicker(props: DatePickerProps) {
  if (Platform.OS === 'android') return <AndroidDatePicker {...props} />;
  return (
    <DateTimePicker
      display="inline"
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      accessibilityLabel={props.accessibilityLabel}
      accentColor={props.accentColor}
      themeVariant={props.isDark ? 'dark' : 'light'}
      // The event does not name its source, but the wheels keep the day of the month.
      onValueChange={(_event, date) =>
        date.getDate() === props.value.getDate() ? props.onMonthChange(date) : props.onSelect(date)
      }
    />
  );
}
