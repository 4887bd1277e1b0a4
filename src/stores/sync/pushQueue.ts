import type { RecordKind } from '@/services/api/libraryApi';

import { createMutex, type Mutex } from '../records/mutex';
import { pushChange, type RecordKey } from './pushChange';
import type { RetryTracker } from './retryTracker';
import type { SyncContext } from './syncContext';

/** Categories come before the models that name them, and models before the plans that do. */
const PUSH_ORDER: readonly RecordKind[] = ['categories', 'models', 'roomPlans'];

export interface PendingChange extends RecordKey {
  isDeletion: boolean;
  needsUpload: boolean;
}

interface ActivePush {
  controller: AbortController;
  /** The file being uploaded, with a status whose identity changes with each whole percent. */
  upload: { fileId: string; status: { state: 'uploading'; progress: number } } | null;
}

/** Lists the pending changes, and pushes them so that one record never has two pushes in flight. */
export function createPushQueue(context: SyncContext, retries: RetryTracker, onChange: () => void) {
  const { collections } = context;
  const mutexes = new Map<string, Mutex>();
  const activePushes = new Map<string, ActivePush>();
  const getModel = (id: string) => collections.models.store.getState().records.get(id);

  // Status and scheduling both ask on every change of a collection and every percent of an upload.
  const pendingByRecords = new WeakMap<object, PendingChange[]>();

  function listPendingOfKind(kind: RecordKind): PendingChange[] {
    const { records } = collections[kind].entries.store.getState();
    const cachedChanges = pendingByRecords.get(records);
    if (cachedChanges) return cachedChanges;

    const changes: PendingChange[] = [];
    for (const [id, { isPending, record }] of records) {
      if (!isPending) continue;
      const needsUpload = record !== null && 'fileId' in record && !record.isFileUploaded;
      changes.push({ kind, id, isDeletion: record === null, needsUpload });
    }
    pendingByRecords.set(records, changes);
    return changes;
  }

  async function runPush({ kind, id }: RecordKey): Promise<void> {
    const activePush: ActivePush = { controller: new AbortController(), upload: null };
    const signal = AbortSignal.any([context.signal, activePush.controller.signal]);
    const fileId = getModel(id)?.fileId ?? '';
    function reportProgress(fraction: number) {
      const progress = Math.floor(fraction * 100) / 100;
      if (progress === activePush.upload?.status.progress) return;
      activePush.upload = { fileId, status: { state: 'uploading', progress } };
      onChange();
    }

    activePushes.set(id, activePush);
    try {
      await pushChange({ ...context, signal }, { kind, id }, reportProgress);
      retries.recordSuccess(id);
    } catch (error) {
      if (!signal.aborted) retries.recordFailure(id, error);
      throw error;
    } finally {
      activePushes.delete(id);
      onChange();
    }
  }

  return {
    listPending: () => PUSH_ORDER.flatMap(listPendingOfKind),
    isActive: (id: string) => activePushes.has(id),
    getUploadStatus: (id: string) => activePushes.get(id)?.upload?.status,
    push(key: RecordKey): Promise<void> {
      const runExclusive = mutexes.get(key.id) ?? createMutex();
      mutexes.set(key.id, runExclusive);
      return runExclusive(() => runPush(key));
    },
    /** Stops uploading files whose model has been deleted or given another file. */
    abortObsoleteUploads() {
      for (const [id, { upload, controller }] of activePushes) {
        if (upload && upload.fileId !== getModel(id)?.fileId) controller.abort();
      }
    },
  };
}
