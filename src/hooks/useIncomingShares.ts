import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useCloseNativeModal } from './useCloseNativeModal';

/** Opens the import sheet above the current screen for each text shared with the app. */
export function useIncomingShares(): void {
  const navigation = useNavigation();
  const { incomingShares } = useAdapters();
  const closeNativeModal = useCloseNativeModal();
  useEffect(
    () =>
      incomingShares.subscribe((text) => {
        closeNativeModal();
        navigation.dispatch(StackActions.push('ImportLink', { text }));
      }),
    [closeNativeModal, incomingShares, navigation],
  );
}
