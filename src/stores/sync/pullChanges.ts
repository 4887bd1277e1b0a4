import type { ChangePage } from '@/services/api/libraryApi';

import { getOwnerDirectory } from '../records/owner';
import { applyCategory, applyDeletion, applyModel, applyRoomPlan } from './applyRemote';
import type { SyncContext } from './syncContext';

export function getCursorPath(ownerId: string): string {
  return `${getOwnerDirectory(ownerId)}/sync-cursor.txt`;
}

/** Returns where the last pull ended, or null when the next pull must fetch everything. */
export async function readCursor({ collections, fileStorage }: SyncContext) {
  const { ownerId, models, categories, roomPlans } = collections;
  // A full pull restores the server's copy of a corrupt record.
  const hasCorruptRecords = [models, categories, roomPlans].some(
    ({ store }) => store.getState().corruptPaths.length > 0,
  );
  const path = getCursorPath(ownerId);
  if (hasCorruptRecords || !(await fileStorage.exists(path))) return null;
  return fileStorage.readText(path);
}

/** Applies the server's changes after `startCursor`, and resolves with where to start next time. */
export async function pullChanges(
  context: SyncContext,
  startCursor: string | null,
  isPushActive: (id: string) => boolean,
): Promise<string | null> {
  const { libraryApi, fileStorage, signal } = context;
  let savedCursor = startCursor;
  let canAdvance = true;
  let page: ChangePage | undefined;
  do {
    page = await libraryApi.fetchChanges(page?.cursor ?? startCursor, signal);
    // A pending model ignores a pulled change, and the response to a push that is already in
    // flight may predate that change. Such a page is fetched again next time.
    if (page.models.some(({ id }) => isPushActive(id))) canAdvance = false;
    await applyPage(context, page);
    // Written last, so that an interrupted page is fetched again.
    if (canAdvance && page.cursor !== savedCursor) {
      await fileStorage.writeText(getCursorPath(context.collections.ownerId), page.cursor);
      savedCursor = page.cursor;
    }
  } while (page.hasMore);
  return savedCursor;
}

async function applyPage(context: SyncContext, page: ChangePage): Promise<void> {
  for (const category of page.categories) await applyCategory(context, category);
  for (const model of page.models) await applyModel(context, model);
  for (const plan of page.roomPlans) await applyRoomPlan(context, plan);
  for (const { kind, id } of page.tombstones) {
    // An edit of a room plan can outlive an earlier deletion; its push decides.
    const hasPendingPlanEdit =
      kind === 'roomPlans' && (await context.collections[kind].entries.load()).get(id)?.isPending;
    if (!hasPendingPlanEdit) await applyDeletion(context, kind, id);
  }
}
