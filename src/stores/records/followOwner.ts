import type { StoreApi } from 'zustand/vanilla';

import type { OwnerStore } from './owner';
import { createLoadingState, type RecordsState } from './recordCollection';

interface LoadableRecords<Value> {
  store: StoreApi<RecordsState<Value>>;
  load: () => Promise<unknown>;
}

/** Returns `create` with one result kept for each owner, so that one mutex guards its files. */
export function memoizeByOwner<Result>(
  create: (ownerId: string) => Result,
): (ownerId: string) => Result {
  const results = new Map<string, Result>();
  return (ownerId) => {
    const result = results.get(ownerId) ?? create(ownerId);
    results.set(ownerId, result);
    return result;
  };
}

/** Passes the current owner's records to `setState`, in the same tick as a change of owner. */
export function followOwner<Value>(
  ownerStore: OwnerStore,
  getCollection: (ownerId: string) => LoadableRecords<Value>,
  setState: (state: RecordsState<Value>) => void,
): void {
  let unsubscribe: (() => void) | undefined;

  function switchOwner(): void {
    unsubscribe?.();
    const { ownerId } = ownerStore.getState();
    if (ownerId === null) {
      setState(createLoadingState());
      return;
    }
    const { store, load } = getCollection(ownerId);
    setState(store.getState());
    unsubscribe = store.subscribe((state) => {
      setState(state);
    });
    // A failure is published as `status: 'error'`.
    load().catch(() => undefined);
  }

  switchOwner();
  ownerStore.subscribe(switchOwner);
}
