import { hasErrorCode } from '@/domain/errors';
import { ApiError } from '@/services/api/apiError';

import { coalesceRuns } from './coalesceRuns';
import { downloadThumbnails } from './downloadThumbnails';
import { PLAN_LIMIT_STATUS, QUEUED_STATUS, type ModelSyncStatus } from './modelSyncStatus';
import { findRefusalCause, type RefusedPlan } from './planRefusal';
import { createChangePuller } from './pullChanges';
import { createPushQueue, type PendingChange } from './pushQueue';
import { createRetryTracker } from './retryTracker';
import type { SyncContext } from './syncContext';

/** Collects a burst of edits, such as the editor's autosaves, into one push. */
const PUSH_DELAY_MS = 500;
const PULL_INTERVAL_MS = 60_000;
const PULL_KEY = 'pull';

export interface SyncStatus {
  /** The status of every model that is not synced. */
  pendingModels: ReadonlyMap<string, ModelSyncStatus>;
  /** The number of changed or deleted records that the server does not have yet. */
  pendingCount: number;
  /** The number of changes whose push failed and is retried. It excludes `refusedPlans`. */
  failedCount: number;
  refusedPlans: readonly RefusedPlan[];
  /** The number of the account's records that need a later version of the app. */
  unreadableCount: number;
  pullError: unknown;
  /** True while this phone fetches the account's library for the first time. */
  isFirstPull: boolean;
}

interface AccountSyncOptions {
  isOnline: () => boolean;
  onStatusChange: (status: SyncStatus) => void;
  onPlanLimit: (error: unknown, modelId: string) => void;
}

export type AccountSync = ReturnType<typeof startAccountSync>;

/**
 * Syncs one account until `context.signal` aborts. Records, file uploads and thumbnail downloads
 * run in three independent loops, so that a long upload delays nothing else.
 */
