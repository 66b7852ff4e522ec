import { array, mixed, number, object, string, ValidationError, type Schema } from 'yup';

import { decodeText, isJsonObject, parseJson } from '../import/decodeText';
import { ImportError } from '../import/ImportError';
import type { QueuedImport } from '../import/queuedImport';
import type { PreviousNote } from '../model/place';
import {
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
  type RecordVersion,
  type StoredRecord,
} from '../model/records';
import { mapInBatches, scaleProgress, type Task } from '../task';
import { previousNoteSchema, QUEUED_IMPORT_SCHEMAS, RECORD_SCHEMAS } from './recordSchemas';
import { instant } from './valueSchemas';

const BACKUP_FORMAT = 'pinfolio-backup';
/** Increment it when an older app could not restore the file without loss. */
const BACKUP_VERSION = 1;
const SIGNATURE_BYTE_COUNT = 512;
const SIGNATURE_PATTERN = new RegExp(String.raw`"format"\s*:\s*"${BACKUP_FORMAT}"`);
const STRICT = { strict: true };

export type BackupRecord = {
  [Type in RecordType]: RecordVersion & { type: Type; record: RecordByType[Type] };
}[RecordType];

export interface Backup {
  /** ISO 8601 instant. */
  createdAt: string;
  records: BackupRecord[];
  importQueue: QueuedImport[];
  previousNotes: Omit<PreviousNote, 'id'>[];
}

const envelopeSchema = object({
  version: number().integer().min(1).required(),
  createdAt: instant,
  records: mixed<unknown[]>(Array.isArray).required(),
  importQueue: mixed<unknown[]>(Array.isArray).required(),
  previousNotes: array(previousNoteSchema.required()).required(),
});

const recordHeaderSchema = object({
  type: string().oneOf(RECORD_TYPES).required(),
  updatedAt: number().integer().min(0).required(),
  visibilityVersion: number().integer().min(0).required(),
  record: mixed().required(),
}).required();

const queuedImportHeaderSchema = object({
  kind: string()
    .oneOf(['link', 'row', 'pin'] as const)
    .required(),
}).required();

/** Tombstones are left out, because a restore never deletes. */
export function listBackupRecords(storedRecords: readonly StoredRecord[]): BackupRecord[] {
  return storedRecords.flatMap(({ type, updatedAt, visibilityVersion, record }) =>
    record ? [{ type, updatedAt, visibilityVersion, record } as BackupRecord] : [],
  );
}

/** Returns the backup as JSON, with one record on each line. */
export function* formatBackup({ records, ...backup }: Backup): Task<string> {
  const lines = yield* mapInBatches(records, (record) => JSON.stringify(record));
  const envelope = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  return `${envelope.slice(0, -1)},"records":[\n${lines.join(',\n')}\n]}\n`;
}

export function isBackupFile(bytes: Uint8Array): boolean {
  return SIGNATURE_PATTERN.test(new TextDecoder().decode(bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
}

function validateRecord(value: unknown): BackupRecord {
  const { type, record } = recordHeaderSchema.validateSync(value, STRICT);
  const schema: Schema = RECORD_SCHEMAS[type];
  schema.validateSync(record, STRICT);
  return value as BackupRecord;
}

function validateQueuedImport(value: unknown): QueuedImport {
  const { kind } = queuedImportHeaderSchema.validateSync(value, STRICT);
  return QUEUED_IMPORT_SCHEMAS[kind].validateSync(value, STRICT);
}

/** Throws `ImportError` for a backup from a newer version, or one with any invalid record. */
export function* readBackup(fileName: string, bytes: Uint8Array): Task<Backup> {
  const document = parseJson(fileName, yield* scaleProgress(decodeText(fileName, bytes), 0, 0.1));
  if (isJsonObject(document) && Number(document.version) > BACKUP_VERSION) {
    throw new ImportError('backupTooNew', fileName);
  }
  try {
    const { createdAt, records, importQueue, previousNotes } = envelopeSchema.validateSync(
      document,
      STRICT,
    );
    return {
      createdAt,
      previousNotes,
      records: yield* scaleProgress(mapInBatches(records, validateRecord), 0.1, 0.9),
      importQueue: yield* scaleProgress(mapInBatches(importQueue, validateQueuedImport), 0.9, 1),
    };
  } catch (cause) {
    throw ValidationError.isError(cause) ? new ImportError('damaged', fileName, { cause }) : cause;
  }
}
