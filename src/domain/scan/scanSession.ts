import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

export const MIN_CAPTURE_COUNT = 20;
export const MAX_CAPTURE_COUNT = 200;
export const RETENTION_DAYS = 7;
/** Room for the photos with their depth maps, and for the reconstruction's checkpoints. */
export const MIN_FREE_BYTE_LENGTH = 4_000_000_000;

export const scanSessionSchema = z.object({
  id: z.string().min(1),
  ownerId: z.string().min(1),
  type: z.enum(['object', 'room']),
  captureCount: z.int().nonnegative(),
  state: z.enum(['capturing', 'processing', 'done', 'failed']),
  /** Why the state is `failed`: an error code, `interrupted` or `cancelled`. */
  error: z.string().nullable(),
  createdAt: z.iso.datetime(),
  /** The last attempt, from which the retention period runs. */
  updatedAt: z.iso.datetime(),
});

export type ScanSession = z.infer<typeof scanSessionSchema>;

/** Counts a part of a day as a day, so the result is 0 only once the captures have expired. */
export function computeDaysLeft({ updatedAt }: ScanSession, nowMs: number): number {
  const elapsedDays = Math.max(nowMs - Date.parse(updatedAt), 0) / millisecondsInDay;
  return Math.max(Math.ceil(RETENTION_DAYS - elapsedDays), 0);
}

/** Returns the owner's scans that can still be built, newest first. */
export function listRetryableSessions(
  sessions: Iterable<ScanSession>,
  ownerId: string | null,
  nowMs: number,
): ScanSession[] {
  return [...sessions]
    .filter((session) => session.ownerId === ownerId && session.state === 'failed')
    .filter((session) => computeDaysLeft(session, nowMs) > 0)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
