import { TEMPORARY_DIRECTORY, type FileStorage } from '@/services/fileStorage';

import { memoizeByOwner } from '../records/followOwner';
import type { GetCollections } from './libraryCollections';
import {
  getCacheDirectory,
  getFileDirectory,
  getModelCacheDirectory,
  getModelFilesDirectory,
} from './modelPaths';

/**
 * Deletes what an earlier launch left behind: temporary files at once, and an owner's model files
 * that no record names on the first call of the result. Code that adds files awaits that call.
 */
export function createFileCleanup(options: {
  fileStorage: FileStorage;
  getCollections: GetCollections;
}): (ownerId: string) => Promise<void> {
  const { fileStorage, getCollections } = options;

  async function deleteUnreferencedFiles(ownerId: string): Promise<void> {
    const { models } = getCollections(ownerId);
    const records = await models.load();
    // A corrupt record may name any of the files.
    if (models.store.getState().corruptPaths.length > 0) return;

    const referencedPaths = new Set(
      [...records.values()].flatMap((model) => [
        getFileDirectory(model),
        getModelCacheDirectory(model),
      ]),
    );
    for (const directory of [getModelFilesDirectory(ownerId), getCacheDirectory(ownerId)]) {
      for (const name of await fileStorage.listNames(directory)) {
        const path = `${directory}/${name}`;
        if (!referencedPaths.has(path)) await fileStorage.delete(path);
      }
    }
  }

  // A failed cleanup only wastes space until the next launch, so it must not fail its callers.
  const temporaryCleanup = Promise.allSettled([fileStorage.delete(TEMPORARY_DIRECTORY)]);
  return memoizeByOwner(async (ownerId) => {
    await Promise.allSettled([temporaryCleanup, deleteUnreferencedFiles(ownerId)]);
  });
}
