import { useSearchIndexing } from '../hooks/useSearchIndexing';

/** Mounts each feature's background hook once, inside the store and navigation providers. */
export function AppEffects() {
  useSearchIndexing();
import { useQueueGeocoding } from '../hooks/useQueueGeocoding';

/** Mounts each feature's background hook once, inside the store and navigation providers. */
export function AppEffects() {
  useQueueGeocoding();
  return null;
}
