import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RoomPlan } from '@/domain/roomPlan/roomPlan';

import { followOwner } from '../records/followOwner';
import { requireOwnerId, type OwnerStore } from '../records/owner';
import { createLoadingState, type RecordsState } from '../records/recordCollection';
import type { RecordDraft } from '../records/syncedCollection';
import type { GetCollections } from './libraryCollections';

interface RoomPlanStoreState extends RecordsState<RoomPlan> {
  /** Resolves once the records are loaded. After `status: 'error'` it reads them again. */
  load: () => Promise<unknown>;
  /** Creates or replaces a plan. Resolves once it is on disk. */
  saveRoomPlan: (plan: RecordDraft<RoomPlan>) => Promise<void>;
  /** Changes some fields of the stored plan. Does nothing when it no longer exists. */
  updateRoomPlan: (id: string, changes: Partial<RecordDraft<RoomPlan>>) => Promise<void>;
  deleteRoomPlan: (id: string) => Promise<void>;
  /** Connects one editor to plan `id` of the current owner. */
  openRoomPlan: (id: string) => RoomPlanHandle;
}

interface RoomPlanHandle {
  /** Like `updateRoomPlan`, and is not reported to this handle's listeners. */
  save: (changes: Partial<RecordDraft<RoomPlan>>) => Promise<void>;
  /** Calls `listener` when anything else changes the plan: a sync, a model edit, another screen. */
  subscribe: (listener: (plan: RoomPlan) => void) => () => void;
}

type RoomPlanStore = StoreApi<RoomPlanStoreState>;

export function createRoomPlanStore(options: {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
}): RoomPlanStore {
  const { ownerStore, getCollections } = options;
  const getPlans = () => getCollections(requireOwnerId(ownerStore)).roomPlans;

  function openRoomPlan(id: string): RoomPlanHandle {
    const plans = getPlans();
    const ownSaves = new WeakSet<RoomPlan>();
    return {
      save: (changes) =>
        plans.edit(
          id,
          (plan) => plan && { ...plan, ...changes },
          (plan) => ownSaves.add(plan),
        ),
      subscribe: (listener) =>
        plans.store.subscribe((state, previousState) => {
          const plan = state.records.get(id);
          // Acknowledging a push changes `updatedAt` alone. Any other change makes new arrays.
          const hasSameContent = plan?.walls === previousState.records.get(id)?.walls;
          if (plan && !hasSameContent && !ownSaves.has(plan)) listener(plan);
        }),
    };
  }

  const store = createStore<RoomPlanStoreState>(() => ({
    ...createLoadingState<RoomPlan>(),
    load: () => getPlans().load(),
    saveRoomPlan: (plan) => getPlans().edit(plan.id, () => ({ ...plan })),
    updateRoomPlan: (id, changes) => getPlans().edit(id, (plan) => plan && { ...plan, ...changes }),
    deleteRoomPlan: (id) => getPlans().edit(id, () => undefined),
    openRoomPlan,
  }));
  followOwner(ownerStore, (ownerId) => getCollections(ownerId).roomPlans, store.setState);
  return store;
}
