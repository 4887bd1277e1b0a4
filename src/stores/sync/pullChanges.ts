import { ApiError } from '@/services/api/apiError';
import type { ChangePage } from '@/services/api/libraryApi';

import { getOwnerDirectory } from '../records/owner';
import { applyPage } from './applyRemote';
import type { SyncContext } from './syncContext';

export function getCursorPath(ownerId: string): string {
  return `${getOwnerDirectory(ownerId)}/sync-cursor.txt`;
}

/** Pulls the server's changes, and remembers where the last pull ended. */
export function createChangePuller(
  context: SyncContext,
  options: { isPushActive: (id: string) => boolean; onFirstPull: () => void },
) {
  const { collections, libraryApi, fileStorage, signal } = context;
  const { ownerId, models, categories, roomPlans } = collections;
  const cursorPath = getCursorPath(ownerId);
  /** The records on the server that this version of the app cannot read. */
  const unreadableIds = new Set<string>();
  /** Null when the next pull must fetch everything, and undefined until the file is read. */
  let cursor: string | null | undefined;

  async function readCursor(): Promise<string | null> {
    // A full pull restores the server's copy of a corrupt record.
    const hasCorruptRecords = [models, categories, roomPlans].some(
      ({ store }) => store.getState().corruptPaths.length > 0,
    );
    if (hasCorruptRecords || !(await fileStorage.exists(cursorPath))) return null;
    return fileStorage.readText(cursorPath);
  }

  function trackUnreadableRecords(page: ChangePage): void {
    for (const { id } of [
      ...page.models,
      ...page.categories,
      ...page.roomPlans,
      ...page.tombstones,
    ])
      unreadableIds.delete(id);
    for (const id of page.unreadableIds) unreadableIds.add(id);
  }

  async function advanceCursor(nextCursor: string): Promise<void> {
    // The stored cursor stays before an unreadable record, so that an updated app fetches it.
    if (nextCursor !== cursor && unreadableIds.size === 0) {
      await fileStorage.writeText(cursorPath, nextCursor);
    }
    cursor = nextCursor;
  }

  return {
    getUnreadableCount: () => unreadableIds.size,
    async pullChanges(): Promise<void> {
      await Promise.all([models.load(), categories.load(), roomPlans.load()]);
      if (cursor === undefined) {
        cursor = await readCursor();
        if (cursor === null) options.onFirstPull();
      }
      let canAdvance = true;
      let page: ChangePage | undefined;
      do {
        page = await libraryApi.fetchChanges(page?.cursor ?? cursor, signal);
        // A pending model ignores a pulled change, and the response to a push that is already in
        // flight may predate that change. Such a page is fetched again next time.
        if (page.models.some(({ id }) => options.isPushActive(id))) canAdvance = false;
        await applyPage(context, page);
        // The account's files may have been deleted since, and a cursor must not outlive them.
        if (signal.aborted) throw new ApiError('cancelled', 'signal is aborted');
        trackUnreadableRecords(page);
        // Last, so that an interrupted page is fetched again.
        if (canAdvance) await advanceCursor(page.cursor);
      } while (page.hasMore);
    },
  };
}
