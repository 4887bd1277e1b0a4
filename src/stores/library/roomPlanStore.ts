import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RoomPlan } from '@/domain/roomPlan/roomPlan';

import { followOwner } from '../records/followOwner';
import { requireOwnerId, type OwnerStore } from '../records/owner';
import { createLoadingState, type RecordsState } from '../records/recordCollection';
import type { RecordDraft } from '../records/syncedCollection';
import type { GetCollections } from './libraryCollections';

export interface RoomPlanStoreState extends RecordsState<RoomPlan> {
  /** Resolves once the records are loaded. After `status: 'error'` it reads them again. */
  load: () => Promise<unknown>;
  /** Creates or replaces a plan. Resolves once it is on disk. */
  saveRoomPlan: (plan: RecordDraft<RoomPlan>) => Promise<void>;
  /** Changes some fields of the stored plan. Does nothing when it no longer exists. */
  updateRoomPlan: (id: string, changes: Partial<RecordDraft<RoomPlan>>) => Promise<void>;
  deleteRoomPlan: (id: string) => Promise<void>;
  /**
   * Calls `listener` when plan `id` changes other than by `saveRoomPlan` or `updateRoomPlan`: from
   * another phone, or because a placed model changed. `plan` is undefined after a deletion.
   */
  subscribeToExternalChanges: (
    id: string,
    listener: (plan: RoomPlan | undefined) => void,
  ) => () => void;
}

export type RoomPlanStore = StoreApi<RoomPlanStoreState>;

export function createRoomPlanStore(options: {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
}): RoomPlanStore {
  const { ownerStore, getCollections } = options;
  const getPlans = () => getCollections(requireOwnerId(ownerStore)).roomPlans;
  const ownSaves = new WeakSet<RoomPlan>();

  const store = createStore<RoomPlanStoreState>(() => ({
    ...createLoadingState<RoomPlan>(),
    load: () => getPlans().load(),
    saveRoomPlan: (plan) => getPlans().edit(plan.id, () => ({ ...plan }), markOwnSave),
    updateRoomPlan: (id, changes) =>
      getPlans().edit(id, (plan) => plan && { ...plan, ...changes }, markOwnSave),
    deleteRoomPlan: (id) => getPlans().edit(id, () => undefined),
    subscribeToExternalChanges,
  }));

  function markOwnSave(plan: RoomPlan): void {
    ownSaves.add(plan);
  }

  function subscribeToExternalChanges(
    id: string,
    listener: (plan: RoomPlan | undefined) => void,
  ): () => void {
    return store.subscribe((state, previousState) => {
      const plan = state.records.get(id);
      const previousPlan = previousState.records.get(id);
      // Acknowledging a push can change `updatedAt` alone, and then keeps the arrays.
      const hasSameContent =
        plan?.walls === previousPlan?.walls && plan?.placements === previousPlan?.placements;
      if (!hasSameContent && !(plan && ownSaves.has(plan))) listener(plan);
    });
  }

  followOwner(ownerStore, (ownerId) => getCollections(ownerId).roomPlans, store.setState);
  return store;
}
