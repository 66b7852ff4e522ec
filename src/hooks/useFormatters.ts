import { createContext, use } from 'react';

import type { Formatters } from '../i18n/formatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the date, number and distance formatters for the device's locale and the chosen unit. */
export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersContext provider.');
  return formatters;
}
