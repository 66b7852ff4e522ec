import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import type { IncomingShares } from '../types';
import { appState } from './appState';

/** Lets a shortcut or another app import a link: `pinfolio://import?text=<encoded link>`. */
const IMPORT_URL_PREFIX = 'pinfolio://import?';

/** Removes the pending share and returns its text. iOS delivers a name and its URL separately. */
function takeSharedText(): string {
  const payloads = getSharedPayloads();
  if (payloads.length > 0) clearSharedPayloads();
  return payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join('\n');
}

function getImportText(url: string | null): string | null {
  if (!url?.startsWith(IMPORT_URL_PREFIX)) return null;
  return new URLSearchParams(url.slice(IMPORT_URL_PREFIX.length)).get('text');
}

export const incomingShares: IncomingShares = {
  subscribe(listener) {
    function deliverPendingText(url: string | null) {
      const importText = getImportText(url);
      if (importText) Linking.clearInitialURL();
      const text = importText ?? takeSharedText();
      if (text) listener(text);
    }

    // A share opens the app with a deep link. If iOS refuses that, it waits for the next foreground.
    const urlSubscription = Linking.addEventListener('url', ({ url }) => deliverPendingText(url));
    const unsubscribeFromAppState = appState.subscribe((isForeground) => {
      if (isForeground) deliverPendingText(null);
    });
    deliverPendingText(Linking.getLinkingURL());

    return () => {
      urlSubscription.remove();
      unsubscribeFromAppState();
    };
  },
};