export function startAccountSync(context: SyncContext, options: AccountSyncOptions) {
  const { collections, signal } = context;
  const { models, categories, roomPlans } = collections;
  const retries = createRetryTracker();
  const queue = createPushQueue(context, retries, publishStatus);
  const canRun = () => !signal.aborted && options.isOnline();
  const puller = createChangePuller(context, {
    isPushActive: queue.isActive,
    onFirstPull() {
      isFirstPull = true;
      publishStatus();
    },
  });
  let isFirstPull = false;
  let isUploading = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerDueAtMs = Infinity;

  function getModelStatus(id: string): ModelSyncStatus {
    const failure = retries.getFailure(id);
    const isPlanLimit = hasErrorCode(failure?.error, 'plan_limit');
    const isQueued = !failure || hasErrorCode(failure.error, 'network_error');
    const idleStatus = isQueued ? QUEUED_STATUS : failure;
    return queue.getUploadStatus(id) ?? (isPlanLimit ? PLAN_LIMIT_STATUS : idleStatus);
  }

  function publishStatus(): void {
    if (signal.aborted) return;
    const pending = queue.listPending();
    const pendingModels = pending.filter(
      ({ kind, isDeletion }) => kind === 'models' && !isDeletion,
    );
    const failedChanges = pending.filter(({ id }) => getModelStatus(id).state === 'error');
    const refusedPlans = failedChanges.flatMap(({ id }) => {
      const plan = roomPlans.store.getState().records.get(id);
      const cause = findRefusalCause(retries.getFailure(id)?.error);
      return plan && cause ? { name: plan.name, cause } : [];
    });
    options.onStatusChange({
      pendingModels: new Map(pendingModels.map(({ id }) => [id, getModelStatus(id)])),
      pendingCount: pending.length,
      failedCount: failedChanges.length - refusedPlans.length,
      refusedPlans,
      unreadableCount: puller.getUnreadableCount(),
      pullError: retries.getFailure(PULL_KEY)?.error ?? null,
      isFirstPull,
    });
  }

  /** Schedules a sync at `dueAtMs`, unless one is scheduled earlier. */
  function scheduleSync(dueAtMs: number): void {
    if (signal.aborted || dueAtMs >= timerDueAtMs) return;
    clearTimeout(timer);
    timerDueAtMs = dueAtMs;
    timer = setTimeout(() => {
      timerDueAtMs = Infinity;
      void syncRecords();
    }, dueAtMs - Date.now());
  }

  const isReady = ({ id }: PendingChange) => retries.isDue(id) && !queue.isActive(id);

  function scheduleNextSync(): void {
    // Without a successful pull nothing is pushed, so pending changes wait for its retry.
    const canPush = canRun() && retries.isDue(PULL_KEY);
    // A file that waits behind an upload starts when that upload's loop ends.
    const isWaiting = ({ needsUpload }: PendingChange) => needsUpload && isUploading;
    const hasWork =
      canPush && queue.listPending().some((change) => isReady(change) && !isWaiting(change));
    const delayMs = hasWork ? PUSH_DELAY_MS : PULL_INTERVAL_MS;
    scheduleSync(Math.min(Date.now() + delayMs, retries.getNextRetryAtMs()));
  }

  async function runPull(): Promise<boolean> {
    try {
      await puller.pullChanges();
      retries.recordSuccess(PULL_KEY);
      return true;
    } catch (error) {
      retries.recordFailure(PULL_KEY, error);
      return false;
    } finally {
      isFirstPull = false;
      publishStatus();
    }
  }

  async function pushAll(changes: readonly PendingChange[]): Promise<void> {
    for (const change of changes) {
      if (!canRun() || !isReady(change)) continue;
      // The queue records a failure and its retry time.
      await queue.push(change).catch((error: unknown) => {
        if (hasErrorCode(error, 'plan_limit')) options.onPlanLimit(error, change.id);
      });
    }
  }

  const syncRecords = coalesceRuns(async () => {
    // The pull comes first, so that an edit is not pushed for a model that was deleted elsewhere.
    if (canRun() && (await runPull())) {
      const changes = queue.listPending().filter(({ needsUpload }) => !needsUpload);
      await pushAll(changes);
      if (changes.some(({ isDeletion }) => isDeletion)) {
        // A deletion can make room under the plan limit, and a refused one returns in a pull.
        retries.skipDelays('plan_limit');
        retries.skipDelays('record_limit');
        await runPull();
      }
      void uploadFiles();
      void fetchThumbnails();
    }
    scheduleNextSync();
  });

  const uploadFiles = coalesceRuns(async () => {
    isUploading = true;
    await pushAll(queue.listPending().filter(({ needsUpload }) => needsUpload));
    isUploading = false;
    scheduleNextSync();
  });

  const fetchThumbnails = coalesceRuns(() => downloadThumbnails(context, retries, canRun));

  const unsubscribers = [models, categories, roomPlans].map(({ store }) =>
    store.subscribe(() => {
      queue.abortObsoleteUploads();
      publishStatus();
      scheduleNextSync();
    }),
  );
  // An edit may have made a refused plan small enough.
  unsubscribers.push(
    roomPlans.store.subscribe(() => {
      retries.skipDelays('payload_too_large');
      scheduleNextSync();
    }),
  );
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  });
  publishStatus();
  void syncRecords();

  return {
    /** Retries everything now. Resolves when the records are synced; uploads may continue. */
    syncNow(): Promise<void> {
      retries.skipDelays();
      return syncRecords();
    },
    async flush(): Promise<void> {
      await syncRecords();
      if (!retries.getFailure(PULL_KEY)) await Promise.all([uploadFiles(), fetchThumbnails()]);
    },
    async pushModel(id: string): Promise<void> {
      do {
        await queue.push({ kind: 'models', id });
      } while ((await models.entries.load()).get(id)?.isPending);
      if (!(await models.load()).has(id)) {
        throw new ApiError('not_found', `Model "${id}" does not exist`);
      }
    },
  };
}
