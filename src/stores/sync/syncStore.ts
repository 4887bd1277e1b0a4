import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/services/api/apiError';
import type { TransferOptions } from '@/services/api/libraryApi';
import type { AppLifecycle } from '@/services/appLifecycle';

import type { ConnectivityStore } from '../connectivityStore';
import type { GetCollections } from '../library/libraryCollections';
import type { OwnerStore } from '../records/owner';
import { GUEST_OWNER_ID } from '../sessionStore';
import type { UpgradePromptStore } from '../upgradePromptStore';
import { startAccountSync, type AccountSync, type SyncStatus } from './accountSync';
import { deleteDeviceId } from './deviceId';
import { GUEST_STATUS } from './modelSyncStatus';
import type { SyncServices } from './syncContext';

interface SyncState extends SyncStatus {
  /** Syncs whichever account is signed in. Returns the function that stops it. */
  start: () => () => void;
  /** Retries everything now. Failures appear in the state; file transfers may continue after it. */
  syncNow: () => Promise<void>;
  /** Resolves when every pending change and file transfer has had one attempt. */
  flush: () => Promise<void>;
  /**
   * Pushes one model ahead of the queue, and resolves once the server has it with its files.
   * `signal` ends the wait; the upload continues in the background.
   */
  uploadModel: (modelId: string, options?: TransferOptions) => Promise<void>;
}

type SyncStore = StoreApi<SyncState>;

interface SyncStoreDependencies extends SyncServices {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
  connectivity: ConnectivityStore;
  upgradePrompt: UpgradePromptStore;
  appLifecycle: AppLifecycle;
}

const IDLE_STATUS: SyncStatus = {
  pendingModels: new Map(),
  pendingCount: 0,
  failedCount: 0,
  refusedPlans: [],
  unreadableCount: 0,
  pullError: null,
  isFirstPull: false,
};

export function createSyncStore(dependencies: SyncStoreDependencies): SyncStore {
  const { ownerStore, getCollections, connectivity, upgradePrompt, appLifecycle, ...services } =
    dependencies;
  let accountSync: AccountSync | null = null;

  function followGuestModels(): () => void {
    const { store: modelStore } = getCollections(GUEST_OWNER_ID).models;
    function publishStatus() {
      const ids = [...modelStore.getState().records.keys()];
      store.setState({ pendingModels: new Map(ids.map((id) => [id, GUEST_STATUS])) });
    }
    publishStatus();
    return modelStore.subscribe(publishStatus);
  }

  function syncAccount(accountId: string): () => void {
    const controller = new AbortController();
    const collections = getCollections(accountId);
    let promptedAtMs = Date.now();

    accountSync = startAccountSync(
      { ...services, collections, signal: controller.signal },
      {
        isOnline: () => connectivity.getState().isOnline,
        onStatusChange: store.setState,
        onPlanLimit(error, modelId) {
          // The sheet answers adding a model. A background retry must not open it again.
          const model = collections.models.store.getState().records.get(modelId);
          if (!model || Date.parse(model.createdAt) < promptedAtMs) return;
          promptedAtMs = Date.now() + 1;
          upgradePrompt.getState().openForError(error);
        },
      },
    );
    return () => {
      controller.abort();
      accountSync = null;
    };
  }

  function followOwner(): (() => void) | undefined {
    store.setState(IDLE_STATUS);
    const { ownerId } = ownerStore.getState();
    if (ownerId === null) return undefined;
    if (ownerId !== GUEST_OWNER_ID) return syncAccount(ownerId);
    // After a failure, the next launch or sign-out deletes it.
    deleteDeviceId(services).catch(() => undefined);
    return followGuestModels();
  }

  const store = createStore<SyncState>((_set, get) => ({
    ...IDLE_STATUS,
    start() {
      let stopOwner = followOwner();
      const unsubscribers = [
        ownerStore.subscribe(() => {
          stopOwner?.();
          stopOwner = followOwner();
        }),
        connectivity.subscribe(({ isOnline }, previous) => {
          if (isOnline && !previous.isOnline) void get().syncNow();
        }),
        appLifecycle.subscribe((isForeground) => {
          if (isForeground) void get().syncNow();
        }),
      ];
      return () => {
        for (const unsubscribe of unsubscribers) unsubscribe();
        stopOwner?.();
      };
    },
    syncNow: async () => accountSync?.syncNow(),
    flush: async () => accountSync?.flush(),
    async uploadModel(modelId, { signal, onProgress } = {}) {
      if (!accountSync) throw new ApiError('unauthorized', 'No account is signed in');
      const unsubscribe = store.subscribe(({ pendingModels }) => {
        const status = pendingModels.get(modelId);
        if (status?.state === 'uploading') onProgress?.(status.progress);
      });
      await rejectOnAbort(accountSync.pushModel(modelId), signal).finally(unsubscribe);
    },
  }));
  return store;
}

function rejectOnAbort(promise: Promise<void>, signal: AbortSignal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = () => {
      reject(new ApiError('cancelled', 'signal is aborted'));
    };
    if (signal?.aborted) cancel();
    signal?.addEventListener('abort', cancel, { once: true });
    promise.then(resolve, reject);
  });
}
