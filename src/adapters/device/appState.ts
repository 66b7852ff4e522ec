import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../types';

export const appState: AppState = {
  subscribe(listener) {
    let wasForeground = NativeAppState.currentState !== 'background';
    const subscription = NativeAppState.addEventListener('change', (status) => {
      // iOS is `inactive` behind a system prompt, which is not a visit to the background.
      if (status !== 'active' && status !== 'background') return;
      const isForeground = status === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
