import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/services/api/apiClient';
import type { Network } from '@/services/network';

const PROBE_INTERVAL_MS = 5_000;

interface ConnectivityState {
  /** True while the phone has a network and the last call reached the server. */
  isOnline: boolean;
  /** Follows the network and the server. Returns the function that stops it. */
  start: () => () => void;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

interface ConnectivityDependencies {
  api: ApiClient;
  network: Network;
}

export function createConnectivityStore({
  api,
  network,
}: ConnectivityDependencies): ConnectivityStore {
  function probeServer() {
    // The outcome is read from `api.serverStatus`, which every call updates.
    api.publicClient.GET('/health').catch(() => undefined);
  }

  return createStore<ConnectivityState>((set) => ({
    isOnline: true,

    start() {
      let isConnected = true;
      let probeTimer: ReturnType<typeof setInterval> | undefined;

      function updateState() {
        const { isReachable } = api.serverStatus.getState();
        set({ isOnline: isConnected && isReachable });
        clearInterval(probeTimer);
        // Actions are disabled while offline, so no other call would notice the server's return.
        if (isConnected && !isReachable) probeTimer = setInterval(probeServer, PROBE_INTERVAL_MS);
      }

      const unsubscribeServer = api.serverStatus.subscribe((status, previousStatus) => {
        if (status.isReachable !== previousStatus.isReachable) updateState();
      });
      const unsubscribeNetwork = network.subscribe((nextIsConnected) => {
        isConnected = nextIsConnected;
        updateState();
        if (isConnected && !api.serverStatus.getState().isReachable) probeServer();
      });

      return () => {
        unsubscribeServer();
        unsubscribeNetwork();
        clearInterval(probeTimer);
      };
    },
  }));
}
