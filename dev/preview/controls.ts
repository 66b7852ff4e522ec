import type { ScheduledNotification } from '../../src/adapters/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { setApiBlocked } from './networkGate';
import { previewOptions, scenario, type DeviceSettings, type PreviewOptions } from './options';
import type { PreviewDatabase } from './previewDatabase';
import { clearStorage, readJson, writeJson } from './storage';
import { setTextScale } from './textScale';

/** Operates the simulated phone. The control panel and the end-to-end tests share it. */
export interface PreviewControls {
  getSettings: () => DeviceSettings;
  updateSettings: (changes: Partial<DeviceSettings>) => void;
  /** Shares `text` to the app, as another app's share sheet does. */
  shareText: (text: string) => void;
  returnToForeground: () => void;
  getScheduledNotifications: () => Promise<ScheduledNotification[]>;
  getDeliveredNotifications: () => ScheduledNotification[];
  tapNotification: (id: string) => void;
  getOpenedUrls: () => string[];
  getSharedTexts: () => string[];
  waitUntilSaved: () => Promise<void>;
  /** Erases the scenario's storage. Reload afterwards. */
  eraseDevice: () => Promise<void>;
}

declare global {
  interface Window {
    /** Defined once the app has started. */
    preview?: PreviewControls;
    previewOptions?: PreviewOptions;
  }
}

const SETTINGS_KEY = 'settings';
const initialPermission = scenario === 'fresh' || scenario === 'empty' ? 'undetermined' : 'granted';
const DEFAULT_SETTINGS: DeviceSettings = {
  isOnline: true,
  clockOffsetMs: 0,
  locationPermission: initialPermission,
  notificationPermission: initialPermission,
  clipboardText: '',
  areWritesFailing: false,
  textScale: 1,
};

function applySettings(
  changes: Partial<DeviceSettings>,
  services: FakeServices,
  database: PreviewDatabase,
): void {
  const { isOnline, clockOffsetMs, clipboardText, areWritesFailing, textScale } = changes;
  if (isOnline !== undefined) {
    setApiBlocked(!isOnline);
    services.connectivity.setOnline(isOnline);
  }
  if (clockOffsetMs !== undefined) services.clock.setNow(Date.now() + clockOffsetMs);
  if (changes.locationPermission) services.location.setPermission(changes.locationPermission);
  if (changes.notificationPermission) {
    services.notifier.setPermission(changes.notificationPermission);
  }
  if (clipboardText !== undefined) services.clipboard.setText(clipboardText);
  if (areWritesFailing !== undefined) database.setReadOnly(areWritesFailing);
  if (textScale) setTextScale(textScale);
}

export function createControls(services: FakeServices, database: PreviewDatabase): PreviewControls {
  let settings = readJson<DeviceSettings>(SETTINGS_KEY) ?? {
    ...DEFAULT_SETTINGS,
    ...previewOptions.settings,
  };
  applySettings(settings, services, database);
  services.location.subscribeToGrants(() => updateSettings({ locationPermission: 'granted' }));
  services.notifier.subscribeToGrants(() => updateSettings({ notificationPermission: 'granted' }));

  function updateSettings(changes: Partial<DeviceSettings>) {
    settings = { ...settings, ...changes };
    writeJson(SETTINGS_KEY, settings);
    applySettings(changes, services, database);
  }

  return {
    getSettings: () => settings,
    updateSettings,
    shareText: services.incomingShares.emit,
    returnToForeground() {
      services.appState.emit(false);
      services.appState.emit(true);
    },
    getScheduledNotifications: services.notifier.getScheduled,
    getDeliveredNotifications: services.notifier.getDelivered,
    tapNotification: services.notifier.tap,
    getOpenedUrls: () => services.linking.openedUrls,
    getSharedTexts: () => services.files.sharedTexts,
    waitUntilSaved: database.waitUntilSaved,
    eraseDevice: () => database.waitUntilSaved().then(clearStorage),
  };
}
