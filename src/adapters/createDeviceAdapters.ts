import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { Appearance, Platform } from 'react-native';

import { resolveApiBaseUrl } from './device/apiBaseUrl';
import { appState } from './device/appState';
import { clipboard } from './device/clipboard';
import { createConnectivity } from './device/connectivity';
import { openDatabase } from './device/database';
import { DatePicker } from './device/DatePicker';
import { files } from './device/files';
import { haptics } from './device/haptics';
import { incomingShares } from './device/incomingShares';
import { location } from './device/location';
import { createNotifier } from './device/notifier';
import { secureStore } from './device/secureStore';
import { NativeMapMarker } from './map/NativeMapMarker';
import { NativeMapView } from './map/NativeMapView';
import type { Adapters } from './types';

export function createDeviceAdapters(): Adapters {
  return {
    openDatabase,
    apiBaseUrl: resolveApiBaseUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      metroHost: Constants.expoConfig?.hostUri,
      isDevelopment: __DEV__,
    }),
    preferenceStorage: AsyncStorage,
    secureStore,
    clock: { now: () => new Date() },
    createId: randomUUID,
    connectivity: createConnectivity(),
    appState,
    notifier: createNotifier(),
    clipboard,
    location,
    incomingShares,
    files,
    linking: {
      openUrl: async (url) => void (await openURL(url)),
      openSystemSettings: openSettings,
    },
    haptics,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    isMapAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    MapView: NativeMapView,
    MapMarker: NativeMapMarker,
    DatePicker,
  };
}
