import { categorySchema, type Category } from '@/domain/category/category';
import { modelSchema, type Model } from '@/domain/model/model';
import { roomPlanSchema, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import type {
  RecordKind,
  RemoteCategory,
  RemoteModel,
  RemoteRoomPlan,
} from '@/services/api/libraryApi';

import { getFileDirectory } from '../library/modelPaths';
import type { SyncedCollection, SyncedRecord, SyncEntry } from '../records/syncedCollection';
import type { SyncContext } from './syncContext';

/**
 * Returns the entry after the server reported `remote`: in a pull, or in response to `pushed`.
 * A pending change is never replaced, because its push lets the server choose the winner.
 */
function mergeEntry<Value extends SyncedRecord>(
  entry: SyncEntry<Value> | undefined,
  remote: Value,
  pushed: Value | undefined,
): SyncEntry<Value> | undefined {
  if (pushed) {
    // A pull deleted the record during the push.
    if (!entry) return undefined;
    const isEditedSincePush = entry.record?.updatedAt !== pushed.updatedAt;
    if (isEditedSincePush) return { ...entry, baseUpdatedAt: remote.updatedAt };
  } else if (entry?.isPending) {
    return entry;
  } else if (entry?.record && Date.parse(remote.updatedAt) < Date.parse(entry.record.updatedAt)) {
    // The page was fetched before a push that has completed since.
    return entry;
  }

  const local = entry?.record && { ...entry.record, updatedAt: remote.updatedAt };
  const isUnchanged = local && JSON.stringify(local) === JSON.stringify(remote);
  if (isUnchanged && !entry.isPending && entry.baseUpdatedAt === remote.updatedAt) return entry;
  // Equal content keeps its nested objects, so an open editor sees no change.
  const record = isUnchanged ? local : remote;
  return { record, isPending: false, baseUpdatedAt: remote.updatedAt };
}

function applyRecord<Value extends SyncedRecord>(
  { entries }: SyncedCollection<Value>,
  remote: Value,
  pushed: Value | undefined,
): Promise<void> {
  return entries.change(remote.id, (entry) => mergeEntry(entry, remote, pushed));
}

export function applyCategory(context: SyncContext, remote: RemoteCategory, pushed?: Category) {
  const { categories, ownerId } = context.collections;
  return applyRecord(categories, categorySchema.parse({ ...remote, ownerId }), pushed);
}

export function applyRoomPlan(context: SyncContext, remote: RemoteRoomPlan, pushed?: RoomPlan) {
  const { roomPlans, ownerId } = context.collections;
  return applyRecord(roomPlans, roomPlanSchema.parse({ ...remote, ownerId }), pushed);
}

export function applyModel(context: SyncContext, remote: RemoteModel, pushed?: Model) {
  const { ownerId } = context.collections;
  return changeModel(context, remote.id, (entry) => {
    const local = entry?.record;
    const thumbnailPath = local?.fileId === remote.fileId ? local.thumbnailPath : null;
    const uploads = { isFileUploaded: true, isThumbnailUploaded: remote.hasThumbnail };
    const model = modelSchema.parse({ ...remote, ...uploads, ownerId, thumbnailPath });
    return mergeEntry(entry, model, pushed);
  });
}

/** Forgets a record that the server has deleted, together with any pending change to it. */
export function applyDeletion(context: SyncContext, kind: RecordKind, id: string): Promise<void> {
  if (kind === 'models') return changeModel(context, id, () => undefined);
  return context.collections[kind].entries.change(id, () => undefined);
}

/** Changes a model's entry, and then deletes the files that it no longer names. */
async function changeModel(
  { collections, fileStorage }: SyncContext,
  id: string,
  getNext: (entry: SyncEntry<Model> | undefined) => SyncEntry<Model> | undefined,
): Promise<void> {
  const obsoleteDirectories: string[] = [];
  await collections.models.entries.change(id, (entry) => {
    const next = getNext(entry);
    if (entry?.record && entry.record.fileId !== next?.record?.fileId) {
      obsoleteDirectories.push(getFileDirectory(entry.record));
    }
    return next;
  });
  for (const directory of obsoleteDirectories) await fileStorage.delete(directory);
}
