import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../TextField';
import type { PlaceFormState } from './usePlaceForm';

type TextFieldName = 'name' | 'lat' | 'lon' | 'address' | 'city' | 'country' | 'notes' | 'newTag';

interface PlaceTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  form: PlaceFormState;
  name: TextFieldName;
}

export function PlaceTextField({ form, name, ...props }: PlaceTextFieldProps) {
  const { t } = useTranslation('place');
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <TextField
      ref={ref}
      label={t(`form.labels.${name}`)}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) => form.editValues({ [name]: text })}
      {...props}
    />
  );
}
