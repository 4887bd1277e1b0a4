import { useStore } from 'zustand';

import { useStores } from './useAppContext';

/** Returns whether the phone has a network and the server answers. */
export function useIsOnline(): boolean {
  return useStore(useStores().connectivity, (connectivity) => connectivity.isOnline);
}
