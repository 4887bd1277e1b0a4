import { categorySchema, type Category } from '@/domain/category/category';
import { modelSchema, type Model } from '@/domain/model/model';
import { refreshModelPlacements } from '@/domain/model/modelPlacementDetails';
import { roomPlanSchema, type RoomPlan } from '@/domain/roomPlan/roomPlan';
import type {
  ChangePage,
  RecordKind,
  RemoteCategory,
  RemoteModel,
  RemoteRoomPlan,
} from '@/services/api/libraryApi';

import { deleteModelFiles } from '../library/modelPaths';
import type { RecordChange } from '../records/recordCollection';
import type { SyncedRecord, SyncEntry } from '../records/syncedCollection';
import type { SyncContext } from './syncContext';

type EntryChange<Value> = RecordChange<SyncEntry<Value>>;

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

function toCategoryChange(
  ownerId: string,
  remote: RemoteCategory,
  pushed?: Category,
): EntryChange<Category> {
  const category = categorySchema.parse({ ...remote, ownerId });
  return [remote.id, (entry) => mergeEntry(entry, category, pushed)];
}

function toRoomPlanChange(
  ownerId: string,
  remote: RemoteRoomPlan,
  pushed?: RoomPlan,
): EntryChange<RoomPlan> {
  const plan = roomPlanSchema.parse({ ...remote, ownerId });
  return [remote.id, (entry) => mergeEntry(entry, plan, pushed)];
}

function toModelChange(ownerId: string, remote: RemoteModel, pushed?: Model): EntryChange<Model> {
  return [
    remote.id,
    (entry) => {
      const local = entry?.record;
      const thumbnailPath = local?.fileId === remote.fileId ? local.thumbnailPath : null;
      const uploads = { isFileUploaded: true, isThumbnailUploaded: remote.hasThumbnail };
      const model = modelSchema.parse({ ...remote, ...uploads, ownerId, thumbnailPath });
      return mergeEntry(entry, model, pushed);
    },
  ];
}

/** Stores a pulled page with one update of each collection, whatever the size of the page. */
export async function applyPage(context: SyncContext, page: ChangePage): Promise<void> {
  const { ownerId, categories, roomPlans } = context.collections;
  const listDeletedIds = (kind: RecordKind) =>
    page.tombstones.filter((tombstone) => tombstone.kind === kind).map(({ id }) => id);

  // All three are queued in one tick, so none of them can follow a deletion of the account's files.
  await Promise.all([
    categories.entries.changeAll([
      ...page.categories.map((remote) => toCategoryChange(ownerId, remote)),
      ...listDeletedIds('categories').map(toDeletion),
    ]),
    changeModels(context, [
      ...page.models.map((remote) => toModelChange(ownerId, remote)),
      ...listDeletedIds('models').map(toDeletion),
    ]),
    roomPlans.entries.changeAll([
      ...page.roomPlans.map((remote) => toRoomPlanChange(ownerId, remote)),
      // An edit of a room plan can outlive an earlier deletion; its push decides.
      ...listDeletedIds('roomPlans').map((id): EntryChange<RoomPlan> => [
        id,
        (entry) => (entry?.isPending ? entry : undefined),
      ]),
    ]),
  ]);
  await refreshPendingPlans(context, page.models);
}

/** The phone that resizes a model refreshes the plans that it has, which excludes these versions. */
async function refreshPendingPlans({ collections }: SyncContext, pulled: readonly RemoteModel[]) {
  const { records } = collections.models.store.getState();
  const models = pulled.flatMap(({ id }) => records.get(id) ?? []);
  for (const [id, { isPending }] of await collections.roomPlans.entries.load()) {
    if (!isPending) continue;
    await collections.roomPlans.edit(
      id,
      (plan) => plan && models.reduce(refreshModelPlacements, plan),
    );
  }
}

export function applyCategory(
  { collections }: SyncContext,
  remote: RemoteCategory,
  pushed: Category,
) {
  return collections.categories.entries.change(
    ...toCategoryChange(collections.ownerId, remote, pushed),
  );
}

export function applyRoomPlan(
  { collections }: SyncContext,
  remote: RemoteRoomPlan,
  pushed?: RoomPlan,
) {
  return collections.roomPlans.entries.change(
    ...toRoomPlanChange(collections.ownerId, remote, pushed),
  );
}

export function applyModel(context: SyncContext, remote: RemoteModel, pushed: Model) {
  return changeModels(context, [toModelChange(context.collections.ownerId, remote, pushed)]);
}

/** Forgets a record that the server has deleted, together with any pending change to it. */
export function applyDeletion(context: SyncContext, kind: RecordKind, id: string): Promise<void> {
  if (kind === 'models') return changeModels(context, [toDeletion(id)]);
  return context.collections[kind].entries.change(...toDeletion(id));
}

function toDeletion(id: string) {
  return [id, () => undefined] as const;
}

/** Changes models' entries, and then deletes the files that they no longer name. */
async function changeModels(
  { collections, fileStorage }: SyncContext,
  changes: readonly EntryChange<Model>[],
): Promise<void> {
  const replacedModels: Model[] = [];
  await collections.models.entries.changeAll(
    changes.map(([id, getNext]) => [
      id,
      (entry) => {
        const next = getNext(entry);
        if (entry?.record && entry.record.fileId !== next?.record?.fileId) {
          replacedModels.push(entry.record);
        }
        return next;
      },
    ]),
  );
  for (const model of replacedModels) await deleteModelFiles(fileStorage, model);
}
