import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../contexts/FeedbackContext';

/**
 * Asks before the screen is removed while `hasUnsavedChanges`. Returns `allowLeaving`: call it
 * after a successful save, before navigating.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    }).then((isDiscarded) => {
      if (isDiscarded) navigation.dispatch(data.action);
    });
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
