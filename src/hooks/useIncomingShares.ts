import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

/** Opens the import sheet above the current screen for each text shared with the app. */
export function useIncomingShares(): void {
  const navigation = useNavigation();
  const { incomingShares } = useAdapters();
  useEffect(
    () =>
      incomingShares.subscribe((text) =>
        navigation.dispatch(StackActions.push('ImportLink', { text })),
      ),
    [incomingShares, navigation],
  );
}
