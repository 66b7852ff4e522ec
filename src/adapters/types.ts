import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { Storage } from 'redux-persist';

import type { AppDatabase } from '../db/database';
import type { Coordinates } from '../domain/geo/coordinates';
import type { ConnectSocket } from '../sync/socket';
import type { MapMarkerProps, MapViewProps } from './map/types';

export type Unsubscribe = () => void;

/** `undetermined` means that a request prompts. After `denied`, offer the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permission {
  /** Never prompts. */
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Clock {
  now: () => Date;
}

export interface Connectivity {
  /** Calls `listener` with the current state, possibly asynchronously, and after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppState {
  /** Calls `listener` when the app enters or leaves the foreground, but not at start. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface NotificationPayload {
  /** Scheduling a payload replaces any pending notification with the same `id`. */
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends NotificationPayload {
  at: Date;
}

export interface Notifier extends Permission {
  /** `at` must be in the future. */
  schedule: (at: Date, payload: NotificationPayload) => Promise<void>;
  /** Also removes the notification if it has been delivered. */
  cancel: (id: string) => Promise<void>;
  /** Returns the notifications that have not been delivered yet. */
  getScheduled: () => Promise<ScheduledNotification[]>;
  /** Returns the ids of the notifications that the system still shows. */
  getDeliveredIds: () => Promise<string[]>;
  /** Reports each tapped notification once, including the tap that launched the app. */
  subscribeToTaps: (listener: (id: string) => void) => Unsubscribe;
}

export interface Clipboard {
  /** Never prompts. Android cannot detect a URL without reading, so it reports any text. */
  hasLink: () => Promise<boolean>;
  /** Prompts on iOS. Resolves to an empty string when the user refuses. */
  readText: () => Promise<string>;
  /** Reports possible changes while the app is in the foreground. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Location extends Permission {
  /** Rejects without permission, or when the device has no position. */
  getPosition: () => Promise<Coordinates>;
}

export interface IncomingShares {
  /** Reports the text of each share or link once, including the one that launched the app. */
  subscribe: (listener: (text: string) => void) => Unsubscribe;
}

export interface PickedFile {
  name: string;
  byteLength: number;
  /** Call it once: it deletes the app's copy of the file. */
  readBytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** The share functions open the system share sheet, which does not report a cancellation. */
export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  shareFile: (file: OutgoingFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Shares `view` as a PNG. On Android the view needs `collapsable={false}`. */
  shareViewAsImage: (view: View, fileName: string) => Promise<void>;
}

export interface Linking {
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export type HapticIntent = 'selection' | 'decision' | 'success' | 'warning' | 'error';

export interface Haptics {
  play: (intent: HapticIntent) => void;
}

/** An inline calendar on iOS, and a dialog on Android. Mount it only while the user is picking. */
export interface DatePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  accentColor: string;
  isDark: boolean;
  onSelect: (date: Date) => void;
  /** Called instead of `onSelect` while the user turns the month and year wheels of iOS. */
  onMonthChange: (date: Date) => void;
  onDismiss: () => void;
}

/** Every device service that the app uses. */
export interface Adapters {
  /** Resolves to the migrated database. Rejects when it cannot be opened. */
  openDatabase: () => Promise<AppDatabase>;
  apiBaseUrl: string;
  /** Replace HTTP and Socket.IO, for a server that runs in the same process. */
  apiTransport?: AxiosAdapter;
  connectSocket?: ConnectSocket;
  preferenceStorage: Storage;
  secureStore: SecureStore;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  connectivity: Connectivity;
  appState: AppState;
  notifier: Notifier;
  clipboard: Clipboard;
  location: Location;
  incomingShares: IncomingShares;
  files: Files;
  linking: Linking;
  haptics: Haptics;
  /** Themes what the system draws for the app, such as pickers and share sheets. */
  setAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  /** False in an Android build with no Google Maps key, where mounting `MapView` crashes. */
  isMapAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  /** Renders only as a descendant of `MapView`. */
  MapMarker: ComponentType<MapMarkerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
