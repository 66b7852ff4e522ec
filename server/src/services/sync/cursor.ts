import { z } from 'zod';
import { ApiError } from '../../http/errors.js';

const cursorSchema = z.object({
  epoch: z.guid(),
  revision: z.coerce.number().int().min(0),
  partnershipId: z.union([z.guid(), z.literal('').transform(() => null)]),
  partnerRevision: z.coerce.number().int().min(0),
});

export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor({ epoch, revision, partnershipId, partnerRevision }: Cursor): string {
  return [epoch, revision, partnershipId ?? '', partnerRevision].join('.');
}

/** Throws 400 if `text` is malformed, and 410 if it names history that the database lacks. */
export function decodeCursor(text: string, latest: Pick<Cursor, 'epoch' | 'revision'>): Cursor {
  const [epoch, revision, partnershipId, partnerRevision] = text.split('.');
  const { data: cursor } = cursorSchema.safeParse({
    epoch,
    revision,
    partnershipId,
    partnerRevision,
  });
  if (!cursor) throw new ApiError(400, 'invalid_cursor', 'The cursor is malformed');
  if (cursor.epoch !== latest.epoch || cursor.revision > latest.revision) {
    throw new ApiError(
      410,
      'cursor_expired',
      'The database was restored: push every record, then pull without a cursor',
    );
  }
  return cursor;
}
