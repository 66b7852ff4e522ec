import { ApiError } from '../../api/ApiError';
import { i18next } from '../../i18n';
import { account } from '../../i18n/en/account';

function isKnownCode(code: string): code is keyof typeof account.errors {
  return code in account.errors;
}

/** Words the failure of a sign-in, account or partner request for the user. */
export function getRequestErrorMessage(error: unknown): string {
  const code = error instanceof ApiError && isKnownCode(error.code) ? error.code : 'unknown';
  return i18next.t(`errors.${code}`, { ns: 'account' });
}
