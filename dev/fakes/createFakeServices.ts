import type { Adapters, HapticIntent } from '../../src/adapters/types';
import { createBufferedEmitter, createEmitter } from './emitter';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeClock } from './fakeClock';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeFiles } from './fakeFiles';
import { createFakeLocation } from './fakeLocation';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeStorage } from './fakeStorage';

/** Recorded in `linking.openedUrls` when the app opens the system settings. */
const SYSTEM_SETTINGS_URL = 'app-settings:';

function createFakeLinking() {
  const openedUrls: string[] = [];
  const openUrl = (url: string) => Promise.resolve(void openedUrls.push(url));
  return { openedUrls, openUrl, openSystemSettings: () => openUrl(SYSTEM_SETTINGS_URL) };
}

function createFakeHaptics() {
  const playedIntents: HapticIntent[] = [];
  return { playedIntents, play: (intent: HapticIntent) => void playedIntents.push(intent) };
}

/** The in-memory services that Jest and the preview share. Each has methods that control it. */
export function createFakeServices() {
  const clock = createFakeClock();
  return {
    preferenceStorage: createFakeStorage(),
    secureStore: createFakeStorage(),
    clock,
    createId: (): string => crypto.randomUUID(),
    connectivity: createFakeConnectivity(),
    appState: createEmitter<boolean>(),
    notifier: createFakeNotifier(clock),
    clipboard: createFakeClipboard(),
    location: createFakeLocation(),
    incomingShares: createBufferedEmitter<string>(),
    files: createFakeFiles(),
    linking: createFakeLinking(),
    haptics: createFakeHaptics(),
    setAppearance: () => undefined,
  } satisfies Partial<Adapters>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
