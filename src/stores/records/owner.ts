import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionStore } from '../sessionStore';

/** Whose records are shown: an account's ID, `GUEST_OWNER_ID`, or null while the session loads. */
export type OwnerStore = StoreApi<{ ownerId: string | null }>;

export function createOwnerStore(session: SessionStore): OwnerStore {
  function getOwnerId(): string | null {
    const { status, ownerId } = session.getState();
    return status === 'loading' ? null : ownerId;
  }
  const store = createStore(() => ({ ownerId: getOwnerId() }));
  session.subscribe(() => {
    const ownerId = getOwnerId();
    if (ownerId !== store.getState().ownerId) store.setState({ ownerId });
  });
  return store;
}

/** Everything below this directory is counted as the owner's and deleted with the account. */
export function getOwnerDirectory(ownerId: string): string {
  return `owners/${ownerId}`;
}

export function requireOwnerId(ownerStore: OwnerStore): string {
  const { ownerId } = ownerStore.getState();
  if (ownerId === null) throw new Error('ownerId is null: the session has not loaded');
  return ownerId;
}

/** Local data outside the library that follows its owner, such as favorites. */
export interface OwnerDataSource {
  countGuestItems: () => Promise<number>;
  /** Must be safe to run again after an interruption. */
  moveGuestItems: (accountId: string) => Promise<void>;
  deleteOwnerItems: (ownerId: string) => Promise<void>;
}
