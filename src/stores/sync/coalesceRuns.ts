import { createMutex } from '../records/mutex';

/**
 * Returns a function that resolves after a run of `task` that started after the call. Runs never
 * overlap, and all calls during one run share the next.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
