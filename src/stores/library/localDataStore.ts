import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/fileStorage';
import type { KeyValueStore } from '@/services/keyValueStore';

import { createMutex } from '../records/mutex';
import { getOwnerDirectory, type OwnerDataSource, type OwnerStore } from '../records/owner';
import { GUEST_OWNER_ID, type SessionStore } from '../sessionStore';
import type { GetCollections } from './libraryCollections';
import { getCacheDirectory } from './modelPaths';
import { countLibraryItems, moveGuestLibrary } from './moveGuestLibrary';

interface GuestItemCounts {
  modelCount: number;
  roomPlanCount: number;
  /** Categories and the items of every `OwnerDataSource`. */
  otherCount: number;
}

type GuestMigration =
  | { status: 'idle' }
  | { status: 'asking' | 'moving'; counts: GuestItemCounts }
  | { status: 'failed'; counts: GuestItemCounts; error: unknown };

interface LocalDataState {
  guestMigration: GuestMigration;
  /** Moves guest data on sign-up and asks on sign-in. Returns the function that stops watching. */
  start: () => () => void;
  moveGuestData: () => Promise<void>;
  /** Leaves the guest's data with the guest until the next sign-in. */
  keepGuestData: () => Promise<void>;
  /** Returns the size of the current owner's records and files. */
  getUsedByteLength: () => Promise<number>;
  deleteAccountData: (accountId: string) => Promise<void>;
}

type LocalDataStore = StoreApi<LocalDataState>;

interface LocalDataDependencies {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
  waitForCleanup: (ownerId: string) => Promise<void>;
  session: SessionStore;
  fileStorage: FileStorage;
  keyValueStore: KeyValueStore;
  otherDataSources: readonly OwnerDataSource[];
}

const IDLE: GuestMigration = { status: 'idle' };

export function createLocalDataStore(dependencies: LocalDataDependencies): LocalDataStore {
  const { session, fileStorage, keyValueStore, otherDataSources } = dependencies;
  const { ownerStore, getCollections, waitForCleanup } = dependencies;
  const runExclusive = createMutex();

  // The answer is stored so that a restart resumes a move and does not repeat the question.
  const getAnswerKey = (accountId: string) => `guestMigration.${accountId}`;

  async function countGuestItems(): Promise<GuestItemCounts> {
    const { categoryCount, ...counts } = await countLibraryItems(getCollections(GUEST_OWNER_ID));
    let otherCount = categoryCount;
    for (const source of otherDataSources) otherCount += await source.countGuestItems();
    return { ...counts, otherCount };
  }

  function publishMigration(accountId: string, guestMigration: GuestMigration): void {
    if (ownerStore.getState().ownerId === accountId) store.setState({ guestMigration });
  }

  async function moveItems(accountId: string, counts: GuestItemCounts): Promise<void> {
    publishMigration(accountId, { status: 'moving', counts });
    try {
      await keyValueStore.setItem(getAnswerKey(accountId), 'move');
      await waitForCleanup(accountId);
      const guest = getCollections(GUEST_OWNER_ID);
      await moveGuestLibrary({ fileStorage, guest, account: getCollections(accountId) });
      for (const source of otherDataSources) await source.moveGuestItems(accountId);
      await keyValueStore.removeItem(getAnswerKey(accountId));
      publishMigration(accountId, IDLE);
    } catch (error) {
      publishMigration(accountId, { status: 'failed', counts, error });
    }
  }

  async function checkGuestData(accountId: string): Promise<void> {
    const { ownerId, isNewAccount, completeGuestMigration } = session.getState();
    if (ownerId !== accountId) return;
    const counts = await countGuestItems();
    const answer = isNewAccount ? 'move' : await keyValueStore.getItem(getAnswerKey(accountId));
    const hasItems = counts.modelCount + counts.roomPlanCount + counts.otherCount > 0;

    if (hasItems && answer === 'move') await moveItems(accountId, counts);
    else if (hasItems && answer === null) publishMigration(accountId, { status: 'asking', counts });
    if (isNewAccount) await completeGuestMigration();
  }

  function handleOwnerChange(previousOwnerId: string | null): void {
    store.setState({ guestMigration: IDLE });
    const { ownerId } = ownerStore.getState();
    if (ownerId === null || ownerId === GUEST_OWNER_ID) return;
    // On a failure the guest's data stays where it is, and the next launch checks again.
    runExclusive(async () => {
      // An answer covers one sign-in: the guest's data may be someone else's by the next.
      const isSignIn = previousOwnerId === GUEST_OWNER_ID;
      if (isSignIn) await keyValueStore.removeItem(getAnswerKey(ownerId));
      await checkGuestData(ownerId);
    }).catch(() => undefined);
  }

  const store = createStore<LocalDataState>((set, get) => ({
    guestMigration: IDLE,
    start() {
      handleOwnerChange(null);
      return ownerStore.subscribe((_state, previousState) => {
        handleOwnerChange(previousState.ownerId);
      });
    },
    moveGuestData: () =>
      runExclusive(async () => {
        const { guestMigration } = get();
        if (guestMigration.status === 'idle') return;
        await moveItems(session.getState().ownerId, guestMigration.counts);
      }),
    async keepGuestData() {
      set({ guestMigration: IDLE });
      await keyValueStore.setItem(getAnswerKey(session.getState().ownerId), 'keep');
    },
    async getUsedByteLength() {
      const { ownerId } = session.getState();
      const cacheByteLength = await fileStorage.getByteLength(getCacheDirectory(ownerId));
      return cacheByteLength + (await fileStorage.getByteLength(getOwnerDirectory(ownerId)));
    },
    async deleteAccountData(accountId) {
      const { models, categories, roomPlans } = getCollections(accountId);
      for (const { entries } of [models, categories, roomPlans]) await entries.clear();
      for (const source of otherDataSources) await source.deleteOwnerItems(accountId);
      await fileStorage.delete(getOwnerDirectory(accountId));
      await fileStorage.delete(getCacheDirectory(accountId));
      await keyValueStore.removeItem(getAnswerKey(accountId));
    },
  }));
  return store;
}
