import { models as modelTexts } from '@/i18n/en/models';
import { createLibraryApi } from '@/services/api/createLibraryApi';
import type { Services } from '@/services/services';

import type { ConnectivityStore } from '../connectivityStore';
import type { OwnerDataSource, OwnerStore } from '../records/owner';
import type { SessionStore } from '../sessionStore';
import { createServerClock } from '../sync/serverClock';
import { createSyncStore } from '../sync/syncStore';
import type { ToastStore } from '../toastStore';
import type { UpgradePromptStore } from '../upgradePromptStore';
import { createCategoryStore } from './categoryStore';
import { createCorruptRecords } from './corruptRecords';
import { createFileCleanup } from './fileCleanup';
import { createCollectionsGetter } from './libraryCollections';
import { createLocalDataStore } from './localDataStore';
import { createModelFileCache } from './modelFileCache';
import { createModelImporter } from './modelImporter';
import { createModelImportStore } from './modelImportStore';
import { createModelStore } from './modelStore';
import { createRoomPlanStore } from './roomPlanStore';

interface LibraryDependencies {
  services: Services;
  session: SessionStore;
  connectivity: ConnectivityStore;
  upgradePrompt: UpgradePromptStore;
  toasts: ToastStore;
  owner: OwnerStore;
  otherDataSources: readonly OwnerDataSource[];
}

/** Creates the stores of models, categories and room plans, with their files and sync. */
export function createLibraryStores({
  services,
  owner,
  toasts,
  ...otherStores
}: LibraryDependencies) {
  const serverClock = createServerClock(services);
  const getCollections = createCollectionsGetter(services.fileStorage, serverClock.getTimeMs);
  const waitForCleanup = createFileCleanup({ ...services, getCollections });
  const libraryApi = createLibraryApi(services);
  const shared = {
    ...services,
    ...otherStores,
    ownerStore: owner,
    getCollections,
    waitForCleanup,
    libraryApi,
  };

  const modelFiles = createModelFileCache(shared);
  const modelImporter = createModelImporter(shared);
  const sync = createSyncStore({
    ...shared,
    modelFiles,
    conflictCopySuffix: modelTexts.conflictCopySuffix,
    onConflictCopy() {
      toasts.setState({ toast: { message: modelTexts.sync.conflictMessage, tone: 'info' } });
    },
  });
  const localData = createLocalDataStore(shared);

  return {
    stores: {
      models: createModelStore(shared),
      categories: createCategoryStore(shared),
      roomPlans: createRoomPlanStore(shared),
      modelImport: createModelImportStore({ ownerStore: owner, modelImporter }),
      corruptRecords: createCorruptRecords(shared),
      modelImporter,
      modelFiles,
      libraryApi,
      sync,
      localData,
    },
    restore: () => serverClock.restore(),
    /** Starts sync and guest migration. Returns the function that stops them. */
    start(): () => void {
      const { ownerId } = owner.getState();
      if (ownerId !== null) void waitForCleanup(ownerId);
      const stopFunctions = [
        serverClock.start(),
        sync.getState().start(),
        localData.getState().start(),
      ];
      return () => {
        for (const stop of stopFunctions) stop();
      };
    },
  };
}
