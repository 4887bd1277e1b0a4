import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import { clientTimestampSchema } from '../http/common.schemas.js';

export const recordTypeSchema = z.enum(['model', 'category', 'roomPlan']);

export const deleteQuerySchema = z.object({
  deletedAt: clientTimestampSchema
    .optional()
    .describe('When the user deleted the record. A later edit wins, with `stale_delete`.'),
});

export type RecordType = z.infer<typeof recordTypeSchema>;
export type DeleteQuery = z.infer<typeof deleteQuerySchema>;

/** The columns that models, categories and room plans share. Timestamps are UTC and sort as text. */
export interface SyncRecord {
  id: string;
  ownerId: string;
  changeNumber: number;
  updatedAt: string;
  deletedAt: string | null;
}

/** Change numbers above `after`, up to and including `through`. */
export interface ChangeRange {
  after: number;
  through: number;
}

/** Only an edit made after the deletion restores a deleted record. */
export function assertNewerThanTombstone(stored: SyncRecord | undefined, updatedAt: string): void {
  if (stored?.deletedAt && stored.deletedAt >= updatedAt) {
    throw new ApiError('record_deleted', `Record ${stored.id} was deleted at ${stored.deletedAt}`);
  }
}

export function isLiveRecord<Stored extends SyncRecord>(
  stored: Stored | undefined,
): stored is Stored & { deletedAt: null } {
  return stored?.deletedAt === null;
}
