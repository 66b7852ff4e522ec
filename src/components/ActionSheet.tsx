import { BottomSheet } from './BottomSheet';
import type { ButtonAction } from './Button';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { Text } from './Text';

export interface ActionSheetOption extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
  /** Makes the option a radio button. */
  isSelected?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  options: readonly ActionSheetOption[];
  /** Also called before the chosen option's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ message, options, ...sheetProps }: ActionSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <SettingsGroup>
        {options.map(({ onPress, ...option }, index) => (
          <SettingsRow
            key={index}
            {...option}
            trailing={option.isSelected === undefined ? null : undefined}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </SettingsGroup>
    </BottomSheet>
  );
}
