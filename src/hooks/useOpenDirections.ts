import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { type DirectionsTarget, getDirectionsUrl } from '../domain/links/directionsUrl';
import { useGuardedAction } from './useGuardedAction';

/** Returns `openDirections`, which hands a destination to the phone's maps app. */
export function useOpenDirections() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const runAction = useGuardedAction();
  return (target: DirectionsTarget) => {
    const url = getDirectionsUrl(target, Platform.OS === 'ios' ? 'apple' : 'google');
    runAction(() => linking.openUrl(url), t('errors.directionsFailed'));
  };
}
