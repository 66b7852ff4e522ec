import { format, parse } from 'date-fns';

import type { DatePickerProps } from '../../src/adapters/types';

const INPUT_FORMAT = 'yyyy-MM-dd';

export function BrowserDatePicker({ value, minimumDate, maximumDate, ...props }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label={props.accessibilityLabel}
      defaultValue={format(value, INPUT_FORMAT)}
      min={minimumDate && format(minimumDate, INPUT_FORMAT)}
      max={maximumDate && format(maximumDate, INPUT_FORMAT)}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) {
          props.onSelect(parse(target.value, INPUT_FORMAT, value));
        }
      }}
      style={{
        padding: 12,
        border: `1px solid ${props.accentColor}`,
        borderRadius: 14,
        font: '16px system-ui',
        colorScheme: props.isDark ? 'dark' : 'light',
      }}
    />
  );
}
