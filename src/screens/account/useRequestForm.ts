import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';

import { useAdapters } from '../../contexts/AdaptersContext';
import { getRequestErrorMessage } from './requestErrors';

/** A form of one field, named `text`. A failure of `sendRequest` becomes that field's error. */
export function useRequestForm(
  schema: StringSchema<string>,
  initialText: string,
  sendRequest: (text: string) => Promise<void>,
) {
  const { haptics } = useAdapters();
  const {
    control,
    handleSubmit,
    setError,
    reset,
    formState: { isSubmitting },
  } = useForm({
    values: { text: initialText },
    resolver: yupResolver(object({ text: schema })),
  });

  const validateAndSend = handleSubmit(async ({ text }) => {
    try {
      await sendRequest(text);
    } catch (error) {
      haptics.play('error');
      setError('text', { message: getRequestErrorMessage(error) });
    }
  });

  function submitForm(): void {
    if (!isSubmitting) void validateAndSend();
  }

  return { control, isSubmitting, submitForm, resetForm: () => reset() };
}
