import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { Coordinates } from '../../domain/geo/coordinates';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';

/** Like `useCurrentLocation`, with a `locate` that explains a failure in a toast. */
export function useLocate() {
  const { t } = useTranslation('map');
  const { linking } = useAdapters();
  const showToast = useToast();
  const { position, requestLocation } = useCurrentLocation();

  async function locate(onLocated?: (position: Coordinates) => void): Promise<void> {
    const result = await requestLocation();
    if (result.position) return onLocated?.(result.position);
    if (result.status === 'unavailable') return showToast({ message: t('location.unavailable') });
    showToast({
      message: t('location.denied'),
      action: {
        label: t('location.openSettings'),
        onPress: () => void linking.openSystemSettings(),
      },
    });
  }

  return { position, locate };
}
