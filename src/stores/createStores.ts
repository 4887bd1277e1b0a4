import type { Services } from '@/services/services';

import { createConnectivityStore } from './connectivityStore';
import { createLibraryStores } from './library/createLibraryStores';
import { createPurchaseStore } from './purchaseStore';
import { createQueryClient, restoreQueryCache, startQueryCache } from './queryClient';
import { createOwnerStore } from './records/owner';
import { createScanSessionStore, type ScanSessionStore } from './scanSessionStore';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';
import { createUpgradePromptStore } from './upgradePromptStore';
import { createViewItemStore } from './viewItemStore';

/** Creates all the state of one running app. */
export function createStores(services: Services) {
  const settings = createSettingsStore(services);
  const session = createSessionStore(services);
  const connectivity = createConnectivityStore(services);
  const owner = createOwnerStore(session);
  const queryClient = createQueryClient();
  const toasts = createToastStore();
  const upgradePrompt = createUpgradePromptStore();
  const serverState = { ...services, queryClient, session, connectivity };
  const purchase = createPurchaseStore(serverState);

  const viewItems = createViewItemStore({ ...services, ownerStore: owner });
  const scanSessions: ScanSessionStore = createScanSessionStore({
    ...services,
    ownerStore: owner,
    importFile: (...args) => library.stores.modelImporter.importFile(...args),
  });
  const library = createLibraryStores({
    services,
    session,
    connectivity,
    upgradePrompt,
    toasts,
    owner,
    otherDataSources: [viewItems.getState(), scanSessions.getState()],
  });

  return {
    ...library.stores,
    connectivity,
    owner,
    purchase,
    queryClient,
    scanSessions,
    session,
    settings,
    toasts,
    upgradePrompt,
    viewItems,

    /** Loads what the first screen needs, without using the network. */
    async restore(): Promise<void> {
      await Promise.all([
        settings.persist.rehydrate(),
        session.getState().restore(),
        restoreQueryCache(serverState),
        library.restore(),
      ]);
    },

    /** Starts the background work, and returns the function that stops it. */
    start(): () => void {
      void scanSessions.getState().recover();
      const stopFunctions = [
        connectivity.getState().start(),
        startQueryCache(serverState),
        library.start(),
        purchase.getState().start(),
        // Models that the old plan's limit kept local can upload now.
        purchase.subscribe(({ status }, previous) => {
          const isPlanGranted = status.kind === 'succeeded' || status.kind === 'restored';
          if (isPlanGranted && status !== previous.status)
            void library.stores.sync.getState().syncNow();
        }),
      ];
      return () => {
        for (const stop of stopFunctions) stop();
      };
    },
  };
}

export type Stores = ReturnType<typeof createStores>;
