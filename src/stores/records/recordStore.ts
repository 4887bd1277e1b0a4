import { createStore, type StoreApi } from 'zustand/vanilla';

import { followOwner, memoizeByOwner } from './followOwner';
import { requireOwnerId, type OwnerStore } from './owner';
import {
  createLoadingState,
  createRecordCollection,
  type RecordCollection,
  type RecordsState,
  type RecordStorage,
  type RecordType,
} from './recordCollection';

interface RecordStoreState<Value> extends RecordsState<Value> {
  /** Resolves once the records are loaded. After `status: 'error'` it reads them again. */
  load: () => Promise<ReadonlyMap<string, Value>>;
  save: (record: Value) => Promise<void>;
  /** Does nothing when record `id` does not exist. */
  update: (id: string, getNext: (current: Value) => Value) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Gives access to any owner's records, for work that must survive a change of owner. */
  getCollection: (ownerId: string) => RecordCollection<Value>;
}

type RecordStore<Value> = StoreApi<RecordStoreState<Value>>;

/** Creates a store of the current owner's records that stay on this phone. */
export function createRecordStore<Value extends { id: string }>(options: {
  storage: RecordStorage;
  ownerStore: OwnerStore;
  type: RecordType<Value>;
}): RecordStore<Value> {
  const { storage, ownerStore, type } = options;
  const getCollection = memoizeByOwner((ownerId) =>
    createRecordCollection({ fileStorage: storage, type, ownerId }),
  );
  const getCurrentCollection = () => getCollection(requireOwnerId(ownerStore));

  const store = createStore<RecordStoreState<Value>>(() => ({
    ...createLoadingState<Value>(),
    load: () => getCurrentCollection().load(),
    save: (record) => getCurrentCollection().change(record.id, () => record),
    update: (id, getNext) =>
      getCurrentCollection().change(id, (current) => current && getNext(current)),
    remove: (id) => getCurrentCollection().change(id, () => undefined),
    getCollection,
  }));
  followOwner(ownerStore, getCollection, store.setState);
  return store;
}
