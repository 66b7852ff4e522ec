import type { TextInputProps } from 'react-native';
import { string } from 'yup';

import { i18next } from '../../i18n';

export const emailSchema = string()
  .trim()
  .lowercase()
  .required(() => i18next.t('email.required', { ns: 'account' }))
  .email(() => i18next.t('email.invalid', { ns: 'account' }));

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
} as const satisfies TextInputProps;
