import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useIncomingShares } from '../hooks/useIncomingShares';
import { useLinkExpansion } from '../hooks/useLinkExpansion';
import { useQueueGeocoding } from '../hooks/useQueueGeocoding';
import { useReminders } from '../hooks/useReminders';
import { useSearchIndexing } from '../hooks/useSearchIndexing';

/** Mounts each feature's background hook once, inside the store and navigation providers. */
export function AppEffects() {
  useBackgroundSync();
  useReminders();
  useSearchIndexing();
  useQueueGeocoding();
  useLinkExpansion();
  useIncomingShares();
  return null;
}
