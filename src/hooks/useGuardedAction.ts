import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../contexts/AdaptersContext';
import { useToast } from '../contexts/FeedbackContext';

/**
 * Returns `runAction`, which calls `action` at once and shows an error toast if it throws or
 * rejects. Put whatever must follow a success, such as navigation, inside `action`.
 */
export function useGuardedAction() {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const showToast = useToast();

  return useCallback(
    (action: () => unknown, failureMessage: string = t('errors.saveFailed')): void => {
      new Promise((resolve) => resolve(action())).catch(() => {
        haptics.play('error');
        showToast({ message: failureMessage, tone: 'error' });
      });
    },
    [haptics, showToast, t],
  );
}
