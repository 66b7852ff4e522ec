import { z } from 'zod';
import { formatValidationIssues } from '../../http/errors.js';
import {
  recordChangeSchema,
  retractionSchema,
  type Change,
  type Rejection,
} from '../../schemas/sync.js';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

const identitySchema = z
  .object({ type: z.string().catch(''), id: z.string().catch('') })
  .catch({ type: '', id: '' });

function parseChange(input: unknown) {
  if (typeof input !== 'object' || input === null) return recordChangeSchema.safeParse(input);
  if ('retracted' in input && input.retracted === true) return retractionSchema.safeParse(input);
  // A tombstone keeps no content, so its `data` is discarded without validation.
  const isTombstone = 'deleted' in input && input.deleted === true;
  return recordChangeSchema.safeParse(isTombstone ? { ...input, data: null } : input);
}

export function validateChanges(inputs: unknown[], serverTime: Date) {
  const changes: Change[] = [];
  const rejected: Rejection[] = [];

  for (const input of inputs) {
    const rejectInput = (reason: Rejection['reason'], message: string) =>
      rejected.push({ ...identitySchema.parse(input), reason, message });
    const { data: change, error } = parseChange(input);
    if (error) {
      rejectInput('invalid', formatValidationIssues(error.issues));
    } else if (!('retracted' in change) && !change.deleted && !change.data) {
      rejectInput('invalid', 'data: Required unless deleted is true');
    } else if (Date.parse(change.updatedAt) > serverTime.getTime() + MAX_CLOCK_SKEW_MS) {
      rejectInput('future_timestamp', 'updatedAt is more than 5 minutes ahead of serverTime');
    } else {
      changes.push(change);
    }
  }
  return { changes, rejected };
}
