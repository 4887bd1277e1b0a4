import { toFileName } from '@/domain/model/modelName';
import { TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';

import { requireOwnerId, type OwnerStore } from '../records/owner';
import { getCursorPath } from '../sync/pullChanges';
import type { GetCollections } from './libraryCollections';
import { findOriginalPaths } from './modelPaths';

/** What the user can do about the current owner's records that failed validation. */
interface CorruptRecords {
  /** Writes their text to one temporary file, and resolves with its path. */
  writeExport: (name: string) => Promise<string>;
  /**
   * Passes each model file that they named to `importFile`, and then quarantines them. A record
   * stays reported when `importFile` resolves with false, which also ends the recovery.
   */
  recover: (importFile: (uri: string) => Promise<boolean>) => Promise<void>;
}

export function createCorruptRecords(options: {
  ownerStore: OwnerStore;
  getCollections: GetCollections;
  fileStorage: FileStorage;
}): CorruptRecords {
  const { ownerStore, getCollections, fileStorage } = options;

  function listRecords(ownerId: string) {
    const { models, categories, roomPlans } = getCollections(ownerId);
    return [models, categories, roomPlans].flatMap(({ store, entries }) =>
      store.getState().corruptPaths.map((path) => ({ path, quarantine: entries.quarantine })),
    );
  }

  return {
    async writeExport(name) {
      const records = listRecords(requireOwnerId(ownerStore));
      const texts = await Promise.all(records.map(({ path }) => fileStorage.readText(path)));
      const path = `${TEMPORARY_DIRECTORY}/${toFileName(name, 'txt')}`;
      await fileStorage.writeText(path, texts.join('\n'));
      return path;
    },

    async recover(importFile) {
      const ownerId = requireOwnerId(ownerStore);
      // Without a cursor, the next launch pulls the server's copies of these records.
      await fileStorage.delete(getCursorPath(ownerId));
      for (const { path, quarantine } of listRecords(ownerId)) {
        const id = path.replace(/^.*\/|\.json$/g, '');
        for (const originalPath of await findOriginalPaths(fileStorage, { id, ownerId })) {
          if (!(await importFile(fileStorage.getUri(originalPath)))) return;
        }
        await quarantine(path);
      }
    },
  };
}
