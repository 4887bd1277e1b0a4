import { hasErrorCode } from '@/domain/errors';
import type { RecordKind } from '@/services/api/libraryApi';

import { getOriginalPath } from '../library/modelPaths';
import { refreshPlacements } from '../library/modelStore';
import { applyCategory, applyDeletion, applyModel, applyRoomPlan } from './applyRemote';
import { getDeviceId } from './deviceId';
import type { SyncContext } from './syncContext';

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

/** Sends a record's pending change, if it has one, and stores the server's answer. */
export async function pushChange(
  context: SyncContext,
  { kind, id }: RecordKey,
  onUploadProgress: (fraction: number) => void,
): Promise<void> {
  const entry = (await context.collections[kind].entries.load()).get(id);
  if (!entry?.isPending) return;
  try {
    if (entry.record === null) await pushDeletion(context, { kind, id }, entry.deletedAt);
    else if (kind === 'categories') await pushCategory(context, id);
    else if (kind === 'roomPlans') await pushRoomPlan(context, id);
    else await pushModel(context, id, onUploadProgress);
  } catch (error) {
    if (!hasErrorCode(error, 'record_deleted')) throw error;
    await applyDeletion(context, kind, id);
  }
}

async function pushDeletion(context: SyncContext, { kind, id }: RecordKey, deletedAt?: string) {
  try {
    // Only a room plan holds work that a later edit on another phone should rescue.
    const record = { kind, id, deletedAt: kind === 'roomPlans' ? deletedAt : undefined };
    await context.libraryApi.deleteRecord(record, context.signal);
  } catch (error) {
    // After `stale_delete`, the next pull returns the record.
    if (!hasErrorCode(error, 'not_found') && !hasErrorCode(error, 'stale_delete')) throw error;
  }
  await applyDeletion(context, kind, id);
}

async function pushCategory(context: SyncContext, id: string): Promise<void> {
  const category = (await context.collections.categories.load()).get(id);
  if (!category) return;
  const remote = await context.libraryApi.saveCategory(category, context.signal);
  await applyCategory(context, remote, category);
}

async function pushRoomPlan(context: SyncContext, id: string): Promise<void> {
  const { collections, libraryApi, conflictCopySuffix, signal } = context;
  const deviceId = await getDeviceId(context);
  const entry = (await collections.roomPlans.entries.load()).get(id);
  if (!entry?.record) return;

  const { record: plan, baseUpdatedAt } = entry;
  const save = { baseUpdatedAt, deviceId, conflictCopySuffix };
  const { roomPlan, conflictCopy } = await libraryApi.saveRoomPlan(plan, save, signal);
  if (conflictCopy) {
    await applyRoomPlan(context, conflictCopy);
    context.onConflictCopy();
  }
  if (!roomPlan) {
    // The winner is unreadable, and this edit is in the copy. An updated app pulls the winner.
    await collections.roomPlans.entries.change(id, (current) =>
      current?.record?.updatedAt === plan.updatedAt ? undefined : current,
    );
    return;
  }
  // An edit made during the push has not seen the other phone's version. It keeps the old base,
  // so that its own push is detected as a conflict too.
  const isEditedSincePush =
    (await collections.roomPlans.load()).get(id)?.updatedAt !== plan.updatedAt;
  if (conflictCopy && isEditedSincePush) return;
  await applyRoomPlan(context, roomPlan, plan);
}

async function pushModel(context: SyncContext, id: string, onProgress: (fraction: number) => void) {
  const { collections, libraryApi, modelFiles, signal } = context;
  const model = (await collections.models.load()).get(id);
  if (!model) return;

  if (!model.isFileUploaded) {
    await libraryApi.uploadOriginal(model, getOriginalPath(model), { signal, onProgress });
    // Stored at once, so that a failure in a later step does not send the file again.
    await collections.models.entries.change(id, (entry) =>
      entry?.record?.fileId === model.fileId
        ? { ...entry, record: { ...entry.record, isFileUploaded: true } }
        : entry,
    );
  }
  const remote = await libraryApi.saveModel(model, signal);
  const hasSameFile = remote.fileId === model.fileId;
  if (hasSameFile && !remote.hasThumbnail && model.thumbnailPath) {
    await libraryApi.uploadThumbnail(model, model.thumbnailPath, signal);
  }
  if (hasSameFile && remote.needsGlb) {
    const path = await modelFiles.getDerivedPath(model, 'glb', { signal });
    await libraryApi.uploadGlb(model, path, signal);
  }
  await applyModel(context, remote, model);
  // Another phone may have placed the model since this edit, or made a later edit of it.
  await refreshPlacements(collections, id);
}
