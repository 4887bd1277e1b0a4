import { hasErrorCode } from '@/domain/errors';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 5 * 60_000;

interface SyncFailure {
  state: 'error';
  error: unknown;
  attemptCount: number;
  retryAtMs: number;
}

/** Doubles with each attempt. Jitter keeps phones from retrying together after an outage. */
function getRetryDelayMs(attemptCount: number, randomFraction: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (attemptCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + randomFraction / 2);
}

export type RetryTracker = ReturnType<typeof createRetryTracker>;

/** Remembers failed jobs by key, in memory: a restart retries everything at once. */
export function createRetryTracker() {
  const failures = new Map<string, SyncFailure>();

  return {
    getFailure: (key: string) => failures.get(key),
    isDue: (key: string) => (failures.get(key)?.retryAtMs ?? 0) <= Date.now(),
    recordSuccess(key: string) {
      failures.delete(key);
    },
    recordFailure(key: string, error: unknown): SyncFailure {
      const attemptCount = (failures.get(key)?.attemptCount ?? 0) + 1;
      const delayMs = hasErrorCode(error, 'plan_limit')
        ? MAX_DELAY_MS
        : getRetryDelayMs(attemptCount, Math.random());
      const failure = {
        state: 'error',
        error,
        attemptCount,
        retryAtMs: Date.now() + delayMs,
      } as const;
      failures.set(key, failure);
      return failure;
    },
    /** Makes failed jobs due now: all, or those with `errorCode`. Each keeps its error. */
    skipDelays(errorCode?: string) {
      for (const failure of failures.values()) {
        if (errorCode === undefined || hasErrorCode(failure.error, errorCode))
          failure.retryAtMs = 0;
      }
    },
    /** Returns the time of the earliest retry that is still ahead, or Infinity. */
    getNextRetryAtMs: () =>
      [...failures.values()]
        .map(({ retryAtMs }) => retryAtMs)
        .filter((retryAtMs) => retryAtMs > Date.now())
        .reduce((earliest, retryAtMs) => Math.min(earliest, retryAtMs), Infinity),
  };
}
