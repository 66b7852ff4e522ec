import { apiBaseUrl } from './options';

export const DEMO_EMAIL = 'traveller@example.com';

/** Returns the last code that the development server "mailed" to `email`, or null if none. */
export async function fetchSignInCode(email: string): Promise<string | null> {
  const response = await fetch(`${apiBaseUrl}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  return response.ok ? ((await response.json()) as { code: string }).code : null;
}
