import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host on iOS, and a signed-out app must send no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
