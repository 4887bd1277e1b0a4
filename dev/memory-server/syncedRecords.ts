import { HttpError, requireFound } from './route';
import {
  getTimeMs,
  getTimestamp,
  type AccountRecord,
  type ServerState,
  type SyncedRecord,
} from './state';

interface Versioned {
  id: string;
  updatedAt: string;
}

type Collection<Value> = Map<string, SyncedRecord<Value>>;

/** Converts to UTC and clamps to now, so that a fast clock cannot win every write. */
export function clampTimestamp(state: ServerState, timestamp: string | undefined): string {
  if (timestamp === undefined) return getTimestamp(state);
  return new Date(Math.min(Date.parse(timestamp), getTimeMs(state))).toISOString();
}

export function listLiveValues<Value>(collection: Collection<Value>): Value[] {
  return [...collection.values()].filter(({ deletedAt }) => !deletedAt).map(({ value }) => value);
}

export function findLiveValue<Value>(collection: Collection<Value>, id: string): Value | undefined {
  const record = collection.get(id);
  return record?.deletedAt === null ? record.value : undefined;
}

export function saveValue<Value extends Versioned>(
  account: AccountRecord,
  collection: Collection<Value>,
  value: Value,
): Value {
  account.lastChangeNumber += 1;
  collection.set(value.id, { value, changeNumber: account.lastChangeNumber, deletedAt: null });
  return value;
}

export function assertNewerThanTombstone<Value>(
  collection: Collection<Value>,
  { id, updatedAt }: Versioned,
): void {
  const deletedAt = collection.get(id)?.deletedAt;
  if (deletedAt && deletedAt >= updatedAt) throw new HttpError(410, 'record_deleted');
}

export function deleteValue<Value extends Versioned>(
  account: AccountRecord,
  collection: Collection<Value>,
  { id, deletedAt }: { id: string; deletedAt: string },
): void {
  const record = requireFound(collection.get(id));
  if (record.deletedAt) return;

  // A stale deletion gets a change number too, so that the phone that sent it pulls the record.
  account.lastChangeNumber += 1;
  record.changeNumber = account.lastChangeNumber;
  if (deletedAt < record.value.updatedAt) throw new HttpError(409, 'stale_delete');
  record.deletedAt = deletedAt;
}
