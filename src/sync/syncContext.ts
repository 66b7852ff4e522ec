import type { ApiClient } from '../api/client';
import type { Clock } from '../adapters/types';
import type { Repositories } from '../db/repositories';
import type { PartnerRecordType, RecordChange } from '../domain/model/records';

/** What an open socket tells a sync run. */
export interface LiveConnection {
  /** The server sends this socket no notice of the device's own pushes. */
  socketId?: string;
  /** True when the server has announced no change since the last pull. */
  isUpToDate?: boolean;
}

/** What a sync run needs. The callbacks run after the database has committed. */
export interface SyncContext extends LiveConnection {
  api: ApiClient;
  repositories: Repositories;
  clock: Clock;
  /** Aborts when the session ends, so that no response reaches another account's data. */
  signal: AbortSignal;
  onRecordsMerged: (changes: RecordChange[]) => void;
  onPartnerRecordsCleared: () => void;
  onPartnerRecordsChanged: (changes: RecordChange<PartnerRecordType>[]) => void;
}
