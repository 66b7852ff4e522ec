import type { PermissionStatus } from '../../src/adapters/types';
import type { QueuedImport } from '../../src/domain/import/queuedImport';
import type { Account } from '../../src/domain/model/account';
import type { PartnerRecordType, RecordChange } from '../../src/domain/model/records';

export const SCENARIOS = ['demo', 'demo-offline', 'empty', 'fresh', 'large'] as const;
export type Scenario = (typeof SCENARIOS)[number];

/** The state of the simulated phone. It survives a reload. */
export interface DeviceSettings {
  isOnline: boolean;
  /** Added to the browser's clock. */
  clockOffsetMs: number;
  locationPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  clipboardText: string;
  areWritesFailing: boolean;
  textScale: number;
}

/** A signed-in, linked account as an earlier sync left it. No server knows its token. */
export interface OfflineSession {
  account: Account;
  partner: Account;
  partnerRecords: RecordChange<PartnerRecordType>[];
}

/** Tests assign these to `window.previewOptions` before the page's scripts run. */
export interface PreviewOptions {
  apiBaseUrl?: string;
  hasSafeAreas?: boolean;
  isMapAvailable?: boolean;
  /** Leaves out the fakes' own work: the map draws only markers, and the database is not saved. */
  isProfiling?: boolean;
  /** The following apply on the first load only. */
  settings?: Partial<DeviceSettings>;
  records?: RecordChange[];
  queuedImports?: QueuedImport[];
  accountEmail?: string;
  offlineSession?: OfflineSession;
}

const DEFAULT_API_BASE_URL = 'http://localhost:3000';

export const previewOptions: PreviewOptions = window.previewOptions ?? {};

export const apiBaseUrl =
  previewOptions.apiBaseUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_BASE_URL;

const requestedScenario = new URLSearchParams(window.location.search).get('scenario');
export const scenario = SCENARIOS.find((name) => name === requestedScenario) ?? 'demo';
