import { useStore } from 'zustand';

import { SYNCED_STATUS, type ModelSyncStatus } from '@/stores/sync/modelSyncStatus';

import { useStores } from './useAppContext';

export function useModelSyncStatus(modelId: string): ModelSyncStatus {
  return useStore(useStores().sync, (sync) => sync.pendingModels.get(modelId) ?? SYNCED_STATUS);
}
