import type { ApiClient } from '../api/client';
import type { Clock } from '../adapters/types';
import type { Repositories } from '../db/repositories';
import type { PartnerRecordType, RecordChange } from '../domain/model/records';

/** What a sync run needs. The callbacks run after the database has committed. */
export interface SyncContext {
  api: ApiClient;
  repositories: Repositories;
  clock: Clock;
  /** Aborts when the session ends, so that no response reaches another account's data. */
  signal: AbortSignal;
  onRecordsMerged: (changes: RecordChange[]) => void;
  onPartnerRecordsCleared: () => void;
  onPartnerRecordsChanged: (changes: RecordChange<PartnerRecordType>[]) => void;
}
