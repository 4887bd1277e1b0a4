import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '@/services/fileStorage';

import { GUEST_OWNER_ID } from '../sessionStore';
import {
  createLoadingState,
  createRecordCollection,
  type RecordCollection,
  type RecordsState,
  type RecordType,
} from './recordCollection';

export interface SyncedRecord {
  id: string;
  ownerId: string;
  updatedAt: string;
}

/** A record without the fields that saving assigns. */
export type RecordDraft<Value> = Omit<Value, 'ownerId' | 'updatedAt'> & { id: string };

/**
 * A record with its sync status. The pending entries are the sync queue: an edit and its queue
 * entry are one atomic write, so termination cannot separate them.
 */
export interface SyncEntry<Value> {
  /** Null in a tombstone, which is kept until the server has the deletion. */
  record: Value | null;
  isPending: boolean;
  /** The server's `updatedAt` of the version that `record` derives from. */
  baseUpdatedAt: string | null;
  /** Set in a tombstone. */
  deletedAt?: string;
}

export interface SyncedCollection<Value> {
  /** The live records. */
  store: StoreApi<RecordsState<Value>>;
  /** The records with their sync status, and tombstones. For the sync engine. */
  entries: RecordCollection<SyncEntry<Value>>;
  load: () => Promise<ReadonlyMap<string, Value>>;
  /**
   * Like `RecordCollection.change`, and assigns `ownerId` and `updatedAt` and queues the change.
   * `onBeforeWrite` receives the record that `store` is about to hold.
   */
  edit: (
    id: string,
    getNext: (current: Value | undefined) => RecordDraft<Value> | undefined,
    onBeforeWrite?: (record: Value) => void,
  ) => Promise<void>;
}

export function createSyncedCollection<Value extends SyncedRecord>(options: {
  fileStorage: FileStorage;
  type: RecordType<Value>;
  ownerId: string;
  getTimeMs: () => number;
}): SyncedCollection<Value> {
  const { fileStorage, type, ownerId, getTimeMs } = options;
  const schema = z.object({
    record: type.schema.nullable(),
    isPending: z.boolean(),
    baseUpdatedAt: z.string().nullable(),
    deletedAt: z.string().optional(),
  });
  const entries = createRecordCollection<SyncEntry<Value>>({
    fileStorage,
    ownerId,
    type: { ...type, schema },
  });

  const store = createStore(() => createLoadingState<Value>());
  entries.store.subscribe((state) => {
    const records = new Map<string, Value>();
    for (const [id, { record }] of state.records) {
      if (record) records.set(id, record);
    }
    store.setState({ ...state, records });
  });

  return {
    store,
    entries,
    async load() {
      await entries.load();
      return store.getState().records;
    },
    edit: (id, getNext, onBeforeWrite) =>
      entries.change(id, (entry) => {
        const current = entry?.record ?? undefined;
        const draft = getNext(current);
        if (draft === current) return entry;
        const timestamp = getNextTimestamp(current, getTimeMs());
        const status = { isPending: true, baseUpdatedAt: entry?.baseUpdatedAt ?? null };
        if (!draft) {
          const isGuest = ownerId === GUEST_OWNER_ID;
          return isGuest ? undefined : { ...status, record: null, deletedAt: timestamp };
        }
        const record = type.schema.parse({ ...draft, ownerId, updatedAt: timestamp });
        onBeforeWrite?.(record);
        return { ...status, record };
      }),
  };
}

/** An edit must win over the version it replaces, even when this phone's clock is behind. */
function getNextTimestamp(current: SyncedRecord | undefined, nowMs: number): string {
  const earliestMs = current ? Date.parse(current.updatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
