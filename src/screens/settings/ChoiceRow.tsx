import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import type { IconName } from '../../components/Icon';
import { SettingsRow } from '../../components/SettingsRow';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  label: string;
  value: Value;
  values: readonly Value[];
  getValueLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Shows the current value, and opens a sheet to choose another. */
export function ChoiceRow<Value extends string>({
  icon,
  label,
  value,
  values,
  getValueLabel,
  onChange,
}: ChoiceRowProps<Value>) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = values.map((option) => ({
    label: getValueLabel(option),
    isSelected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        description={getValueLabel(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
