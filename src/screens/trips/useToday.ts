import { formatISO } from 'date-fns';

import { useAdapters } from '../../contexts/AdaptersContext';

/** Returns the device's calendar date, YYYY-MM-DD. */
export function useToday(): string {
  return formatISO(useAdapters().clock.now(), { representation: 'date' });
}
