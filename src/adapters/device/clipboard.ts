import * as ExpoClipboard from 'expo-clipboard';
import { AppState, Platform } from 'react-native';

import type { Clipboard } from '../types';

export const clipboard: Clipboard = {
  hasLink: () =>
    Platform.OS === 'ios' ? ExpoClipboard.hasUrlAsync() : ExpoClipboard.hasStringAsync(),
  async readText() {
    // An iOS pasteboard can hold a URL with no string. Each read prompts, so read only one.
    const isUrlOnly = Platform.OS === 'ios' && !(await ExpoClipboard.hasStringAsync());
    return isUrlOnly ? ((await ExpoClipboard.getUrlAsync()) ?? '') : ExpoClipboard.getStringAsync();
  },
  subscribe(listener) {
    const subscriptions = [
      ExpoClipboard.addClipboardListener(() => listener()),
      // Android hides the clipboard until the window has focus, which follows the foreground event.
      AppState.addEventListener('focus', listener),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
