import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyModelEdits, type Model, type ModelEdits } from '@/domain/model/model';
import { refreshModelPlacements } from '@/domain/model/modelPlacementDetails';
import { removeModelPlacements } from '@/domain/roomPlan/modelPlacements';
import type { RoomPlan } from '@/domain/roomPlan/roomPlan';
import type { FileStorage } from '@/services/fileStorage';

import { followOwner } from '../records/followOwner';
import { requireOwnerId, type OwnerStore } from '../records/owner';
import { createLoadingState, type RecordsState } from '../records/recordCollection';
import type { GetCollections, LibraryCollections } from './libraryCollections';
import { deleteModelFiles } from './modelPaths';

interface ModelStoreState extends RecordsState<Model> {
  /** Resolves once the records are loaded. After `status: 'error'` it reads them again. */
  load: () => Promise<unknown>;
  /** Also updates the name and size of the model's placements. */
  updateModel: (id: string, edits: ModelEdits) => Promise<void>;
  /** Also removes the model's placements and files. The server revokes its links on sync. */
  deleteModel: (id: string) => Promise<void>;
}

export type ModelStore = StoreApi<ModelStoreState>;

export function createModelStore(options: {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
  fileStorage: FileStorage;
}): ModelStore {
  const { ownerStore, getCollections, fileStorage } = options;
  const getCurrentCollections = () => getCollections(requireOwnerId(ownerStore));

  const store = createStore<ModelStoreState>(() => ({
    ...createLoadingState<Model>(),
    load: () => getCurrentCollections().models.load(),
    updateModel: (id, edits) =>
      editModel(getCurrentCollections(), id, (model) => applyModelEdits(model, edits)),
    async deleteModel(id) {
      const collections = getCurrentCollections();
      const model = (await collections.models.load()).get(id);
      if (!model) return;
      // The record goes first, so that a failure never leaves a model without its placements.
      await collections.models.edit(id, () => undefined);
      await editRoomPlans(collections, (plan) => removeModelPlacements(plan, id));
      await deleteModelFiles(fileStorage, model);
    },
  }));
  followOwner(ownerStore, (ownerId) => getCollections(ownerId).models, store.setState);
  return store;
}

/** Edits model `id`, if it exists, and copies its name and true size to its placements. */
export async function editModel(
  collections: LibraryCollections,
  id: string,
  getNext: (model: Model) => Model,
): Promise<void> {
  await collections.models.edit(id, (model) => model && getNext(model));
  await refreshPlacements(collections, id);
}

/** Copies the name and true size of model `id`, if it exists, to its placements. */
export async function refreshPlacements(
  collections: LibraryCollections,
  id: string,
): Promise<void> {
  const model = collections.models.store.getState().records.get(id);
  if (model) await editRoomPlans(collections, (plan) => refreshModelPlacements(plan, model));
}

async function editRoomPlans(
  { roomPlans }: LibraryCollections,
  getNext: (plan: RoomPlan) => RoomPlan,
): Promise<void> {
  for (const id of (await roomPlans.load()).keys()) {
    await roomPlans.edit(id, (plan) => plan && getNext(plan));
  }
}
