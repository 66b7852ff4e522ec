import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

/**
 * Returns `closeNativeModal`, to call before navigating for an event from outside the app. iOS
 * presents any screen above Compare as a native modal too, which would cover that screen's dialogs.
 */
export function useCloseNativeModal(): () => void {
  const navigationContainer = use(NavigationContainerRefContext);
  return useCallback(() => {
    if (navigationContainer?.getCurrentRoute()?.name === 'Compare') navigationContainer.goBack();
  }, [navigationContainer]);
}
